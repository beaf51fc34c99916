const {
  COLORS,
  createSvg,
  drawArrow,
  drawBall,
  drawBox,
  drawBust,
  drawCircle,
  drawCrayon,
  drawDot,
  drawEmoji,
  drawFigure,
  drawForearm,
  drawLine,
  drawNote,
  drawPath,
  drawPencil,
  drawRays,
  drawRect,
  drawSparkle,
  drawTable,
  drawTube,
  drawWithReflection,
  mirrorLayers,
} = require('./parts');

const PAPER = drawRect(8, 12, 44, 55, COLORS.white, 2);

const drawLightSwitch = isOn => [
  isOn
    ? drawRays(22, 21, 15, [-180, -135, -90, -45, 0], COLORS.amber)
    : drawRect(2, 2, 68, 68, COLORS.night, 9),
  drawRect(17, 34, 10, 9, COLORS.gray),
  drawPath(
    'M17 35C17 30 10 29 10 21A12 12 0 0 1 34 21C34 29 27 30 27 35Z',
    isOn ? COLORS.yellow : COLORS.darkGray,
  ),
  drawRect(45, 22, 19, 27, COLORS.white, 3),
  drawRect(50, isOn ? 26 : 35, 9, 10, isOn ? COLORS.green : COLORS.red),
  drawForearm(isOn ? '42,65 47,47 point -65' : '36,64 44,54 point -45', {
    scale: 1.5,
  }),
];

module.exports = {
  verb_do: createSvg(
    drawBust({
      face: 'eager',
      leftArm: '14,52 23,57',
      rightArm: '58,50 50,50',
      held: [drawTable(63), drawEmoji('🧩', 38, 54, 30)],
    }),
    drawRays(36, 30, 25, [-10, 10, 170, 190]),
  ),
  verb_make: createSvg(
    drawBust({
      x: 25,
      turn: 1,
      leftArm: '12,58 32,58 flat',
      rightArm: '44,42 52,28 flat 0',
      held: [
        drawTable(65),
        drawRect(41, 47, 23, 18, COLORS.yellow),
        drawRect(49, 54, 7, 11, COLORS.green),
        drawPath('M38 44L54 31L69 46Z', COLORS.red),
      ],
    }),
    drawSparkle(63, 16),
  ),
  verb_write: createSvg(
    PAPER,
    drawLine(
      'M14 22H22Q22 29 15 33M26 20V35M26 27H30M14 44H24M14 44V53H24M14 60H30',
      COLORS.navy,
      2,
    ),
    drawPencil(33, 55, 1.6, 32),
    drawForearm('65,58 47,43 fist 200', { scale: 1.9 }),
  ),
  verb_study: createSvg(
    drawBust({
      leftArm: '13,53 14,61',
      rightArm: '59,53 52,57',
      held: [
        drawTable(61),
        drawPath(
          'M36 54Q28 50 20 53L17 66Q27 63 36 67Q45 63 55 66L52 53Q44 50 36 54Z',
          COLORS.white,
        ),
        drawLine('M36 54V67M23 57H32M22 60.500H32', COLORS.navy, 1.1),
        drawPencil(46, 62, 0.9, 35),
      ],
    }),
  ),
  verb_cut: createSvg(
    drawPath('M12 4H60V44H41L36 27L31 44H12Z', COLORS.yellow),
    drawLine('M36 8V11M36 16V20'),
    drawPath(
      'M25 24L41 50L36 53Q27 42 25 24ZM47 24L31 50L36 53Q45 42 47 24Z',
      COLORS.gray,
    ),
    drawWithReflection(
      drawTube('M33 52C18 50 20 68 28 66Q34 64 33 52Z', COLORS.red, 2.4),
    ),
    drawDot(36, 46, 1.3),
  ),
  verb_paste: createSvg(
    PAPER,
    drawEmoji('⭐', 28, 43, 36),
    drawRect(56, 42, 11, 25, COLORS.lime),
    drawRect(58, 35, 7, 7, COLORS.white),
    drawForearm('60,10 43,26 point 135'),
    drawRays(28, 44, 16, [40, 140, 220]),
  ),
  verb_color: createSvg(
    PAPER,
    drawCircle(29, 43, 16, COLORS.white),
    drawLine(
      'M17 37L24 31L16 45L30 31L18 51L33 37L23 55L33 46',
      COLORS.red,
      3.6,
    ),
    drawCrayon(34, 46, 1.45, 40),
    drawForearm('65,52 49,35 fist 215'),
  ),
  verb_open: createSvg(
    mirrorLayers(
      drawRect(4, 6, 34, 60, COLORS.paleYellow, 1),
      drawPath('M4 6L21 13V70L4 66Z', COLORS.wood),
      drawCircle(17, 43, 2, COLORS.yellow),
    ),
    drawFigure({
      x: 17,
      turn: 1,
      rightArm: '30,39 42,42 open',
      leftArm: '12,39 11,46',
    }),
    drawArrow('36,28 44,16 62,25'),
  ),
  verb_close: createSvg(
    drawRect(36, 6, 32, 62, COLORS.wood, 1),
    drawRect(42, 12, 20, 18, COLORS.brown),
    drawCircle(42, 46, 2.4, COLORS.yellow),
    drawFigure({
      x: 17,
      turn: 1,
      rightArm: '28,39 37,37 flat -70',
      leftArm: '12,39 11,46',
    }),
    drawArrow('64,52 56,63 42,58', COLORS.darkRed),
  ),
  verb_turn_on: createSvg(drawLightSwitch(true)),
  verb_turn_off: createSvg(drawLightSwitch(false)),
  verb_put_in: createSvg(
    drawBall(36, 35, 1.2),
    drawBox(36, 56, 1.2),
    drawForearm('62,8 47,21 flat 150', { scale: 1.5 }),
    drawArrow('8,10 22,10 24,32'),
  ),
  verb_take_out: createSvg(
    drawBox(32, 56, 1.2),
    drawBall(40, 20, 1.2),
    drawForearm('66,8 51,14 flat 165', { scale: 1.5 }),
    drawArrow('30,42 16,34 20,10'),
  ),
  verb_discard: createSvg(
    drawPath('M15 43H47L44 69H18Z', COLORS.darkGray),
    drawRect(12, 39, 38, 5, COLORS.gray),
    drawPath('M24 50L25 63M31 50V63M38 50L37 63'),
    drawPath(
      'M25 23L31 20L37 24L38 31L32 35L25 32L23 27ZM28 26L32 29L34 25',
      COLORS.white,
    ),
    drawForearm('65,9 45,11 open 165', { scale: 1.6 }),
    drawArrow('14,12 14,33'),
  ),
  verb_play_instrument: createSvg(
    drawBust({
      face: 'happy',
      leftArm: '13,50 23,55 open 60',
      rightArm: '59,50 49,55 open 120',
      held: [
        drawRect(4, 57, 64, 13, COLORS.white),
        [11, 18, 25, 39, 46, 60].map(x =>
          drawLine(`M${x} 58V64`, COLORS.ink, 3.4, 'butt'),
        ),
      ],
    }),
    drawNote(9, 24, 0.9),
    drawNote(63, 18, 0.9),
  ),
  verb_press: createSvg(
    drawRect(12, 58, 44, 10, COLORS.gray, 3),
    drawPath('M19 58Q19 47 34 47T49 58Z', COLORS.red),
    drawForearm('40,7 39,27 point 90', { scale: 2.2 }),
    drawArrow('61,20 61,46'),
    drawRays(34, 52, 17, [-165, -140]),
  ),
};
