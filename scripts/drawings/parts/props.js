const { COLORS } = require('./colors');
const {
  createProp,
  drawCircle,
  drawDot,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  removeOutline,
} = require('./shapes');

const drawBlock = (x, y, color, size = 12) =>
  drawRect(x - size / 2, y - size / 2, size, size, color);
const drawTable = (y = 61) => drawRect(3, y, 66, 70 - y, COLORS.wood, 2);

/** An open door whose frame spans `x` to `x` + 26; the leaf is hinged on the right. */
const drawDoorway = (x, interior = COLORS.paleYellow) => [
  drawRect(x, 8, 26, 60, interior, 1),
  drawPath(`M${x + 26} 8L${x + 17} 13V70L${x + 26} 68Z`, COLORS.wood),
  drawDot(x + 19.6, 42, 1.3),
];

// Each prop is drawn around its origin and called as `(x, y, scale, angle)`.
module.exports = {
  drawBlock,
  drawDoorway,
  drawTable,
  drawBall: createProp(
    drawCircle(0, 0, 8, COLORS.red),
    drawPath(
      'M-7.4 -3Q0 1 7.4 -3Q8.6 0 7.6 2.6Q0 7 -7.6 2.6Q-8.6 0 -7.4 -3Z',
      COLORS.yellow,
    ),
  ),
  drawGlass: createProp(
    removeOutline(
      drawPath('M-6 -8H6L4.5 8H-4.5Z', COLORS.white),
      drawPath('M-5.6 -3H5.6L4.5 8H-4.5Z', COLORS.sky),
    ),
    drawPath('M-6 -8H6L4.5 8H-4.5Z'),
  ),
  drawRiceBowl: createProp(
    drawPath(
      'M-9 0Q-10 -5 -5 -5Q-3 -9 1 -7Q6 -8 6.5 -4.5Q10 -4 9 0Z',
      COLORS.white,
    ),
    drawPath('M-11 0H11Q10 8 4 9.5H-4Q-10 8 -11 0Z', COLORS.red),
  ),
  drawSpoon: createProp(
    drawTube('M3 0H17', COLORS.gray, 1.2),
    drawEllipse(0, 0, 4.4, 2.8, COLORS.white),
  ),
  drawPencil: createProp(
    drawPath('M0 0L-2.8 -6V-24H2.8V-6Z', COLORS.wood),
    drawRect(-2.8, -24, 5.6, 18, COLORS.yellow, 0.5),
    drawDot(0, -1, 1.3),
  ),
  drawCrayon: createProp(
    drawPath('M0 0L-3 -6V-22H3V-6Z', COLORS.red),
    drawRect(-3, -18, 6, 9, COLORS.white, 0),
  ),
  drawBook: createProp(
    drawPath('M0 -8Q-7 -13 -15 -11L-16 -8H16L15 -11Q7 -13 0 -8Z', COLORS.white),
    drawPath('M0 -6L-17 -9V9L0 12L17 9V-9Z', COLORS.orange),
    drawPath('M0 -6V12'),
    drawLine('M5 -1.5L12 -2.8M5 2.5L10 1.6', COLORS.white),
  ),
  drawToothbrush: createProp(
    drawRect(-1, -5.5, 9, 5, COLORS.sky, 1),
    drawLine('M2 -5V-1M5 -5V-1', COLORS.ink, 0.7),
    drawTube('M-0.5 0.8H26', COLORS.lime, 2),
  ),
  drawFoam: createProp(
    drawCircle(-4, 1, 3.4, COLORS.white),
    drawCircle(4, 1.4, 3, COLORS.white),
    drawCircle(0, -2, 4, COLORS.white),
    drawDot(0, 1.6, 3.2, COLORS.white),
  ),
  drawBubble: createProp(
    drawCircle(0, 0, 5, COLORS.paleBlue),
    drawLine('M-2.6 -0.6Q-2.4 -2.4 -0.6 -2.7', COLORS.water, 1),
  ),
  /** The outlet is at the origin; the pipe runs to the right. */
  drawFaucet: createProp(
    drawPath('M11 -11V-16H15V-11', COLORS.darkGray),
    drawRect(6, -19, 14, 4, COLORS.blue, 2),
    drawPath('M-4 0V-3Q-4 -12 5 -12H25V-4H6Q4 -4 4 -2V0Z', COLORS.gray),
    drawRect(24, -15, 4, 14, COLORS.darkGray),
  ),
  drawSink: createProp(
    drawPath('M-25 0Q-22 10 -10 10H10Q22 10 25 0Z', COLORS.white),
    drawRect(-28, -3, 56, 4, COLORS.paleBlue, 2),
  ),
  /** Side view, facing right; the origin is the middle of the seat. */
  drawToilet: createProp(
    drawRect(-21, -21, 10, 24, COLORS.white, 2),
    drawRect(-22, -23, 12, 4, COLORS.paleBlue),
    drawPath('M-19 2H12Q12 11 3 13L5 19H-14L-12 11Q-18 9 -19 2Z', COLORS.white),
    drawRect(-12, -1.5, 26, 4, COLORS.sky, 2),
  ),
  drawChair: createProp(drawTube('M-9 -22V15M-9 0H10V15', COLORS.wood, 3)),
  drawBox: createProp(
    drawPath('M-16 -9L-22 -16H-8L-5 -9ZM16 -9L22 -16H8L5 -9Z', COLORS.brown),
    drawRect(-16, -9, 32, 20, COLORS.wood, 1),
  ),
  drawBandage: createProp(
    drawRect(-8, -3.2, 16, 6.4, COLORS.amber, 3),
    drawRect(-2.6, -3.2, 5.2, 6.4, COLORS.white, 0),
  ),
  drawClock: createProp(
    drawCircle(0, 0, 11, COLORS.amber),
    drawCircle(0, 0, 8.2, COLORS.white),
    drawPath('M0 -5.4V0L4 2'),
  ),
  drawPhone: createProp(
    drawRect(-5, -9, 10, 18, COLORS.night, 2.4),
    removeOutline(drawRect(-3.2, -6.4, 6.4, 11.6, COLORS.sky, 0.8)),
  ),
  drawShirt: createProp(
    drawPath(
      'M-5 -12Q0 -7 5 -12L12 -10L18 -2L12 2L10 -1V13H-10V-1L-12 2L-18 -2L-12 -10Z',
      COLORS.blue,
    ),
  ),
};
