import { applyConsentEvent, getConsent } from '../../domain/consent';
import { advancePullState, subtractStudents } from '../../domain/pullState';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { deleteMediaEntries, listMediaEntries } from '../../storage/mediaTable';
import {
  acknowledgeRecord,
  listQueuedConsentEvents,
  listQueuedRecordKeys,
  resetRefusedEntries,
} from '../../storage/queueTable';
import {
  deleteSentRecords,
  getRecordKey,
  writeRecords,
} from '../../storage/recordTable';
import { readSettings, writeConsentChange } from '../records/consentChanges';
import { readPullState, writePullState } from './pullStateEntry';

/** A queued edit is kept, unless the server has deleted its record. */
async function writePulledRecords(context, changes, isQueued) {
  const writableChanges = [];
  for (const change of changes) {
    if (isQueued(change)) {
      if (!change.record.deletedAt) continue;
      await acknowledgeRecord(context, change);
    }
    writableChanges.push(change);
  }
  await writeRecords(context, writableChanges);
  return writableChanges;
}

/** Consent is the server's, followed by this device's unsent events. */
async function writePulledSettings(context, record, isQueued) {
  const stored = await readSettings(context, record.studentId);
  const events = await listQueuedConsentEvents(context, record.studentId);
  return writeConsentChange(context, stored, {
    ...(isQueued({ type: 'settings', record }) ? stored : record),
    ...events.reduce(applyConsentEvent, getConsent(record)),
  });
}

async function removeStudent(context, studentId) {
  await deleteSentRecords(context, studentId);
  const sentMedia = (await listMediaEntries(context)).filter(
    entry =>
      entry.studentId === studentId &&
      ['ready', 'deleting'].includes(entry.state),
  );
  await deleteMediaEntries(context, sentMedia);
}

/**
 * Stores one page with its cursor. The caller provides the transaction.
 *
 * @param {import('../../api/schema').PullResponse} page
 */
export async function applyPage(context, stream, page) {
  const previousState = await readPullState(context);
  const pullState = advancePullState(previousState, stream, page);
  await writePullState(context, pullState);

  const removedIds = subtractStudents(previousState.students, page.students);
  for (const studentId of removedIds) await removeStudent(context, studentId);
  if (subtractStudents(page.students, previousState.students).length > 0) {
    await resetRefusedEntries(context);
  }

  const queuedKeys = await listQueuedRecordKeys(context);
  const isQueued = change =>
    queuedKeys.size > 0 && queuedKeys.has(getRecordKey(context, change));
  const changes = await writePulledRecords(
    context,
    RECORD_TYPES.filter(type => type !== 'settings').flatMap(type =>
      page.changes[type].map(record => ({ type, record })),
    ),
    isQueued,
  );

  let hasPurgedMedia = removedIds.length > 0;
  for (const record of page.changes.settings) {
    const result = await writePulledSettings(context, record, isQueued);
    changes.push(...result.changes);
    hasPurgedMedia ||= result.isWithdrawal;
  }
  return { pullState, changes, hasPurgedMedia };
}
