/** Holds an immutable state object in the shape that useSyncExternalStore reads. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
