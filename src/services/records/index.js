import { applyConsentEvent, getConsent } from '../../domain/consent';
import { mergeLocalEdit } from '../../domain/merge';
import { getRecordIdentity, isHistoryType } from '../../domain/recordTypes';
import { readEntry, writeEntry } from '../../storage/entryTable';
import { listHistoryRange } from '../../storage/historyBlockTable';
import {
  listRefusedEntries,
  writeQueuedRecords,
} from '../../storage/queueTable';
import {
  listCurrentRecords,
  listHistoryRecords,
  readRecord,
} from '../../storage/recordTable';
import { readSettings, writeConsentChange } from './consentChanges';
import { createCorruptRowHandler, discardRecords } from './corruptRows';
import { createHistoryCache } from './historyCache';
import { createWriteQueue } from './writeQueue';

/** Older assignments and schedule completions stay out of the store. */
const RECENT_WINDOW_MS = 35 * 24 * 60 * 60 * 1000;
const PREFERENCES_ENTRY = 'preferences';

async function writeLocalEdits(context, edits) {
  const changes = [];
  for (const edit of edits) {
    const previous = await readRecord(context, edit);
    const editedAtMs = Date.parse(edit.record.updatedAt);
    const record = mergeLocalEdit(edit, previous, editedAtMs);
    const change = { type: edit.type, record };
    if (record !== previous) await writeQueuedRecords(context, [change]);
    changes.push(change);
  }
  return changes;
}

async function writeConsentEvent(context, event) {
  const settings = await readSettings(context, event.studentId);
  const consent = getConsent(settings);
  const record = { ...event, consentEpoch: consent.consentEpoch };
  const eventChange = { type: 'consentEvents', record };
  await writeQueuedRecords(context, [eventChange]);
  const { changes } = await writeConsentChange(context, settings, {
    ...settings,
    ...applyConsentEvent(consent, record),
  });
  return [eventChange, ...changes];
}

/** Reads and writes one profile's records. `onLocalWrite` runs when there is work for sync. */
export function createRecordsService(session, { onLocalWrite }) {
  const getWindowStartMs = () => session.clock.now() - RECENT_WINDOW_MS;

  const historyCache = createHistoryCache(session);
  const writeQueue = createWriteQueue(session, changes => {
    session.emit('syncStatusChanged', { hasStorageError: false });
    publishStoredChanges(changes);
    if (changes.length > 0) onLocalWrite();
  });

  /** The store already shows a pending write, which is newer than `changes`. */
  function publishStoredChanges(changes) {
    if (changes.length === 0) return;
    const pendingIdentities = writeQueue.listPendingIdentities();
    const windowStartMs = getWindowStartMs();
    const visibleChanges = changes.filter(
      change =>
        !isHistoryType(change.type) &&
        !(Date.parse(change.record.date) < windowStartMs) &&
        !pendingIdentities.has(getRecordIdentity(change)),
    );
    if (visibleChanges.length > 0) {
      session.emit('recordsChanged', visibleChanges);
    }
    session.emit('recordsStored');
  }

  session.onCorruptRow = createCorruptRowHandler({
    clock: session.clock,
    enqueueWrite: writeQueue.enqueue,
    onRepaired: onLocalWrite,
  });

  return {
    publishStoredChanges,
    flush: writeQueue.flush,
    hasFailedWrite: writeQueue.hasFailed,
    cacheHistory: historyCache.refresh,

    stop() {
      writeQueue.stop();
      historyCache.stop();
    },

    listRecent: (context, studentIds) =>
      listCurrentRecords(context, { studentIds, fromMs: getWindowStartMs() }),

    async listHistory(query) {
      if (!query.studentId) return [];
      await writeQueue.flush();
      const isFiltered = query.activityId || query.sessionId || query.limit;
      const listRecords = isFiltered ? listHistoryRecords : listHistoryRange;
      return session.read(context => listRecords(context, query));
    },

    save: edits =>
      writeQueue.enqueue(context => writeLocalEdits(context, edits), edits),

    saveConsentEvent: event =>
      writeQueue.enqueue(context => writeConsentEvent(context, event)),

    readPreferences: async context =>
      (await readEntry(context, PREFERENCES_ENTRY)) ?? {},

    savePreferences: preferences =>
      writeQueue.enqueue(async context => {
        await writeEntry(context, PREFERENCES_ENTRY, preferences);
        return [];
      }),

    discardRefused: () =>
      writeQueue.enqueue(async context => {
        const entries = await listRefusedEntries(context);
        await discardRecords(context, entries);
        return entries.map(({ type, record }) => ({
          type,
          record: { ...record, deletedAt: record.updatedAt },
        }));
      }),
  };
}
