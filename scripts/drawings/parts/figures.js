const { COLORS } = require('./colors');
const {
  formatPolyline,
  getAngle,
  getDistance,
  offsetPoint,
  parsePoints,
} = require('./geometry');
const { drawHead } = require('./head');
const { buildArm, drawShoe } = require('./limbs');
const { PEOPLE } = require('./people');
const {
  drawCircle,
  drawDot,
  drawLine,
  drawPath,
  drawTube,
  transformLayers,
} = require('./shapes');

const TIE = drawPath('M0 0L-2.4 11L0 14L2.4 11Z', COLORS.navy);

/**
 * Draws the upper body: head at (`x`, 24), mouth at (`x`, 33), shoulders at y 45, waist at y 69.
 * `leftArm` and `rightArm` are poses (see buildArm) for the picture's left and right, in picture coordinates.
 * `held` is drawn between the body and the arms.
 */
function drawBust({
  x = 36,
  person = 'boy',
  shirt = PEOPLE[person].shirt,
  leftArm = `${x - 16},55 ${x - 18},64`,
  rightArm = `${x + 16},55 ${x + 18},64`,
  tilt = 0,
  held,
  ...headOptions
} = {}) {
  const arms = [leftArm, rightArm].map((pose, index) => {
    const side = index * 2 - 1;
    return buildArm({
      shoulder: { x: x + side * 10, y: 45 },
      pose,
      side,
      color: shirt,
      width: 4.6,
      handScale: 1.05,
    });
  });
  return [
    arms.map(({ base }) => base),
    transformLayers(
      { x },
      drawPath(
        'M-11.5 69V46Q-11.5 41 -9 41L-4 39.5H4L9 41Q11.5 41 11.5 46V69Z',
        shirt,
      ),
      drawPath('M-4 35V39.5a4 3.6 0 0 0 8 0V35Z', COLORS.skin),
      PEOPLE[person].hasTie && transformLayers({ y: 43.5 }, TIE),
    ),
    drawHead({ x, y: 24, scale: 1.2, angle: tilt, person, ...headOptions }),
    arms.map(({ sleeve }) => sleeve),
    held,
    arms.map(({ bareArm }) => bareArm),
  ];
}

function drawLegs({ hip, spineAngle, poses, turn, pants, shoes }) {
  const legs = poses.map((pose, index) => {
    const side = index * 2 - 1;
    const [knee, ankle] = parsePoints(pose);
    const root = offsetPoint(hip, spineAngle - 90, side * (turn ? 2 : 3.6));
    return [
      drawTube(formatPolyline(root, knee, ankle), pants, 5.4, 'butt'),
      drawShoe(
        {
          ...ankle,
          angle: getAngle(knee, ankle) - 90,
          isMirrored: (turn || side) < 0,
        },
        shoes,
      ),
    ];
  });
  const seat = formatPolyline(
    offsetPoint(hip, spineAngle - 90, -3.4),
    offsetPoint(hip, spineAngle - 90, 3.4),
  );
  return turn
    ? [
        drawCircle(hip.x, hip.y, 5.6, pants),
        legs.toReversed(),
        drawDot(hip.x, hip.y, 4.8, pants),
      ]
    : [legs, drawLine(seat, pants, 4.6)];
}

/**
 * Draws the whole body from joint points. The defaults stand at `x`, from y 2 to y 69.
 * `head` and `hip` are `'x,y'`; legs are `'knee ankle'`; arms are poses (see buildArm).
 * With `turn` 1 the figure faces right and `rightArm` is behind the torso.
 */
function drawFigure({
  x = 36,
  person = 'boy',
  head = `${x},17`,
  hip = `${x},47`,
  leftArm = `${x - 11},39 ${x - 13},46`,
  rightArm = `${x + 11},39 ${x + 13},46`,
  leftLeg = `${x - 4},56 ${x - 4.5},65`,
  rightLeg = `${x + 4},56 ${x + 4.5},65`,
  turn = 0,
  tilt = 0,
  face,
  outfit,
  held,
} = {}) {
  const { shirt, pants, shoes } = { ...PEOPLE[person], ...outfit };
  const [headPoint, hipPoint] = parsePoints(`${head} ${hip}`);
  const spineAngle = getAngle(headPoint, hipPoint);
  const neck = offsetPoint(headPoint, spineAngle, 10.5);
  const chest = offsetPoint(neck, spineAngle, 4);
  const halfWidth = turn ? 6.4 : 7.6;
  const [left, right] = [leftArm, rightArm].map((pose, index) => {
    const side = index * 2 - 1;
    const shoulder = offsetPoint(
      chest,
      spineAngle - 90,
      side * (turn ? 2.5 : 5.8),
    );
    return buildArm({
      shoulder,
      pose,
      side,
      color: shirt,
      width: 3.2,
      handScale: 0.72,
    });
  });
  const torsoLength = getDistance(neck, hipPoint) - 1;
  return [
    left.base,
    right.base,
    turn ? [right.sleeve, right.bareArm] : '',
    drawLegs({
      hip: hipPoint,
      spineAngle,
      poses: [leftLeg, rightLeg],
      turn,
      pants,
      shoes,
    }),
    transformLayers(
      { ...neck, angle: spineAngle - 90 },
      drawPath(
        `M${-halfWidth} ${torsoLength}V5Q${-halfWidth} -0.5 0 -0.5T${halfWidth} 5V${torsoLength}Z`,
        shirt,
      ),
      PEOPLE[person].hasTie &&
        transformLayers({ x: turn * 3, scale: 0.75 }, TIE),
    ),
    drawHead({
      ...headPoint,
      scale: 0.84,
      angle: (spineAngle - 90) / 2 + tilt,
      person,
      face,
      turn,
    }),
    turn ? '' : right.sleeve,
    left.sleeve,
    held,
    turn ? '' : right.bareArm,
    left.bareArm,
  ];
}

/** Scales layers drawn around x 36 so that they stand at `x` on the picture's bottom edge. */
const scaleFigure = (x, scale, ...layers) =>
  transformLayers({ x: x - 36 * scale, y: 69 * (1 - scale), scale }, layers);

/** Options of drawFigure for a side view that faces right. */
const POSES = {
  getWalking: x => ({
    turn: 1,
    head: `${x + 1},17`,
    hip: `${x},46`,
    leftArm: `${x - 8},37 ${x - 11},44`,
    rightArm: `${x + 8},39 ${x + 14},42`,
    leftLeg: `${x - 5},55 ${x - 11},63`,
    rightLeg: `${x + 7},54 ${x + 9},64`,
  }),
  getRunning: x => ({
    turn: 1,
    head: `${x + 6},17`,
    hip: `${x - 2},44`,
    leftArm: `${x - 10},31 ${x - 14},38`,
    rightArm: `${x + 12},38 ${x + 19},31`,
    leftLeg: `${x - 8},55 ${x - 19},53`,
    rightLeg: `${x + 11},50 ${x + 10},62`,
  }),
  getSitting: x => ({
    turn: 1,
    head: `${x},17`,
    hip: `${x},47`,
    leftArm: `${x},41 ${x + 9},44`,
    rightArm: `${x + 4},40 ${x + 11},44`,
    leftLeg: `${x + 14},50 ${x + 14},64`,
    rightLeg: `${x + 18},49 ${x + 19},63`,
  }),
};

module.exports = { POSES, drawBust, drawFigure, scaleFigure };
