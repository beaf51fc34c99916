import { addBackfill, INITIAL_PULL_STATE } from '../../domain/pullState';
import { isHistoryType } from '../../domain/recordTypes';
import { readEntry, writeEntry } from '../../storage/entryTable';

const ENTRY_NAME = 'pullState';

export async function readPullState(context) {
  return (await readEntry(context, ENTRY_NAME)) ?? INITIAL_PULL_STATE;
}

export function writePullState(context, pullState) {
  return writeEntry(context, ENTRY_NAME, pullState);
}

/** Makes the next sync pull the student and scope of each `{type, studentId}` from the start. */
export async function schedulePullFromStart(context, rows) {
  let pullState = await readPullState(context);
  for (const { type, studentId } of rows) {
    if (pullState.students.some(student => student.id === studentId)) {
      const scope = isHistoryType(type) ? 'history' : 'current';
      pullState = addBackfill(pullState, scope, studentId);
    }
  }
  await writePullState(context, pullState);
}
