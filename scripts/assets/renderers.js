const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const REPLACEMENT_DRAWINGS = require('../drawings/replacements');
const { FLUENT_DIRECTORY, OPENMOJI_DIRECTORY } = require('./paths');

const EMOJI_SIZE = 256;
const EMOJI_MARGIN = 14;
const DRAWING_SIZE = 384;
const DRAWING_SIZE_OVERRIDES = { mascot: 512 };
const OPENMOJI_DENSITY = 384;
const TRANSPARENT = '#00000000';
const WEBP_OPTIONS = { quality: 86, smartSubsample: true };
const VARIATION_SELECTOR = 0xfe0f;

/** The two emoji sets differ in letter case, zero padding and variation selectors. */
function createEmojiKey(codePoints) {
  return codePoints
    .filter(codePoint => codePoint !== VARIATION_SELECTOR)
    .join('-');
}

function createEmojiFinder(directory) {
  const fileNamesByKey = new Map(
    fs.readdirSync(directory).map(fileName => {
      const hexCodes = path.parse(fileName).name.split('-');
      return [
        createEmojiKey(hexCodes.map(hexCode => parseInt(hexCode, 16))),
        fileName,
      ];
    }),
  );
  return emoji => {
    const codePoints = [...emoji].map(character => character.codePointAt(0));
    const fileName = fileNamesByKey.get(createEmojiKey(codePoints));
    if (!fileName) {
      throw new Error(`emoji ${emoji} is not in ${directory}`);
    }
    return path.join(directory, fileName);
  };
}

const findFluentFile = createEmojiFinder(FLUENT_DIRECTORY);
const findOpenMojiFile = createEmojiFinder(OPENMOJI_DIRECTORY);

/** The package's files are already WebP at EMOJI_SIZE. */
function readFluentEmoji({ value }) {
  return fs.promises.readFile(findFluentFile(value));
}

/** OpenMoji's margins vary, so each picture is trimmed to fill a tile as a Fluent emoji does. */
function renderOpenMoji({ value }) {
  const contentSize = EMOJI_SIZE - 2 * EMOJI_MARGIN;
  return sharp(findOpenMojiFile(value), { density: OPENMOJI_DENSITY })
    .trim({ background: TRANSPARENT, lineArt: true })
    .resize(contentSize, contentSize, {
      fit: 'contain',
      background: TRANSPARENT,
    })
    .extend({
      top: EMOJI_MARGIN,
      bottom: EMOJI_MARGIN,
      left: EMOJI_MARGIN,
      right: EMOJI_MARGIN,
      background: TRANSPARENT,
    })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

function renderDrawing({ id, value }) {
  const size = DRAWING_SIZE_OVERRIDES[id] ?? DRAWING_SIZE;
  return sharp(Buffer.from(value))
    .resize(size, size, { fit: 'contain', background: TRANSPARENT })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

function renderLineStyle(definition) {
  const replacement = REPLACEMENT_DRAWINGS[definition.id];
  return replacement
    ? renderDrawing({ ...definition, value: replacement })
    : renderOpenMoji(definition);
}

/** One entry per generated subdirectory of the picture directory. */
const PICTURE_SETS = [
  { name: 'realistic', kind: 'emoji', render: readFluentEmoji },
  { name: 'drawing', kind: 'emoji', render: renderLineStyle },
  { name: 'original', kind: 'drawing', render: renderDrawing },
];

module.exports = { PICTURE_SETS };
