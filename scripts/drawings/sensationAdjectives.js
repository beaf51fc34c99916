const {
  COLORS,
  createSvg,
  drawArrow,
  drawBall,
  drawBandage,
  drawBolt,
  drawBust,
  drawCircle,
  drawCoveredEars,
  drawCross,
  drawCrossedArms,
  drawDot,
  drawDrop,
  drawEllipse,
  drawEmoji,
  drawFigure,
  drawGlass,
  drawHand,
  drawHead,
  drawHeart,
  drawLine,
  drawNote,
  drawObserver,
  drawPainSpot,
  drawPath,
  drawRays,
  drawRect,
  drawRiceBowl,
  drawSelfHug,
  drawSparkle,
  drawSteam,
  drawTable,
  drawThoughtBubble,
  drawToilet,
  drawTube,
  drawWind,
  drawWithReflection,
  transformLayers,
} = require('./parts');

const FLUSHED_SKIN = '#FBB99E';

/** A large face above the food whose taste it shows. */
const drawTasting = (face, food, skin) => [
  drawHead({ x: 29, y: 31, scale: 1.55, face, skin }),
  food,
];

const SALT_SHAKER = transformLayers(
  { x: 57, y: 52, angle: -35 },
  drawPath('M-6 -5H6L8 13H-8Z', COLORS.white),
  drawPath('M-6 -5Q-6 -12 0 -12T6 -5Z', COLORS.gray),
  [
    [-3, -16],
    [2, -17],
    [0, -21],
    [-2, 4],
    [3, 8],
  ].map(([x, y]) => drawDot(x, y, 1, COLORS.darkGray)),
);

