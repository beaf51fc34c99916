/**
 * A Visual is `{aspectRatio, layers}`. Its coordinate system is 100 units high and
 * `100 * aspectRatio` units wide. Every layer has a centre (`x`, `y`), `width` and `height`.
 * Optional on every layer: `rotation` (degrees clockwise), `step` (the cue step that highlights it)
 * and `isHiddenUntilStep`.
 */
import { PALETTE } from './palette';

export const VISUAL_HEIGHT = 100;

function createLayer(
  type,
  { x = 50, y = 50, size = 90, width = size, height = size, ...rest },
) {
  return { type, x, y, width, height, ...rest };
}

/** Options: `isMirrored`, `tint` (silhouette colour), `crop` ({left, top, width, height} in 0-1). */
export function createPictureLayer(pictureId, options = {}) {
  return createLayer('picture', { pictureId, ...options });
}

/** `shape` is a name known to `getShapePath`. Options: `fill`, `stroke`, `strokeWidth`, `isDashed`, `radius`. */
export function createShapeLayer(shape, options = {}) {
  return createLayer('shape', {
    shape,
    fill: 'none',
    strokeWidth: 2,
    radius: 0,
    ...options,
  });
}

/** The layer's `height` is the font size. Options: `fill`. */
export function createTextLayer(text, options = {}) {
  return createLayer('text', { text, fill: PALETTE.ink, ...options });
}

export function createVisual(layers, aspectRatio = 1) {
  return { aspectRatio, layers };
}

/** Returns the layers of `visual`, scaled to the height `size` and centred on `x`, `y`. Other options go to each layer. */
export function embedVisual(visual, { x = 50, y = 50, size, ...overrides }) {
  const scale = size / VISUAL_HEIGHT;
  return visual.layers.map(layer => ({
    ...layer,
    x: x + (layer.x - (VISUAL_HEIGHT * visual.aspectRatio) / 2) * scale,
    y: y + (layer.y - VISUAL_HEIGHT / 2) * scale,
    width: layer.width * scale,
    height: layer.height * scale,
    ...(layer.type === 'shape' && {
      strokeWidth: layer.strokeWidth * scale,
      radius: layer.radius * scale,
    }),
    ...overrides,
  }));
}

export function listPictureIds(visual) {
  return visual.layers
    .filter(layer => layer.type === 'picture')
    .map(layer => layer.pictureId);
}
