const MARK_RADIUS = 9;
const MARK_LABEL_WIDTH = 46;
const DATE_LABEL_EMS = 3.6;

/** Splits `points` into runs of adjacent points with trials, so that no line crosses a gap. */
function splitAtGaps(points) {
  const segments = [[]];
  for (const point of points) {
    if (point.y === null) segments.push([]);
    else segments[segments.length - 1].push(point);
  }
  return segments.filter(segment => segment.length > 0);
}

/** The chance line continues across gaps at its last known rate. */
function listChanceRates(series) {
  let rate = series.find(point => point.total > 0)?.chanceRate;
  if (!rate) return [];
  return series.map(point => {
    rate = point.chanceRate ?? rate;
    return rate;
  });
}

/** A mark names its level if it stands for one change and has room; otherwise it shows directions. */
function listLevelMarks(points, plot) {
  const markedPoints = points.filter(point => point.levelChanges.length > 0);
  return markedPoints.map(({ x, levelChanges }) => {
    const hasRoom = markedPoints.every(
      other => other.x === x || Math.abs(other.x - x) >= MARK_LABEL_WIDTH,
    );
    const hasLabel = hasRoom && levelChanges.length === 1;
    const width = hasLabel ? MARK_LABEL_WIDTH : 2 * MARK_RADIUS;
    return {
      x,
      left: Math.min(x - width / 2, plot.right - width),
      width,
      height: 2 * MARK_RADIUS,
      level: hasLabel ? levelChanges[0].toLevel : null,
      hasIncrease: levelChanges.some(each => each.toLevel > each.fromLevel),
      hasDecrease: levelChanges.some(each => each.toLevel < each.fromLevel),
    };
  });
}

/** Positions `series` in a box of `width` x `height`. Each point owns one column of the plot. */
export function getChartLayout(series, { width, height, fontSize }) {
  const plot = {
    left: 2.6 * fontSize,
    right: width - fontSize / 2,
    top: 2 * MARK_RADIUS + 10,
    bottom: height - 3.6 * fontSize,
  };
  const columnWidth = (plot.right - plot.left) / series.length;
  const getY = rate => plot.bottom - rate * (plot.bottom - plot.top);
  const dateStep = Math.ceil((DATE_LABEL_EMS * fontSize) / columnWidth);
  const points = series.map((point, index) => ({
    ...point,
    x: plot.left + (index + 0.5) * columnWidth,
    y: point.rate === null ? null : getY(point.rate),
    hasDateLabel: (series.length - 1 - index) % dateStep === 0,
  }));
  return {
    height,
    fontSize,
    plot,
    columnWidth,
    points,
    segments: splitAtGaps(points),
    gridLines: [0, 0.5, 1].map(rate => ({ rate, y: getY(rate) })),
    chanceSteps: listChanceRates(series).map((rate, index) => ({
      x: plot.left + index * columnWidth,
      y: getY(rate),
    })),
    levelMarks: listLevelMarks(points, plot),
  };
}

/** Returns the index of the point whose column is nearest to `x`. */
export function findColumnIndex({ plot, columnWidth, points }, x) {
  const index = Math.floor((x - plot.left) / columnWidth);
  return Math.max(0, Math.min(points.length - 1, index));
}
