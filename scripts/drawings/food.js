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

const PLATE = drawEllipse(36, 46, 32, 17, COLORS.white);
const STEAM = drawLine(
  'M25 19q-3-4 0-7t0-7M36 18q-3-4 0-7t0-7M47 19q-3-4 0-7t0-7',
  COLORS.gray,
);

function drawBowl(bowlColor, contentColor) {
  return [
    drawPath('M6 36q1 20 18 26v4h24v-4q17-6 18-26z', bowlColor),
    drawEllipse(36, 36, 30, 13, contentColor),
  ];
}

function drawGimbapSlice(x, y) {
  return transformShapes(
    { x, y },
    drawCircle(0, 0, 15, COLORS.darkGreen),
    drawCircle(0, 0, 11.5, COLORS.white),
    drawLine('M-3-3h0', COLORS.orange, 6),
    drawLine('M3-3h0', COLORS.green, 6),
    drawLine('M-3 3h0', COLORS.gold, 6),
    drawLine('M3 3h0', COLORS.pink, 6),
  );
}

function drawJellyBear(x, y, color) {
  return transformShapes(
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
  soup: createObjectDrawing(
    STEAM,
    drawBowl(COLORS.lightGray, COLORS.tan),
    drawLine('M20 35h2M34 41h2M42 32h2M51 38h1', COLORS.white, 6),
    drawLine('M28 32h1M43 39h0M26 40h0M52 32h0M35 34h0', COLORS.green, 3),
    drawLine('M15 38h0M34 28h0', COLORS.orange, 3),
  ),
  seaweed_soup: createObjectDrawing(
    STEAM,
    drawBowl(COLORS.white, '#C9C07C'),
    drawLine(
      'M15 36q4-6 8-1t8-3M28 42q4 3 8-2t9 2M37 30q4 4 8 1t10 3M48 39q3 2 7-1',
      COLORS.darkGreen,
      5,
    ),
    drawLine('M22 41h1M35 35h1M30 28h0', COLORS.darkBrown, 4),
  ),
  gimbap: createObjectDrawing(
    drawGimbapSlice(36, 21),
    drawGimbapSlice(20, 48),
    drawGimbapSlice(52, 48),
  ),
  tteokbokki: createObjectDrawing(
    drawEllipse(36, 41, 33, 22, COLORS.lightGreen),
    drawEllipse(36, 40, 27, 16, COLORS.darkRed),
    [
      'M21 33l14-4',
      'M42 30l12 6',
      'M18 42l12 6',
      'M32 39l13-1',
      'M39 49l14-5',
    ].map(path => drawTube(path, '#FF9A6B', 5)),
    drawLine('M47 30 58 8'),
    drawLine('M26 39h1M36 45h0M55 41h0', COLORS.lightGreen, 3),
  ),
  black_bean_noodles: createObjectDrawing(
    drawBowl(COLORS.white, '#F7DF9A'),
    drawLine('M11 37q5 8 17 8M61 37q-5 8-17 8M30 46h12', COLORS.gold),
    drawPath('M18 34q2-15 18-15t18 15q-4 7-10 5-8 5-16 0-6 2-10-5z', '#3B2417'),
    drawLine('M31 26l9 3M33 24l9 2', COLORS.lightGreen),
    drawLine('M25 33h0M45 34h0M36 35h0', COLORS.brown, 4),
    drawTube('M52 27 66 6', COLORS.tan, 1),
    drawTube('M57 29 69 12', COLORS.tan, 1),
  ),
  bibimbap: createObjectDrawing(
    drawCircle(36, 36, 31, COLORS.charcoal),
    drawCircle(36, 36, 26, COLORS.white),
    [
      COLORS.orange,
      COLORS.green,
      COLORS.darkBrown,
      COLORS.yellow,
      COLORS.darkRed,
      COLORS.lightGreen,
    ].map((color, index) =>
      transformShapes(
        { x: 36, y: 36, rotation: index * 60 },
        drawPath('M0 0-10-21q10-5 20 0z', color),
        drawLine('M-3-13-4-19M3-13 4-19', COLORS.black, 1),
      ),
    ),
    drawCircle(36, 36, 11, COLORS.white),
    drawCircle(36, 36, 5.5, COLORS.gold),
  ),
  pork_cutlet: createObjectDrawing(
    PLATE,
    drawPath('M44 34q0-12 10-11t9 14q-8 6-19-3z', COLORS.lightGreen),
    drawPath('M9 42q0-17 24-15t24 19q-2 13-26 11T9 42z', '#D99A3D'),
    drawLine('M21 30l-3 23M30 28l-2 28M39 29l-1 27M48 33l-1 22'),
    drawLine('M15 42q5-7 9 0t9 0 9 1 9 1', COLORS.darkBrown, 4),
  ),
  school_lunch: createObjectDrawing(
    drawRect(3, 12, 66, 48, COLORS.lightGray, 6),
    drawRect(8, 17, 16, 13, COLORS.red, 3),
    drawRect(28, 17, 16, 13, COLORS.green, 3),
    drawRect(48, 17, 16, 13, COLORS.brown, 3),
    drawRect(8, 35, 28, 20, COLORS.white, 6),
    drawLine('M15 42h2M23 41h2M19 48h2M28 47h2', COLORS.lightGray),
    drawCircle(52, 45, 11, COLORS.tan),
    drawLine('M48 43h0M55 42h0M53 49h0', COLORS.green, 3),
  ),
  kimchi: createObjectDrawing(
    PLATE,
    [
      [23, 41, -25],
      [49, 41, 25],
      [36, 33, 0],
    ].map(([x, y, rotation]) =>
      transformShapes(
        { x, y, rotation },
        drawPath(
          'M-11 13q-4-12-2-21 1-8 7-7 6-6 12 0 6-1 7 7 2 9-2 21-11 4-22 0z',
          COLORS.darkRed,
        ),
        drawPath('M-11-12q2-4 5-3 6-6 12 0 3-1 5 3-11 6-22 0z', COLORS.green),
        drawLine('M0 11V-5M0 6l-7-8M0 6l7-8', '#FFD9A8', 3),
        drawLine('M-6 9h0M7 8h0M0 2h0', COLORS.orange),
      ),
    ),
  ),
  dried_seaweed: createObjectDrawing(
    PLATE,
    [-14, 0, 14].map(rotation =>
      transformShapes(
        { x: 36 + rotation / 2, y: 36, rotation },
        drawRect(-14, -21, 28, 38, COLORS.darkGreen),
      ),
    ),
    drawLine(
      'M38 23h0M50 28h0M42 34h0M35 42h0M47 45h0M52 37h0',
      COLORS.white,
      1.5,
    ),
  ),
  grilled_fish: createObjectDrawing(
    PLATE,
    drawPath('M52 42l13-9v19z', COLORS.brown),
    drawPath('M7 42q22-23 47 0-25 21-47 0z', COLORS.tan),
    drawLine('M20 35q4 7 0 14M15 41h0'),
    drawLine('M31 36l-3 11M38 36l-3 12M45 39l-2 7', COLORS.darkBrown),
    STEAM,
  ),
  sausage: createObjectDrawing(
    drawTube('M14 22q20 10 42-4', '#D9694F', 12),
    drawTube('M15 49q22 12 43-4', '#D9694F', 12),
    drawLine(
      'M24 22l2 6M35 21l2 6M46 19l2 6M25 50l2 6M36 50l2 6M47 47l2 6',
      COLORS.darkBrown,
    ),
  ),
  tofu: createObjectDrawing(
    PLATE,
    drawPath('M15 28l16-11 27 5-15 12z', COLORS.white),
    drawPath('M15 28l28 6v21l-28-6z', '#FFF8E4'),
    drawPath('M43 34l15-12v21L43 55z', '#EDE3C8'),
    drawLine('M29 31v21M29 31l15-11', COLORS.gray, 1.5),
  ),
  ketchup: createObjectDrawing(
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
  snack: createObjectDrawing(
    drawPath('M13 6h40l-2 7q6 20 0 42l2 7H13l2-7q-6-22 0-42z', COLORS.orange),
    drawLine('M15 13h36M15 55h36'),
    drawCircle(33, 34, 13, COLORS.white),
    drawTube('M26 38q4-9 11-10', COLORS.gold, 3),
    drawTube('M32 42q6-3 9-9', COLORS.gold, 3),
    drawTube('M49 65q7-1 13-8', COLORS.gold, 4),
    drawTube('M58 49q5-3 7-9', COLORS.gold, 4),
  ),
  jelly: createObjectDrawing(
    drawJellyBear(36, 25, COLORS.yellow),
    drawJellyBear(18, 46, COLORS.red),
    drawJellyBear(54, 46, COLORS.lightGreen),
  ),
  yogurt_drink: createObjectDrawing(
    drawPath(
      'M27 11h18v4l8 10v8q-6 4 0 9v21q0 4-4 4H23q-4 0-4-4V42q6-5 0-9v-8l8-10z',
      '#FBD9A5',
    ),
    drawRect(25, 6, 22, 5, COLORS.blue),
    drawLine('M19 33h34M19 42h34'),
    drawEllipse(36, 54, 10, 6, COLORS.white),
    drawLine('M31 54h10', COLORS.red, 3),
  ),
  korean_melon: createObjectDrawing(
    transformShapes(
      { x: 36, y: 37, rotation: -25 },
      drawTube('M27 0q4 0 5-4', COLORS.green, 2),
      drawEllipse(0, 0, 29, 21, '#FFD21F'),
      drawLine(
        'M-26 0h52M-25-4q25-15 50 0M-25 4q25 15 50 0M-20-12q20-11 40 0M-20 12q20 11 40 0',
        COLORS.white,
      ),
    ),
  ),
  persimmon: createObjectDrawing(
    drawPath('M36 20q29-4 29 21T36 63Q7 66 7 41t29-21z', '#F7821B'),
    drawPath(
      'M36 17q10-7 19 2-4 5-10 4 3 7-1 11-7-2-8-8-2 7-10 8-3-5 1-11-6 1-10-4 9-9 19-2z',
      COLORS.green,
    ),
    drawTube('M36 20v-9', COLORS.darkBrown, 2),
    drawLine('M15 38q-1 7 3 12', COLORS.cream, 3),
  ),
};
