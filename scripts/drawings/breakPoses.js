const {
  COLORS,
  createSvg,
  drawArrow,
  drawBust,
  drawEmoji,
  drawFigure,
  drawHand,
  drawHeart,
  drawRays,
  drawSelfHug,
  drawSparkle,
  drawWithReflection,
  scaleFigure,
} = require('./parts');

const HANDS_ON_BELLY = {
  leftArm: '8,55 18,62 flat',
  rightArm: '44,55 34,62 flat',
};

module.exports = {
  break_stretch_up: createSvg(
    scaleFigure(
      36,
      0.92,
      drawFigure({
        face: 'content',
        leftArm: '20,22 22,6 open',
        rightArm: '52,22 50,6 open',
      }),
    ),
    drawWithReflection(drawArrow('9,42 9,12')),
  ),
  break_stretch_side: createSvg(
    drawFigure({
      face: 'content',
      head: '41,21',
      hip: '31,47',
      leftArm: '24,19 34,7 flat',
      rightArm: '49,44 41,48',
      leftLeg: '25,56 22,65',
      rightLeg: '37,56 40,65',
    }),
    drawArrow('50,5 66,8 66,28'),
  ),
  break_squeeze: createSvg(
    drawBust({
      face: 'straining',
      leftArm: '16,60 14,48',
      rightArm: '56,60 58,48',
    }),
    drawWithReflection(
      drawHand({ x: 13, y: 45, angle: -90, shape: 'fist', scale: 1.8 }),
      drawRays(13, 43, 10, [-140, -100]),
    ),
  ),
  break_release: createSvg(
    drawBust({ face: 'calm', leftArm: '16,60 14,51', rightArm: '56,60 58,51' }),
    drawWithReflection(
      drawHand({ x: 13, y: 48, angle: -98, scale: 1.6 }),
      drawSparkle(9, 24, 0.8),
    ),
  ),
  break_hug_self: createSvg(
    drawSelfHug({ face: 'content', tilt: 8 }),
    drawWithReflection(drawHeart(9, 32, 0.8)),
  ),
  break_breathe_in: createSvg(
    drawBust({ x: 26, turn: 1, face: 'calm', ...HANDS_ON_BELLY }),
    drawArrow('68,20 54,28 35,28', COLORS.water),
    drawArrow('68,40 56,34 45,35', COLORS.water),
    drawEmoji('🌻', 60, 57, 26),
  ),
  break_breathe_out: createSvg(
    drawBust({ x: 26, turn: 1, face: 'blowing', ...HANDS_ON_BELLY }),
    drawArrow('36,32 54,32 68,22', COLORS.water),
    drawArrow('36,36 54,36 68,46', COLORS.water),
  ),
  break_shoulders: createSvg(
    drawBust({
      face: 'content',
      leftArm: '11,54 21,43',
      rightArm: '61,54 51,43',
    }),
    drawWithReflection(drawArrow('8,42 0,26 14,22')),
  ),
};
