import { createSlice, weakMapMemoize } from '@reduxjs/toolkit';
import { getNextOrder } from '../domain/lists';
import { mergeLocalEdit } from '../domain/merge';
import { isHistoryType, RECORD_TYPES } from '../domain/recordTypes';
import { selectActiveStudentId } from './account';
import { isEqualJson } from './isEqualJson';
import { serviceEvents } from './serviceEvents';

const NO_RECORDS = Object.freeze({});

/** The state is `{[studentId]: {[type]: {[id]: record}}}`, with no tombstones. */
function applyChanges(state, changes) {
  for (const { type, record } of changes) {
    const recordsByType = (state[record.studentId] ??= {});
    const recordsById = (recordsByType[type] ??= {});
    if (record.deletedAt) {
      delete recordsById[record.id];
    } else if (!isEqualJson(recordsById[record.id], record)) {
      recordsById[record.id] = record;
    }
  }
}

const slice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(serviceEvents.profileOpened, (_, { payload }) => {
        const state = {};
        applyChanges(state, payload.changes);
        return state;
      })
      .addCase(serviceEvents.profileClosed, () => ({}))
      .addCase(serviceEvents.recordsChanged, (state, { payload }) =>
        applyChanges(state, payload),
      )
      .addCase(serviceEvents.studentsChanged, (state, { payload }) => {
        Object.keys(state)
          .filter(studentId => !payload.some(({ id }) => id === studentId))
          .forEach(studentId => delete state[studentId]);
      }),
});

const listValues = weakMapMemoize(recordsById => Object.values(recordsById));

function selectRecordsById(state, type, studentId) {
  return state.records[studentId]?.[type] ?? NO_RECORDS;
}

/** Unordered. The array keeps its identity until one of its records changes. */
export function selectRecords(
  state,
  type,
  studentId = selectActiveStudentId(state),
) {
  return listValues(selectRecordsById(state, type, studentId));
}

export function selectRecord(
  state,
  type,
  id,
  studentId = selectActiveStudentId(state),
) {
  return selectRecordsById(state, type, studentId)[id];
}

/** The `order` that puts a new record of `type` last. */
export function selectNextOrder(state, type, studentId) {
  return getNextOrder(selectRecords(state, type, studentId));
}

function assertValidChange({ type, record }) {
  if (!RECORD_TYPES.includes(type) || !record.id) {
    throw new TypeError(
      `Cannot save a record with type ${type} and id ${record.id}.`,
    );
  }
}

/**
 * Updates the store at once, then stores and queues `changes` in one
 * transaction. Resolves `{isStored}`; a write that failed is retried.
 * A record with no `studentId` is free play, and is not recorded.
 * `editedAtMs` replaces the current time in last-write-wins comparisons.
 */
export const saveRecords =
  (changes, { editedAtMs } = {}) =>
  (dispatch, getState, { clock, records }) => {
    changes.forEach(assertValidChange);
    const nowMs = editedAtMs ?? clock.now();
    const edits = changes
      .filter(({ record }) => record.studentId)
      .map(({ type, record }) => {
        const previous = selectRecord(
          getState(),
          type,
          record.id,
          record.studentId,
        );
        return {
          type,
          record: mergeLocalEdit({ type, record }, previous, nowMs),
        };
      });
    const currentEdits = edits.filter(({ type }) => !isHistoryType(type));
    if (currentEdits.length > 0) {
      dispatch(serviceEvents.recordsChanged(currentEdits));
    }
    return records.save(edits);
  };

/** A deletion is permanent: the same id cannot be saved again. */
export const deleteRecords =
  targets =>
  (dispatch, getState, { clock }) => {
    const deletedAt = new Date(clock.now()).toISOString();
    return dispatch(
      saveRecords(
        targets.map(({ type, studentId, id }) => ({
          type,
          record: { id, studentId, deletedAt },
        })),
      ),
    );
  };

export default slice.reducer;
