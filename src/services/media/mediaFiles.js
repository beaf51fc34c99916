import { MAX_MEDIA_BYTES } from '../../config/limits';
import { MediaError } from './MediaError';
import { getFileExtension, sanitizeMedia } from './mediaFormats';

export function getProfileMediaDirectory(files, profileId) {
  return `${files.directories.media}/${profileId}`;
}

/** One profile's encrypted media files. Paths are derived, never stored. */
export function createMediaFiles({ files, crypto, cipher, profile, createId }) {
  const { Buffer } = crypto;
  const directory = getProfileMediaDirectory(files, profile.id);
  const getName = ({ studentId, mediaId }) => `${studentId}.${mediaId}`;
  const getPath = entry => `${directory}/${getName(entry)}`;
  const getLabel = entry => `media:${getName(entry)}`;

  /** Resolves null if the file is missing or corrupt. */
  async function readBase64(entry) {
    if (!(await files.listFiles(directory)).includes(getName(entry))) {
      return null;
    }
    const payload = await files.readFile(getPath(entry));
    const bytes = cipher.decryptBytes(payload, getLabel(entry));
    return bytes ? Buffer.from(bytes).toString('base64') : null;
  }

  const createTemporaryPath = () =>
    `${files.directories.temporary}/${createId()}`;

  /** Uploads and audio playback need a plain file. */
  async function writePlainCopy(entry, contents) {
    const path = `${createTemporaryPath()}.${getFileExtension(entry.mimeType)}`;
    await files.writeFile(path, contents);
    return path;
  }

  return {
    createTemporaryPath,
    readBase64,
    writePlainCopy,

    /** Validates the file at `sourcePath`, and resolves `{mimeType, bytes}`. */
    async readSource(sourcePath) {
      const throwUnsupported = error => {
        throw new MediaError('unsupported', error);
      };
      const size = await files.getFileSize(sourcePath).catch(throwUnsupported);
      if (size > MAX_MEDIA_BYTES) throw new MediaError('tooLarge');
      const contents = await files.readFile(sourcePath).catch(throwUnsupported);
      const { mimeType, parts } = sanitizeMedia(
        Buffer.from(contents, 'base64'),
      );
      return { mimeType, bytes: Buffer.concat(parts) };
    },

    writeEncrypted: (entry, bytes) =>
      files.writeFile(
        getPath(entry),
        cipher.encryptBytes(bytes, getLabel(entry)),
      ),

    /** Deletes every file that is not one of `entries`. */
    async deleteOtherFiles(entries) {
      const keptNames = new Set(entries.map(getName));
      for (const name of await files.listFiles(directory)) {
        if (!keptNames.has(name))
          await files.deleteFile(`${directory}/${name}`);
      }
    },
  };
}
