const {
  COLORS,
  createSvg,
  drawArrow,
  drawBall,
  drawBlock,
  drawBust,
  drawCheck,
  drawCircle,
  drawDot,
  drawDrop,
  drawEmoji,
  drawFigure,
  drawForearm,
  drawLine,
  drawObserver,
  drawPath,
  drawQuestionMark,
  drawRays,
  drawRect,
  drawShirt,
  drawSparkle,
  drawSpeedLines,
  drawWithReflection,
  fadeLayers,
  scaleFigure,
} = require('./parts');

/** The meant member of a pair keeps its colour and gets `pointer`; its opposite is faded. */
const createContrast = (meant, opposite) =>
  createSvg(
    fadeLayers(opposite.layers),
    meant.layers,
    drawArrow(meant.pointer),
  );

function createContrastPair(members) {
  const [[firstName, first], [secondName, second]] = Object.entries(members);
  return {
    [`adjective_${firstName}`]: createContrast(first, second),
    [`adjective_${secondName}`]: createContrast(second, first),
  };
}

const drawBowl = (x, radius) =>
  drawPath(
    `M${x - radius} 58H${x + radius}Q${x + radius - 2} 68 ${x} 68T${x - radius} 58Z`,
    COLORS.sky,
  );
const drawCandyPile = () =>
  [
    [10, 54],
    [19, 54],
    [28, 54],
    [37, 54],
    [14.5, 46],
    [23.5, 46],
    [32.5, 46],
    [19, 38],
    [28, 38],
    [23.5, 30],
  ].map(([x, y]) => drawCircle(x, y, 4.4, COLORS.red));
const drawTower = (x, blockCount) =>
  [COLORS.green, COLORS.yellow, COLORS.red, COLORS.blue, COLORS.purple]
    .slice(0, blockCount)
    .map((color, index) => drawRect(x - 9, 57 - index * 12, 18, 12, color));

const drawPencilOfLength = (y, length) => [
  drawPath(`M4 ${y}H${length - 7}l11 6l-11 6H4Z`, COLORS.wood),
  drawRect(4, y, length - 11, 12, COLORS.green),
  drawRect(4, y, 5, 12, COLORS.pink),
  drawDot(length + 2, y + 6, 1.8),
];

const drawRoom = isLit => [
  drawRect(3, 3, 66, 66, isLit ? COLORS.paleYellow : COLORS.night, 9),
  drawPath('M36 3V13'),
  drawCircle(36, 24, 6, isLit ? COLORS.yellow : COLORS.darkGray),
  drawPath('M23 23Q25 12 36 12T49 23Z', isLit ? COLORS.orange : COLORS.navy),
  isLit && drawRays(36, 24, 13, [15, 50, 90, 130, 165], COLORS.amber),
  drawRect(22, 44, 28, 20, isLit ? COLORS.sky : COLORS.ink),
  drawEmoji(isLit ? '☀️' : '🌙', 36, 54, 19),
];

