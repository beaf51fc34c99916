/** Returns the assignments of `date` (YYYY-MM-DD): homework first, then by `order`. */
export function getDailyPlan(assignments, date) {
  return assignments
    .filter(assignment => assignment.date === date)
    .sort(
      (a, b) =>
        Number(b.isHomework) - Number(a.isHomework) ||
        a.order - b.order ||
        (a.id < b.id ? -1 : 1),
    );
}

/** Returns the first assignment of `activityId` on `date` that is not done, or undefined. */
export function findOpenAssignment(assignments, activityId, date) {
  return getDailyPlan(assignments, date).find(
    assignment =>
      assignment.activityId === activityId && assignment.status !== 'done',
  );
}

/** Moves a pending assignment to inProgress. Any other status returns the same object. */
export function startAssignment(assignment) {
  return assignment.status === 'pending'
    ? { ...assignment, status: 'inProgress' }
    : assignment;
}

/** Moves an assignment to done. A done assignment keeps its first `stampedAt`. */
export function completeAssignment(assignment, stampedAt) {
  return assignment.status === 'done'
    ? assignment
    : { ...assignment, status: 'done', stampedAt };
}
