import { applyConsentEvent, getConsent } from '../../../src/domain/consent';
import { detachMedia } from '../../../src/domain/mediaRefs';
import {
  getRecordIdentity,
  isHistoryType,
  RECORD_TYPES,
} from '../../../src/domain/recordTypes';

const STATUSES = ['pending', 'inProgress', 'done'];

function mergeAssignment(stored, incoming, role) {
  const hasNewerPlan =
    role === 'teacher' && incoming.planUpdatedAt >= stored.planUpdatedAt;
  const rank = Math.max(
    STATUSES.indexOf(stored.status),
    STATUSES.indexOf(incoming.status),
  );
  const stamps = [stored.stampedAt, incoming.stampedAt].filter(Boolean).sort();
  return {
    ...(hasNewerPlan ? incoming : stored),
    status: STATUSES[rank],
    stampedAt: stamps[0] ?? null,
    updatedAt: [stored.updatedAt, incoming.updatedAt].sort()[1],
  };
}

function mergeRecord(type, stored, incoming, role) {
  if (!stored) return incoming;
  if (stored.deletedAt || type === 'consentEvents') return stored;
  if (incoming.deletedAt) return incoming;
  if (type === 'assignments') return mergeAssignment(stored, incoming, role);
  if (stored.isPinned && role === 'student') return stored;
  const winner = incoming.updatedAt >= stored.updatedAt ? incoming : stored;
  return type === 'settings' ? { ...winner, ...getConsent(stored) } : winner;
}

/** The server's records and merge rules. Rows are in the order of their last change. */
export function createRecordStore({ onWithdrawal }) {
  const rows = new Map();
  let changeCount = 0;

  function writeRecord(change) {
    const identity = getRecordIdentity(change);
    changeCount += 1;
    rows.delete(identity);
    rows.set(identity, { ...change, changeNumber: changeCount });
  }

  const getRecord = (type, studentId, id) =>
    rows.get(getRecordIdentity({ type, record: { studentId, id } }))?.record;
  const getSettings = studentId => getRecord('settings', studentId, 'settings');

  function applyConsent(event) {
    const settings = getSettings(event.studentId);
    const consent = applyConsentEvent(getConsent(settings), event);
    writeRecord({ type: 'settings', record: { ...settings, ...consent } });
    if (!event.isGranted) onWithdrawal(event.studentId);
  }

  function detachUnconsentedMedia(studentId) {
    if (getSettings(studentId).mediaConsent) return;
    const changes = [...rows.values()].filter(
      row => row.record.studentId === studentId,
    );
    detachMedia(changes, () => true).forEach(writeRecord);
  }

  return {
    getRecord,
    getSettings,
    writeRecord,
    detachUnconsentedMedia,

    listRecords: type =>
      [...rows.values()]
        .filter(row => row.type === type)
        .map(row => row.record),

    mergeRecord(type, record, role) {
      const stored = getRecord(type, record.studentId, record.id);
      writeRecord({ type, record: mergeRecord(type, stored, record, role) });
      if (type === 'consentEvents' && !stored) applyConsent(record);
    },

    /** A cursor is the ISO form of a change number. */
    readPage({ scope, since, pageSize, isVisible }) {
      const matchingRows = [...rows.values()].filter(
        row =>
          row.changeNumber > (since ? Date.parse(since) : 0) &&
          isHistoryType(row.type) === (scope === 'history') &&
          isVisible(row),
      );
      const pageRows = matchingRows.slice(0, pageSize);
      const hasMore = matchingRows.length > pageSize;
      const lastNumber = hasMore ? pageRows.at(-1).changeNumber : changeCount;
      const changes = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
      pageRows.forEach(row => changes[row.type].push(row.record));
      return { changes, hasMore, cursor: new Date(lastNumber).toISOString() };
    },
  };
}
