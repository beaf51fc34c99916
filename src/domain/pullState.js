/**
 * A stream is one cursor into `GET /sync`. The two streams with no `studentId`
 * are permanent. A stream with one is a backfill: it pulls that student from the
 * start, and ends when it has caught up.
 */
const SCOPES = ['current', 'history'];

function createStream(scope, studentId) {
  return { scope, studentId, cursor: null, isComplete: false };
}

function isSameStream(first, second) {
  return first.scope === second.scope && first.studentId === second.studentId;
}

export const INITIAL_PULL_STATE = {
  students: [],
  streams: SCOPES.map(scope => createStream(scope, null)),
  lastSyncedAt: null,
};

export function addBackfill(state, scope, studentId) {
  const backfill = createStream(scope, studentId);
  const others = state.streams.filter(other => !isSameStream(other, backfill));
  return { ...state, streams: [...others, backfill] };
}

/** Returns the ids that are in `students` and not in `otherStudents`. */
export function subtractStudents(students, otherStudents) {
  return students
    .filter(student => !otherStudents.some(({ id }) => id === student.id))
    .map(student => student.id);
}

function advanceStream(stream, page) {
  if (stream.studentId && !page.hasMore) return [];
  const isComplete = stream.isComplete || !page.hasMore;
  return [{ ...stream, cursor: page.cursor, isComplete }];
}

/** Returns the state after `page`, the response to `requestedStream`. */
export function advancePullState(state, requestedStream, page) {
  const removedIds = subtractStudents(state.students, page.students);
  const streams = state.streams
    .filter(stream => !removedIds.includes(stream.studentId))
    .flatMap(stream =>
      isSameStream(stream, requestedStream) &&
      stream.cursor === requestedStream.cursor
        ? advanceStream(stream, page)
        : [stream],
    );

  // Until a cursor exists, the permanent streams still cover every student.
  const hasCursor = state.streams.some(stream => stream.cursor !== null);
  const addedIds = hasCursor
    ? subtractStudents(page.students, state.students)
    : [];
  const backfills = addedIds.flatMap(studentId =>
    SCOPES.map(scope => createStream(scope, studentId)),
  );
  return {
    students: page.students,
    streams: [...streams, ...backfills],
    lastSyncedAt: page.serverTime,
  };
}

export function findPermanentStream(state, scope) {
  return state.streams.find(
    stream => stream.scope === scope && !stream.studentId,
  );
}

export function findBackfill(state, scope) {
  return state.streams.find(
    stream => stream.scope === scope && stream.studentId,
  );
}

export function countIncompleteStreams(state) {
  return state.streams.filter(stream => !stream.isComplete).length;
}

export function hasPulledScope(state, scope, studentId = null) {
  return state.streams
    .filter(stream => stream.scope === scope)
    .filter(stream => !stream.studentId || stream.studentId === studentId)
    .every(stream => stream.isComplete);
}