module.exports = {
  ...createContrastPair({
    big: { layers: drawBall(27, 44, 3), pointer: '27,3 27,16' },
    small: { layers: drawBall(62, 61, 0.9), pointer: '62,30 62,49' },
  }),
  ...createContrastPair({
    long: { layers: drawPencilOfLength(24, 64), pointer: '36,4 36,20' },
    short: { layers: drawPencilOfLength(48, 25), pointer: '56,54 34,54' },
  }),
  ...createContrastPair({
    many: {
      layers: [drawCandyPile(), drawBowl(23.5, 21)],
      pointer: '23.5,5 23.5,21',
    },
    few: {
      layers: [drawCircle(59, 54, 4.4, COLORS.red), drawBowl(59, 11)],
      pointer: '59,26 59,45',
    },
  }),
  ...createContrastPair({
    high: { layers: drawTower(20, 5), pointer: '54,13 34,13' },
    low: { layers: drawTower(52, 1), pointer: '52,32 52,52' },
  }),
  adjective_heavy: createSvg(
    drawBust({
      face: 'straining',
      leftArm: '12,54 15,65',
      rightArm: '60,54 57,65',
      held: [
        drawPath('M17 68L20 53L31 45L47 47L55 57L55 68Z', COLORS.darkGray),
        drawPath('M31 52L36 57L33 62M45 55L48 59'),
      ],
    }),
    drawWithReflection(drawDrop(11, 17, 0.7, 30), drawArrow('6,28 6,45')),
  ),
  adjective_light: createSvg(
    drawObserver({ face: 'content', rightArm: '42,58 55,53 flat -5' }),
    drawEmoji('🪶', 57, 29, 34),
  ),
  adjective_fast: createSvg(
    drawEmoji('🐇', 44, 33, 56),
    drawSpeedLines(9, 36, 1.4),
    drawArrow('8,63 66,63'),
  ),
  adjective_slow: createSvg(
    drawEmoji('🐢', 36, 33, 64),
    drawArrow('42,63 29,63'),
  ),
  adjective_far: createSvg(
    drawPath('M20 69L57 21H61L44 69Z', COLORS.gray),
    drawEmoji('🏠', 59, 12, 18),
    scaleFigure(13, 0.7, drawFigure({ turn: 1 })),
    drawArrow('33,63 56,27'),
  ),
  adjective_near: createSvg(
    drawEmoji('🏠', 49, 38, 50),
    scaleFigure(14, 0.8, drawFigure({ turn: 1 })),
    drawArrow('26,65 38,65'),
  ),
  adjective_same: createSvg(
    drawBall(19, 27, 1.8),
    drawBall(53, 27, 1.8),
    drawLine('M26 53H46M26 62H46', COLORS.green, 4.4),
  ),
  adjective_different: createSvg(
    drawBall(19, 27, 1.8),
    drawBlock(53, 27, COLORS.blue, 27),
    drawLine('M26 53H46M26 62H46M41 47L31 68', COLORS.darkRed, 3.6),
  ),
  adjective_clean: createSvg(
    drawShirt(36, 39, 1.8),
    drawSparkle(9, 11, 1.1),
    drawSparkle(63, 58, 1.2),
    drawSparkle(42, 42, 1.1),
  ),
  adjective_dirty: createSvg(
    drawShirt(36, 39, 1.8),
    [
      [29, 37, 5.5],
      [33, 41, 4],
      [44, 52, 5],
      [40, 55, 3],
      [26, 55, 2],
      [47, 31, 3],
      [14, 32, 2.2],
    ].map(([x, y, radius]) => drawDot(x, y, radius, '#6A462F')),
    drawLine('M62 62q-3 -3 0 -6t0 -6M9 62q-3 -3 0 -6t0 -6', COLORS.brown, 1.9),
  ),
  adjective_bright: createSvg(drawRoom(true)),
  adjective_dark: createSvg(drawRoom(false)),
  adjective_soft: createSvg(
    drawPath(
      'M7 38Q22 36 36 47Q50 36 65 38Q70 52 65 66Q36 71 7 66Q2 52 7 38Z',
      COLORS.pink,
    ),
    drawPath('M26 50Q36 57 46 50'),
    drawForearm('40,7 39,27 point 90', { scale: 2.1 }),
    drawEmoji('🪶', 14, 20, 26),
  ),
  adjective_hard: createSvg(
    drawPath('M6 68L10 47L25 37L48 39L62 50L66 68Z', COLORS.darkGray),
    drawPath('M25 37L30 51L48 39M30 51L24 68M30 51L50 57L62 50'),
    drawForearm('54,8 39,27', { scale: 2 }),
    drawRays(34, 36, 13, [-170, -135, -5]),
  ),
  adjective_easy: createSvg(
    drawObserver({ face: 'happy', rightArm: '42,60 52,58 thumb 0' }),
    drawLine('M48 24H66', COLORS.green, 3),
    drawDot(48, 24, 3, COLORS.green),
    drawCheck(58, 12),
    drawDot(66, 24, 3, COLORS.green),
  ),
  adjective_difficult: createSvg(
    drawObserver({ face: 'worried', rightArm: '47,42 41,22' }),
    drawLine(
      'M50 48C76 36 70 66 56 60S58 38 64 50S46 70 48 56S72 52 66 66',
      COLORS.darkRed,
      1.8,
    ),
    drawQuestionMark(61, 17, 1.2),
  ),
};
