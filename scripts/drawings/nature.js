const {
  COLORS,
  createSvg,
  drawCircle,
  drawLine,
  drawPath,
  drawTube,
} = require('./parts');

module.exports = {
  wind: createSvg(
    drawTube('M6 28h34q10 0 10-9t-13-6', COLORS.sky, 3),
    drawTube('M10 40h46q10 0 10-8', COLORS.sky, 3),
    drawTube('M6 51h26q10 0 10 8t-11 4', COLORS.sky, 3),
    drawPath('M51 58q2-11 15-9-2 12-15 9z', COLORS.lime),
  ),
  chameleon: createSvg(
    drawTube('M22 49h45', COLORS.brown, 2),
    drawTube('M20 36Q6 42 8 55t15 5q2-8-6-7', COLORS.green, 4),
    drawTube('M28 38l-2 10M42 38l3 10', COLORS.green, 3),
    drawPath(
      'M17 38q8-26 31-14l3-9q15 6 16 19-10 6-19 3-14 7-31 1z',
      COLORS.green,
    ),
    drawLine('M27 27v10M34 24v13M41 25v11', COLORS.lime, 3),
    drawCircle(56, 27, 4, COLORS.yellow),
    drawLine('M56 27h0M57 34h9', COLORS.ink, 2),
  ),
};
