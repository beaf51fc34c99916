/** Android can open a dialog's activity just after the call that asked for it resolves. */
const OPENING_DELAY_MS = 2000;

/** Knows when the app is in the background only because of a picker, permission or print dialog. */
export function createSystemDialogTracker() {
  let pendingCount = 0;
  let lastSettledAt = -Infinity;

  return {
    isOpen: () =>
      pendingCount > 0 ||
      Math.abs(Date.now() - lastSettledAt) < OPENING_DELAY_MS,

    /** Returns `service` with each of `methodNames` counted as a system dialog. */
    trackMethods(service, methodNames) {
      const trackMethod =
        name =>
        async (...parameters) => {
          pendingCount += 1;
          try {
            return await service[name](...parameters);
          } finally {
            pendingCount -= 1;
            lastSettledAt = Date.now();
          }
        };
      return {
        ...service,
        ...Object.fromEntries(
          methodNames.map(name => [name, trackMethod(name)]),
        ),
      };
    },
  };
}
