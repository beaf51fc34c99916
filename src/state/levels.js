import { getNextTimestamp } from '../domain/merge';
import { saveRecords } from './records';
import { selectProgress } from './runs';

/** A teacher's `changes`, `{level?, isPinned?}`. A new level starts a new evaluation window. */
export function updateProgress(studentId, activity, changes) {
  return (dispatch, getState, { clock }) => {
    const progress = selectProgress(getState(), studentId, activity);
    const teacherEditedAt = getNextTimestamp(
      progress.teacherEditedAt,
      clock.now(),
    );
    const record = { ...progress, ...changes, teacherEditedAt };
    if (record.level !== progress.level) {
      record.levelChangedAt = new Date(clock.now()).toISOString();
    }
    return dispatch(saveRecords([{ type: 'activityProgress', record }]));
  };
}
