import { createShapeLayer, VISUAL_HEIGHT } from './layers';
import { PALETTE } from './palette';

const HIGHLIGHT_STROKE_WIDTH = 3.5;
const BASELINE_OFFSET = 0.35;

/** Outlines in a 100 x 100 box. Every number pair is an absolute x,y coordinate. */
const OUTLINES = {
  triangle: 'M50,4 L100,92 L0,92 Z',
  diamond: 'M50,0 L88,50 L50,100 L12,50 Z',
  star: 'M50,2 L63,35 L100,38 L72,61 L81,97 L50,77 L19,97 L28,61 L0,38 L37,35 Z',
  cross:
    'M34,0 L66,0 L66,34 L100,34 L100,66 L66,66 L66,100 L34,100 L34,66 L0,66 L0,34 L34,34 Z',
  arrow: 'M0,35 L55,35 L55,10 L100,50 L55,90 L55,65 L0,65 Z',
  hexagon: 'M25,7 L75,7 L100,50 L75,93 L25,93 L0,50 Z',
  heart:
    'M50,95 C20,72 0,54 0,32 C0,2 40,-4 50,25 C60,-4 100,2 100,32 C100,54 80,72 50,95 Z',
  crescent: 'M68,2 C32,-4 6,22 6,52 C6,96 68,118 96,72 C50,84 24,34 68,2 Z',
  semicircle: 'M0,75 C0,47 22,25 50,25 C78,25 100,47 100,75 Z',
  circle:
    'M50,0 C77.6,0 100,22.4 100,50 C100,77.6 77.6,100 50,100 C22.4,100 0,77.6 0,50 C0,22.4 22.4,0 50,0 Z',
};

function roundCoordinate(value) {
  return Math.round(value * 100) / 100;
}

/** Returns the unrotated box of `layer`, multiplied by `scale`. */
export function getLayerFrame({ x, y, width, height }, scale = 1) {
  return {
    left: (x - width / 2) * scale,
    top: (y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  };
}

/** Returns the box of the whole picture relative to the layer's frame, which clips it to `layer.crop`. */
export function getUncroppedFrame(layer, scale = 1) {
  const crop = layer.crop ?? { left: 0, top: 0, width: 1, height: 1 };
  const width = (layer.width * scale) / crop.width;
  const height = (layer.height * scale) / crop.height;
  return { left: -crop.left * width, top: -crop.top * height, width, height };
}

/** Returns the y coordinate of the baseline that centres a text layer vertically. */
export function getTextBaseline({ y, height }) {
  return y + height * BASELINE_OFFSET;
}

function getRectanglePath({ left, top, width, height }, radius) {
  const right = left + width;
  const bottom = top + height;
  const arc = `A${radius},${radius} 0 0 1`;
  return (
    `M${left + radius},${top} H${right - radius} ${arc} ${right},${top + radius} ` +
    `V${bottom - radius} ${arc} ${right - radius},${bottom} H${left + radius} ` +
    `${arc} ${left},${bottom - radius} V${top + radius} ${arc} ${left + radius},${top} Z`
  );
}

/** Returns the SVG path data of an unrotated shape layer. Shapes: `rectangle` and the keys of OUTLINES. */
export function getShapePath(layer) {
  const frame = getLayerFrame(layer);
  if (layer.shape === 'rectangle') {
    return getRectanglePath(frame, layer.radius);
  }
  return OUTLINES[layer.shape].replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x, y) =>
    [frame.left + (x * frame.width) / 100, frame.top + (y * frame.height) / 100]
      .map(roundCoordinate)
      .join(','),
  );
}

function createHighlightLayer(layers, aspectRatio) {
  const frames = layers.map(layer => getLayerFrame(layer));
  const margin = HIGHLIGHT_STROKE_WIDTH;
  const inset = HIGHLIGHT_STROKE_WIDTH / 2;
  const left = Math.max(
    inset,
    Math.min(...frames.map(frame => frame.left)) - margin,
  );
  const top = Math.max(
    inset,
    Math.min(...frames.map(frame => frame.top)) - margin,
  );
  const right = Math.min(
    VISUAL_HEIGHT * aspectRatio - inset,
    Math.max(...frames.map(frame => frame.left + frame.width)) + margin,
  );
  const bottom = Math.min(
    VISUAL_HEIGHT - inset,
    Math.max(...frames.map(frame => frame.top + frame.height)) + margin,
  );
  return createShapeLayer('rectangle', {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    radius: 10,
    stroke: PALETTE.highlight,
    strokeWidth: HIGHLIGHT_STROKE_WIDTH,
  });
}

/**
 * Returns the layers to draw while the cue with `activeStep` plays, including a ring around that step.
 * `activeStep` is -1 before the first step. With null, every layer is drawn and none is highlighted.
 */
export function listVisibleLayers(visual, activeStep = null) {
  if (activeStep === null) {
    return visual.layers;
  }
  const layers = visual.layers.filter(
    layer => !layer.isHiddenUntilStep || layer.step <= activeStep,
  );
  const activeLayers = layers.filter(layer => layer.step === activeStep);
  return activeLayers.length === 0
    ? layers
    : [...layers, createHighlightLayer(activeLayers, visual.aspectRatio)];
}
