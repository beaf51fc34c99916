export function createFakeKeyEvents() {
  const listeners = new Set();

  function emitEvent(event) {
    [...listeners].forEach(listener => listener(event));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitEvent,
    pressKey(key = 'Space') {
      emitEvent({ type: 'down', key });
      emitEvent({ type: 'up', key });
    },
  };
}
