const {
  COLORS,
  createSvg,
  drawBolt,
  drawBust,
  drawDot,
  drawEmoji,
  drawFigure,
  drawForearm,
  drawHead,
  drawLine,
  drawPainSpot,
  drawPath,
  drawRect,
  drawShoe,
  drawTube,
  drawWithReflection,
} = require('./parts');

const drawLargeHead = face => drawHead({ x: 36, y: 38, scale: 1.8, face });

const drawBackView = () => [
  drawFigure(),
  drawPath('M25 19C21 -1 51 -1 47 19Q45 26 36 26T25 19Z', COLORS.hair),
  drawLine('M36 48V52', COLORS.ink, 1),
];

const LOWER_BODY = [
  drawWithReflection(
    drawTube('M27 20L25 41L25 60', COLORS.skin, 10, 'butt'),
    drawLine('M22.5 41Q25 43.5 27.5 41', COLORS.brown, 1.1),
    drawShoe({ x: 25, y: 61, scale: 1.9, isMirrored: true }, COLORS.red),
  ),
  drawPath('M20 9H52L55 27H38L36 21L34 27H17Z', COLORS.navy),
  drawRect(19, 2, 34, 8, COLORS.blue),
];

const BARE_FOOT = [
  drawPath(
    'M18 14V46Q13 64 27 64H57Q67 64 65 57Q63 52 54 50Q41 45 37 36V14Z',
    COLORS.skin,
  ),
  drawLine(
    'M58 56Q61 59 59 63M53 57Q55 60 53 63M48 58Q50 61 48 63M25 44Q28 47 25 50',
  ),
  drawRect(15, 4, 25, 12, COLORS.navy),
];

/**
 * `drawBase(face)` draws the view that shows the part and `spot` is `[x, y, radiusX, radiusY?]` on it.
 * `painPose` replaces that view in the pain picture where a gesture shows the pain better.
 */
const PARTS = {
  head: {
    drawBase: face => drawBust({ face }),
    spot: [36, 22, 22, 19.5],
    painSpot: [36, 13],
    painPose: {
      leftArm: '11,38 20,19 flat -55',
      rightArm: '61,38 52,19 flat -125',
    },
  },
  eye: { drawBase: drawLargeHead, spot: [45.5, 40, 7.5] },
  ear: { drawBase: drawLargeHead, spot: [60, 42, 8.5] },
  nose: {
    drawBase: face => [
      drawLargeHead(face),
      drawPath('M35 39Q30 46 34 46.5Q36 48 38 46.5Q42 46 37 39', COLORS.skin),
    ],
    spot: [36, 43, 7],
  },
  mouth: { drawBase: drawLargeHead, spot: [36, 52, 9] },
  tooth: {
    drawBase: face => [
      drawHead({
        x: 28,
        y: 30,
        scale: 1.5,
        face: face === 'pain' ? 'straining' : 'teeth',
      }),
      drawEmoji('🦷', 54, 53, 36),
    ],
    spot: [54, 53, 16],
    painSpot: [58, 47],
  },
  neck: {
    drawBase: face => [
      drawBust({ face }),
      drawRect(32, 38.5, 8, 6, COLORS.skin, 2.5),
    ],
    spot: [36, 42, 7.5],
  },
  shoulder: { drawBase: face => drawBust({ face }), spot: [48, 45, 8] },
  chest: { drawBase: face => drawBust({ face }), spot: [36, 51, 9] },
  belly: {
    drawBase: face => [
      drawBust({ face }),
      drawPath('M24.5 57Q36 53 47.5 57V69H24.5Z', COLORS.skin),
      drawDot(36, 63, 1.1, COLORS.brown),
    ],
    spot: [36, 61, 9.5],
    painPose: { leftArm: '12,54 23,62 flat', rightArm: '60,54 49,62 flat' },
  },
  back: { drawBase: drawBackView, spot: [36, 37, 8.5] },
  bottom: { drawBase: drawBackView, spot: [36, 50, 9] },
  arm: {
    drawBase: face =>
      drawBust({ x: 22, face, leftArm: '8,56 8,64', rightArm: '48,54 62,42' }),
    spot: [50, 49, 16, 10],
  },
  hand: {
    drawBase: () => drawForearm('35,65 35,38 open', { scale: 3.4 }),
    spot: [36, 32, 27],
    painSpot: [35, 37],
  },
  leg: {
    drawBase: () => LOWER_BODY,
    spot: [47, 43, 10, 19],
    painScale: 1.8,
    painSpot: [47, 45],
  },
  knee: { drawBase: () => LOWER_BODY, spot: [47, 41, 8.5] },
  foot: {
    drawBase: () => BARE_FOOT,
    spot: [40, 54, 29, 15],
    painSpot: [44, 55],
  },
};

/** The ids of BODY_PARTS in src/content/routines. */
const PAIN_PART_NAMES = [
  'head',
  'eye',
  'ear',
  'tooth',
  'neck',
  'chest',
  'belly',
  'arm',
  'hand',
  'leg',
  'foot',
];

function createPartPicture({
  drawBase,
  spot: [x, y, radius, radiusY = radius],
}) {
  const ring = `M${x - radius} ${y}a${radius} ${radiusY} 0 1 0 ${2 * radius} 0a${radius} ${radiusY} 0 1 0 ${-2 * radius} 0`;
  return createSvg(
    drawBase('smile'),
    drawLine(ring, COLORS.white, 4.2),
    drawLine(ring, COLORS.orange, 2.4),
  );
}

function createPainPicture({
  drawBase,
  spot,
  painSpot = spot,
  painScale = 1.1,
  painPose,
}) {
  const [x, y] = painSpot;
  return createSvg(
    painPose ? drawBust({ face: 'pain', ...painPose }) : drawBase('pain'),
    drawPainSpot(x, y, painScale),
    drawBolt(Math.min(x + 15, 65), Math.max(y - 11, 8), 1.1, 30),
  );
}

module.exports = {
  // The coordinates of BODY_PARTS in src/content/routines refer to this pose.
  body_front: createSvg(
    drawFigure({
      leftArm: '22,37 15,42 open',
      rightArm: '50,37 57,42 open',
      leftLeg: '30.5,56 29,65',
      rightLeg: '41.5,56 43,65',
    }),
  ),
  ...Object.fromEntries(
    Object.entries(PARTS).map(([name, part]) => [
      `body_${name}`,
      createPartPicture(part),
    ]),
  ),
  ...Object.fromEntries(
    PAIN_PART_NAMES.map(name => [
      `pain_${name}`,
      createPainPicture(PARTS[name]),
    ]),
  ),
};
