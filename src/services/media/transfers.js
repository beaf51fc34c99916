import { listMediaIds } from '../../domain/mediaRefs';
import {
  deleteMediaEntries,
  listMediaEntries,
  updateMediaState,
} from '../../storage/mediaTable';
import { countQueueEntries } from '../../storage/queueTable';
import { listRecordsWithMedia } from '../../storage/recordTable';
import { readSettings } from '../records/consentChanges';
import { readPullState } from '../sync/pullStateEntry';

export function isSameMedia(first, second) {
  return (
    first.mediaId === second.mediaId && first.studentId === second.studentId
  );
}

export function includesMedia(list, media) {
  return list.some(other => isSameMedia(other, media));
}

/** Lists the `{studentId, mediaId}` pairs that stored records refer to. */
export async function listReferencedMedia(context) {
  const changes = await listRecordsWithMedia(context);
  return changes.flatMap(({ record }) =>
    listMediaIds(record).map(mediaId => ({
      studentId: record.studentId,
      mediaId,
    })),
  );
}

/** Lists the files that a saved record refers to and the server does not have. */
export async function listUnsentEntries(context) {
  const entries = (await listMediaEntries(context)).filter(entry =>
    ['waiting', 'refused'].includes(entry.state),
  );
  if (entries.length === 0) return [];
  const references = await listReferencedMedia(context);
  return entries.filter(entry => includesMedia(references, entry));
}

const EMPTY_PLAN = { deletions: [], uploads: [], downloads: [] };

/** Maps each student with consent to its epoch. */
async function readConsentEpochs(context) {
  const consentEpochs = new Map();
  for (const { id } of (await readPullState(context)).students) {
    const { mediaConsent, consentEpoch } = await readSettings(context, id);
    if (mediaConsent) consentEpochs.set(id, consentEpoch);
  }
  return consentEpochs;
}

/**
 * A file is uploaded only once a saved record refers to it. Nothing is transferred before
 * the queue is sent, since the server checks each request against its consent and records.
 */
export async function planTransfers(context) {
  const { queuedCount, refusedCount } = await countQueueEntries(context);
  if (queuedCount > refusedCount) return EMPTY_PLAN;

  const entries = await listMediaEntries(context);
  const references = await listReferencedMedia(context);
  const deletions = entries.filter(entry => entry.state === 'deleting');
  if (references.length === 0) return { ...EMPTY_PLAN, deletions };

  const consentEpochs = await readConsentEpochs(context);
  const permitted = references.filter(
    (reference, index) =>
      consentEpochs.has(reference.studentId) &&
      references.findIndex(other => isSameMedia(other, reference)) === index,
  );
  return {
    deletions,
    uploads: entries.filter(
      entry => entry.state === 'waiting' && includesMedia(permitted, entry),
    ),
    downloads: permitted
      .filter(reference => !includesMedia(entries, reference))
      .map(reference => ({
        ...reference,
        consentEpoch: consentEpochs.get(reference.studentId),
      })),
  };
}

/** Returns a rejection handler that ignores errors of the given kinds. */
function ignoreErrors(...kinds) {
  return error => {
    if (!kinds.includes(error.kind)) throw error;
  };
}

/** Each method rejects only with an error that a retry can resolve. */
export function createTransfers(
  session,
  { mediaFiles, storeMedia, dropEntry },
) {
  const { api, files } = session;

  async function sendFile(entry, path) {
    try {
      await session.authorize(token =>
        api.uploadMedia(token, entry, { path, mimeType: entry.mimeType }),
      );
      return 'ready';
    } catch (error) {
      ignoreErrors('invalid', 'forbidden', 'notFound')(error);
      // A 403 means that consent has changed; the next pull purges the file.
      return error.kind === 'forbidden' ? 'waiting' : 'refused';
    } finally {
      await files.deleteFile(path);
    }
  }

  return {
    async uploadFile(entry) {
      const contents = await mediaFiles.readBase64(entry);
      if (!contents) return dropEntry(entry);
      const path = await mediaFiles.writePlainCopy(entry, contents);
      const state = await sendFile(entry, path);
      return session.transact(context =>
        updateMediaState(context, entry, state),
      );
    },

    /** A 404 means that the device which made the file has not uploaded it yet. */
    async downloadFile(reference) {
      const path = mediaFiles.createTemporaryPath();
      await session
        .authorize(token => api.downloadMedia(token, reference, path))
        .then(() => storeMedia({ ...reference, state: 'ready' }, path))
        .catch(
          ignoreErrors(
            'notFound',
            'forbidden',
            'noConsent',
            'unsupported',
            'tooLarge',
          ),
        )
        .finally(() => files.deleteFile(path));
    },

    /** A 409 means that another device has used the file, which is then downloaded again. */
    async deleteRemoteFile(entry) {
      await session
        .authorize(token => api.deleteMedia(token, entry))
        .catch(ignoreErrors('invalid', 'notFound', 'forbidden'));
      await session.transact(context => deleteMediaEntries(context, [entry]));
    },
  };
}
