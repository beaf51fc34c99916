const {
  COLORS,
  createSvg,
  drawArrow,
  drawBall,
  drawBlock,
  drawBox,
  drawBust,
  drawCircle,
  drawClock,
  drawCross,
  drawDot,
  drawEllipse,
  drawEmoji,
  drawFigure,
  drawForearm,
  drawHand,
  drawHead,
  drawLine,
  drawObserver,
  drawPath,
  drawProhibitionSign,
  drawQuestionMark,
  drawRays,
  drawRect,
  drawThoughtBubble,
  drawTube,
  drawWithReflection,
  fadeLayers,
  removeOutline,
  scaleFigure,
  transformLayers,
} = require('./parts');

const drawPair = (leftOptions, rightOptions) => [
  scaleFigure(53, 0.78, drawBust({ person: 'friend', ...rightOptions })),
  scaleFigure(19, 0.78, drawBust(leftOptions)),
];
const drawChildrenHoldingHands = () => [
  drawFigure({ x: 53, person: 'girl', face: 'happy', leftArm: '43,39 37,45' }),
  drawFigure({ x: 19, face: 'happy', rightArm: '29,39 35,45' }),
];

/** A calendar of three days in which the day at `dayIndex` is marked; the middle day is today. */
const drawCalendar = dayIndex => [
  drawRect(3, 30, 66, 36, COLORS.white, 4),
  drawPath('M3 39V34Q3 30 7 30H65Q69 30 69 34V39Z', COLORS.red),
  [0, 1, 2].map(index =>
    drawRect(
      6.5 + index * 20.3,
      43,
      18.4,
      19,
      index === dayIndex ? COLORS.yellow : COLORS.paleGray,
      3,
    ),
  ),
  dayIndex === 1
    ? drawEmoji('☀️', 36, 52.5, 18)
    : drawHead({ x: 36, y: 53.5, scale: 0.45 }),
];

/** A level gauge of five rising bars, of which `filledCount` are coloured. */
const drawGauge = filledCount =>
  [0, 1, 2, 3, 4].map(index =>
    drawRect(
      4 + index * 13,
      56 - index * 12,
      11,
      12 + index * 12,
      index < filledCount ? COLORS.orange : COLORS.white,
      2,
    ),
  );

