import { toPercent } from './counts';

const createPath = (d, attributes) => ({
  tag: 'path',
  attributes: { d, fill: 'none', ...attributes },
});

const createText = (text, attributes) => ({
  tag: 'text',
  text: String(text),
  attributes: { textAnchor: 'middle', ...attributes },
});

const joinPoints = points => points.map(({ x, y }) => `${x} ${y}`).join('L');

function createAxes(layout, { colors, labels, selectedIndex }) {
  const { plot, fontSize, columnWidth, height } = layout;
  const style = { fontSize, fill: colors.textSecondary };
  const gutterStyle = { ...style, x: 0, textAnchor: 'start' };
  const countY = height - 0.4 * fontSize;
  return [
    ...layout.gridLines.flatMap(({ rate, y }) => [
      createPath(`M${plot.left} ${y}H${plot.right}`, {
        stroke: colors.divider,
        strokeWidth: 0.75,
      }),
      createText(toPercent(rate), { ...gutterStyle, y: y + fontSize / 3 }),
    ]),
    ...layout.points
      .filter(point => point.hasDateLabel)
      .map(({ date, x }) =>
        createText(labels.formatDate(date), {
          ...style,
          x,
          y: plot.bottom + 1.6 * fontSize,
        }),
      ),
    createText(labels.trialCount, { ...gutterStyle, y: countY }),
    ...layout.points.map(({ total, x }, index) =>
      createText(total || '–', {
        x,
        y: countY,
        fontSize: Math.min(fontSize, columnWidth / 2.1),
        fill: index === selectedIndex ? colors.primary : colors.textSecondary,
      }),
    ),
  ];
}

function createSelection(layout, { colors, selectedIndex }) {
  const { points, columnWidth, plot } = layout;
  if (selectedIndex === undefined) return [];
  const width = Math.min(columnWidth, 32);
  const attributes = {
    x: points[selectedIndex].x - width / 2,
    y: plot.top - 7,
    width,
    height: plot.bottom - plot.top + 7,
    rx: 7,
    fill: colors.control,
  };
  return [{ tag: 'rect', attributes }];
}

function createChanceLine({ chanceSteps, plot }, { colors }) {
  if (chanceSteps.length === 0) return [];
  const steps = chanceSteps.map(({ x, y }) => `H${x}V${y}`).join('');
  return [
    createPath(`M${plot.left} ${chanceSteps[0].y}${steps}H${plot.right}`, {
      stroke: colors.outline,
      strokeWidth: 1.5,
      strokeDasharray: '4 4',
    }),
  ];
}

function createRateLine({ segments, plot }, { colors }) {
  return segments.flatMap(segment => [
    createPath(
      `M${segment[0].x} ${plot.bottom}L${joinPoints(segment)}V${plot.bottom}Z`,
      { fill: colors.primaryFill, fillOpacity: 0.12 },
    ),
    createPath(`M${joinPoints(segment)}`, {
      stroke: colors.primaryFill,
      strokeWidth: 2.5,
      strokeLinejoin: 'round',
    }),
  ]);
}

function createPoints({ points }, { colors, selectedIndex }) {
  return points.flatMap(({ x, y }, index) => {
    const isSelected = index === selectedIndex;
    const attributes = {
      cx: x,
      cy: y,
      r: isSelected ? 5.5 : 4,
      fill: isSelected ? colors.primaryFill : colors.card,
      stroke: colors.primaryFill,
      strokeWidth: 2.25,
    };
    return y === null ? [] : [{ tag: 'circle', attributes }];
  });
}

/** Each label has a backing box, which hides the lines that cross it. */
function createValueLabels(
  { segments, fontSize, plot, columnWidth },
  { colors, hasValueLabels },
) {
  if (!hasValueLabels) return [];
  const size = Math.min(fontSize, columnWidth / 2.4);
  const box = {
    width: 2.4 * size,
    height: 1.2 * size,
    rx: 3,
    fill: colors.card,
  };
  return segments.flat().flatMap(({ rate, x, y }) => {
    const top = y - plot.top < box.height ? y + 7 : y - 7 - box.height;
    return [
      { tag: 'rect', attributes: { ...box, x: x - box.width / 2, y: top } },
      createText(`${toPercent(rate)}%`, {
        x,
        y: top + 0.95 * size,
        fontSize: size,
        fill: colors.primary,
      }),
    ];
  });
}

function getArrowsPath({ left, width, height, hasIncrease, hasDecrease }) {
  const x = left + width / 2;
  const offset = hasIncrease && hasDecrease ? -1 : 2;
  const upArrow = `M${x - 4} ${height / 2 + offset}h8l-4 -5.5Z`;
  const downArrow = `M${x - 4} ${height / 2 - offset}h8l-4 5.5Z`;
  return `${hasIncrease ? upArrow : ''}${hasDecrease ? downArrow : ''}`;
}

function createLevelMarks({ levelMarks, plot }, { colors, labels }) {
  return levelMarks.flatMap(mark => {
    const { x, left, width, height, level } = mark;
    const fill = colors.violet;
    return [
      createPath(`M${x} ${height}V${plot.bottom}`, {
        stroke: fill,
        strokeOpacity: level === null ? 0.25 : 0.8,
      }),
      {
        tag: 'rect',
        attributes: { x: left, y: 0, width, height, rx: height / 2, fill },
      },
      level === null
        ? createPath(getArrowsPath(mark), { fill: colors.onPrimary })
        : createText(labels.formatLevel(level), {
            x: left + width / 2,
            y: height / 2 + 4,
            fontSize: 11,
            fill: colors.onPrimary,
          }),
    ];
  });
}

const LAYERS = [
  createSelection,
  createAxes,
  createLevelMarks,
  createChanceLine,
  createRateLine,
  createPoints,
  createValueLabels,
];

/**
 * Returns the SVG elements of `layout` as `{tag, attributes, text?}`, back to front, for the
 * screen and the printed page. `options` is `{colors, labels, selectedIndex?, hasValueLabels?}`.
 */
export function createChartShapes(layout, options) {
  return LAYERS.flatMap(createLayer => createLayer(layout, options));
}
