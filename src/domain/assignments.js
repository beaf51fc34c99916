import { compareByOrder } from './lists';

export const ASSIGNMENT_STATUSES = ['pending', 'inProgress', 'done'];

const getStatusIndex = ({ status }) => ASSIGNMENT_STATUSES.indexOf(status);

/** Tells whether two assignments give one student the same activity on the same date. */
export function isSameAssignment(first, second) {
  return (
    first.activityId === second.activityId &&
    first.studentId === second.studentId &&
    first.date === second.date
  );
}

/** The most advanced status wins, then the lowest id, so that every device keeps the same one. */
function isSuperseded(assignment, other) {
  const difference = getStatusIndex(other) - getStatusIndex(assignment);
  return (
    isSameAssignment(assignment, other) &&
    (difference === 0 ? other.id < assignment.id : difference > 0)
  );
}

/**
 * Returns the assignments of `date` (YYYY-MM-DD): homework first, then by `order`.
 * An activity that two offline teachers both assigned is listed once.
 */
export function getDailyPlan(assignments, date) {
  const candidates = assignments.filter(assignment => assignment.date === date);
  return candidates
    .filter(
      assignment => !candidates.some(other => isSuperseded(assignment, other)),
    )
    .sort(
      (a, b) =>
        Number(b.isHomework) - Number(a.isHomework) || compareByOrder(a, b),
    );
}

/** Returns the assignment of `activityId` on `date`, or undefined if it is absent or done. */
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
