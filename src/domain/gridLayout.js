const countCells = (length, minLength, gap) =>
  Math.max(1, Math.floor((length + gap) / (minLength + gap)));

const getCellLength = (length, cellCount, gap) =>
  Math.floor((length - gap * (cellCount - 1)) / cellCount);

/**
 * Lays out `itemCount` cells on fixed pages of `width` by `height`. Items that
 * fit one page get the column count with the largest cells and fewest gaps.
 * Otherwise `pagerHeight` is kept free for the page buttons.
 */
export function getGridLayout({
  itemCount,
  width,
  height,
  gap,
  pagerHeight,
  minCellWidth,
  minCellHeight,
  maxCellWidth = Infinity,
  maxCellHeight = Infinity,
  maxHeightRatio = Infinity,
  maxColumnCount = Infinity,
}) {
  function createLayout(columnCount, rowCount, gridHeight) {
    const cellWidth = Math.min(
      getCellLength(width, columnCount, gap),
      maxCellWidth,
    );
    const cellHeight = Math.min(
      getCellLength(gridHeight, rowCount, gap),
      Math.max(minCellHeight, Math.floor(cellWidth * maxHeightRatio)),
      maxCellHeight,
    );
    const pageSize = columnCount * rowCount;
    const pageCount = Math.max(1, Math.ceil(itemCount / pageSize));
    return { columnCount, cellWidth, cellHeight, pageSize, pageCount };
  }

  const columnLimit = Math.min(
    countCells(width, minCellWidth, gap),
    maxColumnCount,
  );
  const rowLimit = countCells(height, minCellHeight, gap);
  if (itemCount > columnLimit * rowLimit) {
    const gridHeight = height - pagerHeight - gap;
    const rowCount = countCells(gridHeight, minCellHeight, gap);
    return createLayout(columnLimit, rowCount, gridHeight);
  }

  const getScore = ({ cellWidth, cellHeight, pageSize }) =>
    Math.min(cellWidth / minCellWidth, cellHeight / minCellHeight) *
    (itemCount / pageSize) ** 2;
  let best = null;
  for (let columnCount = columnLimit; columnCount >= 1; columnCount -= 1) {
    const rowCount = Math.max(1, Math.ceil(itemCount / columnCount));
    const layout = createLayout(columnCount, rowCount, height);
    if (rowCount <= rowLimit && (!best || getScore(layout) > getScore(best))) {
      best = layout;
    }
  }
  return best;
}
