import { createChartShapes, getChartLayout } from '../../../domain/reports';
import { STANDARD_COLORS } from '../../../theme';
import { CHART_LABELS } from '../../../translations/reportText';
import { html } from '../../html';

const FONT_SIZE = 12;

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

function renderShape({ tag, attributes, text }) {
  const markup = Object.entries(attributes).map(
    // prettier-ignore
    ([name, value]) => html` ${toKebabCase(name)}="${value}"`,
  );
  // prettier-ignore
  return html`<${tag}${markup}>${text}</${tag}>`;
}

/** Returns the screen's chart of `series` as inline SVG, with each point's rate written beside it. */
export function renderChart(series, { width, height }) {
  const layout = getChartLayout(series, { width, height, fontSize: FONT_SIZE });
  const shapes = createChartShapes(layout, {
    colors: STANDARD_COLORS,
    labels: CHART_LABELS,
    hasValueLabels: true,
  });
  return html`<svg width="${width}" height="${height}">
    ${shapes.map(renderShape)}
  </svg>`;
}
