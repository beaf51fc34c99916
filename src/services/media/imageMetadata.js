/**
 * Each parser takes a Buffer and returns `{width, height, parts}`, where `parts`
 * are the byte ranges of the same image without its metadata. A truncated or
 * malformed file makes it throw a RangeError.
 */

const JPEG = {
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  adobe: 0xee,
  app15: 0xef,
  comment: 0xfe,
  startOfScan: 0xda,
  endOfImage: 0xd9,
  startOfFrame: [0xc0, 0xc1, 0xc2],
};
const ORIENTATION_TAG = 0x0112;
const EXIF_HEADER_LENGTH = 10;
const PNG_METADATA_CHUNKS = ['eXIf', 'tEXt', 'zTXt', 'iTXt', 'tIME'];
const WEBP_METADATA_CHUNKS = ['EXIF', 'XMP '];
const WEBP_METADATA_FLAGS = 0b1100;

function readRange(bytes, start, length) {
  if (start + length > bytes.length) {
    throw new RangeError(`The image ends before byte ${start + length}.`);
  }
  return bytes.subarray(start, start + length);
}

export function hasText(bytes, offset, text) {
  return bytes.toString('latin1', offset, offset + text.length) === text;
}

/** Returns the orientation (1-8) in the APP1 segment from `start` to `end`. */
function readOrientation(bytes, start, end) {
  const tiffStart = start + EXIF_HEADER_LENGTH;
  const byteOrder = hasText(bytes, tiffStart, 'II') ? 'LE' : 'BE';
  const readUInt16 = offset => bytes[`readUInt16${byteOrder}`](offset);
  const directory = tiffStart + bytes[`readUInt32${byteOrder}`](tiffStart + 4);
  if (directory + 2 > end) return 1;

  const entriesEnd = Math.min(end, directory + 2 + 12 * readUInt16(directory));
  for (let entry = directory + 2; entry + 12 <= entriesEnd; entry += 12) {
    if (readUInt16(entry) === ORIENTATION_TAG) return readUInt16(entry + 8);
  }
  return 1;
}

/** An APP1 segment whose only tag is the orientation. */
function createOrientationSegment(orientation) {
  return Uint8Array.from(
    [
      [0xff, JPEG.app1, 0, 34],
      [0x45, 0x78, 0x69, 0x66, 0, 0], // "Exif"
      [0x4d, 0x4d, 0, 42, 0, 0, 0, 8], // Big-endian TIFF header
      [0, 1], // Entry count
      [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0],
      [0, 0, 0, 0], // No next directory
    ].flat(),
  );
}

function isJpegMetadata(bytes, offset) {
  const marker = bytes[offset + 1];
  const isNeededForDecoding =
    marker === JPEG.adobe ||
    (marker === JPEG.app0 && hasText(bytes, offset + 4, 'JFIF')) ||
    (marker === JPEG.app2 && hasText(bytes, offset + 4, 'ICC_PROFILE'));
  const isApplicationSegment = marker >= JPEG.app0 && marker <= JPEG.app15;
  return (
    marker === JPEG.comment || (isApplicationSegment && !isNeededForDecoding)
  );
}

/** In scan data, 0xff is followed by 0 or a restart marker. Any other marker ends it. */
function findScanEnd(bytes, start) {
  for (let offset = start; offset + 1 < bytes.length; offset += 1) {
    if (bytes[offset] !== 0xff) continue;
    const marker = bytes[offset + 1];
    if (marker !== 0 && (marker < 0xd0 || marker > 0xd7)) return offset;
  }
  throw new RangeError('The JPEG scan has no end marker.');
}

export function parseJpeg(bytes) {
  const image = { width: 0, height: 0, parts: [bytes.subarray(0, 2)] };
  let offset = 2;
  for (;;) {
    if (bytes[offset] !== 0xff) {
      throw new RangeError(`No JPEG marker at byte ${offset}.`);
    }
    while (bytes[offset + 1] === 0xff) offset += 1;
    const marker = bytes[offset + 1];
    if (marker === JPEG.endOfImage) break;

    let end = offset + 2 + bytes.readUInt16BE(offset + 2);
    if (marker === JPEG.startOfScan) end = findScanEnd(bytes, end);
    if (JPEG.startOfFrame.includes(marker)) {
      image.height = bytes.readUInt16BE(offset + 5);
      image.width = bytes.readUInt16BE(offset + 7);
    }
    if (marker === JPEG.app1 && hasText(bytes, offset + 4, 'Exif')) {
      const orientation = readOrientation(bytes, offset, end);
      if (orientation > 1) {
        image.parts.push(createOrientationSegment(orientation));
      }
    } else if (!isJpegMetadata(bytes, offset)) {
      image.parts.push(readRange(bytes, offset, end - offset));
    }
    offset = end;
  }
  // Phones append further images and videos, with their own metadata, after the end.
  image.parts.push(bytes.subarray(offset, offset + 2));
  return image;
}

export function parsePng(bytes) {
  const parts = [bytes.subarray(0, 8)];
  let offset = 8;
  let chunkType = null;
  while (chunkType !== 'IEND') {
    const chunk = readRange(bytes, offset, 12 + bytes.readUInt32BE(offset));
    chunkType = bytes.toString('latin1', offset + 4, offset + 8);
    if (!PNG_METADATA_CHUNKS.includes(chunkType)) parts.push(chunk);
    offset += chunk.length;
  }
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    parts,
  };
}

function readWebpSize(bytes) {
  if (hasText(bytes, 12, 'VP8X')) {
    return {
      width: bytes.readUIntLE(24, 3) + 1,
      height: bytes.readUIntLE(27, 3) + 1,
    };
  }
  if (hasText(bytes, 12, 'VP8L')) {
    const bits = bytes.readUInt32LE(21);
    return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1 };
  }
  return {
    width: bytes.readUInt16LE(26) & 0x3fff,
    height: bytes.readUInt16LE(28) & 0x3fff,
  };
}

export function parseWebp(bytes) {
  const end = 8 + bytes.readUInt32LE(4);
  const chunks = [];
  for (let offset = 12; offset < end;) {
    const dataLength = bytes.readUInt32LE(offset + 4);
    const chunk = readRange(bytes, offset, 8 + dataLength + (dataLength % 2));
    if (hasText(bytes, offset, 'VP8X')) {
      const headerChunk = Uint8Array.from(chunk);
      headerChunk[8] &= ~WEBP_METADATA_FLAGS;
      chunks.push(headerChunk);
    } else if (!WEBP_METADATA_CHUNKS.some(id => hasText(bytes, offset, id))) {
      chunks.push(chunk);
    }
    offset += chunk.length;
  }
  const header = Uint8Array.from(bytes.subarray(0, 12));
  const riffLength = chunks.reduce((sum, chunk) => sum + chunk.length, 4);
  new DataView(header.buffer).setUint32(4, riffLength, true);
  return { ...readWebpSize(bytes), parts: [header, ...chunks] };
}
