/** Removes `value` from `values`, or appends it when it is absent. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

export function includesAll(values, group) {
  return group.every(value => values.includes(value));
}

/** Adds the values of `group`, or removes them when `values` has them all. */
export function toggleGroup(values, group) {
  return includesAll(values, group)
    ? values.filter(value => !group.includes(value))
    : [...new Set([...values, ...group])];
}

/** Returns the `order` that puts a new record after `records`. */
export function getNextOrder(records) {
  return Math.max(-1, ...records.map(({ order }) => order)) + 1;
}

/** Compares records by `order`, then by id, so that every device sorts them alike. */
export function compareByOrder(first, second) {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}
