import { listMediaIds } from '../domain/mediaRefs';
import { CURRENT_TYPES, getRecordIdentity } from '../domain/recordTypes';
import { getIvText } from './cipher';
import { createPlaceholders, replaceRows } from './sql';

// Each statement awaits SQLite, so the UI runs between two chunks.
const WRITE_CHUNK_SIZE = 50;
const UNDATED_SORT_TIME = Number.MAX_SAFE_INTEGER;

export const RECORD_COLUMNS = 'record_key, student_id, type, payload';

export function getRecordKey({ cipher, profileId }, change) {
  return cipher.createIndexKey(`${profileId}/${getRecordIdentity(change)}`);
}

/** A tombstone has no sort time, which keeps it out of every range query. */
export function getSortTime(record) {
  if (record.deletedAt) return null;
  const time = Date.parse(record.date ?? record.startedAt ?? record.at);
  return Number.isNaN(time) ? UNDATED_SORT_TIME : time;
}

function encodeRow(context, change) {
  const { cipher, profileId } = context;
  const { type, record } = change;
  const recordKey = getRecordKey(context, change);
  const createFilterKey = id => (id ? cipher.createIndexKey(id) : null);
  return {
    record_key: recordKey,
    profile_id: profileId,
    student_id: record.studentId,
    type,
    sort_time: getSortTime(record),
    activity_key: createFilterKey(record.activityId),
    session_key: createFilterKey(record.sessionId),
    has_media: listMediaIds(record).length > 0 ? 1 : 0,
    payload: cipher.encryptJson(record, `${type}:${recordKey}`),
  };
}

/** Returns `{type, record}`, or null after reporting a corrupt row. */
export function decodeRow({ cipher, decodedRecords, onCorruptRow }, row) {
  const { type, record_key: recordKey, student_id: studentId, payload } = row;
  const version = `${recordKey}:${getIvText(payload)}`;
  const record =
    decodedRecords.get(version) ??
    cipher.decryptJson(payload, `${type}:${recordKey}`);
  if (!record) {
    onCorruptRow({ type, recordKey, studentId });
    return null;
  }
  decodedRecords.set(version, record);
  return { type, record };
}

async function queryChanges(context, clauses, parameters) {
  const rows = await context.connection.getAllAsync(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeRow(context, row)).filter(Boolean);
}

/** Resolves the record key of each change. */
export async function writeRecords(context, changes) {
  const recordKeys = [];
  for (let start = 0; start < changes.length; start += WRITE_CHUNK_SIZE) {
    const rows = changes
      .slice(start, start + WRITE_CHUNK_SIZE)
      .map(change => encodeRow(context, change));
    await replaceRows(context.connection, 'records', rows);
    recordKeys.push(...rows.map(row => row.record_key));
  }
  return recordKeys;
}

/** Resolves the stored version of a change's record, which may be a tombstone. */
export async function readRecord(context, change) {
  const [stored] = await queryChanges(context, 'record_key = ?', [
    getRecordKey(context, change),
  ]);
  return stored?.record;
}

/** Lists undated records, and dated ones from `fromMs` on. */
export function listCurrentRecords(context, { studentIds, fromMs = 0 }) {
  return queryChanges(
    context,
    `profile_id = ? AND type IN (${createPlaceholders(CURRENT_TYPES)})
     AND student_id IN (${createPlaceholders(studentIds)}) AND sort_time >= ?`,
    [context.profileId, ...CURRENT_TYPES, ...studentIds, fromMs],
  );
}

export function listRecordsWithMedia(context) {
  return queryChanges(context, 'profile_id = ? AND has_media = 1', [
    context.profileId,
  ]);
}

/**
 * Newest first. `from` and `to` are inclusive, as milliseconds or ISO timestamps.
 * `extraFilter` is an optional `[clause, parameter]`.
 */
export async function listHistoryRecords(context, query, extraFilter) {
  const { type, studentId, activityId, sessionId, from, to, limit } = query;
  const { cipher, profileId } = context;
  const filters = [
    ['profile_id = ?', profileId],
    ['type = ?', type],
    ['student_id = ?', studentId],
    ['sort_time >= ?', from ? new Date(from).getTime() : 0],
    to && ['sort_time <= ?', new Date(to).getTime()],
    activityId && ['activity_key = ?', cipher.createIndexKey(activityId)],
    sessionId && ['session_key = ?', cipher.createIndexKey(sessionId)],
    extraFilter,
  ].filter(Boolean);
  const changes = await queryChanges(
    context,
    `${filters.map(([clause]) => clause).join(' AND ')}
     ORDER BY sort_time DESC LIMIT ?`,
    [...filters.map(([, value]) => value), limit ?? -1],
  );
  return changes.map(({ record }) => record);
}

export async function isRowCorrupt(context, recordKey) {
  let isCorrupt = false;
  const onCorruptRow = () => {
    isCorrupt = true;
  };
  await queryChanges({ ...context, onCorruptRow }, 'record_key = ?', [
    recordKey,
  ]);
  return isCorrupt;
}

export async function deleteRecordRow({ connection }, recordKey) {
  for (const table of ['queue', 'records']) {
    await connection.runAsync(`DELETE FROM ${table} WHERE record_key = ?`, [
      recordKey,
    ]);
  }
}

/** Keeps the student's queued records. */
export function deleteSentRecords({ connection, profileId }, studentId) {
  return connection.runAsync(
    `DELETE FROM records WHERE profile_id = ? AND student_id = ?
     AND record_key NOT IN (SELECT record_key FROM queue)`,
    [profileId, studentId],
  );
}
