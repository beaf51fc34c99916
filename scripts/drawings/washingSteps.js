const {
  COLORS,
  createSvg,
  drawArrow,
  drawBubble,
  drawBust,
  drawDrop,
  drawFaucet,
  drawFoam,
  drawForearm,
  drawGlass,
  drawHead,
  drawLine,
  drawPath,
  drawRect,
  drawSink,
  drawSoapyHands,
  drawSparkle,
  drawToothbrush,
  drawTube,
  drawWithReflection,
  removeOutline,
  transformLayers,
} = require('./parts');

const drawStream = (x, top, bottom) => [
  removeOutline(
    drawPath(
      `M${x - 3} ${top}h6L${x + 6} ${bottom}Q${x} ${bottom + 4} ${x - 6} ${bottom}Z`,
      COLORS.sky,
    ),
  ),
  drawLine(
    `M${x - 3} ${top}L${x - 6} ${bottom}M${x + 3} ${top}L${x + 6} ${bottom}M${x} ${top + 4}V${bottom - 3}`,
    COLORS.water,
  ),
];

const HANDS_UNDER_FAUCET = [
  drawSink(36, 60),
  drawWithReflection(drawForearm('8,56 25,45 open -30', { scale: 1.75 })),
  drawStream(36, 21, 44),
  drawFaucet(36, 21),
];

module.exports = {
  step_handwashing_turn_on: createSvg(
    drawSink(36, 60),
    drawStream(22, 41, 53),
    drawFaucet(22, 41, 1.2),
    drawForearm('64,10 42,14 fist 165', { scale: 1.9 }),
    drawArrow('27,23 14,17 23,5'),
  ),
  step_handwashing_wet: createSvg(
    HANDS_UNDER_FAUCET,
    drawDrop(20, 30, 0.8, -30),
    drawDrop(51, 32, 0.8, 30),
  ),
  step_handwashing_soap: createSvg(
    drawRect(40, 37, 24, 31, COLORS.pink, 6),
    drawRect(48, 28, 8, 9, COLORS.white),
    drawTube('M58 26H28V29', COLORS.white, 3),
    drawBubble(52, 53, 1.1),
    drawForearm('66,12 49,17 flat 180', { scale: 1.6 }),
    drawForearm('6,60 23,54 flat -5', { scale: 1.7 }),
    drawFoam(26, 45, 1.2),
    drawArrow('28,5 28,19'),
  ),
  step_handwashing_rub: createSvg(
    drawSoapyHands(),
    drawArrow('36,62 26,66'),
    drawArrow('36,62 46,58'),
  ),
  step_handwashing_rinse: createSvg(
    HANDS_UNDER_FAUCET,
    drawFoam(24, 51, 1),
    drawFoam(48, 52, 1),
    drawFoam(36, 61, 1.1),
    drawBubble(14, 30, 0.9),
    drawBubble(22, 22, 0.6),
    drawBubble(56, 30, 0.8),
  ),
  step_handwashing_dry: createSvg(
    drawTube('M10 9H62', COLORS.gray, 2.4),
    drawForearm('64,60 46,44 open', { scale: 1.9 }),
    drawPath('M20 6H52L50 34Q44 42 50 62H19Q24 42 21 34Z', COLORS.yellow),
    drawLine('M22 54H46M21.5 58H47', COLORS.orange, 1.8),
    drawForearm('7,56 30,39 open', { scale: 1.9 }),
    drawSparkle(61, 27),
    drawSparkle(10, 25),
  ),
  step_toileting_wash: createSvg(drawSoapyHands()),
  step_toothbrushing_take: createSvg(
    drawToothbrush(34, 7, 1.6, 90),
    drawPath('M20 46H46L44 69H22Z', COLORS.amber),
    drawForearm('65,38 38,32 fist 185', { scale: 1.9 }),
    drawArrow('14,38 14,12'),
  ),
  step_toothbrushing_paste: createSvg(
    drawToothbrush(9, 60, 2),
    drawTube('M9 46Q13 42 17 45T26 39', COLORS.teal, 3.4),
    transformLayers(
      { x: 27, y: 37, angle: -42 },
      drawRect(0, -3, 5, 6, COLORS.gray, 0.5),
      drawPath('M5 -5L9 -7L38 -9V9L9 7L5 5Z', COLORS.white),
      drawPath('M13 -7.3L32 -8.600V8.600L13 7.3Z', COLORS.teal),
    ),
    drawForearm('65,45 51,28 fist', { scale: 1.8 }),
  ),
  step_toothbrushing_brush: createSvg(
    drawHead({ x: 32, y: 33, scale: 1.7, face: 'teeth' }),
    drawToothbrush(34, 53, 1.15),
    drawFoam(20, 50, 0.6),
    drawForearm('63,66 57,53 fist', { scale: 1.5 }),
    drawArrow('30,64 17,64'),
    drawArrow('30,64 43,64'),
  ),
  step_toothbrushing_rinse: createSvg(
    drawBust({
      x: 30,
      face: 'puffed',
      rightArm: '52,61 60,50',
      held: drawGlass(57, 42, 1.25, -15),
    }),
    drawLine('M9 28Q6 33 9 38M5 26Q1 33 5 40', COLORS.water, 1.7),
    drawDrop(58, 22, 0.9),
  ),
  step_toothbrushing_spit: createSvg(
    drawBust({
      x: 24,
      face: 'blowing',
      turn: 1,
      tilt: 10,
      rightArm: '38,54 40,62',
    }),
    drawSink(44, 61, 0.9),
    drawTube('M28 34Q48 34 50 56', COLORS.sky, 3),
    drawDrop(59, 49, 0.8),
    drawDrop(55, 37, 0.7, -30),
  ),
  step_toothbrushing_wipe: createSvg(
    drawBust({
      face: 'content',
      rightArm: '58,52 44,38 flat',
      held: [
        drawPath('M29 31Q38 28 48 31L46 58H27Q31 44 29 31Z', COLORS.yellow),
        drawLine('M30 51H45M29.5 54.5H45', COLORS.orange),
      ],
    }),
    drawSparkle(10, 28),
    drawSparkle(62, 20),
  ),
};
