const fs = require('node:fs');
const { COLORS } = require('./colors');

const LINE_WIDTH = 1.7;
const OUTLINE_WIDTH = 1.5;

const joinLayers = layers => layers.flat(Infinity).filter(Boolean).join('');

/** Wraps layers, back to front, in a 72 x 72 SVG document. Arrays are flattened. */
function createSvg(...layers) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72"><g fill="none" stroke="${COLORS.ink}" stroke-width="${LINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">${joinLayers(layers)}</g></svg>`;
}

/** Moves the layers' origin to `x`, `y`. Outlines scale less than shapes so that they stay legible. */
function transformLayers(
  { x = 0, y = 0, scale = 1, angle = 0, isMirrored = false },
  ...layers
) {
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})" stroke-width="${LINE_WIDTH / scale ** 0.6}">${joinLayers(layers)}</g>`;
}

const mirrorLayers = (...layers) =>
  transformLayers({ x: 72, isMirrored: true }, layers);
const fadeLayers = (...layers) => `<g opacity="0.35">${joinLayers(layers)}</g>`;
const removeOutline = (...layers) =>
  `<g stroke="none">${joinLayers(layers)}</g>`;

const drawPath = (pathData, fill = 'none') =>
  `<path d="${pathData}" fill="${fill}"/>`;
const drawEllipse = (x, y, radiusX, radiusY, fill = 'none') =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
const drawCircle = (x, y, radius, fill) =>
  drawEllipse(x, y, radius, radius, fill);
const drawDot = (x, y, radius, fill = COLORS.ink) =>
  removeOutline(drawCircle(x, y, radius, fill));
const drawRect = (x, y, width, height, fill = 'none', radius = 1.5) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawLine = (pathData, color = COLORS.ink, width = 1.4, cap = 'round') =>
  `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${cap}"/>`;

/** A thick stroke with an outline. */
const drawTube = (pathData, color, width, cap) =>
  drawLine(pathData, COLORS.ink, width + 2 * OUTLINE_WIDTH, cap) +
  drawLine(pathData, color, width, cap);

/** Embeds the OpenMoji picture of `emoji`, centred on `x`, `y`, in a square of side `size`. */
function drawEmoji(emoji, x, y, size, angle = 0) {
  const hexCode = [...emoji.replace(/\uFE0F$/, '')]
    .map(character => character.codePointAt(0).toString(16).toUpperCase())
    .join('-');
  const scale = size / 72;
  const content = fs
    .readFileSync(require.resolve(`openmoji/color/svg/${hexCode}.svg`), 'utf8')
    .replace(/<\/?svg[^>]*>| id="[^"]*"/g, '')
    .replace(
      /stroke-width="([\d.]+)"/g,
      (_, width) => `stroke-width="${(width * 0.85) / scale ** 0.7}"`,
    );
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-36 -36)" fill="${COLORS.ink}" stroke="none">${content}</g>`;
}

/** Returns a function `(x, y, scale, angle)` that draws the layers with their origin at that point. */
const createProp =
  (...layers) =>
  (x, y, scale = 1, angle = 0) =>
    transformLayers({ x, y, scale, angle }, layers);

module.exports = {
  createProp,
  createSvg,
  drawCircle,
  drawDot,
  drawEllipse,
  drawEmoji,
  drawLine,
  drawPath,
  drawRect,
  drawTube,
  fadeLayers,
  mirrorLayers,
  removeOutline,
  transformLayers,
};
