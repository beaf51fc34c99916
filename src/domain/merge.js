import { ASSIGNMENT_STATUSES } from './assignments';
import { getConsent } from './consent';

const PLAN_FIELDS = ['activityId', 'date', 'isHomework', 'order'];

/** Returns `max(nowMs, previous + 1 ms)`, so an edit always beats the version it replaces. */
export function getNextTimestamp(previousTimestamp, nowMs) {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

export function createTombstone({ id, studentId }, timestamp) {
  return { id, studentId, updatedAt: timestamp, deletedAt: timestamp };
}

/**
 * The plan and the status change separately. A write that advances the status
 * keeps the stored plan, and any other write keeps the stored status, so a
 * stale copy undoes neither a reorder nor a stamp.
 */
function mergeAssignmentEdit(previous, edit, nowMs) {
  if (!previous) {
    return {
      status: 'pending',
      stampedAt: null,
      ...edit,
      planUpdatedAt: edit.updatedAt,
    };
  }
  const { status, stampedAt = null, updatedAt } = edit;
  if (
    ASSIGNMENT_STATUSES.indexOf(status) >
    ASSIGNMENT_STATUSES.indexOf(previous.status)
  ) {
    return { ...previous, status, stampedAt, updatedAt };
  }
  const isPlanEdit = PLAN_FIELDS.some(field => edit[field] !== previous[field]);
  return {
    ...edit,
    status: previous.status,
    stampedAt: previous.stampedAt,
    planUpdatedAt: isPlanEdit
      ? getNextTimestamp(previous.planUpdatedAt, nowMs)
      : previous.planUpdatedAt,
  };
}

/** Returns the version to store when `record` is saved over `previous`, which may be absent. */
export function mergeLocalEdit({ type, record }, previous, nowMs) {
  // A tombstone is permanent, here as on the server.
  if (previous?.deletedAt) return previous;

  const updatedAt = getNextTimestamp(previous?.updatedAt, nowMs);
  if (record.deletedAt) return createTombstone(record, updatedAt);

  const edit = { ...record, updatedAt, deletedAt: null };
  if (type === 'assignments') return mergeAssignmentEdit(previous, edit, nowMs);
  if (type === 'settings') return { ...edit, ...getConsent(previous) };
  return edit;
}
