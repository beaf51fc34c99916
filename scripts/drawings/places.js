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
const GRASS = drawRect(3, 61, 66, 6, COLORS.lime, 3);
const SWING = [
  drawTube('M8 63l8-53h40l8 53', COLORS.red, 3),
  drawLine('M28 12v36M44 12v36'),
  drawRect(23, 48, 26, 5, COLORS.amber, 2),
];

function drawRoom(wallColor) {
  return [
    drawRect(3, 6, 66, 60, wallColor, 3),
    drawRect(3, 52, 66, 14, COLORS.wood, 2),
  ];
}

function drawShop(awningColor) {
  return [
    drawRect(7, 18, 58, 48, COLORS.white),
    drawRect(4, 10, 64, 11, awningColor, 3),
    drawRect(47, 38, 13, 28, COLORS.sky),
  ];
}

function drawTree(x, y) {
  return transformLayers(
    { x, y },
    drawRect(-3, 6, 6, 27, COLORS.brown),
    drawCircle(0, 0, 14, COLORS.green),
  );
}

module.exports = {
  playground: createSvg(
    GRASS,
    transformLayers({ x: 32, y: 25, scale: 0.57 }, SWING),
    drawTube('M8 61V22M21 61V22', COLORS.blue, 1),
    drawLine('M8 42h13M8 49h13M8 56h13'),
    drawPath('M4 22 14 8l11 14z', COLORS.red),
    drawTube('M9 35h12q5 0 8 10t14 17', COLORS.yellow, 4),
  ),
  park: createSvg(
    GRASS,
    drawTree(19, 28),
    drawCircle(57, 14, 7, COLORS.yellow),
    drawLine('M36 42v20M61 42v20'),
    drawRect(32, 38, 33, 7, COLORS.brown),
    drawRect(30, 50, 37, 5, COLORS.brown),
  ),
  kindergarten: createSvg(
    drawRect(10, 28, 52, 38, COLORS.yellow),
    drawPath('M4 29 36 6l32 23z', COLORS.pink),
    drawCircle(36, 20, 4, COLORS.white),
    drawPath('M29 66V52a7 7 0 0 1 14 0v14z', COLORS.red),
    drawCircle(20, 40, 5, COLORS.sky),
    drawCircle(52, 40, 5, COLORS.sky),
    drawRect(4, 56, 10, 10, COLORS.blue),
    drawRect(14, 56, 10, 10, COLORS.lime),
    drawCircle(59, 60, 6, COLORS.orange),
  ),
  classroom: createSvg(
    drawRoom('#FFF6D6'),
    drawRect(13, 12, 46, 24, '#2E6B4A'),
    drawLine(
      'M21 20h6q0 6-5 9M31 18v12M31 24h3M39 20v7h6M49 18v12M49 24h3',
      COLORS.white,
    ),
    [10, 40].map(x =>
      transformLayers(
        { x, y: 45 },
        drawLine('M2 4v13M20 4v13'),
        drawRect(0, 0, 22, 4, COLORS.brown),
        drawRect(6, 7, 10, 8, COLORS.blue, 2),
      ),
    ),
  ),
  therapy_room: createSvg(
    drawRoom('#E4F5E4'),
    drawRect(10, 13, 13, 13, COLORS.white),
    drawLine('M16.5 19.5h0', COLORS.red, 7),
    drawRect(27, 13, 13, 13, COLORS.white),
    drawLine('M33.5 19.5h0', COLORS.blue, 7),
    drawLine('M11 45v16M35 45v16'),
    drawRect(8, 41, 30, 5, COLORS.brown),
    drawRect(13, 34, 7, 7, COLORS.yellow),
    drawRect(23, 34, 7, 7, COLORS.red),
    drawCircle(53, 49, 12, COLORS.purple),
    drawLine('M47 45q2-4 6-4', COLORS.white),
  ),
  bedroom: createSvg(
    drawRoom('#E8E2F7'),
    drawRect(42, 13, 19, 18, COLORS.sky),
    drawLine('M51.5 13v18M42 22h19'),
    drawRect(9, 30, 5, 31, COLORS.brown),
    drawRect(14, 38, 14, 7, COLORS.white, 3),
    drawRect(14, 45, 46, 11, COLORS.white),
    drawRect(27, 41, 33, 15, COLORS.pink, 3),
  ),
  living_room: createSvg(
    drawRoom('#FFF0DD'),
    drawRect(23, 11, 26, 17, CHARCOAL),
    drawRect(26, 14, 20, 11, COLORS.sky),
    drawRect(14, 35, 44, 18, COLORS.green, 5),
    drawRect(14, 49, 44, 10, COLORS.lime, 2),
    drawRect(9, 43, 8, 17, COLORS.green, 3),
    drawRect(55, 43, 8, 17, COLORS.green, 3),
    drawLine('M36 36v22'),
  ),
  kitchen: createSvg(
    drawRoom('#E3F4FD'),
    drawRect(8, 15, 19, 46, COLORS.white, 2),
    drawLine('M8 31h19M12 23v4M12 36v6'),
    drawRect(31, 41, 33, 20, COLORS.brown),
    drawLine('M47 42v19M43 49v4M51 49v4'),
    drawRect(30, 38, 35, 4, COLORS.gray),
    drawRect(39, 27, 18, 11, COLORS.red, 2),
    drawLine('M36 27h24M44 22q-2-3 0-7M52 22q-2-3 0-7'),
  ),
  restaurant: createSvg(
    drawShop(COLORS.red),
    drawPath('M15 41q11-15 23 0z', COLORS.white),
    drawPath('M13 41h27q-1 14-13 14T13 41z', COLORS.orange),
    drawLine('M20 31l21-6M22 34l20-4'),
  ),
  pharmacy: createSvg(
    drawShop(COLORS.green),
    transformLayers(
      { x: 27, y: 44, angle: -45 },
      drawRect(-15, -7, 30, 14, COLORS.yellow, 7),
      drawPath('M0-7h8a7 7 0 0 1 0 14H0z', COLORS.red),
    ),
    drawCircle(36, 13, 10, COLORS.white),
    drawLine('M36 8v10M31 13h10', COLORS.green, 4),
  ),
  swimming_pool: createSvg(
    drawRect(3, 24, 66, 40, COLORS.gray, 4),
    drawRect(8, 29, 56, 30, COLORS.blue, 3),
    drawLine('M13 52q4-4 8 0t8 0M38 53q4-4 8 0t8 0', COLORS.white),
    drawTube(
      'M46 44V17q0-8 7-5M57 44V17q0-8 7-5M46 27h11M46 37h11',
      COLORS.white,
      1,
    ),
    drawEllipse(25, 39, 12, 7, COLORS.yellow),
    drawEllipse(25, 38, 5, 2.5, COLORS.blue),
  ),
  zoo: createSvg(
    GRASS,
    drawPath('M13 58l3-36h9l5 36z', COLORS.amber),
    drawLine('M18 16v-7M24 16v-7'),
    drawEllipse(24, 19, 11, 6, COLORS.amber),
    drawLine('M23 17h0'),
    drawLine('M20 30h0M23 38h0M19 42h0', COLORS.brown, 4),
    drawCircle(50, 36, 16, COLORS.brown),
    drawCircle(50, 36, 10, COLORS.amber),
    drawLine('M46 34h0M54 34h0M47 40q3 2 3-2 0 4 3 2'),
    drawRect(4, 52, 64, 4, COLORS.wood),
    [7, 20, 33, 46, 59].map(x => drawRect(x, 48, 6, 15, COLORS.wood)),
  ),
  swing: createSvg(GRASS, SWING),
  seesaw: createSvg(
    GRASS,
    drawPath('M26 61l10-20 10 20z', COLORS.blue),
    transformLayers(
      { x: 36, y: 40, angle: -18 },
      drawLine('M-18-2v-11M-22-13h8M18-2v-11M14-13h8', COLORS.ink, 3),
      drawRect(-31, -3, 62, 6, COLORS.red, 3),
      drawRect(-31, -7, 10, 4, COLORS.yellow, 2),
      drawRect(21, -7, 10, 4, COLORS.yellow, 2),
    ),
    drawCircle(36, 40, 2, COLORS.white),
  ),
  trampoline: createSvg(
    drawLine('M9 47v15M63 47v15M25 54v13M47 54v13', COLORS.ink, 3),
    drawEllipse(36, 45, 32, 12, COLORS.blue),
    drawEllipse(36, 45, 24, 7, CHARCOAL),
    drawLine('M36 32V8M29 15l7-7 7 7M22 28v-9M50 28v-9', COLORS.orange, 3),
  ),
  sand: createSvg(
    drawPath('M3 63q12-6 18-24 7-12 15 0 8 18 33 24z', '#F3D28A'),
    drawLine('M22 52h0M30 46h0M34 56h0M16 58h0', COLORS.brown),
    drawTube('M22 26 16 10', COLORS.blue, 3),
    drawPath('M16 28l12-4 3 12-6 5-7-3z', COLORS.blue),
    drawLine('M46 41q10-20 20 0'),
    drawPath('M45 41h22l-3 22H48z', COLORS.red),
  ),
  hot_air_balloon: createSvg(
    drawLine('M29 48l2 10M43 48l-2 10'),
    drawPath('M28 49Q12 36 13 24 15 4 36 4t23 20q1 12-15 25z', COLORS.red),
    drawPath('M32 49Q15 14 36 4q21 10 4 45z', COLORS.yellow),
    drawRect(29, 58, 14, 10, COLORS.brown, 2),
  ),
  crosswalk: createSvg(
    drawRect(3, 6, 66, 60, COLORS.gray, 3),
    drawRect(3, 13, 66, 46, CHARCOAL, 0),
    [17, 27, 37, 47].map(y => drawRect(17, y, 38, 8, COLORS.white, 0)),
    drawLine('M6 36h6M60 36h6', COLORS.yellow),
  ),
  stairs: createSvg(
    drawPath('M5 65V52h15V39h15V26h15V13h17v52z', COLORS.gray),
    [0, 1, 2, 3].map(index =>
      drawRect(4 + index * 15, 49 - index * 13, 18, 4, COLORS.brown),
    ),
  ),
  library: createSvg(
    drawShop(COLORS.brown),
    [COLORS.red, COLORS.yellow, COLORS.blue, COLORS.green].map((color, index) =>
      drawRect(
        12 + index * 7.5,
        31 + (index % 2) * 4,
        7.5,
        24 - (index % 2) * 4,
        color,
      ),
    ),
    drawLine('M10 56h34', COLORS.brown, 3),
  ),
  dental_clinic: createSvg(
    drawShop(COLORS.blue),
    drawRect(11, 27, 32, 32, COLORS.sky, 4),
    drawEmoji('🦷', 27, 43, 34),
  ),
};
