import { MAX_IMAGE_PIXELS } from '../../config/limits';
import { hasText, parseJpeg, parsePng, parseWebp } from './imageMetadata';
import { MediaError } from './MediaError';

const FORMATS = [
  {
    mimeType: 'image/jpeg',
    extension: 'jpg',
    isMatch: bytes => hasText(bytes, 0, '\xff\xd8\xff'),
    parseImage: parseJpeg,
  },
  {
    mimeType: 'image/png',
    extension: 'png',
    isMatch: bytes => hasText(bytes, 0, '\x89PNG\r\n\x1a\n'),
    parseImage: parsePng,
  },
  {
    mimeType: 'image/webp',
    extension: 'webp',
    isMatch: bytes => hasText(bytes, 0, 'RIFF') && hasText(bytes, 8, 'WEBP'),
    parseImage: parseWebp,
  },
  {
    // HEIC images and videos use the same container, but only videos and audio
    // have an `mp4a` sample entry, and only videos a `vmhd` box.
    mimeType: 'audio/mp4',
    extension: 'm4a',
    isMatch: bytes =>
      hasText(bytes, 4, 'ftyp') &&
      bytes.includes('mp4a') &&
      !bytes.includes('vmhd'),
  },
  {
    mimeType: 'audio/aac',
    extension: 'aac',
    isMatch: bytes => bytes[0] === 0xff && (bytes[1] & 0xf6) === 0xf0,
  },
];

export function getFileExtension(mimeType) {
  return FORMATS.find(format => format.mimeType === mimeType).extension;
}

function parseImage(format, bytes) {
  try {
    return format.parseImage(bytes);
  } catch (error) {
    throw new MediaError('unsupported', error);
  }
}

/**
 * Judges `bytes` by content, and returns `{mimeType, parts}`: the file without
 * its metadata, except a JPEG's orientation. Throws a MediaError.
 */
export function sanitizeMedia(bytes) {
  const format = FORMATS.find(({ isMatch }) => isMatch(bytes));
  if (!format) throw new MediaError('unsupported');
  if (!format.parseImage) return { mimeType: format.mimeType, parts: [bytes] };

  const { width, height, parts } = parseImage(format, bytes);
  if (width * height === 0) throw new MediaError('unsupported');
  if (width * height > MAX_IMAGE_PIXELS) throw new MediaError('tooLarge');
  return { mimeType: format.mimeType, parts };
}
