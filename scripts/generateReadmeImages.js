/** Composes the README's images from the captures in screenshots/phone. */
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { ROOT_DIRECTORY } = require('../dev/processes');

const CAPTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots/phone');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const CAPTURE_NAMES = {
  overview: [
    'today',
    'player-listen',
    'quick-talk',
    'day-schedule',
    'analysis',
  ],
  features: ['areas', 'celebration', 'sentence', 'day-timer', 'teacher-home'],
};
const SCREEN = { width: 390, height: 844, radius: 30 };
const BEZEL_WIDTH = 8;
const GAP = 44;

const getScreenLeft = index => GAP + index * (SCREEN.width + GAP);

function createSvg(width, height, content) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

function createBackground(screenCount) {
  const bezels = Array.from(
    { length: screenCount },
    (_, index) =>
      `<rect x="${getScreenLeft(index) - BEZEL_WIDTH}" y="${GAP - BEZEL_WIDTH}"
        width="${SCREEN.width + 2 * BEZEL_WIDTH}" height="${SCREEN.height + 2 * BEZEL_WIDTH}"
        rx="${SCREEN.radius + BEZEL_WIDTH}" fill="#FFFFFF" filter="url(#shadow)"/>`,
  );
  return createSvg(
    getScreenLeft(screenCount),
    SCREEN.height + 2 * GAP,
    `<linearGradient id="background">
      <stop stop-color="#E0DEF9"/><stop offset="1" stop-color="#D6EEFC"/>
    </linearGradient>
    <filter id="shadow">
      <feDropShadow dx="0" dy="6" stdDeviation="10" flood-color="#2E2D5C" flood-opacity="0.18"/>
    </filter>
    <rect width="100%" height="100%" rx="${SCREEN.radius}" fill="url(#background)"/>
    ${bezels.join('')}`,
  );
}

async function createScreenLayer(captureName, index) {
  const mask = createSvg(
    SCREEN.width,
    SCREEN.height,
    `<rect width="100%" height="100%" rx="${SCREEN.radius}"/>`,
  );
  const input = await sharp(path.join(CAPTURE_DIRECTORY, `${captureName}.png`))
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: getScreenLeft(index), top: GAP };
}

async function generateReadmeImages() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [imageName, captureNames] of Object.entries(CAPTURE_NAMES)) {
    await sharp(createBackground(captureNames.length))
      .composite(await Promise.all(captureNames.map(createScreenLayer)))
      .webp({ quality: 90, smartSubsample: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.webp`));
  }
}

generateReadmeImages();
