/** Parses `'12,30 20,41'` into points. Tokens without a comma are skipped. */
function parsePoints(text) {
  return text
    .split(' ')
    .filter(token => token.includes(','))
    .map(token => {
      const [x, y] = token.split(',').map(Number);
      return { x, y };
    });
}

const formatPolyline = (...points) =>
  `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

/** Direction in degrees, clockwise from the positive x axis. */
const getAngle = (start, end) =>
  (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
const getDistance = (start, end) =>
  Math.hypot(end.x - start.x, end.y - start.y);

function offsetPoint({ x, y }, angle, distance) {
  const radians = (angle * Math.PI) / 180;
  return {
    x: x + Math.cos(radians) * distance,
    y: y + Math.sin(radians) * distance,
  };
}

module.exports = {
  formatPolyline,
  getAngle,
  getDistance,
  offsetPoint,
  parsePoints,
};
