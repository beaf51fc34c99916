import { createMediaRef, getMediaId } from '../../domain/mediaRefs';
import { createLruCache } from '../../storage/lruCache';
import {
  deleteMediaEntries,
  listMediaEntries,
  markMediaDeleting,
  writeMediaEntry,
} from '../../storage/mediaTable';
import { createBackgroundTask } from '../backgroundTask';
import { readSettings } from '../records/consentChanges';
import { MediaError } from './MediaError';
import { createMediaFiles } from './mediaFiles';
import {
  createTransfers,
  includesMedia,
  isSameMedia,
  listReferencedMedia,
  listUnsentEntries,
  planTransfers,
} from './transfers';

const MAX_CACHED_URI_COUNT = 24;

const hasFile = entry => entry.state !== 'deleting';

function getStatuses(entries) {
  return Object.fromEntries(
    entries
      .filter(hasFile)
      .map(({ mediaId, state }) => [
        createMediaRef(mediaId),
        state === 'ready' ? 'ready' : 'waiting',
      ]),
  );
}

/** Personal photos and voice clips. `onChange` runs when an entry has changed. */
export function createMediaService(session, { records, onChange }) {
  const { files } = session;
  const mediaFiles = createMediaFiles(session);
  const cachedUris = createLruCache(MAX_CACHED_URI_COUNT);

  /** Deletes the files that have no entry, and publishes the statuses. */
  async function reconcileFiles() {
    await session.read(async context => {
      const entries = await listMediaEntries(context);
      await mediaFiles.deleteOtherFiles(entries.filter(hasFile));
      session.emit('mediaStatusesChanged', getStatuses(entries));
    });
    await onChange();
  }

  async function storeMedia(reference, sourcePath) {
    const { mimeType, bytes } = await mediaFiles.readSource(sourcePath);
    // The file is written inside the transaction, so a withdrawal precedes or purges it.
    const isStored = await session
      .transact(async context => {
        const consent = await readSettings(context, reference.studentId);
        const { consentEpoch } = consent;
        const entry = { consentEpoch, ...reference, mimeType };
        if (!consent.mediaConsent || entry.consentEpoch !== consentEpoch) {
          return false;
        }
        await mediaFiles.writeEncrypted(entry, bytes);
        await writeMediaEntry(context, entry);
        return true;
      })
      .catch(error => {
        throw new MediaError('storage', error);
      });
    if (!isStored) throw new MediaError('noConsent');
  }

  /** Forgets a corrupt file, so that the server's copy is downloaded. */
  async function dropEntry(entry) {
    session.logEvent('corruptMedia', { mediaId: entry.mediaId });
    await session.transact(context => deleteMediaEntries(context, [entry]));
    await reconcileFiles();
    task.scheduleRun(0);
  }

  const transfers = createTransfers(session, {
    mediaFiles,
    storeMedia,
    dropEntry,
  });

  async function transferFiles() {
    if (session.needsSignIn()) return;
    const { deletions, downloads, uploads } = await session.read(planTransfers);
    const steps = [
      ...deletions.map(entry => () => transfers.deleteRemoteFile(entry)),
      ...downloads.map(entry => () => transfers.downloadFile(entry)),
      ...uploads.map(entry => () => transfers.uploadFile(entry)),
    ];
    for (const executeStep of steps) {
      await executeStep();
      await reconcileFiles();
    }
  }

  function logFailure(error) {
    if (error.kind === 'network') return;
    session.logEvent('mediaFailed', { message: error.message });
  }

  const task = createBackgroundTask({
    execute: transferFiles,
    onError: logFailure,
  });

  async function findEntry(studentId, ref) {
    const reference = { studentId, mediaId: getMediaId(ref) };
    const entries = await session.read(listMediaEntries);
    return entries.find(
      entry => hasFile(entry) && isSameMedia(entry, reference),
    );
  }

  /** A photo becomes a data URI, so that it is never on disk unencrypted. */
  async function createDisplayUri(entry) {
    const contents = await mediaFiles.readBase64(entry);
    if (!contents) {
      await dropEntry(entry);
      return null;
    }
    if (entry.mimeType.startsWith('image/')) {
      return `data:${entry.mimeType};base64,${contents}`;
    }
    const path = await mediaFiles.writePlainCopy(entry, contents);
    return files.getFileUri(path, entry.mimeType);
  }

  async function getDisplayUri(studentId, ref) {
    const entry = await findEntry(studentId, ref);
    if (!entry) return null;
    const uri = cachedUris.get(ref) ?? (await createDisplayUri(entry));
    cachedUris.set(ref, uri);
    return uri;
  }

  async function deleteUnreferencedEntries(context, isCandidate) {
    const candidates = (await listMediaEntries(context)).filter(isCandidate);
    if (candidates.length === 0) return;
    const references = await listReferencedMedia(context);
    await deleteMediaEntries(
      context,
      candidates.filter(entry => !includesMedia(references, entry)),
    );
  }

  return {
    requestTransfers: task.requestRun,
    stop: task.stop,
    listUnsentEntries,

    readStatuses: async context => getStatuses(await listMediaEntries(context)),

    /** Frees the files of deleted records and of edits that were never saved. */
    deleteUnusedFiles: () =>
      session
        .transact(context => deleteUnreferencedEntries(context, hasFile))
        .then(reconcileFiles)
        .catch(logFailure),

    /** Follows a withdrawal: also deletes decrypted copies and print files. */
    async deletePurgedFiles() {
      cachedUris.clear();
      await Promise.all([reconcileFiles(), session.deletePlainFiles()]).catch(
        logFailure,
      );
    },

    discardRefused: () =>
      session
        .transact(async context => {
          const entries = await listMediaEntries(context);
          const refused = entries.filter(entry => entry.state === 'refused');
          await deleteMediaEntries(context, refused);
          await deleteUnreferencedEntries(
            context,
            entry => entry.state === 'waiting',
          );
        })
        .then(reconcileFiles)
        .catch(logFailure),

    /** Resolves a `media:` reference. Rejects with a MediaError. */
    async importFile({ studentId, uri }) {
      await records.flush();
      const mediaId = session.createId();
      await storeMedia({ studentId, mediaId, state: 'waiting' }, uri);
      await reconcileFiles();
      return createMediaRef(mediaId);
    },

    /** Resolves null while the file is not on this device. Never rejects. */
    getDisplayUri: (studentId, ref) =>
      getDisplayUri(studentId, ref).catch(error => {
        logFailure(error);
        return null;
      }),

    /** Deletes the file here and on the server, unless a record still refers to it. */
    async remove(studentId, ref) {
      const reference = { studentId, mediaId: getMediaId(ref) };
      if (!reference.mediaId) return;
      await records.flush();
      await session
        .transact(async context => {
          const references = await listReferencedMedia(context);
          if (includesMedia(references, reference)) return;
          await markMediaDeleting(context, reference);
        })
        .then(reconcileFiles)
        .catch(logFailure);
      task.scheduleRun(0);
    },
  };
}
