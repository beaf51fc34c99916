import {
  decodeRow,
  getRecordKey,
  RECORD_COLUMNS,
  writeRecords,
} from './recordTable';
import { createPlaceholders, replaceRows } from './sql';

/**
 * Writes records with their queue entries. Queueing a record again gives it a
 * new `sequence`, so the acknowledgement of an older version removes nothing.
 */
export async function writeQueuedRecords(context, changes) {
  const recordKeys = await writeRecords(context, changes);
  await replaceRows(
    context.connection,
    'queue',
    recordKeys.map(recordKey => ({
      record_key: recordKey,
      profile_id: context.profileId,
    })),
  );
}

async function queryEntries(context, clauses, parameters) {
  // CROSS JOIN makes SQLite scan the short queue rather than all records.
  const rows = await context.connection.getAllAsync(
    `SELECT sequence, ${RECORD_COLUMNS}
     FROM queue CROSS JOIN records USING (record_key)
     WHERE queue.profile_id = ? AND ${clauses}`,
    [context.profileId, ...parameters],
  );
  return rows.flatMap(row => {
    const change = decodeRow(context, row);
    if (!change) return [];
    const { sequence, record_key: recordKey, student_id: studentId } = row;
    return [{ ...change, sequence, recordKey, studentId }];
  });
}

/** Oldest first. */
export function listSendableEntries(context, limit) {
  return queryEntries(context, 'is_refused = 0 ORDER BY sequence LIMIT ?', [
    limit,
  ]);
}

export function listRefusedEntries(context) {
  return queryEntries(context, 'is_refused = 1', []);
}

/** Oldest first. */
export async function listQueuedConsentEvents(context, studentId) {
  const entries = await queryEntries(
    context,
    `is_refused = 0 AND type = 'consentEvents' AND student_id = ?
     ORDER BY sequence`,
    [studentId],
  );
  return entries.map(({ record }) => record);
}

export async function listQueuedRecordKeys({ connection, profileId }) {
  const rows = await connection.getAllAsync(
    'SELECT record_key FROM queue WHERE profile_id = ?',
    [profileId],
  );
  return new Set(rows.map(row => row.record_key));
}

export function acknowledgeEntries({ connection }, entries) {
  return connection.runAsync(
    `DELETE FROM queue WHERE sequence IN (${createPlaceholders(entries)})`,
    entries.map(entry => entry.sequence),
  );
}

/** Removes whichever version of the change's record is queued. */
export function acknowledgeRecord(context, change) {
  return context.connection.runAsync('DELETE FROM queue WHERE record_key = ?', [
    getRecordKey(context, change),
  ]);
}

export function markEntriesRefused({ connection }, entries) {
  return connection.runAsync(
    `UPDATE queue SET is_refused = 1
     WHERE sequence IN (${createPlaceholders(entries)})`,
    entries.map(entry => entry.sequence),
  );
}

/** Makes refused entries sendable again. */
export function resetRefusedEntries({ connection, profileId }) {
  return connection.runAsync(
    'UPDATE queue SET is_refused = 0 WHERE profile_id = ? AND is_refused = 1',
    [profileId],
  );
}

export async function countQueueEntries({ connection, profileId }) {
  const [counts] = await connection.getAllAsync(
    `SELECT count(*) AS queuedCount, coalesce(sum(is_refused), 0) AS refusedCount
     FROM queue WHERE profile_id = ?`,
    [profileId],
  );
  return counts;
}
