const {
  COLORS,
  createSvg,
  drawArrow,
  drawBolt,
  drawBust,
  drawEmoji,
  drawFigure,
  drawForearm,
  drawHand,
  drawHead,
  drawHeart,
  drawImpact,
  drawPainSpot,
  drawPath,
  drawRays,
  drawRect,
  drawTube,
  drawTwoChildren,
  mirrorLayers,
  scaleFigure,
} = require('./parts');

const REACHING = { rightArm: '25,39 31,38 flat', leftArm: '20,42 29,43 flat' };
const RECOILING = {
  head: '13,18',
  hip: '19,47',
  leftLeg: '16,56 13,65',
  rightLeg: '24,55 25,64',
};
const LUNGING = {
  head: '21,18',
  hip: '15,47',
  leftLeg: '11,56 7,64',
  rightLeg: '21,55 21,65',
  leftArm: '10,38 8,45',
};

/** An unnamed child acts on the main character, as in a child's own report of harm. */
const drawHarm = (actorPose, victimPose) =>
  drawTwoChildren(
    { ...actorPose, person: 'stranger' },
    { ...victimPose, person: 'boy' },
  );

module.exports = {
  verb_give: createSvg(
    drawTwoChildren(
      { ...REACHING, held: drawEmoji('🎁', 35, 38, 22) },
      { face: 'happy', leftArm: '14,40 14,47', rightArm: '21,40 22,47' },
    ),
    drawArrow('29,56 45,56'),
  ),
  verb_receive: createSvg(
    drawForearm('66,9 54,14 flat 160', { scale: 1.3, color: COLORS.amber }),
    drawBust({
      x: 23,
      turn: 1,
      face: 'happy',
      leftArm: '16,62 36,62 flat -5',
      rightArm: '42,58 54,59 flat -5',
      held: drawEmoji('🎁', 51, 46, 28),
    }),
    drawArrow('62,21 69,30 65,41'),
  ),
  verb_help: createSvg(
    mirrorLayers(
      drawFigure({
        person: 'friend',
        turn: 1,
        head: '13,33',
        hip: '12,62',
        leftArm: '7,54 5,63',
        rightArm: '25,46 34,41',
        leftLeg: '23,56 28,65',
        rightLeg: '25,58 32,64',
        face: 'worried',
      }),
    ),
    drawFigure({ x: 17, turn: 1, ...LUNGING, rightArm: '28,37 36,41' }),
    drawArrow('60,17 52,6 40,9', COLORS.green),
  ),
  verb_hug: createSvg(
    drawBust({
      x: 46,
      person: 'mother',
      face: 'content',
      tilt: -10,
      leftArm: '34,54 32,60',
    }),
    scaleFigure(
      25,
      0.8,
      drawBust({
        face: 'content',
        tilt: 12,
        leftArm: '26,60 52,58 flat',
        rightArm: '56,44 68,44 flat',
      }),
    ),
    drawTube('M62 58Q46 68 26 63', COLORS.skin, 4.6),
    drawHand({ x: 23, y: 62, angle: 195, shape: 'flat' }),
    drawHeart(11, 11),
  ),
  verb_meet: createSvg(
    drawTwoChildren(
      { face: 'happy', rightArm: '26,40 34,41', leftArm: '11,39 10,46' },
      { face: 'happy', rightArm: '26,40 34,41', leftArm: '11,39 10,46' },
    ),
    drawRays(36, 40, 7, [-120, -90, -60]),
  ),
  verb_hit: createSvg(
    drawHarm(
      { ...LUNGING, face: 'shouting', rightArm: '34,33 44,32' },
      {
        ...RECOILING,
        face: 'pain',
        leftArm: '7,40 5,47',
        rightArm: '22,41 27,46',
      },
    ),
    drawImpact(51, 33, 1.05),
  ),
  verb_push: createSvg(
    drawHarm(
      {
        ...LUNGING,
        face: 'angry',
        rightArm: '33,33 45,33 flat -75',
        leftArm: '30,41 44,42 flat -75',
      },
      {
        ...RECOILING,
        face: 'scared',
        leftArm: '7,39 4,46',
        rightArm: '16,41 15,47',
      },
    ),
    drawArrow('28,54 44,54'),
  ),
  verb_touch: createSvg(
    drawBust({ x: 24, face: 'curious', turn: 1, leftArm: '9,56 8,64' }),
    drawForearm('66,36 47,44 flat 165', { scale: 1.6, color: COLORS.gray }),
    drawRays(40, 44, 11, [-70, -40, 50]),
  ),
  verb_pinch: createSvg(
    drawBust({
      x: 22,
      face: 'pain',
      leftArm: '8,56 8,64',
      rightArm: '42,57 62,61',
    }),
    drawPainSpot(47, 56, 0.8),
    drawForearm('62,22 52,42 pinch 110', { scale: 1.7, color: COLORS.gray }),
    drawBolt(64, 47),
  ),
  verb_bite: createSvg(
    drawHead({
      x: 36,
      y: 29,
      scale: 1.5,
      person: 'stranger',
      face: 'shouting',
    }),
    drawForearm('6,49 56,49 open', { scale: 1.6 }),
    drawPath('M28 41Q36 37 44 41L42 47L39 44L36 48L33 44L30 47Z', COLORS.white),
    drawRays(36, 48, 10, [55, 90, 125], COLORS.darkRed),
  ),
  verb_snatch: createSvg(
    drawHarm(
      {
        ...RECOILING,
        face: 'angry',
        leftArm: '17,41 25,41',
        rightArm: '22,34 27,35',
        held: drawEmoji('🧸', 31, 37, 24, -20),
      },
      {
        face: 'crying',
        rightArm: '23,35 28,32 open',
        leftArm: '18,41 25,42 open',
      },
    ),
    drawArrow('46,56 30,56'),
  ),
  verb_tease: createSvg(
    drawBust({
      person: 'stranger',
      face: 'teasing',
      tilt: 6,
      leftArm: '11,46 13,28 open -115',
      rightArm: '61,46 59,28 open -65',
    }),
  ),
  verb_fight: createSvg(
    drawTwoChildren(
      { face: 'shouting', rightArm: '27,39 31,32', leftArm: '16,42 25,43' },
      { face: 'shouting', rightArm: '27,39 31,32', leftArm: '16,42 25,43' },
    ),
    drawBolt(36, 14, 1.6),
  ),
  verb_pull: createSvg(
    drawRect(52, 44, 18, 24, COLORS.wood),
    drawTube('M24 41L52 50', COLORS.brown, 1.4),
    drawFigure({
      turn: 1,
      face: 'straining',
      head: '14,19',
      hip: '22,48',
      leftArm: '19,41 28,42',
      rightArm: '26,38 36,44',
      leftLeg: '25,57 26,65',
      rightLeg: '32,55 38,64',
    }),
    drawArrow('62,28 38,22'),
  ),
};
