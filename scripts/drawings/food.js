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

const CHARCOAL = '#3F3F3F';
const DARK_GREEN = '#24452A';
const DARK_BROWN = '#6A462F';
const PLATE = drawEllipse(36, 46, 32, 17, COLORS.white);
const STEAM = drawLine(
  'M25 19q-3-4 0-7t0-7M36 18q-3-4 0-7t0-7M47 19q-3-4 0-7t0-7',
  COLORS.darkGray,
);

function drawBowl(bowlColor, contentColor) {
  return [
    drawPath('M6 36q1 20 18 26v4h24v-4q17-6 18-26z', bowlColor),
    drawEllipse(36, 36, 30, 13, contentColor),
  ];
}

function drawGimbapSlice(x, y) {
  return transformLayers(
    { x, y },
    drawCircle(0, 0, 15, DARK_GREEN),
    drawCircle(0, 0, 11.5, COLORS.white),
    drawLine('M-3-3h0', COLORS.orange, 6),
    drawLine('M3-3h0', COLORS.green, 6),
    drawLine('M-3 3h0', COLORS.amber, 6),
    drawLine('M3 3h0', COLORS.pink, 6),
  );
}

function drawJellyBear(x, y, color) {
  return transformLayers(
    { x, y },
    drawCircle(-6, -17, 3.5, color),
    drawCircle(6, -17, 3.5, color),
    drawCircle(-6, 15, 4.5, color),
    drawCircle(6, 15, 4.5, color),
    drawCircle(-9, 1, 3.5, color),
    drawCircle(9, 1, 3.5, color),
    drawEllipse(0, 5, 8.5, 11, color),
    drawEllipse(0, -11, 8.5, 7, color),
    drawLine('M-3-12h0M3-12h0M0-9h0'),
  );
}

