const {
  COLORS,
  createSvg,
  drawArrow,
  drawBust,
  drawEllipse,
  drawForearm,
  drawLine,
  drawPath,
  drawRect,
  drawShirt,
  drawTrousersAt,
  drawTube,
  drawWithReflection,
  transformLayers,
} = require('./parts');

/** A close-up of the lower leg; `footwear` is drawn over the foot. */
const drawFootCloseUp = (footColor, footwear) => [
  drawPath('M22 16V52Q20 62 29 62H54Q61 61 58 55Q54 51 38 45V16Z', footColor),
  drawRect(19, 3, 22, 15, COLORS.navy),
  footwear,
];

module.exports = {
  step_dressing_undershirt: createSvg(
    drawBust({
      x: 25,
      shirt: COLORS.white,
      leftArm: '7,55 15,63',
      rightArm: '43,55 35,63',
    }),
    drawPath(
      'M53 5H56Q59 11 62 5H65Q65 12 68 14V27H50V14Q53 12 53 5Z',
      COLORS.white,
    ),
    drawPath('M50 32H68L70 44H61L59 40L57 44H48Z', COLORS.paleBlue),
    drawArrow('63,50 62,63 47,63'),
  ),
  step_dressing_shirt: createSvg(
    transformLayers(
      { x: 7.2, y: 14, scale: 0.8 },
      drawBust({
        shirt: COLORS.white,
        leftArm: '11,30 17,6',
        rightArm: '61,30 55,6',
        held: drawShirt(36, 3, 1.35),
      }),
    ),
    drawWithReflection(drawArrow('7,38 7,62')),
  ),
  step_dressing_pants: createSvg(
    drawTrousersAt(33, COLORS.skin),
    drawWithReflection(drawArrow('8,64 8,38')),
  ),
  step_dressing_socks: createSvg(
    drawFootCloseUp(COLORS.skin, [
      drawPath(
        'M19 34H41L40 44Q56 49 60 54Q63 63 54 64H29Q18 63 20 52Z',
        COLORS.yellow,
      ),
      drawPath(
        'M19 34H41L40.5 40H19.400ZM53 49Q64 54 60 61Q58 64 52 64Q49 56 53 49Z',
        COLORS.orange,
      ),
    ]),
    drawForearm('6,20 16,33', { scale: 1.4 }),
    drawForearm('54,19 44,33', { scale: 1.4 }),
    drawArrow('65,46 65,24'),
  ),
  step_dressing_jacket: createSvg(
    drawEllipse(32, 38, 17, 8, COLORS.darkRed),
    drawBust({
      x: 32,
      shirt: COLORS.red,
      leftArm: '16,55 14,65',
      rightArm: '52,58 39,59 pinch',
      held: [
        drawPath('M26 41Q32 46 38 41L32 57Z', COLORS.blue),
        drawPath('M32 57V69M23 62L27 65'),
        drawRect(30.5, 55, 3, 6, COLORS.yellow),
      ],
    }),
    drawTube('M19 49L16 55L15 60', COLORS.red, 6, 'butt'),
    drawTube('M46 50L52 58L45 58.5', COLORS.red, 6, 'butt'),
    drawArrow('65,62 65,38'),
  ),
  step_dressing_shoes: createSvg(
    transformLayers(
      { x: 9, y: -3, scale: 0.92, angle: 6 },
      drawFootCloseUp(COLORS.yellow),
    ),
    drawPath('M18 45Q30 53 40 43Q50 50 62 53Q68 56 67 63H18Z', COLORS.red),
    drawRect(17, 62, 51, 6, COLORS.white, 2.5),
    drawLine('M45 49L41 55M52 52L48 58', COLORS.white, 2.6),
    drawForearm('6,29 16,43', { scale: 1.4 }),
    drawArrow('56,14 56,40'),
  ),
};
