/** OpenMoji's palette, so that drawn objects sit well beside its pictures. */
const COLORS = {
  white: '#FFF',
  lightGray: '#D0CFCE',
  gray: '#9B9B9A',
  charcoal: '#3F3F3F',
  black: '#000',
  red: '#EA5A47',
  darkRed: '#D22F27',
  orange: '#F4932F',
  yellow: '#FCEA2B',
  gold: '#F1B31C',
  lightGreen: '#B1CC33',
  green: '#5C9E31',
  darkGreen: '#24452A',
  lightBlue: '#92D3F5',
  blue: '#61B2E4',
  pink: '#FFA7C0',
  purple: '#B399C8',
  cream: '#FADCBC',
  tan: '#DEBB90',
  brown: '#A57939',
  darkBrown: '#6A462F',
};

/** Wraps `shapes` (strings or arrays of strings) in a 72 x 72 picture with a black outline. */
function createObjectDrawing(...shapes) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" stroke="#000" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes.flat().join('')}</svg>`;
}

function drawPath(path, fill) {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawRect(x, y, width, height, fill, radius = 1) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

function drawCircle(x, y, radius, fill) {
  return drawEllipse(x, y, radius, radius, fill);
}

function drawLine(path, color = COLORS.black, width = 2) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** A thick coloured line with an outline. */
function drawTube(path, color, width) {
  return drawLine(path, COLORS.black, width + 4) + drawLine(path, color, width);
}

/** Scales and rotates `shapes` around the origin, then moves them to (`x`, `y`). */
function transformShapes({ x = 0, y = 0, scale = 1, rotation = 0 }, ...shapes) {
  const strokeWidth = 2 / Math.sqrt(scale);
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})" stroke-width="${strokeWidth}">${shapes.flat().join('')}</g>`;
}

module.exports = {
  COLORS,
  createObjectDrawing,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  transformShapes,
};
