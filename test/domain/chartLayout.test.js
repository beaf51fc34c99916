import { findColumnIndex, getChartLayout } from '../../src/domain/reports';

// The plot spans x 26 to 426 and y 28 to 128.
const BOX = { width: 431, height: 164, fontSize: 10 };
const LEVEL_UP = { fromLevel: 1, toLevel: 2 };
const LEVEL_DOWN = { fromLevel: 3, toLevel: 2 };

function createPoint(rate, fields) {
  const total = rate === null ? 0 : 10;
  const chanceRate = rate === null ? null : 0.5;
  return { rate, total, chanceRate, levelChanges: [], ...fields };
}

const createLayout = rates =>
  getChartLayout(
    rates.map(rate => createPoint(rate)),
    BOX,
  );

it('breaks the line at a point with no trials', () => {
  const { segments } = createLayout([0, 0.5, null, 1]);
  expect(segments.map(points => points.map(({ x, y }) => [x, y]))).toEqual([
    [
      [76, 128],
      [176, 78],
    ],
    [[376, 28]],
  ]);
});

it('steps the chance line where the choice count changes', () => {
  const series = [
    createPoint(null),
    createPoint(1),
    createPoint(1, { chanceRate: 0.25 }),
    createPoint(null),
  ];
  const { chanceSteps } = getChartLayout(series, BOX);
  expect(chanceSteps.map(({ y }) => y)).toEqual([78, 78, 103, 103]);
});

it('names the level of a single change, and the directions of several', () => {
  const series = [
    createPoint(1, { levelChanges: [LEVEL_UP] }),
    createPoint(1, { levelChanges: [LEVEL_UP, LEVEL_DOWN] }),
  ];
  expect(getChartLayout(series, BOX).levelMarks).toMatchObject([
    { level: 2 },
    { level: null, hasIncrease: true, hasDecrease: true },
  ]);
});

it.each([
  [0, 0],
  [125, 0],
  [126, 1],
  [431, 3],
])('maps a tap at x %i to point %i', (x, expectedIndex) => {
  expect(findColumnIndex(createLayout([1, 1, 1, 1]), x)).toBe(expectedIndex);
});
