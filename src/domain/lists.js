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
