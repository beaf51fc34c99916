const { COLORS } = require('./colors');
const {
  formatPolyline,
  getAngle,
  offsetPoint,
  parsePoints,
} = require('./geometry');
const {
  createProp,
  drawCircle,
  drawDot,
  drawLine,
  drawPath,
  removeOutline,
  transformLayers,
} = require('./shapes');

/** `points` is `'start tip'`, or `'start control tip'` for a curved arrow. */
function drawArrow(points, color = COLORS.orange) {
  const [start, ...rest] = parsePoints(points);
  const tip = rest.at(-1);
  const control = rest.length > 1 ? rest[0] : start;
  const angle = getAngle(control, tip);
  const base = offsetPoint(tip, angle, -4.5);
  return [
    drawLine(
      `M${start.x} ${start.y}Q${control.x} ${control.y} ${base.x} ${base.y}`,
      color,
      3,
    ),
    transformLayers(
      { ...tip, angle },
      removeOutline(drawPath('M0 0L-5.5 -3.6V3.6Z', color)),
      drawLine('M0 0L-5.5 -3.6V3.6Z', color),
    ),
  ];
}

/** Short radial strokes around `x`, `y`, one for each of `angles` (degrees). */
function drawRays(x, y, radius, angles, color = COLORS.orange) {
  return angles.map(angle =>
    drawLine(
      formatPolyline(
        offsetPoint({ x, y }, angle, radius),
        offsetPoint({ x, y }, angle, radius + 4),
      ),
      color,
      1.9,
    ),
  );
}

const drawOutlinedGlyph = (pathData, color, width) => [
  drawLine(pathData, COLORS.white, width + 2),
  drawLine(pathData, color, width),
];

const BOLT_PATH = 'M1 -6L-4 1H-0.6L-1.6 6.5L4 -1.4H0.5L3.4 -6Z';
const drawBolt = createProp(
  drawLine(BOLT_PATH, COLORS.white, 1.6),
  removeOutline(drawPath(BOLT_PATH, COLORS.darkRed)),
);

/** Speech bubble 30 x 24 around its origin, with the tail at the lower left. */
const drawSpeechBubble = createProp(
  drawPath(
    'M-8 -12H8Q15 -12 15 -5V5Q15 12 8 12H-5L-14 18L-11.5 11.3Q-15 10 -15 5V-5Q-15 -12 -8 -12Z',
    COLORS.white,
  ),
);

const drawThoughtBubble = createProp(
  drawPath(
    'M-10 -9Q-6 -16 1 -12Q9 -16 12 -8Q19 -4 14 3Q15 12 6 11Q0 16 -6 11Q-15 12 -14 3Q-19 -5 -10 -9Z',
    COLORS.white,
  ),
  drawCircle(-9, 16.5, 1.9, COLORS.white),
);

module.exports = {
  drawArrow,
  drawBolt,
  drawRays,
  drawSpeechBubble,
  drawThoughtBubble,
  drawCheck: createProp(drawOutlinedGlyph('M-6 0L-2 5L7 -6', COLORS.green, 4)),
  drawCross: createProp(
    drawOutlinedGlyph('M-6 -6L6 6M6 -6L-6 6', COLORS.darkRed, 3.4),
  ),
  drawQuestionMark: createProp(
    drawOutlinedGlyph(
      'M-4.5 -4.5C-4.5 -10 5 -10 5 -4.5C5 -1 0 -1.2 0 3M0 8V8.1',
      COLORS.orange,
      3.2,
    ),
  ),
  drawProhibitionSign: createProp(
    drawLine(
      'M-21 -21A29.7 29.7 0 0 0 21 21A29.7 29.7 0 0 0 -21 -21L21 21',
      COLORS.darkRed,
      5,
    ),
  ),
  drawHeart: createProp(
    drawPath('M0 7C-12 -1 -6 -10 0 -4C6 -10 12 -1 0 7Z', COLORS.red),
  ),
  drawSparkle: createProp(
    drawPath('M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z', COLORS.yellow),
  ),
  drawDrop: createProp(
    drawPath('M0 -6Q4 -1 4 2A4 4 0 0 1 -4 2Q-4 -1 0 -6Z', COLORS.sky),
  ),
  drawImpact: createProp(
    drawPath(
      'M0 -8L2 -3.5L7 -5.5L4.5 -1L8.5 2L3.6 3L3.6 8L0 4.5L-4 8L-3.8 3L-8.5 1.5L-4.4 -1.2L-6.5 -6L-2 -3.6Z',
      COLORS.yellow,
    ),
  ),
  drawSoundWaves: createProp(
    drawLine('M0 -3Q2 0 0 3M4 -6Q8 0 4 6M8 -9Q14 0 8 9', COLORS.orange, 1.9),
  ),
  drawSteam: createProp(
    drawLine(
      'M-7 6q-3 -3 0 -6t0 -6M0 6q-3 -3 0 -6t0 -6M7 6q-3 -3 0 -6t0 -6',
      COLORS.red,
      1.9,
    ),
  ),
  drawWind: createProp(
    drawLine(
      'M-9 -4H4a3 3 0 1 0 -3 -3M-9 0H9M-9 4H3a3 3 0 1 1 -3 3',
      COLORS.water,
      1.7,
    ),
  ),
  drawSpeedLines: createProp(
    drawLine('M-3 -6H5M-5 0H4M-3 6H3', COLORS.orange, 1.9),
  ),
  drawSnore: createProp(
    drawLine('M-8 2h5l-5 6h5M1 -7h7l-7 8h7', COLORS.navy, 1.9),
  ),
  drawNote: createProp(
    drawLine('M-2 5V-5L6 -7V3', COLORS.navy, 1.9),
    drawDot(-4, 5, 2.8, COLORS.navy),
    drawDot(4, 3, 2.8, COLORS.navy),
  ),
  drawPainSpot: createProp(
    `<g opacity="0.55">${drawDot(0, 0, 7, COLORS.white)}</g>`,
    `<g opacity="0.62">${drawDot(0, 0, 7, COLORS.red)}</g>`,
    drawLine('M-7 0A7 7 0 0 0 7 0A7 7 0 0 0 -7 0', COLORS.darkRed, 1.6),
  ),
  drawHighlightRing: createProp(
    drawLine('M-10 0A10 10 0 0 0 10 0A10 10 0 0 0 -10 0', COLORS.orange, 2.4),
  ),
};
