import { replaceRows } from './sql';

/**
 * @typedef {object} MediaEntry
 * @property {string} studentId
 * @property {string} mediaId
 * @property {string} mimeType
 * @property {number} consentEpoch The epoch in which the file reached this device.
 * @property {'waiting'|'refused'|'ready'|'deleting'} state
 */

/** @returns {Promise<MediaEntry[]>} */
export function listMediaEntries({ connection, profileId }) {
  return connection.getAllAsync(
    `SELECT student_id AS studentId, media_id AS mediaId, mime_type AS mimeType,
       consent_epoch AS consentEpoch, state
     FROM media WHERE profile_id = ?`,
    [profileId],
  );
}

export function writeMediaEntry({ connection, profileId }, entry) {
  return replaceRows(connection, 'media', [
    {
      profile_id: profileId,
      student_id: entry.studentId,
      media_id: entry.mediaId,
      mime_type: entry.mimeType,
      consent_epoch: entry.consentEpoch,
      state: entry.state,
    },
  ]);
}

/** Queues the deletion of the server's copy, which this device may never have had. */
export function markMediaDeleting(context, reference) {
  return writeMediaEntry(context, {
    ...reference,
    mimeType: '',
    consentEpoch: 0,
    state: 'deleting',
  });
}

/** Does nothing if the entry has left `entry.state` or was deleted since it was read. */
export function updateMediaState({ connection, profileId }, entry, state) {
  return connection.runAsync(
    `UPDATE media SET state = ?
     WHERE profile_id = ? AND student_id = ? AND media_id = ? AND state = ?`,
    [state, profileId, entry.studentId, entry.mediaId, entry.state],
  );
}

export async function deleteMediaEntries({ connection, profileId }, entries) {
  for (const { studentId, mediaId } of entries) {
    await connection.runAsync(
      'DELETE FROM media WHERE profile_id = ? AND student_id = ? AND media_id = ?',
      [profileId, studentId, mediaId],
    );
  }
}
