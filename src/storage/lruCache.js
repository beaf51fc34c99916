/** Keeps the `maxSize` values that were set most recently. */
export function createLruCache(maxSize) {
  const values = new Map();
  return {
    get: key => values.get(key),
    set(key, value) {
      values.delete(key);
      values.set(key, value);
      if (values.size > maxSize) values.delete(values.keys().next().value);
    },
    clear: () => values.clear(),
  };
}
