const {
  COLORS,
  createSvg,
  drawArrow,
  drawEllipse,
  drawForearm,
  drawHand,
  drawLine,
  drawPath,
  drawRect,
  drawSeatedOnToilet,
  drawToilet,
  drawTrousersAt,
  drawTube,
  drawWalkingChild,
  transformLayers,
} = require('./parts');

const TOILET_ICON = transformLayers(
  { x: 56, y: 57, scale: 0.62, isMirrored: true },
  drawToilet(0, 0),
);

const drawTrousersByToilet = waistY => [
  transformLayers({ x: -11 }, drawTrousersAt(waistY)),
  TOILET_ICON,
];

module.exports = {
  step_toileting_enter: createSvg(
    drawRect(36, 6, 33, 62, COLORS.paleBlue, 1),
    transformLayers(
      { x: 51, y: 50, scale: 0.68, isMirrored: true },
      drawToilet(0, 0),
    ),
    drawWalkingChild(18),
    drawArrow('39,22 60,22'),
  ),
  step_toileting_pants_down: createSvg(
    drawTrousersByToilet(47),
    transformLayers({ x: 58, y: 6, scale: 1.5 }, drawArrow('0,0 0,21')),
  ),
  step_toileting_sit: createSvg(
    transformLayers({ x: 6 }, drawSeatedOnToilet()),
    drawArrow('58,14 58,38'),
  ),
  step_toileting_wipe: createSvg(
    drawSeatedOnToilet({
      head: '27,17',
      leftArm: '27,42 40,39',
      rightArm: '36,34 44,31',
    }),
    drawPath('M50 12H62V26Q62 38 52 44L43 36Q51 32 50 22Z', COLORS.white),
    drawLine('M51 29l9 4', COLORS.darkGray, 1),
    drawRect(48, 4, 18, 16, COLORS.white, 4),
    drawEllipse(65, 12, 4.5, 8, COLORS.paleGray),
    drawEllipse(65, 12, 1.2, 2.6, COLORS.brown),
    drawHand({ x: 43, y: 38, shape: 'fist', scale: 0.9 }),
    drawArrow('66,42 68,56 56,60'),
  ),
  step_toileting_pants_up: createSvg(
    drawTrousersByToilet(25),
    transformLayers({ x: 58, y: 6, scale: 1.5 }, drawArrow('0,21 0,0')),
  ),
  step_toileting_flush: createSvg(
    drawRect(10, 10, 40, 28, COLORS.white, 3),
    drawRect(8, 6, 44, 6, COLORS.paleBlue, 2),
    drawPath('M9 47Q10 60 21 62L19 69H41L39 62Q50 60 51 47Z', COLORS.white),
    drawEllipse(30, 46, 23, 11, COLORS.white),
    drawEllipse(30, 46, 17, 7.4, COLORS.water),
    drawLine('M30 46q4 -1 3 1t-8 0q-3 -4 6 -4.500t10 4.5', COLORS.white, 1.6),
    drawTube('M34 22L44 25', COLORS.amber, 3),
    drawForearm('66,12 56,19 point 150', { scale: 1.5 }),
    drawArrow('62,32 62,50'),
  ),
};