module.exports = {
  adjective_hot: createSvg(
    drawObserver({ face: 'pain', rightArm: '38,56 42,44 open' }),
    drawTube('M62 53C71 52 71 63 62 63', COLORS.red, 1.2),
    drawPath('M45 49H64V61Q64 68 57 68H52Q45 68 45 61Z', COLORS.red),
    drawSteam(57, 38, 0.9),
    drawEmoji('🔥', 59, 16, 22),
  ),
  adjective_cold: createSvg(
    drawObserver({ face: 'straining', rightArm: '40,61 54,61 flat 0' }),
    drawEmoji('🧊', 56, 44, 32),
    drawEmoji('❄️', 59, 15, 22),
  ),
  adjective_hot_weather: createSvg(
    drawEmoji('☀️', 57, 15, 31),
    drawBust({
      x: 26,
      face: 'tired',
      skin: FLUSHED_SKIN,
      rightArm: '48,58 52,46 open',
    }),
    drawDrop(16, 24, 0.7),
    drawDrop(39, 28, 0.7),
    drawDrop(5, 36, 0.7),
  ),
  adjective_cold_weather: createSvg(
    drawSelfHug({ face: 'straining', skin: COLORS.paleBlue }),
    drawEmoji('❄️', 9, 13, 19),
    drawEmoji('❄️', 63, 17, 19),
    drawWithReflection(drawLine('M12 40l-3 4l3 4l-3 4l3 4', COLORS.water, 1.8)),
  ),
  adjective_warm: createSvg(
    drawBust({
      face: 'content',
      leftArm: '22,56 30,58',
      rightArm: '50,56 42,58',
    }),
    drawPath('M24 39L36 50L48 39Q60 44 62 69H10Q12 44 24 39Z', COLORS.amber),
    drawPath('M36 50L30 69'),
    drawWithReflection(drawLine('M8 38q-3 -4 0 -8t0 -8', COLORS.orange, 2)),
    drawHeart(46, 58, 0.7),
  ),
  adjective_cool: createSvg(
    drawObserver({ face: 'content' }),
    drawWind(53, 17, 0.9, 180),
    drawTube('M57 50V67M50 68H64', COLORS.gray, 2),
    drawCircle(57, 41, 12, COLORS.paleBlue),
    [0, 120, 240].map(angle =>
      transformLayers(
        { x: 57, y: 41, angle },
        drawPath('M0 0Q-6 -8 1 -9Q6 -7 0 0Z', COLORS.blue),
      ),
    ),
  ),
  adjective_loud: createSvg(drawCoveredEars('pain')),
  adjective_quiet: createSvg(
    drawBust({ x: 31, face: 'blowing', rightArm: '48,60 34,43 point -90' }),
    drawEmoji('🔇', 61, 17, 22),
  ),
  adjective_tasty: createSvg(
    drawTasting('tasty', drawRiceBowl(53, 57, 1.3)),
    drawHeart(63, 15, 0.9),
  ),
  adjective_bad_taste: createSvg(
    drawTasting('disgusted', drawRiceBowl(53, 57, 1.3)),
    drawCross(63, 15, 0.85),
  ),
  adjective_spicy: createSvg(
    drawTasting('pain', drawEmoji('🌶️', 56, 54, 36), FLUSHED_SKIN),
    drawEmoji('🔥', 29, 57, 26),
    drawDrop(60, 16),
  ),
  adjective_sweet: createSvg(drawTasting('tasty', drawEmoji('🍭', 55, 53, 38))),
  adjective_salty: createSvg(drawTasting('disgusted', SALT_SHAKER)),
  adjective_sour: createSvg(drawTasting('sour', drawEmoji('🍋', 54, 55, 36))),
  adjective_hungry: createSvg(
    drawObserver({
      face: 'worried',
      leftArm: '7,55 17,61 flat',
      rightArm: '42,55 31,62 flat',
    }),
    drawThoughtBubble(56, 17, 0.9),
    drawRiceBowl(56, 16, 0.8),
    drawLine('M48 58q2 -4 4 0t4 0t4 0M48 65q2 -4 4 0t4 0', COLORS.orange, 1.8),
  ),
  adjective_full: createSvg(
    drawBust({
      face: 'content',
      leftArm: '11,52 20,59 flat',
      rightArm: '61,52 52,59 flat',
      held: [
        drawEllipse(36, 58, 17, 12, COLORS.blue),
        drawLine('M33 60Q36 63 39 60'),
      ],
    }),
    drawRays(36, 56, 27, [-35, -145]),
  ),
  adjective_thirsty: createSvg(
    drawObserver({ face: 'disgusted', rightArm: '42,58 28,44 flat' }),
    drawThoughtBubble(56, 17, 0.9),
    drawGlass(56, 17, 0.85),
  ),
  adjective_need_toilet: createSvg(
    drawObserver({
      face: 'straining',
      leftArm: '7,55 17,61 flat',
      rightArm: '42,55 31,62 flat',
    }),
    drawThoughtBubble(56, 17, 0.9),
    drawToilet(58, 18, 0.4),
    drawDrop(51, 48, 0.8),
  ),
  adjective_painful: createSvg(
    drawBust({
      face: 'pain',
      leftArm: '18,60 46,57 flat',
      rightArm: '54,54 58,64',
    }),
    drawPainSpot(55, 54),
    drawBandage(40, 15, 0.9, 20),
    drawBolt(64, 40, 1.3, 20),
    drawBolt(9, 26, 1.3, -20),
  ),
  adjective_itchy: createSvg(
    drawBust({
      x: 29,
      face: 'sour',
      leftArm: '14,60 42,52 open 20',
      rightArm: '50,57 64,62',
    }),
    [
      [51, 57],
      [56, 59],
      [55, 51],
    ].map(([x, y]) => drawDot(x, y, 1.6, COLORS.darkRed)),
    drawLine('M53 46l3 -5l2 5l3 -5l2 5', COLORS.darkRed),
    drawEmoji('🦟', 60, 22, 24),
  ),
  adjective_dizzy: createSvg(
    drawBust({ face: 'dizzy', tilt: 12, leftArm: '12,44 19,27 flat' }),
    drawLine('M20 10C10 0 64 -1 60 10C58 16 36 16 28 13', COLORS.orange, 1.8),
    drawSparkle(62, 17, 0.9),
    drawSparkle(11, 11, 0.8),
  ),
  adjective_tired: createSvg(
    drawBust({ x: 29, face: 'tired', tilt: 14 }),
    drawDrop(48, 32, 0.8),
    drawRect(57, 8, 6, 3, COLORS.darkGray, 1),
    drawRect(53, 11, 14, 24, COLORS.white, 2.5),
    drawRect(53, 29, 14, 6, COLORS.red, 2),
  ),
  adjective_good: createSvg(
    drawObserver({ face: 'happy', rightArm: '40,60 48,52' }),
    drawHand({ x: 54, y: 48, shape: 'thumb', scale: 2.4 }),
  ),
  adjective_disliked: createSvg(
    drawCrossedArms('angry'),
    drawCross(63, 14, 0.9),
  ),
  adjective_okay: createSvg(
    drawBust({ x: 28, face: 'content', rightArm: '50,58 32,53 flat' }),
    drawLine('M51 20a9 9 0 1 0 18 0a9 9 0 1 0 -18 0', COLORS.green, 3.4),
  ),
  adjective_fun: createSvg(
    drawBust({
      face: 'happy',
      leftArm: '14,48 10,35 open',
      rightArm: '58,48 62,35 open',
    }),
    drawSparkle(9, 14, 1.1),
    drawSparkle(63, 13, 1.1),
    drawNote(63, 62, 0.8),
    drawBall(9, 62, 0.8),
  ),
  adjective_bored: createSvg(
    drawBust({
      x: 30,
      face: 'bored',
      tilt: 12,
      leftArm: '12,59 32,60 flat',
      rightArm: '51,60 45,38 flat',
      held: drawTable(62),
    }),
    [55, 61, 67].map(x => drawDot(x, 18, 1.8, COLORS.darkGray)),
  ),
  adjective_pretty: createSvg(
    drawBust({
      person: 'girl',
      face: 'content',
      leftArm: '24,60 27,42 flat -135',
      rightArm: '48,60 45,42 flat -45',
    }),
    drawEmoji('🌸', 48, 11, 18),
    drawSparkle(8, 50),
    drawSparkle(64, 50),
  ),
  adjective_sorry: createSvg(
    drawBust({
      face: 'worried',
      tilt: 10,
      leftArm: '18,61 33,52 flat -85',
      rightArm: '54,61 39,52 flat -95',
    }),
    drawDrop(60, 17, 1.1),
  ),
  adjective_thankful: createSvg(
    drawFigure({
      turn: 1,
      face: 'content',
      head: '42,25',
      hip: '22,46',
      leftArm: '30,45 33,51',
      rightArm: '35,44 35,50',
      leftLeg: '22,56 22,65',
      rightLeg: '26,56 27,65',
    }),
    drawHeart(60, 50, 1.2),
    drawArrow('50,6 64,10 64,28'),
  ),
};
