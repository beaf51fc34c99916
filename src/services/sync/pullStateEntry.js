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

/** Makes the next sync pull the student's scope that holds `type` from the start. */
export async function schedulePullFromStart(context, type, studentId) {
  const pullState = await readPullState(context);
  if (!pullState.students.some(student => student.id === studentId)) return;
  const scope = isHistoryType(type) ? 'history' : 'current';
  await writePullState(context, addBackfill(pullState, scope, studentId));
}
