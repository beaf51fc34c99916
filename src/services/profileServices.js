import { createMediaService } from './media';
import { createRecordsService } from './records';
import { createSession } from './session';
import { createSyncService } from './sync';

/** Creates everything that belongs to one signed-in profile. */
export function createProfileServices(options) {
  const { profile, saveClock } = options;
  const session = createSession(options);
  const records = createRecordsService(session, {
    onLocalWrite: () => sync.handleLocalChange(),
  });
  const media = createMediaService(session, {
    records,
    onChange: () => sync.refreshUnsentCounts(),
  });
  const sync = createSyncService(session, { records, media, saveClock });

  /** Publishes inside the read, so that no later change can precede the snapshot. */
  async function publishSnapshot(context) {
    const [{ students, status }, preferences, mediaStatuses] =
      await Promise.all([
        sync.load(context),
        records.readPreferences(context),
        media.readStatuses(context),
      ]);
    const studentIds =
      profile.role === 'student' ? [profile.id] : students.map(({ id }) => id);
    const snapshot = {
      profile,
      students,
      syncStatus: status,
      needsSignIn: session.needsSignIn(),
      changes: await records.listRecent(context, studentIds),
      preferences,
      mediaStatuses,
    };
    session.open();
    session.emit('profileOpened', snapshot);
  }

  return {
    session,
    records,
    media,
    sync,

    async open() {
      await session.read(publishSnapshot);
      media.deleteUnusedFiles();
      sync.start();
    },

    close() {
      session.close();
      sync.stop();
      media.stop();
      records.stop();
    },

    async saveConsentEvent(event) {
      const result = await records.saveConsentEvent(event);
      if (!event.isGranted) await media.deletePurgedFiles();
      return result;
    },

    async discardRefused() {
      const result = await records.discardRefused();
      await media.discardRefused();
      return result;
    },
  };
}
