/** Loaded into Redux, and pulled first. */
export const CURRENT_TYPES = [
  'settings',
  'consentEvents',
  'assignments',
  'activities',
  'activityProgress',
  'sentences',
  'scenes',
  'boardTiles',
  'scheduleItems',
  'scheduleCompletions',
];

/** Unbounded, so queried on demand and pulled in the background. */
export const HISTORY_TYPES = ['trials', 'activityRuns', 'sessions'];

export const RECORD_TYPES = [...CURRENT_TYPES, ...HISTORY_TYPES];

export function isHistoryType(type) {
  return HISTORY_TYPES.includes(type);
}

/** A string that is unique to the record of a change, on one profile. */
export function getRecordIdentity({ type, record }) {
  return `${type}/${record.studentId}/${record.id}`;
}
