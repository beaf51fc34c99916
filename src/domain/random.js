const UINT32_RANGE = 2 ** 32;

/** Returns a deterministic generator (Mulberry32). Equal seeds give equal sequences. */
export function createRandom(seed) {
  let state = seed >>> 0;

  /** Returns a number in [0, 1). */
  function nextFloat() {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  }

  /** Returns an integer in [min, max]. */
  function nextInteger(min, max) {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  function pickOne(values) {
    return values[nextInteger(0, values.length - 1)];
  }

  /** Returns up to `count` values in random order, without replacement. */
  function pickMany(values, count) {
    const copy = [...values];
    const length = Math.min(count, copy.length);
    for (let index = 0; index < length; index += 1) {
      const otherIndex = nextInteger(index, copy.length - 1);
      [copy[index], copy[otherIndex]] = [copy[otherIndex], copy[index]];
    }
    return copy.slice(0, length);
  }

  /** Returns a shuffled copy of `values`. */
  function shuffle(values) {
    return pickMany(values, values.length);
  }

  /** Returns exactly `count` values. A value repeats only after all others, and not back to back. */
  function dealMany(values, count) {
    const shuffled = pickMany(values, count);
    return Array.from(
      { length: count },
      (_, index) => shuffled[index % shuffled.length],
    );
  }

  return { nextFloat, nextInteger, pickOne, pickMany, shuffle, dealMany };
}
