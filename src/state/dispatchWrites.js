/** Dispatches `thunks` synchronously and in order. Resolves `{isStored}`, true if all were stored. */
export async function dispatchWrites(dispatch, thunks) {
  const results = await Promise.all(thunks.map(thunk => dispatch(thunk)));
  return { isStored: results.every(result => result.isStored) };
}
