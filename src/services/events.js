/** Carries the services' results to the store, which the services do not import. */
export function createEventEmitter() {
  const listeners = new Set();
  return {
    emit(name, payload) {
      listeners.forEach(listener => listener(name, payload));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
