import { decodeColumns, encodeColumns } from './columnFormat';
import { getSortTime, listHistoryRecords } from './recordTable';
import { replaceRows } from './sql';

/** The triggers in `migrations.js` divide by the same value. */
export const DAY_MS = 86_400_000;

const getDayIndex = timeMs => Math.floor(timeMs / DAY_MS);

function getLabel(profileId, { type, studentId, dayIndex }) {
  return `historyBlock:${profileId}/${type}/${studentId}/${dayIndex}`;
}

/** Lists the `dayIndex` of each day from `fromMs` to before `toMs` that has rows and no block. */
export async function listUncachedDays(context, query) {
  const { type, studentId, fromMs, toMs } = query;
  const rows = await context.connection.getAllAsync(
    `SELECT sort_time / ${DAY_MS} AS day_index FROM records
     WHERE profile_id = ?1 AND type = ?2 AND student_id = ?3
       AND sort_time >= ?4 AND sort_time < ?5
     EXCEPT SELECT day_index FROM history_blocks
     WHERE profile_id = ?1 AND type = ?2 AND student_id = ?3
     ORDER BY day_index DESC`,
    [context.profileId, type, studentId, fromMs, toMs],
  );
  return rows.map(row => row.day_index);
}

/**
 * A block is an encrypted copy of one student's records of one type and UTC day.
 * A trigger deletes it in the statement that writes or deletes any of them.
 */
export async function writeHistoryBlock(context, block) {
  const { connection, cipher, profileId } = context;
  const { type, studentId, dayIndex } = block;
  const records = await listHistoryRecords(context, {
    type,
    studentId,
    from: dayIndex * DAY_MS,
    to: (dayIndex + 1) * DAY_MS - 1,
  });
  await replaceRows(connection, 'history_blocks', [
    {
      profile_id: profileId,
      type,
      student_id: studentId,
      day_index: dayIndex,
      payload: cipher.encryptJson(
        encodeColumns(records),
        getLabel(profileId, block),
      ),
    },
  ]);
}

/** Skips a corrupt block, so that its day is read from the rows. */
async function readHistoryBlocks(context, { type, studentId, fromMs, toMs }) {
  const { connection, cipher, profileId } = context;
  const rows = await connection.getAllAsync(
    `SELECT day_index, payload FROM history_blocks
     WHERE profile_id = ? AND type = ? AND student_id = ?
       AND day_index BETWEEN ? AND ? ORDER BY day_index DESC`,
    [profileId, type, studentId, getDayIndex(fromMs), getDayIndex(toMs)],
  );
  return rows.flatMap(({ day_index: dayIndex, payload }) => {
    const label = getLabel(profileId, { type, studentId, dayIndex });
    const columns = cipher.decryptJson(payload, label);
    return columns ? [{ dayIndex, records: decodeColumns(columns) }] : [];
  });
}

/** Resolves the same as `listHistoryRecords`, with one decryption per cached day. */
export async function listHistoryRange(context, query) {
  const { type, studentId, from, to } = query;
  const fromMs = from ? new Date(from).getTime() : 0;
  const toMs = to ? new Date(to).getTime() : Number.MAX_SAFE_INTEGER;
  const range = { type, studentId, fromMs, toMs };
  const blocks = await readHistoryBlocks(context, range);
  const uncachedRecords = await listHistoryRecords(context, query, [
    `sort_time / ${DAY_MS} NOT IN (SELECT value FROM json_each(?))`,
    JSON.stringify(blocks.map(block => block.dayIndex)),
  ]);
  return [...uncachedRecords, ...blocks.flatMap(block => block.records)]
    .map(record => ({ record, time: getSortTime(record) }))
    .filter(({ time }) => time >= fromMs && time <= toMs)
    .sort((a, b) => b.time - a.time)
    .map(({ record }) => record);
}
