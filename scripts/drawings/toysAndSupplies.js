const {
  COLORS,
  createSvg,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  transformLayers,
} = require('./parts');

function drawBlock(x, y, width, color) {
  return [
    drawRect(x + 3, y - 4, 7, 4, color),
    drawRect(x + width - 10, y - 4, 7, 4, color),
    drawRect(x, y, width, 16, color),
  ].join('');
}

function drawColoredPencil(x, color) {
  return transformLayers(
    { x, y: 36, angle: 12 },
    drawPath('M-5-16 0-30l5 14z', COLORS.skin),
    drawPath('M-2-24 0-30l2 6z', color),
    drawRect(-5, -16, 10, 45, color),
  );
}

module.exports = {
  toy: createSvg(
    drawCircle(22, 29, 12, COLORS.red),
    drawLine('M12 25q10 6 20 0', COLORS.white, 3),
    drawCircle(40, 14, 4, COLORS.brown),
    drawCircle(56, 14, 4, COLORS.brown),
    drawCircle(48, 24, 11, COLORS.brown),
    drawEllipse(48, 28, 4, 3, COLORS.skin),
    drawLine('M44 22h0M52 22h0M48 27h0'),
    drawRect(8, 36, 56, 29, COLORS.blue, 3),
    drawRect(5, 35, 62, 7, COLORS.amber, 2),
    drawPath('M36 45l3 5 6 1-4 4 1 6-6-3-6 3 1-6-4-4 6-1z', COLORS.yellow),
  ),
  block: createSvg(
    drawBlock(7, 47, 29, COLORS.blue),
    drawBlock(36, 47, 29, COLORS.green),
    drawBlock(21, 31, 29, COLORS.yellow),
    drawBlock(30, 15, 29, COLORS.red),
  ),
  clay: createSvg(
    drawPath('M9 30h28l-3 30H12z', COLORS.yellow),
    drawPath('M11 30q0-15 12-14t12 14z', COLORS.pink),
    drawRect(7, 28, 32, 6, COLORS.pink, 2),
    drawCircle(52, 38, 10, COLORS.sky),
    drawLine('M48 36q3-3 7-1', COLORS.blue),
    drawTube('M24 63q8-9 17-3t20-3', COLORS.lime, 6),
  ),
  sticker: createSvg(
    drawPath('M11 6h50v44L46 66H11z', COLORS.white),
    drawPath('M61 50H46v16z', COLORS.gray),
    drawPath('M25 12l3 6 7 1-5 5 1 7-6-4-6 4 1-7-5-5 7-1z', COLORS.yellow),
    drawPath('M48 36q-13-9-8-15 4-4 8 1 4-5 8-1 5 6-8 15z', COLORS.red),
    drawCircle(28, 49, 10, COLORS.lime),
    drawLine('M24 47h0M32 47h0M24 52q4 4 8 0'),
  ),
  water_gun: createSvg(
    drawPath('M46 38h12l5 23H50z', COLORS.orange),
    drawLine('M40 40q0 8 7 8'),
    drawRect(34, 15, 26, 13, COLORS.sky, 6),
    drawRect(23, 27, 43, 14, COLORS.lime, 6),
    drawRect(17, 30, 7, 8, COLORS.orange),
    drawLine('M12 34H4M12 28l-7-5M12 40l-7 5', COLORS.blue, 3),
  ),
  eraser: createSvg(
    drawLine('M8 62h12', COLORS.darkGray),
    drawLine('M28 64h0M34 62h0M39 65h0', COLORS.darkGray),
    transformLayers(
      { x: 38, y: 34, angle: -40 },
      drawRect(-28, -12, 54, 24, COLORS.white, 5),
      drawRect(-10, -13, 38, 26, COLORS.blue),
      drawRect(-10, -4, 38, 8, COLORS.white, 0),
    ),
  ),
  colored_pencil: createSvg(
    drawColoredPencil(16, COLORS.red),
    drawColoredPencil(29, COLORS.yellow),
    drawColoredPencil(42, COLORS.green),
    drawColoredPencil(55, COLORS.blue),
  ),
  glue: createSvg(
    drawRect(20, 8, 16, 12, COLORS.white, 4),
    drawRect(18, 18, 20, 6, COLORS.gray),
    drawRect(16, 24, 24, 34, COLORS.yellow, 2),
    drawRect(16, 33, 24, 16, COLORS.green, 0),
    drawRect(17, 58, 22, 8, COLORS.green),
    drawLine('M23 60v4M28 60v4M33 60v4', COLORS.ink, 1),
    drawPath('M46 66V48q0-3 3-3h11q3 0 3 3v18z', COLORS.green),
  ),
  colored_paper: createSvg(
    [
      [COLORS.blue, -24],
      [COLORS.yellow, -8],
      [COLORS.red, 10],
    ].map(([color, angle]) =>
      transformLayers(
        { x: 36, y: 36, angle },
        drawRect(-22, -22, 44, 44, color),
      ),
    ),
    transformLayers(
      { x: 36, y: 36, angle: 10 },
      drawPath('M22 6H6v16z', COLORS.white),
    ),
  ),
  pencil_case: createSvg(
    transformLayers(
      { x: 24, y: 28, angle: -15 },
      drawPath('M-4-10 0-20l4 10z', COLORS.skin),
      drawRect(-4, -10, 8, 22, COLORS.yellow),
    ),
    transformLayers(
      { x: 40, y: 26, angle: 15 },
      drawRect(-5, -17, 10, 30, COLORS.lime),
      drawLine('M-5-11h4M-5-5h4M-5 1h4'),
    ),
    drawRect(5, 32, 62, 28, COLORS.blue, 9),
    drawLine('M7 40h58'),
    drawRect(54, 40, 5, 10, COLORS.yellow, 2),
  ),
  tape: createSvg(
    drawPath('M30 47h37l-3 4 3 4-3 4H30z', '#FFF2B3'),
    drawCircle(30, 35, 24, '#FFE27A'),
    drawCircle(30, 35, 14, COLORS.wood),
    drawCircle(30, 35, 10, COLORS.white),
  ),
  desk: createSvg(
    drawRect(9, 36, 5, 28, COLORS.brown),
    drawRect(42, 36, 21, 28, COLORS.wood),
    drawLine('M42 45h21M42 54h21M51 41h3M51 50h3M51 59h3'),
    drawRect(5, 31, 62, 6, COLORS.brown),
    drawRect(11, 25, 21, 6, COLORS.blue),
    drawRect(13, 20, 17, 5, COLORS.red),
    drawLine('M56 31V17l-6-6'),
    drawPath('M51 8l-12 4 8 9z', COLORS.yellow),
  ),
  blackboard: createSvg(
    drawRect(4, 12, 64, 44, COLORS.brown, 2),
    drawRect(8, 16, 56, 36, '#2E6B4A'),
    drawLine(
      'M15 25h9q0 8-7 13M29 23v18M29 31h4M39 25v11h9M53 23v18M53 31h4',
      COLORS.white,
    ),
    drawRect(8, 56, 56, 4, COLORS.wood),
    drawRect(44, 51, 12, 5, COLORS.blue),
    drawRect(18, 53, 8, 3, COLORS.white),
  ),
  xylophone: createSvg(
    drawLine('M6 25l60 5M6 49l60-7'),
    [
      COLORS.red,
      COLORS.orange,
      COLORS.yellow,
      COLORS.green,
      COLORS.blue,
      COLORS.purple,
    ].map((color, index) =>
      drawRect(7 + index * 10, 13 + index * 2, 8, 46 - index * 4.5, color, 3),
    ),
    drawTube('M42 58l23 8', COLORS.wood, 1),
    drawCircle(40, 57, 5, COLORS.white),
  ),
  tambourine: createSvg(
    drawCircle(36, 36, 26, COLORS.red),
    drawCircle(36, 36, 19, COLORS.skin),
    [0, 60, 120, 180, 240, 300].map(angle =>
      transformLayers(
        { x: 36, y: 36, angle },
        drawEllipse(0, -25, 7, 4.5, COLORS.amber),
        drawLine('M0-25h0'),
      ),
    ),
  ),
  triangle_instrument: createSvg(
    drawLine('M34 15V4', COLORS.red),
    drawTube('M15 49 34 15l25 45H14', COLORS.gray, 3),
    drawTube('M36 45l30-19', COLORS.darkGray, 1),
  ),
};
