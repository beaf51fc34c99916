import { createTombstone, getNextTimestamp } from './merge';

const MEDIA_PREFIX = 'media:';
const PICTURE_PREFIX = 'picture:';
const REF_FIELDS = ['photoRef', 'imageRef', 'voiceRef'];

function removePrefix(ref, prefix) {
  return ref?.startsWith(prefix) ? ref.slice(prefix.length) : null;
}

export function createMediaRef(mediaId) {
  return `${MEDIA_PREFIX}${mediaId}`;
}

export function createPictureRef(pictureId) {
  return `${PICTURE_PREFIX}${pictureId}`;
}

/** Returns null unless `ref` names a personal photo or voice clip. */
export function getMediaId(ref) {
  return removePrefix(ref, MEDIA_PREFIX);
}

/** Returns null unless `ref` names a bundled picture. */
export function getPictureId(ref) {
  return removePrefix(ref, PICTURE_PREFIX);
}

export function isMediaRef(ref) {
  return getMediaId(ref) !== null;
}

export function listMediaIds(record) {
  return REF_FIELDS.map(field => getMediaId(record[field])).filter(Boolean);
}

/**
 * Returns the changes that remove purged media from one student's records.
 * A scene is deleted with its hotspots; other records lose only the reference.
 * Each change is 1 ms newer than its record, so any later edit still wins.
 */
export function detachMedia(changes, isPurged) {
  const isPurgedRef = ref => isMediaRef(ref) && isPurged(getMediaId(ref));
  const purgedSceneIds = changes
    .filter(({ record }) => isPurgedRef(record.photoRef))
    .map(({ record }) => record.id);

  return changes.flatMap(({ type, record }) => {
    const updatedAt = getNextTimestamp(record.updatedAt, 0);
    const sceneId = type === 'scenes' ? record.id : record.sceneId;
    if (purgedSceneIds.includes(sceneId)) {
      return [{ type, record: createTombstone(record, updatedAt) }];
    }
    const fields = REF_FIELDS.filter(field => isPurgedRef(record[field]));
    if (fields.length === 0) return [];
    const clearedRefs = Object.fromEntries(fields.map(field => [field, null]));
    return [{ type, record: { ...record, ...clearedRefs, updatedAt } }];
  });
}
