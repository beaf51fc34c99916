export function createFakeSystemSettings() {
  const systemSettings = {
    openCount: 0,
    async open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
