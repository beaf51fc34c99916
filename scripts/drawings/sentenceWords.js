const {
  COLORS,
  createSvg,
  drawCircle,
  drawDot,
  drawEmoji,
  drawFigure,
  drawHead,
  drawLine,
  drawPath,
  drawToilet,
  fadeLayers,
  scaleFigure,
  transformLayers,
} = require('./parts');

const SWATCH_COLORS = {
  red: '#E02424',
  blue: '#1D63E0',
  yellow: '#FFE014',
  white: '#FFFFFF',
  black: '#111111',
  green: '#1FA343',
  pink: '#FF9CC2',
  orange: '#FF8A14',
  purple: '#8A3FC9',
  brown: '#80502A',
};

const DIGIT_PATHS = [
  'M-5-8 1-13V13',
  'M-8-7Q-6-13 0-13 13-11 4 1L-8 13H8',
  'M-7-10Q8-18 7-6 6-1-1-1 9-1 8 7 5 18-8 10',
  'M4 13V-13L-9 6H9',
  'M7-13H-5L-6-1Q9-6 8 6 5 18-8 10',
  'M6-12Q-8-16-8 3-8 13 0 13T8 5Q7-8-8 1',
  'M-8-13H8L-2 13',
  'M0-1C-10-2-9-13 0-13S10-2 0-1C-11 0-11 13 0 13S11 0 0-1',
  'M-6 12Q8 16 8-3 8-13 0-13T-8-5Q-7 8 8-1',
  'M-17-8-11-13V13M8-13C-3-13-3 13 8 13S19-13 8-13',
];

/** A numeral above as many dots, in rows of five. */
function createNumber(value) {
  const columnCount = Math.min(value, 5);
  const dots = Array.from({ length: value }, (_, index) =>
    drawCircle(
      42 - columnCount * 6 + (index % 5) * 12,
      (value > 5 ? 49 : 54) + Math.floor(index / 5) * 12,
      4.8,
      COLORS.red,
    ),
  );
  return createSvg(
    transformLayers(
      { x: 36, y: 22 },
      drawLine(DIGIT_PATHS[value - 1], COLORS.navy, 5),
    ),
    dots,
  );
}

/** 오빠 and 언니 are a girl's words, so the faded younger child is the girl. */
function createGirlsSibling(person) {
  return createSvg(
    fadeLayers(scaleFigure(15, 0.66, drawFigure({ person: 'girl' }))),
    scaleFigure(47, 1, drawFigure({ person })),
  );
}

module.exports = {
  ...Object.fromEntries(
    DIGIT_PATHS.map((_, index) => [
      `number_${index + 1}`,
      createNumber(index + 1),
    ]),
  ),
  ...Object.fromEntries(
    Object.entries(SWATCH_COLORS).map(([name, color]) => [
      `color_${name}`,
      createSvg(drawCircle(36, 36, 30, color)),
    ]),
  ),
  girls_older_brother: createGirlsSibling('brother'),
  girls_older_sister: createGirlsSibling('sister'),
  face: createSvg(
    drawHead({ x: 36, y: 38, scale: 1.5 }),
    `<g stroke="${COLORS.orange}" stroke-width="2.5" stroke-dasharray="4 5">${drawCircle(36, 36, 31)}</g>`,
  ),
  pee: createSvg(
    drawToilet(30, 47, 1.1),
    drawPath('M46 6Q35 21 37 27a9 8 0 0 0 18 0Q57 21 46 6Z', COLORS.yellow),
  ),
  quickly: createSvg(
    drawEmoji('🐆', 42, 38, 62),
    drawLine('M3 24H20M2 34H10M4 54H22', COLORS.orange, 3),
  ),
  slowly: createSvg(
    drawEmoji('🐌', 40, 34, 60),
    [8, 17, 26, 35].map(x => drawDot(x, 63, 2.2, COLORS.orange)),
  ),
};
