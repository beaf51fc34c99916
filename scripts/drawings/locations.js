const {
  COLORS,
  createSvg,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  transformLayers,
} = require('./parts');

const CHARCOAL = '#3F3F3F';
const TABLE = [
  drawRect(12, 4, 5, 26, COLORS.brown),
  drawRect(55, 4, 5, 26, COLORS.brown),
  drawRect(7, 0, 58, 6, COLORS.wood),
];

function drawBall(x, y) {
  return (
    drawCircle(x, y, 10, COLORS.red) +
    drawLine(`M${x - 5} ${y - 2}q1-4 5-4`, COLORS.white)
  );
}

function drawBox(x, y) {
  return transformLayers(
    { x, y },
    drawPath('M0 0l8-8h28l-8 8z', COLORS.skin),
    drawPath('M28 0l8-8v26l-8 8z', COLORS.brown),
    drawRect(0, 0, 28, 26, COLORS.wood, 0),
  );
}

module.exports = {
  location_above: createSvg(
    transformLayers({ y: 34 }, TABLE),
    drawBall(36, 23),
  ),
  location_below: createSvg(
    transformLayers({ y: 24 }, TABLE),
    drawBall(36, 45),
  ),
  location_front: createSvg(drawBox(20, 24), drawBall(29, 52)),
  location_behind: createSvg(drawBall(49, 23), drawBox(16, 33)),
  location_beside: createSvg(drawBox(5, 29), drawBall(57, 44)),
  location_inside: createSvg(
    drawPath('M12 34l8-12h32l8 12z', COLORS.brown),
    drawPath('M12 34 4 24l9-9 7 7zM60 34l8-10-9-9-7 7z', COLORS.skin),
    drawBall(36, 31),
    drawRect(12, 34, 48, 27, COLORS.wood, 0),
  ),
  location_outside: createSvg(
    drawRect(6, 32, 28, 28, COLORS.white),
    drawPath('M2 33l18-18 18 18z', COLORS.gray),
    drawRect(14, 42, 12, 18, CHARCOAL),
    drawLine('M28 51h14M37 46l5 5-5 5', COLORS.blue, 3),
    drawBall(58, 50),
    drawCircle(58, 15, 6, COLORS.yellow),
  ),
};
