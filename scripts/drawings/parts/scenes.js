const { COLORS } = require('./colors');
const { POSES, drawBust, drawFigure } = require('./figures');
const { drawHead } = require('./head');
const { drawForearm, drawHand, drawShoe } = require('./limbs');
const { drawRays } = require('./marks');
const { drawBubble, drawFoam, drawToilet } = require('./props');
const {
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  mirrorLayers,
} = require('./shapes');

/** Draws `layers` and their mirror image about the picture's vertical centre line. */
const drawWithReflection = (...layers) => [layers, mirrorLayers(layers)];

/** A bed seen from the side, with `person` under the blanket. */
const drawPersonInBed = ({ person, face }) => [
  drawRect(3, 30, 5, 38, COLORS.wood, 2),
  drawRect(64, 46, 5, 22, COLORS.wood, 2),
  drawRect(8, 53, 56, 9, COLORS.white),
  drawRect(8, 40, 24, 14, COLORS.white, 6),
  drawHead({ x: 23, y: 37, scale: 1.02, angle: -35, person, face }),
  drawPath('M28 58Q29 44 39 39Q58 38 64 47V58Z', COLORS.purple),
  drawPath('M28 58Q29 44 39 39L44 39Q35 46 34 58Z', COLORS.white),
];

const drawSoapyHands = () => [
  drawForearm('62,63 41,38 open -122', { scale: 2.3 }),
  drawForearm('10,63 31,40 open -52', { scale: 2.3 }),
  drawFoam(36, 42, 1.5),
  drawFoam(19, 22, 1),
  drawFoam(53, 45, 0.9),
  drawBubble(57, 13, 1),
  drawBubble(36, 9, 0.8),
  drawBubble(9, 36, 0.8),
];

const drawCoveredEars = face => [
  drawBust({
    face,
    leftArm: '12,46 19,29 flat -85',
    rightArm: '60,46 53,29 flat -95',
  }),
  drawWithReflection(
    drawLine(
      'M3 9l5 1l-1 4l5 2M2 22l4 -2l2 4l4 -1M2 35l3 -4l3 2l3 -3',
      COLORS.darkRed,
      1.9,
    ),
  ),
];

const drawShrug = face =>
  drawBust({
    face,
    tilt: -8,
    leftArm: '18,57 11,47 open -135',
    rightArm: '54,57 61,47 open -45',
  });

const drawCrossedArms = face =>
  drawBust({ face, leftArm: '21,63 48,46 flat', rightArm: '51,63 24,46 flat' });

/** The main character at `x` 18 faces another child, who is drawn with `otherPose` and then mirrored. */
const drawTwoChildren = (pose, otherPose) => [
  mirrorLayers(drawFigure({ x: 17, turn: 1, person: 'friend', ...otherPose })),
  drawFigure({ x: 17, turn: 1, ...pose }),
];

const drawInjuredKnee = () => [
  drawFigure({
    head: '24,22',
    hip: '22,56',
    turn: 1,
    face: 'crying',
    leftArm: '26,46 35,46 flat',
    rightArm: '34,37 41,38',
    leftLeg: '43,46 52,62',
    rightLeg: '42,62 60,63',
  }),
  drawPath('M39 43Q44 39 48 45L50 50L44 53L41 50Z', COLORS.skin),
  drawLine('M42.5 46l3 -1.5M44 49l3 -1.5', COLORS.darkRed, 2),
  drawRays(45, 46, 9, [-70, -35, 0], COLORS.darkRed),
];

const drawWalkingChild = (x, options) =>
  drawFigure({ ...POSES.getWalking(x), ...options });

/** The upper body at the left edge, turned towards the right half of the picture. */
const drawObserver = options =>
  drawBust({ x: 23, turn: 1, leftArm: '8,56 8,64', ...options });

/** A close-up from chest to shoes: both hands hold the trousers' waistband at `waistY`, over shorts. */
const drawTrousersAt = (waistY, footColor = COLORS.red) => [
  drawWithReflection(
    drawTube('M30 36V62', COLORS.skin, 7, 'butt'),
    drawShoe({ x: 29, y: 64, scale: 1.4, isMirrored: true }, footColor),
  ),
  drawPath('M24 22H48L49 40H37L36 37L35 40H23Z', COLORS.paleBlue),
  drawPath(
    `M22 ${waistY}Q36 ${waistY + 3} 50 ${waistY}L48 63H37.5L36 ${waistY + 12}L34.5 63H24Z`,
    COLORS.navy,
  ),
  drawWithReflection(
    drawTube(`M19 12L15 ${waistY / 2 + 6}L21 ${waistY}`, COLORS.skin, 4.4),
    drawHand({ x: 21, y: waistY, angle: 65, shape: 'fist' }),
  ),
  drawPath(
    'M22 3H50Q57 5 59 14L50 17L48.5 13V25H23.5V13L22 17L13 14Q15 5 22 3Z',
    COLORS.blue,
  ),
];

const drawSelfHug = options =>
  drawBust({
    leftArm: '21,61 46,51 flat',
    rightArm: '51,64 26,54 flat',
    ...options,
  });

/** The child is fully clothed. */
const drawSeatedOnToilet = options => [
  drawToilet(25, 51, 0.95),
  drawFigure({
    ...POSES.getSitting(25),
    hip: '25,45',
    leftLeg: '41,48 42,64',
    rightLeg: '44,47 47,63',
    ...options,
  }),
];

module.exports = {
  drawSeatedOnToilet,
  drawTrousersAt,
  drawSelfHug,
  drawObserver,

  drawCoveredEars,
  drawCrossedArms,
  drawInjuredKnee,
  drawPersonInBed,
  drawShrug,
  drawSoapyHands,
  drawTwoChildren,
  drawWalkingChild,
  drawWithReflection,
};
