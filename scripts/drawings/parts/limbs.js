const { COLORS } = require('./colors');
const {
  formatPolyline,
  getAngle,
  getDistance,
  offsetPoint,
  parsePoints,
} = require('./geometry');
const {
  drawCircle,
  drawDot,
  drawLine,
  drawPath,
  drawTube,
  transformLayers,
} = require('./shapes');

// Finger centre lines. The palm is at the origin, fingers point along +x and the thumb lies towards -y.
const CURLED_FINGERS = ['M1 2.6H3.2', 'M1 0.9H3.8', 'M1 -0.9H3.8'];
const HAND_SHAPES = {
  open: [
    'M1 2.2L5.2 5',
    'M1 0.9L7 2.4',
    'M1 -0.5L7.6 -0.6',
    'M1 -1.8L6.6 -3.6',
    'M-1 -2L0.8 -6',
  ],
  flat: [
    'M1 2.6H5.6',
    'M1 0.9H7',
    'M1 -0.9H7.6',
    'M1 -2.6H6.8',
    'M-1.4 -2L1.4 -5.4',
  ],
  fist: [...CURLED_FINGERS, 'M1 -2.6H3.4', 'M-1.6 -2.2L0.8 -4'],
  point: [...CURLED_FINGERS, 'M1 -2.4H8.6', 'M-1.4 -2L1 -5.6'],
  thumb: [...CURLED_FINGERS, 'M1 -2.4H3.4', 'M-0.8 -2L-0.4 -7.4'],
  pinch: [...CURLED_FINGERS, 'M1 -2.4Q4 -4.6 8 -3', 'M1 1Q5 1.8 8 0.6'],
};

/** Draws a hand with its palm on `x`, `y` and fingers towards `angle`; `isFlipped` swaps the thumb's side. */
function drawHand({
  x,
  y,
  angle = 0,
  shape = 'open',
  scale = 1,
  isFlipped = false,
}) {
  const outlineWidth = 1.75 / scale ** 0.6;
  const fingers = HAND_SHAPES[shape];
  const fingerWidth = 2.1 - outlineWidth * 0.2;
  const layers = [
    drawLine(fingers.join(''), COLORS.ink, fingerWidth + outlineWidth * 1.35),
    drawDot(0, 0, 3.4 + outlineWidth * 0.7),
    ...fingers.map(
      finger =>
        drawLine(finger, COLORS.ink, fingerWidth + outlineWidth * 0.45) +
        drawLine(finger, COLORS.skin, fingerWidth),
    ),
    drawDot(0, 0, 3.4, COLORS.skin),
  ];
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale} ${isFlipped ? -scale : scale})">${layers.join('')}</g>`;
}

/** Draws skin through `joints`, ending in a hand whose thumb points up, or inwards on a vertical arm. */
function drawBareArm(joints, { pose, width, handScale, side }) {
  const [shape = 'fist', handAngle] = pose
    .split(' ')
    .filter(token => !token.includes(','));
  const palm = joints.at(-1);
  const forearmAngle = getAngle(joints.at(-2), palm);
  const angle = handAngle === undefined ? forearmAngle : Number(handAngle);
  const direction = offsetPoint({ x: 0, y: 0 }, angle, 1);
  const isFlipped =
    Math.abs(direction.x) > 0.55 ? direction.x < 0 : direction.y * side > 0;
  const wrist = offsetPoint(palm, forearmAngle, -5.2 * handScale);
  return [
    drawTube(formatPolyline(...joints), COLORS.skin, width, 'butt'),
    drawHand({ ...palm, angle, shape, scale: handScale, isFlipped }),
    drawLine(formatPolyline(wrist, palm), COLORS.skin, width, 'butt'),
  ];
}

/**
 * Builds an arm from `pose`: `'elbow palm [hand shape] [hand angle]'`, such as `'18,56 28,52 open -90'`.
 * `side` is -1 for the picture's left. `base` goes behind the torso; `sleeve` and `bareArm` go in front of it.
 */
function buildArm({ shoulder, pose, side, color, width, handScale }) {
  const [elbow, palm] = parsePoints(pose);
  const angle = getAngle(shoulder, elbow);
  const sleeveLength = getDistance(shoulder, elbow) * 0.55;
  const radius = width / 2 + 1.7;
  const cuff = offsetPoint(shoulder, angle, sleeveLength);
  return {
    base: drawCircle(shoulder.x, shoulder.y, radius, color),
    sleeve: [
      drawDot(shoulder.x, shoulder.y, radius - 0.85, color),
      transformLayers(
        { ...shoulder, angle },
        drawPath(`M0 ${-radius}H${sleeveLength}V${radius}H0`, color),
      ),
    ],
    bareArm: drawBareArm([offsetPoint(cuff, angle, 0.8), elbow, palm], {
      pose,
      width,
      handScale,
      side,
    }),
  };
}

/** A close-up forearm with a cuff. `pose` is `'cuff palm [hand shape] [hand angle]'`. */
function drawForearm(pose, { scale = 1.8, color = COLORS.blue } = {}) {
  const [cuff, palm] = parsePoints(pose);
  const radius = 2.5 * scale + 1.6;
  return [
    drawBareArm([cuff, palm], {
      pose,
      width: 4.6 * scale,
      handScale: scale,
      side: cuff.x < 36 ? -1 : 1,
    }),
    transformLayers(
      { ...cuff, angle: getAngle(cuff, palm) },
      drawPath(`M-3 ${-radius}H3V${radius}H-3Z`, color),
    ),
  ];
}

/** A shoe with the ankle at `x`, `y` and the toe towards +x unless `isMirrored`. */
const drawShoe = (transform, color) =>
  transformLayers(
    transform,
    drawPath('M-3.4 -1.2H2Q7 0 7 3.6H-3.4Z', color),
    drawLine('M-2.4 2.4H5.6', COLORS.white, 0.9),
  );

module.exports = { buildArm, drawForearm, drawHand, drawShoe };
