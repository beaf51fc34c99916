/** The preview leaves the computer's display sleep alone. */
export function createKeepAwakeStandIn() {
  return { activate: async () => {}, deactivate: async () => {} };
}