module.exports = {
  core_want: createSvg(
    drawObserver({
      face: 'eager',
      leftArm: '20,60 40,58 open',
      rightArm: '42,49 52,43 open',
    }),
    drawThoughtBubble(56, 16, 0.85),
    drawEmoji('⭐', 56, 15, 21),
  ),
  core_more: createSvg(
    drawBlock(14, 61, COLORS.red, 15),
    drawBlock(30, 61, COLORS.red, 15),
    drawBlock(46, 61, COLORS.red, 15),
    drawBlock(22, 45.5, COLORS.red, 15),
    drawBlock(38, 45.5, COLORS.red, 15),
    transformLayers(
      { x: 17, y: 16, angle: -15 },
      drawBlock(0, 0, COLORS.red, 15),
    ),
    drawArrow('27,14 34,20 32,34'),
    drawTube('M56 9V31M45 20H67', COLORS.green, 5),
  ),
  core_help: createSvg(
    drawObserver({ face: 'worried', rightArm: '42,56 51,50 open' }),
    drawForearm('65,6 58,25 open 110', { scale: 1.6, color: COLORS.green }),
    drawRays(55, 44, 8, [0, 40]),
  ),
  core_finished: createSvg(
    drawBust({
      x: 30,
      face: 'happy',
      leftArm: '13,52 8,40 open',
      rightArm: '47,52 52,40 open',
    }),
    drawCircle(56, 57, 13, COLORS.green),
    drawLine('M49 57L54 63L63 51', COLORS.white, 3.6),
  ),
  core_my_turn: createSvg(
    fadeLayers(scaleFigure(57, 0.6, drawBust({ person: 'friend' }))),
    drawBust({
      x: 28,
      face: 'eager',
      leftArm: '8,38 7,21 open',
      rightArm: '47,60 33,54 flat',
    }),
    drawArrow('67,24 64,9 49,13'),
  ),
  core_your_turn: createSvg(
    drawPair(
      { turn: 1, rightArm: '48,58 56,56 flat' },
      { face: 'eager', rightArm: '53,42 52,28 open' },
    ),
    drawArrow('20,12 36,-2 50,14'),
  ),
  core_me: createSvg(
    drawBust({ face: 'eager', rightArm: '60,62 46,56 point 200' }),
    drawArrow('4,12 5,28 15,30'),
  ),
  core_you: createSvg(
    scaleFigure(55, 0.72, drawBust({ person: 'friend' })),
    scaleFigure(
      16,
      0.72,
      drawBust({ turn: 1, rightArm: '52,50 62,49 point 0' }),
    ),
    drawArrow('55,3 55,17'),
  ),
  core_we: createSvg(
    drawCircle(36, 36, 34, COLORS.paleYellow),
    transformLayers(
      { x: 16.5, y: 5, scale: 0.55 },
      drawBust({ person: 'friend' }),
    ),
    transformLayers(
      { x: 30, y: 23, scale: 0.56 },
      drawBust({ person: 'girl' }),
    ),
    transformLayers({ x: 2, y: 23, scale: 0.56 }, drawBust()),
  ),
  core_together: createSvg(drawChildrenHoldingHands()),
  core_alone: createSvg(drawDot(36, 36, 34, COLORS.paleYellow), drawFigure()),
  core_stop: createSvg(
    drawPath('M22 3H50L69 22V50L50 69H22L3 50V22Z', COLORS.red),
    drawHand({ x: 35, y: 45, angle: -88, scale: 3.8 }),
  ),
  core_give: createSvg(
    drawObserver({
      face: 'eager',
      leftArm: '17,63 43,63 flat -8',
      rightArm: '41,57 56,56 flat -8',
    }),
    drawBall(57, 14, 1),
    drawArrow('57,27 57,45'),
  ),
  core_this: createSvg(
    drawBall(44, 55, 1.6),
    drawForearm('12,10 25,26 point 52', { scale: 2.1 }),
    drawRays(44, 55, 16, [-50, -15, 20, 165, 195]),
  ),
  core_that: createSvg(
    drawForearm('7,63 22,50 point -40', { scale: 1.9 }),
    drawArrow('38,33 53,20'),
    drawBall(61, 12, 0.9),
  ),
  core_here: createSvg(
    drawEllipse(36, 59, 27, 9, COLORS.paleYellow),
    drawEllipse(36, 59, 13, 4, COLORS.red),
    drawForearm('40,7 40,28 point 90', { scale: 2.3 }),
  ),
  core_rest: createSvg(
    drawPath(
      'M5 66Q0 30 18 32Q30 50 58 52Q68 58 64 66Q36 72 5 66Z',
      COLORS.lime,
    ),
    drawFigure({
      turn: 1,
      face: 'calm',
      head: '19,25',
      hip: '34,52',
      leftArm: '22,49 31,46',
      rightArm: '34,40 37,46',
      leftLeg: '48,50 56,62',
      rightLeg: '50,47 61,57',
    }),
    drawLine('M40 26q4 -4 8 0t8 0M44 19q4 -4 8 0t8 0', COLORS.water, 1.8),
  ),
  core_wait: createSvg(
    drawObserver({ rightArm: '42,60 51,54 open -80' }),
    drawEmoji('⏳', 58, 21, 34),
  ),
  core_different: createSvg(
    fadeLayers(drawBall(17, 48, 1.6)),
    drawCross(17, 48, 1.2),
    drawBlock(54, 48, COLORS.blue, 26),
    drawArrow('16,29 34,0 53,29'),
  ),
  core_again: createSvg(
    drawLine('M57 22A25 25 0 1 0 61 42', COLORS.green, 6),
    removeOutline(drawPath('M65 10L66 32L45 27Z', COLORS.green)),
    drawBall(36, 37, 1.4),
  ),
  core_not: createSvg(
    drawHead({ x: 36, y: 28, scale: 1.3, face: 'neutral', turn: -1 }),
    drawWithReflection(
      drawLine('M12 20Q8 28 12 36M6 18Q1 28 6 38', COLORS.orange, 1.9),
    ),
    drawCross(36, 58, 1.5),
  ),
  core_cannot: createSvg(
    drawRect(38, 14, 31, 5, COLORS.wood),
    drawBall(55, 7.5, 0.7),
    scaleFigure(
      24,
      0.88,
      drawFigure({
        turn: 1,
        face: 'worried',
        rightArm: '48,32 56,24 open',
        leftArm: '30,39 28,46',
      }),
    ),
    drawCross(56, 50, 1.4),
  ),
  core_dont: createSvg(
    drawHand({ x: 35, y: 44, angle: -88, scale: 3.2 }),
    drawProhibitionSign(36, 36, 1.05),
  ),
  core_yes: createSvg(
    drawLine('M6 36a30 30 0 1 0 60 0a30 30 0 1 0 -60 0', COLORS.green, 7),
    drawHead({ x: 36, y: 38, scale: 1.25, face: 'happy' }),
  ),
  core_no: createSvg(
    drawLine('M8 8L64 64M64 8L8 64', COLORS.darkRed, 9),
    drawHead({ x: 36, y: 38, scale: 1.1, face: 'worried' }),
  ),
  core_very: createSvg(drawGauge(5), drawArrow('12,38 46,9')),
  core_little: createSvg(drawGauge(1), drawArrow('9.5,28 9.5,50')),
  core_now: createSvg(
    drawClock(36, 45, 2.2),
    drawArrow('36,3 36,17'),
    drawRays(36, 45, 28, [-145, -120, -60, -35]),
  ),
  core_later: createSvg(drawClock(30, 40, 2.2), drawArrow('32,7 76,10 61,58')),
  core_yesterday: createSvg(
    drawCalendar(0),
    drawArrow('38,25 26,-4 14,25'),
    drawEmoji('🌙', 54, 14, 20),
  ),
  core_today: createSvg(drawCalendar(1), drawArrow('36,4 36,26')),
  core_tomorrow: createSvg(
    drawCalendar(2),
    drawArrow('34,25 46,-4 58,25'),
    drawEmoji('🌙', 18, 14, 20),
  ),
  core_who: createSvg(
    drawPath('M10 69Q10 44 36 44T62 69Z', COLORS.navy),
    drawCircle(36, 25, 21, COLORS.paleGray),
    drawQuestionMark(36, 25, 1.6),
  ),
  core_where: createSvg(
    drawPath('M11 46H61L69 68H3Z', COLORS.lime),
    drawLine('M14 66L30 56L56 60', COLORS.white, 2.6),
    drawPath('M36 58Q17 36 17 23A19 19 0 0 1 55 23Q55 36 36 58Z', COLORS.red),
    drawCircle(36, 23, 13.5, COLORS.white),
    drawQuestionMark(36, 23, 1.1),
  ),
  core_what: createSvg(drawBox(36, 55, 1.3), drawQuestionMark(36, 21, 1.9)),
  core_when: createSvg(drawClock(26, 42, 2.1), drawQuestionMark(59, 19, 1.5)),
  core_why: createSvg(
    drawObserver({ face: 'curious', tilt: -10, rightArm: '42,58 30,44' }),
    drawQuestionMark(57, 25, 1.8),
  ),
  core_how: createSvg(
    drawEmoji('🧩', 17, 52, 34),
    drawEmoji('⚙️', 55, 53, 34),
    drawQuestionMark(36, 19, 1.7),
  ),
};
