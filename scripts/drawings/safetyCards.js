const {
  COLORS,
  createSvg,
  drawBandage,
  drawBust,
  drawCoveredEars,
  drawEmoji,
  drawHand,
  drawInjuredKnee,
  drawLine,
  drawObserver,
  drawPath,
  drawPhone,
  drawProhibitionSign,
  drawQuestionMark,
  drawRect,
  drawSpeechBubble,
  drawTube,
  transformLayers,
} = require('./parts');

const DIGIT_PATHS = {
  1: 'M-2 -4L1 -6V6',
  2: 'M-3.5 -3C-3 -7.5 4 -7 3.5 -2.5Q3 0 -3.5 6H4',
  9: 'M3.5 -2.5a3.5 3.5 0 1 0 -7 0a3.5 3.5 0 1 0 7 0Q4 7 -2.5 6',
};

const createEmergencyCall = (number, vehicle, color) =>
  createSvg(
    drawEmoji(vehicle, 36, 42, 68),
    drawPhone(12, 16, 1.4),
    drawRect(24, 4, 45, 23, color, 6),
    [...number].map((digit, index) =>
      transformLayers(
        { x: 34 + index * 12, y: 15.5 },
        drawLine(DIGIT_PATHS[digit], COLORS.white, 2.8),
      ),
    ),
  );

const PICTURE_BOARD = [
  drawRect(15, 46, 42, 23, COLORS.white, 3),
  drawEmoji('🍎', 24, 57, 14),
  drawEmoji('🙂', 36, 57, 14),
  drawEmoji('🏠', 48, 57, 14),
];

module.exports = {
  safety_lost: createSvg(
    drawTube('M57 30V68', COLORS.wood, 2),
    drawPath('M48 32H64L69 36.5L64 41H48Z', COLORS.amber),
    drawPath('M66 45H50L45 49.5L50 54H66Z', COLORS.lime),
    drawObserver({ face: 'crying' }),
    drawQuestionMark(57, 14, 1.2),
  ),
  safety_hurt: createSvg(drawInjuredKnee(), drawBandage(57, 15, 1.4, -30)),
  safety_fire: createSvg(
    drawEmoji('🔥', 44, 24, 52),
    drawEmoji('🏠', 38, 46, 66),
    drawEmoji('🔥', 14, 53, 34),
  ),
  safety_dont_touch: createSvg(
    drawObserver({ face: 'shouting', rightArm: '40,60 43,52 open -85' }),
    drawHand({ x: 59, y: 24, angle: 180, scale: 1.4, isFlipped: true }),
    drawProhibitionSign(56, 23, 0.46),
  ),
  safety_too_loud: createSvg(drawCoveredEars('crying')),
  safety_picture_talk: createSvg(
    drawBust({
      x: 30,
      leftArm: '9,54 13,62',
      rightArm: '61,50 58,62 point 195',
      held: PICTURE_BOARD,
    }),
    drawSpeechBubble(60, 14, 0.65),
    drawEmoji('🍎', 60, 14, 14),
  ),
  safety_call_112: createEmergencyCall('112', '🚓', COLORS.navy),
  safety_call_119: createEmergencyCall('119', '🚑', COLORS.darkRed),
};
