const {
  COLORS,
  createObjectDrawing,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  transformShapes,
} = require('./parts/objectShapes');

function drawBlock(x, y, width, color) {
  return [
    drawRect(x + 3, y - 4, 7, 4, color),
    drawRect(x + width - 10, y - 4, 7, 4, color),
    drawRect(x, y, width, 16, color),
  ].join('');
}

function drawColoredPencil(x, color) {
  return transformShapes(
    { x, y: 36, rotation: 12 },
    drawPath('M-5-16 0-30l5 14z', COLORS.cream),
    drawPath('M-2-24 0-30l2 6z', color),
    drawRect(-5, -16, 10, 45, color),
  );
}

module.exports = {
  toy: createObjectDrawing(
    drawCircle(22, 29, 12, COLORS.red),
    drawLine('M12 25q10 6 20 0', COLORS.white, 3),
    drawCircle(40, 14, 4, COLORS.brown),
    drawCircle(56, 14, 4, COLORS.brown),
    drawCircle(48, 24, 11, COLORS.brown),
    drawEllipse(48, 28, 4, 3, COLORS.cream),
    drawLine('M44 22h0M52 22h0M48 27h0'),
    drawRect(8, 36, 56, 29, COLORS.blue, 3),
    drawRect(5, 35, 62, 7, COLORS.gold, 2),
    drawPath('M36 45l3 5 6 1-4 4 1 6-6-3-6 3 1-6-4-4 6-1z', COLORS.yellow),
  ),
  block: createObjectDrawing(
    drawBlock(7, 47, 29, COLORS.blue),
    drawBlock(36, 47, 29, COLORS.green),
    drawBlock(21, 31, 29, COLORS.yellow),
    drawBlock(30, 15, 29, COLORS.red),
  ),
  clay: createObjectDrawing(
    drawPath('M9 30h28l-3 30H12z', COLORS.yellow),
    drawPath('M11 30q0-15 12-14t12 14z', COLORS.pink),
    drawRect(7, 28, 32, 6, COLORS.pink, 2),
    drawCircle(52, 38, 10, COLORS.lightBlue),
    drawLine('M48 36q3-3 7-1', COLORS.blue),
    drawTube('M24 63q8-9 17-3t20-3', COLORS.lightGreen, 6),
  ),
  sticker: createObjectDrawing(
    drawPath('M11 6h50v44L46 66H11z', COLORS.white),
    drawPath('M61 50H46v16z', COLORS.lightGray),
    drawPath('M25 12l3 6 7 1-5 5 1 7-6-4-6 4 1-7-5-5 7-1z', COLORS.yellow),
    drawPath('M48 36q-13-9-8-15 4-4 8 1 4-5 8-1 5 6-8 15z', COLORS.red),
    drawCircle(28, 49, 10, COLORS.lightGreen),
    drawLine('M24 47h0M32 47h0M24 52q4 4 8 0'),
  ),
  eraser: createObjectDrawing(
    drawLine('M8 62h12', COLORS.gray),
    drawLine('M28 64h0M34 62h0M39 65h0', COLORS.gray),
    transformShapes(
      { x: 38, y: 34, rotation: -40 },
      drawRect(-28, -12, 54, 24, COLORS.white, 5),
      drawRect(-10, -13, 38, 26, COLORS.blue),
      drawRect(-10, -4, 38, 8, COLORS.white, 0),
    ),
  ),
  colored_pencil: createObjectDrawing(
    drawColoredPencil(16, COLORS.red),
    drawColoredPencil(29, COLORS.yellow),
    drawColoredPencil(42, COLORS.green),
    drawColoredPencil(55, COLORS.blue),
  ),
  glue: createObjectDrawing(
    drawRect(20, 8, 16, 12, COLORS.white, 4),
    drawRect(18, 18, 20, 6, COLORS.lightGray),
    drawRect(16, 24, 24, 34, COLORS.yellow, 2),
    drawRect(16, 33, 24, 16, COLORS.green, 0),
    drawRect(17, 58, 22, 8, COLORS.green),
    drawLine('M23 60v4M28 60v4M33 60v4', COLORS.black, 1),
    drawPath('M46 66V48q0-3 3-3h11q3 0 3 3v18z', COLORS.green),
  ),
  colored_paper: createObjectDrawing(
    [
      [COLORS.blue, -24],
      [COLORS.yellow, -8],
      [COLORS.red, 10],
    ].map(([color, rotation]) =>
      transformShapes(
        { x: 36, y: 36, rotation },
        drawRect(-22, -22, 44, 44, color),
      ),
    ),
    transformShapes(
      { x: 36, y: 36, rotation: 10 },
      drawPath('M22 6H6v16z', COLORS.white),
    ),
  ),
  pencil_case: createObjectDrawing(
    transformShapes(
      { x: 24, y: 28, rotation: -15 },
      drawPath('M-4-10 0-20l4 10z', COLORS.cream),
      drawRect(-4, -10, 8, 22, COLORS.yellow),
    ),
    transformShapes(
      { x: 40, y: 26, rotation: 15 },
      drawRect(-5, -17, 10, 30, COLORS.lightGreen),
      drawLine('M-5-11h4M-5-5h4M-5 1h4'),
    ),
    drawRect(5, 32, 62, 28, COLORS.blue, 9),
    drawLine('M7 40h58'),
    drawRect(54, 40, 5, 10, COLORS.yellow, 2),
  ),
  tape: createObjectDrawing(
    drawPath('M30 47h37l-3 4 3 4-3 4H30z', '#FFF2B3'),
    drawCircle(30, 35, 24, '#FFE27A'),
    drawCircle(30, 35, 14, COLORS.tan),
    drawCircle(30, 35, 10, COLORS.white),
  ),
  desk: createObjectDrawing(
    drawRect(9, 36, 5, 28, COLORS.brown),
    drawRect(42, 36, 21, 28, COLORS.tan),
    drawLine('M42 45h21M42 54h21M51 41h3M51 50h3M51 59h3'),
    drawRect(5, 31, 62, 6, COLORS.brown),
    drawRect(11, 25, 21, 6, COLORS.blue),
    drawRect(13, 20, 17, 5, COLORS.red),
    drawLine('M56 31V17l-6-6'),
    drawPath('M51 8l-12 4 8 9z', COLORS.yellow),
  ),
  blackboard: createObjectDrawing(
    drawRect(4, 12, 64, 44, COLORS.brown, 2),
    drawRect(8, 16, 56, 36, '#2E6B4A'),
    drawLine(
      'M15 25h9q0 8-7 13M29 23v18M29 31h4M39 25v11h9M53 23v18M53 31h4',
      COLORS.white,
    ),
    drawRect(8, 56, 56, 4, COLORS.tan),
    drawRect(44, 51, 12, 5, COLORS.blue),
    drawRect(18, 53, 8, 3, COLORS.white),
  ),
  skirt: createObjectDrawing(
    drawPath('M23 21h26l16 35q-29 11-58 0z', COLORS.pink),
    drawRect(22, 14, 28, 7, COLORS.red),
    drawLine('M28 22l-8 37M36 22v39M44 22l8 37'),
  ),
  boots: createObjectDrawing(
    [
      [0, 0],
      [22, 8],
    ].map(([x, y]) =>
      transformShapes(
        { x, y },
        drawPath('M9 8h20l-1 28q16 3 16 13v3H9z', COLORS.yellow),
        drawRect(8, 6, 22, 6, COLORS.blue),
        drawRect(8, 51, 37, 5, COLORS.blue),
      ),
    ),
  ),
  diaper: createObjectDrawing(
    drawPath('M8 18h56v16Q49 38 46 56q-10 5-20 0Q23 38 8 34z', COLORS.white),
    drawRect(8, 16, 56, 8, COLORS.lightBlue),
    drawRect(8, 25, 13, 7, COLORS.yellow, 3),
    drawRect(51, 25, 13, 7, COLORS.yellow, 3),
    drawLine('M12 39q9 4 11 15M60 39q-9 4-11 15', COLORS.blue),
    drawLine('M31 35h0M41 35h0M36 43h0', COLORS.pink, 4),
  ),
  light: createObjectDrawing(
    drawLine('M36 4v12'),
    drawCircle(36, 38, 9, COLORS.yellow),
    drawPath('M12 37q2-21 24-21t24 21z', COLORS.blue),
    drawLine(
      'M36 54v12M23 50l-7 11M49 50l7 11M16 44l-9 4M56 44l9 4',
      COLORS.gold,
      3,
    ),
  ),
  tablet: createObjectDrawing(
    drawRect(4, 13, 64, 46, COLORS.charcoal, 5),
    drawRect(10, 18, 50, 36, COLORS.lightBlue),
    drawLine('M64 36h0', COLORS.white, 3),
    drawRect(25, 27, 22, 17, COLORS.red, 4),
    drawPath('M33 31l8 4.5-8 4.5z', COLORS.white),
  ),
  blanket: createObjectDrawing(
    drawRect(16, 7, 40, 16, COLORS.white, 6),
    drawPath('M8 20h56q3 22 0 44-28 4-56 0-3-22 0-44z', COLORS.pink),
    drawLine('M22 30v34M36 30v35M50 30v34M8 42h56M8 54h56', COLORS.white),
    drawRect(6, 19, 60, 11, COLORS.red, 5),
  ),
  pillow: createObjectDrawing(
    drawPath(
      'M5 18q31 3 62 0-4 18 0 36-31-3-62 0 4-18 0-36z',
      COLORS.lightBlue,
    ),
    drawLine(
      'M13 25l5 3M59 25l-5 3M13 47l5-3M59 47l-5-3M27 35q9 6 18 0',
      COLORS.blue,
    ),
  ),
  electric_fan: createObjectDrawing(
    drawRect(33, 48, 6, 14, COLORS.white),
    drawPath('M20 67q0-8 16-8t16 8z', COLORS.lightGray),
    drawCircle(36, 28, 23, COLORS.white),
    [0, 120, 240].map(rotation =>
      transformShapes(
        { x: 36, y: 28, rotation },
        drawPath('M0 0q-14-12-4-18Q12-22 0 0z', COLORS.blue),
      ),
    ),
    drawCircle(36, 28, 4, COLORS.white),
  ),
  air_conditioner: createObjectDrawing(
    drawRect(4, 12, 64, 25, COLORS.white, 5),
    drawRect(11, 29, 50, 8, COLORS.lightGray),
    drawLine('M57 19h3', COLORS.green, 3),
    drawLine(
      'M17 44q-5 5-2 9t-3 9M30 44q-4 5-1 9t-2 9M42 44q4 5 1 9t2 9M55 44q5 5 2 9t3 9',
      COLORS.blue,
      3,
    ),
  ),
  washing_machine: createObjectDrawing(
    drawRect(11, 5, 50, 62, COLORS.white, 4),
    drawLine('M11 18h50M17 12h12'),
    drawCircle(52, 11.5, 3, COLORS.red),
    drawCircle(36, 42, 18, COLORS.lightGray),
    drawCircle(36, 42, 13, COLORS.lightBlue),
    drawPath('M23 42q7-5 13 0t13 0a13 13 0 0 1-26 0z', COLORS.blue),
  ),
  vacuum_cleaner: createObjectDrawing(
    drawTube('M50 44q4-36-14-36-6 0-9 7', COLORS.gray, 3),
    drawTube('M27 15 16 58', COLORS.lightGray, 3),
    drawRect(4, 58, 24, 7, COLORS.charcoal, 3),
    drawPath('M36 61q0-20 17-20 14 0 14 20z', COLORS.red),
    drawCircle(56, 59, 7, COLORS.charcoal),
    drawLine('M56 59h0', COLORS.white, 4),
  ),
  fork: createObjectDrawing(
    transformShapes(
      { x: 36, y: 36, rotation: 30 },
      drawPath(
        'M-10-30h3v16h3v-16h3v16h3v-16h3v16h3v-16h3v20q0 7-7 9l1 30q-4 5-9 0l1-30q-7-2-7-9z',
        COLORS.lightGray,
      ),
    ),
  ),
  cup: createObjectDrawing(
    drawTube('M50 26q13-1 13 11T49 48', COLORS.blue, 4),
    drawPath('M10 16h42v36q0 10-10 10H20q-10 0-10-10z', COLORS.blue),
    drawEllipse(31, 16, 21, 6, COLORS.lightBlue),
    drawLine('M17 29v20', COLORS.white, 3),
  ),
  bowl: createObjectDrawing(
    drawRect(25, 54, 22, 6, COLORS.blue),
    drawPath('M5 26q2 30 31 30t31-30z', COLORS.white),
    drawLine('M13 41q23 11 46 0', COLORS.blue, 3),
    drawEllipse(36, 26, 31, 10, COLORS.lightGray),
  ),
  straw: createObjectDrawing(
    drawTube('M28 65l7-46 20-11', COLORS.white, 5),
    drawLine(
      'M27 58l4 1M29 47l4 1M30 36l4 1M32 25l4 1M40 14l2 3M49 9l2 3',
      COLORS.red,
      3,
    ),
  ),
  water_bottle: createObjectDrawing(
    drawTube('M42 10q13-3 11 9', COLORS.gray, 1),
    drawRect(28, 5, 16, 10, COLORS.blue, 3),
    drawRect(21, 15, 30, 52, COLORS.white, 8),
    drawPath('M21 32q8-4 15 0t15 0v27q0 8-8 8H29q-8 0-8-8z', COLORS.lightBlue),
    drawLine('M43 41h7M43 49h7M43 57h7'),
  ),
  refrigerator: createObjectDrawing(
    drawRect(16, 4, 40, 62, '#E3EEF5', 4),
    drawLine('M16 27h40M22 66v3M50 66v3'),
    drawLine('M23 13v8M23 34v13', COLORS.gray, 3),
    drawLine('M45 9v12M40 12l10 6M50 12l-10 6', COLORS.blue),
    drawRect(38, 37, 11, 12, COLORS.yellow),
    drawLine('M43 37h1', COLORS.red, 4),
  ),
  dining_table: createObjectDrawing(
    drawRect(12, 42, 5, 23, COLORS.brown),
    drawRect(55, 42, 5, 23, COLORS.brown),
    drawRect(5, 34, 62, 11, COLORS.pink, 2),
    drawPath('M14 24q8-13 17 0z', COLORS.white),
    drawPath('M12 24h21q-1 10-10 10t-11-10z', COLORS.blue),
    drawPath('M39 26h21q-1 8-10 8t-11-8z', COLORS.white),
    drawLine('M46 21q-2-3 0-6M53 21q-2-3 0-6', COLORS.gray),
  ),
  frying_pan: createObjectDrawing(
    drawTube('M48 34 66 23', COLORS.darkBrown, 5),
    drawPath('M4 39l3 10q21 15 44 0l3-10z', COLORS.charcoal),
    drawEllipse(29, 39, 25, 12, COLORS.gray),
    drawEllipse(29, 41, 18, 7, COLORS.charcoal),
  ),
  towel: createObjectDrawing(
    drawTube('M7 13h58', COLORS.lightGray, 3),
    drawRect(22, 10, 35, 44, COLORS.blue, 3),
    drawRect(15, 9, 37, 55, COLORS.lightBlue, 3),
    drawLine('M17 50h33M17 56h33', COLORS.white, 3),
  ),
  toothpaste: createObjectDrawing(
    transformShapes(
      { x: 34, y: 39, rotation: -35 },
      drawPath('M-29-12 14-8l4 4v8l-4 4-43 4z', COLORS.white),
      drawPath('M-18-11 4-9V9l-22 2z', COLORS.blue),
      drawLine('M-25-11v22'),
      drawRect(18, -4, 5, 8, COLORS.lightGray),
      drawTube('M26 0q5 0 5 5t5 5', COLORS.lightGreen, 4),
    ),
  ),
  nail_clipper: createObjectDrawing(
    drawPath('M8 44h14l42 7v5l-42 4H8l3-5h11l20-2-20-4H11z', COLORS.lightGray),
    drawRect(17, 35, 4, 25, COLORS.gray),
    drawPath('M14 39l44-25q6-1 5 5L22 43z', COLORS.lightGray),
  ),
  spray_bottle: createObjectDrawing(
    drawPath(
      'M31 24h12q1 9 8 16v23q0 4-4 4H27q-4 0-4-4V40q7-7 8-16z',
      COLORS.lightBlue,
    ),
    drawPath('M27 16l-5 12 9-9z', COLORS.white),
    drawPath('M22 7h22q7 2 7 10h-8v7H31v-8h-9z', COLORS.green),
    drawLine('M16 11H6M16 7 8 3M16 15l-8 5', COLORS.blue),
  ),
  xylophone: createObjectDrawing(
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
    drawTube('M42 58l23 8', COLORS.tan, 1),
    drawCircle(40, 57, 5, COLORS.white),
  ),
  tambourine: createObjectDrawing(
    drawCircle(36, 36, 26, COLORS.red),
    drawCircle(36, 36, 19, COLORS.cream),
    [0, 60, 120, 180, 240, 300].map(rotation =>
      transformShapes(
        { x: 36, y: 36, rotation },
        drawEllipse(0, -25, 7, 4.5, COLORS.gold),
        drawLine('M0-25h0'),
      ),
    ),
  ),
  triangle_instrument: createObjectDrawing(
    drawLine('M34 15V4', COLORS.red),
    drawTube('M15 49 34 15l25 45H14', COLORS.lightGray, 3),
    drawTube('M36 45l30-19', COLORS.gray, 1),
  ),
};
