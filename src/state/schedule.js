import { weakMapMemoize } from '@reduxjs/toolkit';
import { BUILT_IN_ITEMS } from '../content/routines/builtInItems';
import { isMediaRef } from '../domain/mediaRefs';
import {
  createAdultPair,
  createCompletion,
  getDaySchedule,
} from '../domain/schedule';
import {
  createItemRecord,
  listSiblings,
  listVisibleItems,
  mergeItems,
} from '../domain/scheduleItems';
import { selectActiveStudentId } from './account';
import { dispatchWrites } from './dispatchWrites';
import { freePlayCompletionChanged } from './freePlay';
import { deleteRecords, saveRecords, selectRecords } from './records';

const TYPE = 'scheduleItems';

const getItems = weakMapMemoize(records => mergeItems(BUILT_IN_ITEMS, records));
const getVisibleItems = weakMapMemoize(listVisibleItems);
const getSchedule = weakMapMemoize(getDaySchedule);

/** Built-in items merged with the student's records, hidden ones included. */
export function selectScheduleItems(state, studentId) {
  return getItems(selectRecords(state, TYPE, studentId));
}

export function selectScheduleItem(state, itemId, studentId) {
  return selectScheduleItems(state, studentId).find(({ id }) => id === itemId);
}

/** One list as the child sees it. The array keeps its identity until an item changes. */
export function selectVisibleItems(state, kind, { parentId, studentId } = {}) {
  return getVisibleItems(selectScheduleItems(state, studentId), kind, parentId);
}

export function selectDaySchedule(
  state,
  date,
  studentId = selectActiveStudentId(state),
) {
  const completions = studentId
    ? selectRecords(state, 'scheduleCompletions', studentId)
    : state.freePlay.completions;
  return getSchedule(selectScheduleItems(state, studentId), completions, date);
}

/** Checks or unchecks a step for the active child: `{scheduleItemId, date, isDone}`. */
export const setStepDone = completion => (dispatch, getState) => {
  const studentId = selectActiveStudentId(getState());
  const record = createCompletion(completion, studentId);
  return dispatch(
    studentId
      ? saveRecords([{ type: 'scheduleCompletions', record }])
      : freePlayCompletionChanged(record),
  );
};

/** Deletes the personal photos of `items` that no record refers to any more. */
function removeUnusedPhotos(media, studentId, items) {
  return Promise.all(
    items
      .filter(({ imageRef }) => isMediaRef(imageRef))
      .map(({ imageRef }) => media.remove(studentId, imageRef)),
  );
}

export const saveItems =
  (studentId, items) =>
  async (dispatch, getState, { media }) => {
    const replacedItems = selectScheduleItems(getState(), studentId).filter(
      ({ id }) => items.some(item => item.id === id),
    );
    const result = await dispatch(
      saveRecords(
        items.map(item => ({
          type: TYPE,
          record: createItemRecord(item, studentId),
        })),
      ),
    );
    await removeUnusedPhotos(media, studentId, replacedItems);
    return result;
  };

const deleteItems =
  (studentId, items) =>
  async (dispatch, _, { media }) => {
    const result = await dispatch(
      deleteRecords(items.map(({ id }) => ({ type: TYPE, studentId, id }))),
    );
    await removeUnusedPhotos(media, studentId, items);
    return result;
  };

/** Permanently deletes an adult's own item, with its steps. A built-in item is hidden instead. */
export const deleteOwnItem = (studentId, item) => (dispatch, getState) => {
  const items = selectScheduleItems(getState(), studentId);
  return dispatch(
    deleteItems(studentId, [item, ...listSiblings(items, 'taskStep', item.id)]),
  );
};

/** Replaces the Now/Next pair with `entries` (`{label, imageRef}`); an empty list clears it. */
export const setAdultPair =
  (studentId, entries, date) =>
  (dispatch, getState, { createId }) => {
    const previousItems = selectScheduleItems(getState(), studentId).filter(
      ({ kind }) => kind === 'nowNext',
    );
    const pair = createAdultPair(entries, { pairId: createId(), date });
    return dispatchWrites(dispatch, [
      saveItems(studentId, pair),
      deleteItems(studentId, previousItems),
    ]);
  };
