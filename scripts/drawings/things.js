const {
  COLORS,
  createSvg,
  drawCircle,
  drawEllipse,
  drawEmoji,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  transformLayers,
} = require('./parts');

const CHARCOAL = '#3F3F3F';
const DARK_BROWN = '#6A462F';

module.exports = {
  skirt: createSvg(
    drawPath('M23 21h26l16 35q-29 11-58 0z', COLORS.pink),
    drawRect(22, 14, 28, 7, COLORS.red),
    drawLine('M28 22l-8 37M36 22v39M44 22l8 37'),
  ),
  boots: createSvg(
    [
      [0, 0],
      [22, 8],
    ].map(([x, y]) =>
      transformLayers(
        { x, y },
        drawPath('M9 8h20l-1 28q16 3 16 13v3H9z', COLORS.yellow),
        drawRect(8, 6, 22, 6, COLORS.blue),
        drawRect(8, 51, 37, 5, COLORS.blue),
      ),
    ),
  ),
  diaper: createSvg(
    drawPath('M8 18h56v16Q49 38 46 56q-10 5-20 0Q23 38 8 34z', COLORS.white),
    drawRect(8, 16, 56, 8, COLORS.sky),
    drawRect(8, 25, 13, 7, COLORS.yellow, 3),
    drawRect(51, 25, 13, 7, COLORS.yellow, 3),
    drawLine('M12 39q9 4 11 15M60 39q-9 4-11 15', COLORS.blue),
    drawLine('M31 35h0M41 35h0M36 43h0', COLORS.pink, 4),
  ),
  light: createSvg(
    drawLine('M36 4v12'),
    drawCircle(36, 38, 9, COLORS.yellow),
    drawPath('M12 37q2-21 24-21t24 21z', COLORS.blue),
    drawLine(
      'M36 54v12M23 50l-7 11M49 50l7 11M16 44l-9 4M56 44l9 4',
      COLORS.amber,
      3,
    ),
  ),
  tablet: createSvg(
    drawRect(4, 13, 64, 46, CHARCOAL, 5),
    drawRect(10, 18, 50, 36, COLORS.sky),
    drawLine('M64 36h0', COLORS.white, 3),
    drawRect(25, 27, 22, 17, COLORS.red, 4),
    drawPath('M33 31l8 4.5-8 4.5z', COLORS.white),
  ),
  blanket: createSvg(
    drawLine('M8 66V8M64 66V8', COLORS.brown, 4),
    drawRect(9, 10, 54, 50, COLORS.white),
    drawRect(22, 13, 28, 12, COLORS.white, 5),
    drawPath('M8 29h56q4 17 2 35-30 4-60 0-2-18 2-35z', COLORS.pink),
    drawPath('M8 27h56v9H8z', COLORS.red),
    drawLine('M19 45h0M36 45h0M53 45h0M27 56h0M45 56h0', COLORS.white, 5),
  ),
  pillow: createSvg(
    drawPath('M5 18q31 3 62 0-4 18 0 36-31-3-62 0 4-18 0-36z', COLORS.sky),
    drawLine(
      'M13 25l5 3M59 25l-5 3M13 47l5-3M59 47l-5-3M27 35q9 6 18 0',
      COLORS.blue,
    ),
  ),
  electric_fan: createSvg(
    drawRect(33, 48, 6, 14, COLORS.white),
    drawPath('M20 67q0-8 16-8t16 8z', COLORS.gray),
    drawCircle(36, 28, 23, COLORS.white),
    [0, 120, 240].map(angle =>
      transformLayers(
        { x: 36, y: 28, angle },
        drawPath('M0 0q-14-12-4-18Q12-22 0 0z', COLORS.blue),
      ),
    ),
    drawCircle(36, 28, 4, COLORS.white),
  ),
  air_conditioner: createSvg(
    drawRect(4, 12, 64, 25, COLORS.white, 5),
    drawRect(11, 29, 50, 8, COLORS.gray),
    drawLine('M57 19h3', COLORS.green, 3),
    drawLine(
      'M17 44q-5 5-2 9t-3 9M30 44q-4 5-1 9t-2 9M42 44q4 5 1 9t2 9M55 44q5 5 2 9t3 9',
      COLORS.blue,
      3,
    ),
  ),
  washing_machine: createSvg(
    drawRect(11, 5, 50, 62, COLORS.white, 4),
    drawLine('M11 18h50M17 12h12'),
    drawCircle(52, 11.5, 3, COLORS.red),
    drawCircle(36, 42, 18, COLORS.gray),
    drawCircle(36, 42, 13, COLORS.sky),
    drawPath('M23 42q7-5 13 0t13 0a13 13 0 0 1-26 0z', COLORS.blue),
  ),
  vacuum_cleaner: createSvg(
    drawTube('M50 44q4-36-14-36-6 0-9 7', COLORS.darkGray, 3),
    drawTube('M27 15 16 58', COLORS.gray, 3),
    drawRect(4, 58, 24, 7, CHARCOAL, 3),
    drawPath('M36 61q0-20 17-20 14 0 14 20z', COLORS.red),
    drawCircle(56, 59, 7, CHARCOAL),
    drawLine('M56 59h0', COLORS.white, 4),
  ),
  fork: createSvg(
    transformLayers(
      { x: 36, y: 36, angle: 30 },
      drawPath(
        'M-10-30h3v16h3v-16h3v16h3v-16h3v16h3v-16h3v20q0 7-7 9l1 30q-4 5-9 0l1-30q-7-2-7-9z',
        COLORS.gray,
      ),
    ),
  ),
  cup: createSvg(
    drawTube('M50 26q13-1 13 11T49 48', COLORS.blue, 4),
    drawPath('M10 16h42v36q0 10-10 10H20q-10 0-10-10z', COLORS.blue),
    drawEllipse(31, 16, 21, 6, COLORS.sky),
    drawLine('M17 29v20', COLORS.white, 3),
  ),
  bowl: createSvg(
    drawRect(25, 54, 22, 6, COLORS.blue),
    drawPath('M5 26q2 30 31 30t31-30z', COLORS.white),
    drawLine('M13 41q23 11 46 0', COLORS.blue, 3),
    drawEllipse(36, 26, 31, 10, COLORS.gray),
  ),
  straw: createSvg(
    drawTube('M28 65l7-46 20-11', COLORS.white, 5),
    drawLine(
      'M27 58l4 1M29 47l4 1M30 36l4 1M32 25l4 1M40 14l2 3M49 9l2 3',
      COLORS.red,
      3,
    ),
  ),
  water_bottle: createSvg(
    drawTube('M42 10q13-3 11 9', COLORS.darkGray, 1),
    drawRect(28, 5, 16, 10, COLORS.blue, 3),
    drawRect(21, 15, 30, 52, COLORS.white, 8),
    drawPath('M21 32q8-4 15 0t15 0v27q0 8-8 8H29q-8 0-8-8z', COLORS.sky),
    drawLine('M43 41h7M43 49h7M43 57h7'),
  ),
  refrigerator: createSvg(
    drawRect(16, 4, 40, 62, '#E3EEF5', 4),
    drawLine('M16 27h40M22 66v3M50 66v3'),
    drawLine('M23 13v8M23 34v13', COLORS.darkGray, 3),
    drawLine('M45 9v12M40 12l10 6M50 12l-10 6', COLORS.blue),
    drawRect(38, 37, 11, 12, COLORS.yellow),
    drawLine('M43 37h1', COLORS.red, 4),
  ),
  dining_table: createSvg(
    drawRect(12, 42, 5, 23, COLORS.brown),
    drawRect(55, 42, 5, 23, COLORS.brown),
    drawRect(5, 34, 62, 11, COLORS.pink, 2),
    drawPath('M14 24q8-13 17 0z', COLORS.white),
    drawPath('M12 24h21q-1 10-10 10t-11-10z', COLORS.blue),
    drawPath('M39 26h21q-1 8-10 8t-11-8z', COLORS.white),
    drawLine('M46 21q-2-3 0-6M53 21q-2-3 0-6', COLORS.darkGray),
  ),
  frying_pan: createSvg(
    drawTube('M48 34 66 23', DARK_BROWN, 5),
    drawPath('M4 39l3 10q21 15 44 0l3-10z', CHARCOAL),
    drawEllipse(29, 39, 25, 12, COLORS.darkGray),
    drawEllipse(29, 41, 18, 7, CHARCOAL),
  ),
  towel: createSvg(
    drawTube('M7 13h58', COLORS.gray, 3),
    drawRect(22, 10, 35, 44, COLORS.blue, 3),
    drawRect(15, 9, 37, 55, COLORS.sky, 3),
    drawLine('M17 50h33M17 56h33', COLORS.white, 3),
  ),
  toothpaste: createSvg(
    transformLayers(
      { x: 33, scale: 0.92, y: 39, angle: -35 },
      drawPath('M-29-12 14-8l4 4v8l-4 4-43 4z', COLORS.white),
      drawPath('M-18-11 4-9V9l-22 2z', COLORS.blue),
      drawLine('M-25-11v22'),
      drawRect(18, -4, 5, 8, COLORS.gray),
      drawTube('M26 0q5 0 5 5t5 5', COLORS.lime, 4),
    ),
  ),
  nail_clipper: createSvg(
    drawPath('M8 44h14l42 7v5l-42 4H8l3-5h11l20-2-20-4H11z', COLORS.gray),
    drawRect(17, 35, 4, 25, COLORS.darkGray),
    drawPath('M14 39l44-25q6-1 5 5L22 43z', COLORS.gray),
  ),
  spray_bottle: createSvg(
    drawPath(
      'M31 24h12q1 9 8 16v23q0 4-4 4H27q-4 0-4-4V40q7-7 8-16z',
      COLORS.sky,
    ),
    drawPath('M27 16l-5 12 9-9z', COLORS.white),
    drawPath('M22 7h22q7 2 7 10h-8v7H31v-8h-9z', COLORS.green),
    drawLine('M16 11H6M16 7 8 3M16 15l-8 5', COLORS.blue),
  ),
  comb: createSvg(
    transformLayers(
      { x: 36, y: 36, angle: -25 },
      [-24, -18, -12, -6, 0, 6, 12, 18, 24].map(x =>
        drawTube(`M${x} -4v16`, COLORS.orange, 1.5),
      ),
      drawRect(-28, -13, 56, 11, COLORS.orange, 5),
    ),
  ),
  money: createSvg(
    drawRect(4, 14, 58, 31, '#B9DFA8', 2),
    drawCircle(33, 29.5, 11, COLORS.white),
    drawLine('M26 24l3.5 11 3.5-11 3.5 11L40 24M25 29h16', COLORS.ink, 1.7),
    drawCircle(55, 50, 12, COLORS.amber),
    drawCircle(55, 50, 8, COLORS.yellow),
    drawCircle(35, 56, 9, COLORS.gray),
    drawCircle(35, 56, 5.5, COLORS.white),
  ),
  pot: createSvg(
    drawRect(3, 34, 66, 6, CHARCOAL, 3),
    drawPath('M12 29h48v24q0 8-8 8H20q-8 0-8-8z', COLORS.gray),
    drawCircle(36, 15, 4, CHARCOAL),
    drawPath('M10 29q26-22 52 0z', COLORS.gray),
    drawLine('M19 37v15', COLORS.white, 3),
  ),
  clothes: createSvg(drawEmoji('👖', 48, 43, 52), drawEmoji('👕', 26, 28, 54)),
};
