import { getConsent, hasWithdrawal } from '../../domain/consent';
import { detachMedia } from '../../domain/mediaRefs';
import {
  createDefaultSettingsRecord,
  SETTINGS_ID,
} from '../../domain/settings';
import { deleteMediaEntries, listMediaEntries } from '../../storage/mediaTable';
import { writeQueuedRecords } from '../../storage/queueTable';
import {
  listCurrentRecords,
  readRecord,
  writeRecords,
} from '../../storage/recordTable';

export async function readSettings(context, studentId) {
  const stored = await readRecord(context, {
    type: 'settings',
    record: { id: SETTINGS_ID, studentId },
  });
  return stored ?? createDefaultSettingsRecord(studentId);
}

/** Keeps only media that was added under a grant which is still in force. */
async function purgeMedia(context, studentId, consent) {
  const purgedEntries = (await listMediaEntries(context)).filter(
    entry =>
      entry.studentId === studentId &&
      (!consent.mediaConsent || entry.consentEpoch < consent.consentEpoch),
  );
  await deleteMediaEntries(context, purgedEntries);

  const changes = detachMedia(
    await listCurrentRecords(context, { studentIds: [studentId] }),
    mediaId =>
      !consent.mediaConsent ||
      purgedEntries.some(entry => entry.mediaId === mediaId),
  );
  await writeQueuedRecords(context, changes);
  return changes;
}

/**
 * Stores `settings`, whose consent fields replace those of `previousSettings`,
 * and purges the student's media if that is a withdrawal.
 */
export async function writeConsentChange(context, previousSettings, settings) {
  const change = { type: 'settings', record: settings };
  await writeRecords(context, [change]);

  const consent = getConsent(settings);
  const isWithdrawal = hasWithdrawal(getConsent(previousSettings), consent);
  const purgeChanges = isWithdrawal
    ? await purgeMedia(context, settings.studentId, consent)
    : [];
  return { changes: [change, ...purgeChanges], isWithdrawal };
}
