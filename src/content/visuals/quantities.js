import {
  createShapeLayer,
  createTextLayer,
  createVisual,
  embedVisual,
} from './layers';
import { createCardVisual, createGridVisual } from './layouts';
import { PALETTE } from './palette';

const TEN_FRAME_COLUMNS = 5;

/** Indexes in a 3 x 3 grid, per count from 1. */
const DICE_CELLS = [[4], [2, 6], [2, 4, 6], [0, 2, 6, 8], [0, 2, 4, 6, 8]];

export const DOT_VISUAL = createVisual([
  createShapeLayer('circle', { size: 80, fill: PALETTE.dot }),
]);

/** Returns the integers from `min` to `max`, inclusive. */
export function listRange(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function embedAtPoints(unit, points, size) {
  return points.flatMap((point, step) =>
    embedVisual(unit, { ...point, size, step }),
  );
}

/** `count` copies of the square visual `unit` in rows of five, for a sample. Copy `index` has that step. */
export function createCountingRowsVisual(unit, count, options) {
  return createGridVisual(
    Array(count).fill(unit),
    Math.min(count, TEN_FRAME_COLUMNS),
    options,
  );
}

/** Up to nine copies of `unit` in a square. `size` does not depend on `count`, so area grows with number. */
export function createClusterVisual(unit, count, size = 31) {
  const columnCount = count === 4 ? 2 : Math.min(count, 3);
  const rowCount = Math.ceil(count / columnCount);
  const grid = createGridVisual(Array(count).fill(unit), columnCount);
  return createVisual(embedVisual(grid, { size: size * rowCount * 1.06 }));
}

/** One to five copies of `unit`, arranged like the pips of a die. */
export function createDiceVisual(unit, count) {
  const points = DICE_CELLS[count - 1].map(cell => ({
    x: 22 + (cell % 3) * 28,
    y: 22 + Math.floor(cell / 3) * 28,
  }));
  return createVisual([
    ...createCardVisual(createVisual([])).layers,
    ...embedAtPoints(unit, points, 32),
  ]);
}

/** A frame of two rows of five cells, with `unit` in the first `count` of them. */
export function createTenFrameVisual(unit, count) {
  const cellSize = 48;
  const points = listRange(0, 9).map(cell => ({
    x: 26 + (cell % TEN_FRAME_COLUMNS) * cellSize,
    y: 26 + Math.floor(cell / TEN_FRAME_COLUMNS) * cellSize,
  }));
  const cells = points.map(point =>
    createShapeLayer('rectangle', {
      ...point,
      size: cellSize,
      stroke: PALETTE.border,
      strokeWidth: 3,
    }),
  );
  return createVisual(
    [...cells, ...embedAtPoints(unit, points.slice(0, count), 42)],
    2.44,
  );
}

/** Up to 18 copies of `unit` at random, non-overlapping points, with steps from left to right. */
export function createScatterVisual(unit, count, random) {
  const jitter = () => random.nextInteger(-2, 2);
  const points = random
    .pickMany(listRange(0, 17), count)
    .sort((first, second) => first - second)
    .map(cell => ({
      x: 19 + Math.floor(cell / 3) * 37 + (cell % 3 === 1 ? 14 : 0) + jitter(),
      y: 17 + (cell % 3) * 33 + jitter(),
    }));
  return createVisual(embedAtPoints(unit, points, 30), 2.4);
}

export function createNumeralVisual(value) {
  return createVisual([createTextLayer(String(value), { size: 72 })]);
}

/** A numeral above as many dots. */
export function createDottedNumeralVisual(value) {
  const rowCount = Math.ceil(value / TEN_FRAME_COLUMNS);
  return createVisual([
    createTextLayer(String(value), { y: 30, size: 58 }),
    ...embedVisual(createCountingRowsVisual(DOT_VISUAL, value), {
      y: 78,
      size: 19 * rowCount,
    }),
  ]);
}
