import { appendLogEntry } from '../../storage/logTable';
import { deleteRecordRow, isRowCorrupt } from '../../storage/recordTable';
import { schedulePullFromStart } from '../sync/pullStateEntry';

const MAX_LOGGED_ROW_COUNT = 20;

/** Deletes `[{type, recordKey, studentId}]`, and pulls the server's versions again. */
export async function discardRecords(context, rows) {
  for (const row of rows) await deleteRecordRow(context, row.recordKey);
  await schedulePullFromStart(context, rows);
}

/** Returns `reportCorruptRow(row)`. The rows of one query are logged and repaired together. */
export function createCorruptRowHandler({ clock, enqueueWrite, onRepaired }) {
  const reportedRows = new Map();

  async function repairRows(context) {
    const rows = [...reportedRows.values()];
    await appendLogEntry(context, {
      name: 'corruptRows',
      rowCount: rows.length,
      rows: rows.slice(0, MAX_LOGGED_ROW_COUNT),
      at: clock.now(),
    });
    // A write since the report may have replaced a row.
    const corruptRecords = [];
    for (const row of rows.filter(({ recordKey }) => recordKey)) {
      if (await isRowCorrupt(context, row.recordKey)) corruptRecords.push(row);
    }
    await discardRecords(context, corruptRecords);
    return [];
  }

  return async function reportCorruptRow(row) {
    const isFirstReport = reportedRows.size === 0;
    reportedRows.set(row.recordKey ?? row.type, row);
    if (!isFirstReport) return;
    await enqueueWrite(repairRows);
    // A row that was reported too late for this repair is reported by its next read.
    reportedRows.clear();
    onRepaired();
  };
}