module.exports = {
  soup: createSvg(
    STEAM,
    drawBowl(COLORS.gray, COLORS.wood),
    drawLine('M20 35h2M34 41h2M42 32h2M51 38h1', COLORS.white, 6),
    drawLine('M28 32h1M43 39h0M26 40h0M52 32h0M35 34h0', COLORS.green, 3),
    drawLine('M15 38h0M34 28h0', COLORS.orange, 3),
  ),
  seaweed_soup: createSvg(
    STEAM,
    drawBowl(COLORS.white, '#C9C07C'),
    drawLine(
      'M15 36q4-6 8-1t8-3M28 42q4 3 8-2t9 2M37 30q4 4 8 1t10 3M48 39q3 2 7-1',
      DARK_GREEN,
      5,
    ),
    drawLine('M22 41h1M35 35h1M30 28h0', DARK_BROWN, 4),
  ),
  gimbap: createSvg(
    drawGimbapSlice(36, 21),
    drawGimbapSlice(20, 48),
    drawGimbapSlice(52, 48),
  ),
  tteokbokki: createSvg(
    drawEllipse(36, 41, 33, 22, COLORS.lime),
    drawEllipse(36, 40, 27, 16, COLORS.darkRed),
    [
      'M21 33l14-4',
      'M42 30l12 6',
      'M18 42l12 6',
      'M32 39l13-1',
      'M39 49l14-5',
    ].map(path => drawTube(path, '#FF9A6B', 5)),
    drawLine('M47 30 58 8'),
    drawLine('M26 39h1M36 45h0M55 41h0', COLORS.lime, 3),
  ),
  black_bean_noodles: createSvg(
    drawBowl(COLORS.white, '#F7DF9A'),
    drawLine('M11 37q5 8 17 8M61 37q-5 8-17 8M30 46h12', COLORS.amber),
    drawPath('M18 34q2-15 18-15t18 15q-4 7-10 5-8 5-16 0-6 2-10-5z', '#3B2417'),
    drawLine('M31 26l9 3M33 24l9 2', COLORS.lime),
    drawLine('M25 33h0M45 34h0M36 35h0', COLORS.brown, 4),
    drawTube('M52 27 66 6', COLORS.wood, 1),
    drawTube('M57 29 69 12', COLORS.wood, 1),
  ),
  bibimbap: createSvg(
    drawBowl(CHARCOAL, COLORS.white),
    [
      [18, 34, COLORS.orange],
      [36, 27, COLORS.green],
      [54, 34, DARK_BROWN],
      [46, 42, COLORS.lime],
      [27, 42, COLORS.darkRed],
    ].map(([x, y, color]) =>
      ['-5-2l8-4', '-5 1l10-3', '-3 4l9-2'].map(path =>
        transformLayers({ x, y }, drawTube(`M${path}`, color, 1.5)),
      ),
    ),
    drawEllipse(36, 33, 9, 6, COLORS.white),
    drawEllipse(36, 32, 4.5, 3.5, COLORS.amber),
  ),
  stew: createSvg(
    STEAM,
    drawBowl(DARK_BROWN, '#E8522B'),
    [
      [17, 32],
      [32, 37],
      [45, 29],
    ].map(([x, y]) => drawRect(x, y, 9, 7, COLORS.white)),
    drawLine('M31 30h3M47 42h3M24 43h1M57 37h1', COLORS.lime, 3),
  ),
  pork_cutlet: createSvg(
    PLATE,
    drawPath('M44 34q0-12 10-11t9 14q-8 6-19-3z', COLORS.lime),
    drawPath('M9 42q0-17 24-15t24 19q-2 13-26 11T9 42z', '#D99A3D'),
    drawLine('M21 30l-3 23M30 28l-2 28M39 29l-1 27M48 33l-1 22'),
    drawLine('M15 42q5-7 9 0t9 0 9 1 9 1', DARK_BROWN, 4),
  ),
  school_lunch: createSvg(
    drawRect(3, 12, 66, 48, COLORS.gray, 6),
    drawRect(8, 17, 16, 13, COLORS.red, 3),
    drawRect(28, 17, 16, 13, COLORS.green, 3),
    drawRect(48, 17, 16, 13, COLORS.brown, 3),
    drawRect(8, 35, 28, 20, COLORS.white, 6),
    drawLine('M15 42h2M23 41h2M19 48h2M28 47h2', COLORS.gray),
    drawCircle(52, 45, 11, COLORS.wood),
    drawLine('M48 43h0M55 42h0M53 49h0', COLORS.green, 3),
  ),
  kimchi: createSvg(
    drawEllipse(36, 44, 33, 20, COLORS.white),
    [
      [24, 36, -20],
      [46, 33, 15],
      [21, 47, 10],
      [50, 46, -15],
      [35, 45, -5],
    ].map(([x, y, angle]) =>
      transformLayers(
        { x, y, angle },
        drawPath(
          'M-11-9q4-3 7-1t7-1 8 2q-2 9 1 17-5 3-9 1t-7 1-8-2q3-8 1-17z',
          '#E8522B',
        ),
        drawPath('M-4 9q2-9 0-18h7q-1 9 2 18z', '#FFD9A0'),
        drawLine('M-8-4h0M-7 4h0M7-4h0M8 3h0M0-2h0M1 5h0', '#A3262A', 2),
      ),
    ),
    drawLine('M27 29l8-3M40 55l8 1M52 37l7 2', COLORS.green, 3),
  ),
  dried_seaweed: createSvg(
    PLATE,
    [-14, 0, 14].map(angle =>
      transformLayers(
        { x: 36 + angle / 2, y: 36, angle },
        drawRect(-14, -21, 28, 38, DARK_GREEN),
      ),
    ),
    drawLine(
      'M38 23h0M50 28h0M42 34h0M35 42h0M47 45h0M52 37h0',
      COLORS.white,
      1.5,
    ),
  ),
  grilled_fish: createSvg(
    PLATE,
    drawPath('M52 42l13-9v19z', COLORS.brown),
    drawPath('M7 42q22-23 47 0-25 21-47 0z', COLORS.wood),
    drawLine('M20 35q4 7 0 14M15 41h0'),
    drawLine('M31 36l-3 11M38 36l-3 12M45 39l-2 7', DARK_BROWN),
    STEAM,
  ),
  sausage: createSvg(
    drawTube('M14 22q20 10 42-4', '#D9694F', 12),
    drawTube('M15 49q22 12 43-4', '#D9694F', 12),
    drawLine(
      'M24 22l2 6M35 21l2 6M46 19l2 6M25 50l2 6M36 50l2 6M47 47l2 6',
      DARK_BROWN,
    ),
  ),
  tofu: createSvg(
    PLATE,
    drawPath('M15 28l16-11 27 5-15 12z', COLORS.white),
    drawPath('M15 28l28 6v21l-28-6z', '#FFF8E4'),
    drawPath('M43 34l15-12v21L43 55z', '#EDE3C8'),
    drawLine('M29 31v21M29 31l15-11', COLORS.darkGray, 1.5),
  ),
  ketchup: createSvg(
    drawPath('M33 13l1-8h4l1 8z', COLORS.white),
    drawRect(28, 13, 16, 7, COLORS.white),
    drawPath(
      'M29 20h14q9 12 9 26v17q0 4-4 4H24q-4 0-4-4V46q0-14 9-26z',
      COLORS.darkRed,
    ),
    drawEllipse(36, 47, 11, 13, COLORS.white),
    drawCircle(36, 48, 6.5, COLORS.red),
    drawLine('M32 41l4 2 4-2M36 43v-4', COLORS.green),
  ),
  snack: createSvg(
    drawPath('M13 6h40l-2 7q6 20 0 42l2 7H13l2-7q-6-22 0-42z', COLORS.orange),
    drawLine('M15 13h36M15 55h36'),
    drawCircle(33, 34, 13, COLORS.white),
    drawTube('M26 38q4-9 11-10', COLORS.amber, 3),
    drawTube('M32 42q6-3 9-9', COLORS.amber, 3),
    drawTube('M49 65q7-1 13-8', COLORS.amber, 4),
    drawTube('M58 49q5-3 7-9', COLORS.amber, 4),
  ),
  jelly: createSvg(
    drawJellyBear(36, 25, COLORS.yellow),
    drawJellyBear(18, 46, COLORS.red),
    drawJellyBear(54, 46, COLORS.lime),
  ),
  yogurt_drink: createSvg(
    drawPath(
      'M27 11h18v4l8 10v8q-6 4 0 9v21q0 4-4 4H23q-4 0-4-4V42q6-5 0-9v-8l8-10z',
      '#FBD9A5',
    ),
    drawRect(25, 6, 22, 5, COLORS.blue),
    drawLine('M19 33h34M19 42h34'),
    drawEllipse(36, 54, 10, 6, COLORS.white),
    drawLine('M31 54h10', COLORS.red, 3),
  ),
  korean_melon: createSvg(
    transformLayers(
      { x: 36, y: 37, angle: -25 },
      drawTube('M27 0q4 0 5-4', COLORS.green, 2),
      drawEllipse(0, 0, 29, 21, '#FFD21F'),
      drawLine(
        'M-26 0h52M-25-4q25-15 50 0M-25 4q25 15 50 0M-20-12q20-11 40 0M-20 12q20 11 40 0',
        COLORS.white,
      ),
    ),
  ),
  persimmon: createSvg(
    drawPath('M36 20q29-4 29 21T36 63Q7 66 7 41t29-21z', '#F7821B'),
    drawPath(
      'M36 17q10-7 19 2-4 5-10 4 3 7-1 11-7-2-8-8-2 7-10 8-3-5 1-11-6 1-10-4 9-9 19-2z',
      COLORS.green,
    ),
    drawTube('M36 20v-9', DARK_BROWN, 2),
    drawLine('M15 38q-1 7 3 12', COLORS.skin, 3),
  ),
  porridge: createSvg(
    STEAM,
    drawBowl(COLORS.sky, '#FFF6DC'),
    drawTube('M44 36 63 17', COLORS.gray, 2),
    drawLine('M20 34h0M32 41h0M34 31h0', COLORS.orange, 3),
    drawLine('M26 37h0M38 37h0M51 39h0M26 30h0', COLORS.green, 3),
  ),
  pear: createSvg(
    drawCircle(36, 40, 26, '#E3B85C'),
    drawLine('M29 21q7 4 14 0'),
    drawTube('M36 21q0-8 3-13', DARK_BROWN, 1),
    drawLine(
      'M22 36h0M29 47h0M42 38h0M51 45h0M41 56h0M50 31h0M21 48h0M33 34h0',
      '#FFF0C4',
      2,
    ),
  ),
  mushroom: createSvg(
    drawPath('M29 36q1 12-4 25 11 7 22 0-5-13-4-25z', '#FFF3DC'),
    drawPath('M6 36Q10 9 36 9t30 27q-30 9-60 0z', COLORS.brown),
    drawLine('M30 18l12 10M42 18 30 28', COLORS.skin, 3),
  ),
};
