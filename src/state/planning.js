import { createSelector } from '@reduxjs/toolkit';
import { getActivity } from '../content/activities';
import { isSameAssignment } from '../domain/assignments';
import {
  createActivityRecords,
  groupActivityCopies,
} from '../domain/customActivities';
import { planAssignments, planWeekCopy } from '../domain/planning';
import { selectStudents } from './account';
import { dispatchWrites } from './dispatchWrites';
import {
  deleteRecords,
  saveRecords,
  selectRecord,
  selectRecords,
} from './records';

const selectHasActivity = (state, studentId, activityId) =>
  Boolean(
    getActivity(activityId) ??
    selectRecord(state, 'activities', activityId, studentId),
  );

/** The assignments of `studentId` whose activity is on this device, as on Today. */
export function selectAssignments(state, studentId) {
  return selectRecords(state, 'assignments', studentId).filter(
    ({ activityId }) => selectHasActivity(state, studentId, activityId),
  );
}

/** The records that assign `items` on `dates`. A custom activity goes only to students who have it. */
export function selectPlannedAssignments(state, { studentIds, dates, items }) {
  return studentIds.flatMap(studentId =>
    planAssignments(selectAssignments(state, studentId), {
      studentId,
      dates,
      items: items.filter(({ activityId }) =>
        selectHasActivity(state, studentId, activityId),
      ),
    }),
  );
}

/** The records that copy the previous week into the week of `date`. */
export function selectWeekCopy(state, { studentIds, date, today }) {
  return studentIds.flatMap(studentId =>
    planWeekCopy(selectAssignments(state, studentId), {
      studentId,
      date,
      today,
    }),
  );
}

/** Gives each new assignment an id. */
export const saveAssignments =
  assignments =>
  (dispatch, getState, { createId }) =>
    dispatch(
      saveRecords(
        assignments.map(assignment => ({
          type: 'assignments',
          record: { ...assignment, id: assignment.id ?? createId() },
        })),
      ),
    );

/** Also deletes another teacher's duplicate, which would otherwise replace `assignment` in the plan. */
export const deleteAssignment = assignment => (dispatch, getState) =>
  dispatch(
    deleteRecords(
      selectRecords(getState(), 'assignments', assignment.studentId)
        .filter(other => isSameAssignment(assignment, other))
        .map(({ studentId, id }) => ({ type: 'assignments', studentId, id })),
    ),
  );

/** The teacher-made activities of all students, as `[{record, studentIds}]`. */
export const selectCustomActivities = createSelector(
  [selectStudents, state => state.records],
  (students, records) =>
    groupActivityCopies(
      students.flatMap(({ id }) =>
        selectRecords({ records }, 'activities', id),
      ),
    ),
);

const saveActivityCopies = (activityId, draft) =>
  saveRecords(
    createActivityRecords(activityId, draft).map(record => ({
      type: 'activities',
      record,
    })),
  );

/** Deletes the copies of `studentIds` and their assignments. Trials and runs stay. */
export const deleteCustomActivity =
  (activityId, studentIds) => (dispatch, getState) =>
    dispatch(
      deleteRecords(
        studentIds.flatMap(studentId => [
          { type: 'activities', studentId, id: activityId },
          ...selectRecords(getState(), 'assignments', studentId)
            .filter(assignment => assignment.activityId === activityId)
            .map(({ id }) => ({ type: 'assignments', studentId, id })),
        ]),
      ),
    );

/**
 * Creates an activity when `activityId` is undefined, and deletes the copies of
 * `removedStudentIds`. A student whose copy was deleted earlier has a permanent
 * tombstone for that id, and gets a copy with a new id.
 */
export const saveCustomActivity =
  (activityId, draft, removedStudentIds = []) =>
  async (dispatch, getState, { createId }) => {
    const id = activityId ?? createId();
    const result = await dispatchWrites(dispatch, [
      saveActivityCopies(id, draft),
      deleteCustomActivity(id, removedStudentIds),
    ]);
    const studentIds = draft.studentIds.filter(
      studentId => !selectHasActivity(getState(), studentId, id),
    );
    return studentIds.length === 0
      ? result
      : dispatch(saveActivityCopies(createId(), { ...draft, studentIds }));
  };
