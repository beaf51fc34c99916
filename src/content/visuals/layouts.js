import {
  createPictureLayer,
  createShapeLayer,
  createTextLayer,
  createVisual,
  embedVisual,
  VISUAL_HEIGHT,
} from './layers';
import { PALETTE } from './palette';

const MAX_STRIP_COLUMNS = 4;

export function createPictureVisual(pictureId, options) {
  return createVisual([
    createPictureLayer(pictureId, { size: 96, ...options }),
  ]);
}

export function createShapeVisual(shape, options) {
  return createVisual([
    createShapeLayer(shape, { size: 80, stroke: PALETTE.outline, ...options }),
  ]);
}

/** Lays out square `cells` in centred rows. Cell `index` gets `step: index`. `options` go to each layer. */
export function createGridVisual(cells, columnCount, options) {
  const cellSize = VISUAL_HEIGHT / Math.ceil(cells.length / columnCount);
  const layers = cells.flatMap((cell, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, cells.length - row * columnCount);
    return embedVisual(cell, {
      x:
        ((columnCount - rowLength) / 2 + (index % columnCount) + 0.5) *
        cellSize,
      y: (row + 0.5) * cellSize,
      size: cellSize * 0.92,
      step: index,
      ...options,
    });
  });
  return createVisual(layers, (columnCount * cellSize) / VISUAL_HEIGHT);
}

export function createRowVisual(cells, options) {
  return createGridVisual(cells, cells.length, options);
}

/** Puts `cell` on a bordered card. A null `cell` gives the dashed blank of a sequence. */
export function createCardVisual(cell) {
  const card = { size: 98, radius: 14, strokeWidth: 3 };
  if (cell === null) {
    return createVisual([
      createShapeLayer('rectangle', {
        ...card,
        fill: PALETTE.blank,
        stroke: PALETTE.ink,
        isDashed: true,
      }),
      createTextLayer('?', { size: 56 }),
    ]);
  }
  return createVisual([
    createShapeLayer('rectangle', {
      ...card,
      fill: PALETTE.paper,
      stroke: PALETTE.border,
    }),
    ...embedVisual(cell, { size: 88 }),
  ]);
}

/** A strip of cards in reading order, with null for the blank. It wraps after `maxColumnCount` cells. */
export function createStripVisual(cells, maxColumnCount = MAX_STRIP_COLUMNS) {
  const rowCount = Math.ceil(cells.length / maxColumnCount);
  return createGridVisual(
    cells.map(createCardVisual),
    Math.ceil(cells.length / rowCount),
  );
}

/** A main picture with a smaller one at its upper right: covers, and an actor with an object. */
export function createPairVisual(mainPictureId, accentPictureId) {
  return createVisual([
    createPictureLayer(mainPictureId, { x: 39, y: 59, size: 74 }),
    createPictureLayer(accentPictureId, { x: 77, y: 25, size: 44 }),
  ]);
}

/** Two square visuals of equal size on a diagonal, which fills a square cover better than a row. */
export function createDiagonalVisual(first, second) {
  return createVisual([
    ...embedVisual(first, { x: 29, y: 31, size: 60 }),
    ...embedVisual(second, { x: 71, y: 69, size: 60 }),
  ]);
}

/** Enlarges the middle band of the square `visual` to `aspectRatio`, for content that is wide and low. */
export function createBandVisual(visual, aspectRatio) {
  const size = VISUAL_HEIGHT * aspectRatio;
  return createVisual(embedVisual(visual, { x: size / 2, size }), aspectRatio);
}
