/**
 * Compares JSON values, with null equal to an absent field. Reducers use it to
 * keep an object's identity when sync repeats it, so that nothing re-renders.
 */
export function isEqualJson(first, second) {
  if ((first ?? null) === (second ?? null)) return true;
  if (typeof first !== 'object' || typeof second !== 'object') return false;
  if (!first || !second) return false;
  return Object.keys({ ...first, ...second }).every(key =>
    isEqualJson(first[key], second[key]),
  );
}
