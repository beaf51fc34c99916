/**
 * Line drawings for emoji whose OpenMoji picture a child would not recognise.
 * They serve only the `drawing` style; `realistic` keeps the emoji.
 */
const {
  COLORS,
  createSvg,
  drawCircle,
  drawDot,
  drawEllipse,
  drawEmoji,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  drawWithReflection,
} = require('../parts');

const drawWheel = (x, y) => [
  drawCircle(x, y, 7, COLORS.hair),
  drawCircle(x, y, 2.8, COLORS.gray),
];

const BREAD_SLICE = 'M10 63V34C0 30 3 13 19 13H39C55 13 58 30 48 34V63Z';

module.exports = {
  milk: createSvg(
    drawRect(23, 3, 29, 6, COLORS.blue, 1),
    drawPath('M52 9L60 23V65L45 69V24Z', COLORS.sky),
    drawPath('M23 9H52L45 24H12Z', COLORS.blue),
    drawRect(12, 24, 33, 45, COLORS.white, 0),
    drawRect(12, 61, 33, 8, COLORS.blue, 0),
    drawEmoji('🐮', 28.5, 43, 36),
  ),
  ball: createSvg(
    drawCircle(36, 36, 31, COLORS.red),
    drawPath(
      'M6.6 26Q36 40 65.4 26A31 31 0 0 1 65.4 46Q36 60 6.6 46A31 31 0 0 1 6.6 26Z',
      COLORS.yellow,
    ),
    drawLine('M20 18Q25 12 33 11', COLORS.white, 3),
  ),
  book: createSvg(
    drawRect(12, 10, 48, 58, COLORS.darkRed, 5),
    drawPath('M19 57H58V65H19A4 4 0 0 1 19 57Z', COLORS.white),
    drawLine('M21 61H57', COLORS.darkGray, 1),
    drawPath('M12 61V9Q12 4 17 4H60V56H18Q12 56 12 61Z', COLORS.red),
    drawLine('M20 4V56'),
    drawRect(27, 14, 26, 16, COLORS.white, 2),
    drawLine('M32 20H48M32 25H43'),
    drawPath('M44 61H52V71L48 68L44 71Z', COLORS.yellow),
  ),
  drum: createSvg(
    drawPath('M8 32V57C8 71 64 71 64 57V32Z', COLORS.red),
    drawLine('M9 38L18 62L27 43L36 66L45 43L54 62L63 38', COLORS.yellow, 2.2),
    drawEllipse(36, 32, 28, 10, COLORS.white),
    drawWithReflection(
      drawTube('M8 6L27 26', COLORS.wood, 2.6),
      drawCircle(28, 27, 4, COLORS.wood),
    ),
  ),
  bread: createSvg(
    drawPath('M29 9H53C69 9 72 26 63 30V57L48 63H20V14Z', COLORS.brown),
    drawPath(BREAD_SLICE, COLORS.amber),
    drawPath('M15 58V31C6 28 9 18 20 18H38C49 18 52 28 43 31V58Z', '#FFF1D0'),
    [
      [23, 32],
      [35, 38],
      [25, 47],
    ].map(([x, y]) => drawDot(x, y, 1.2, COLORS.wood)),
  ),
  mountain: createSvg(
    drawPath('M30 63L51 22L70 63Z', COLORS.lime),
    drawPath('M2 63L28 9L56 63Z', COLORS.green),
    drawPath('M28 9L37.3 27L32 24L28 30L24 24L19.3 27Z', COLORS.white),
  ),
  bus: createSvg(
    drawRect(2, 14, 68, 39, COLORS.blue, 6),
    [6, 21, 36].map(x => drawRect(x, 20, 12, 13, COLORS.paleBlue)),
    drawRect(52, 20, 13, 24, COLORS.paleBlue),
    drawLine('M58.5 20V44'),
    drawLine('M3 39H48', COLORS.white, 2.6, 'butt'),
    drawWheel(17, 53),
    drawWheel(53, 53),
  ),
  truck: createSvg(
    drawRect(2, 14, 42, 34, COLORS.amber),
    drawPath('M46 24H60L70 38V52H46Z', COLORS.blue),
    drawPath('M51 28H58L65 38H51Z', COLORS.paleBlue),
    drawRect(2, 48, 68, 5, COLORS.darkGray),
    drawWheel(16, 54),
    drawWheel(56, 54),
  ),
};
