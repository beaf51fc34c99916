import { getGridLayout } from '../../domain/gridLayout';
import { STANDARD_COLORS as COLORS } from '../../theme';
import { i18n } from '../../translations';
import { css, html } from '../html';
import { BODY_SIZE } from '../page';
import { renderPicture } from '../pictures';
import { renderFittedText } from '../text';

const GAP = 8;
const BORDER_WIDTH = 2;
const LABEL_HEIGHT_RATIO = 0.24;
const ESSENTIAL_ROW_HEIGHT = 112;
const ESSENTIAL_ROW_MARGIN = 20;

const createStyles = isHighContrast => css`
  .tiles {
    display: grid;
    justify-content: center;
    gap: ${GAP}px;
  }
  .tiles + .tiles {
    margin-top: ${ESSENTIAL_ROW_MARGIN}px;
  }
  .tile {
    display: flex;
    flex-direction: column;
    border: ${BORDER_WIDTH}px solid
      ${isHighContrast ? COLORS.text : COLORS.outline};
    border-radius: 14px;
    overflow: hidden;
  }
  .tile > * {
    display: flex;
    align-items: center;
    justify-content: center;
    text-align: center;
  }
  .tile-picture {
    flex: 1;
  }
`;

const getCellLength = (length, cellCount) =>
  Math.floor((length + GAP) / cellCount) - GAP;

/** Without `columnCount`, the grid takes the one that gives the largest cells. */
function getBoardLayout({ tiles, columnCount }, height) {
  const { width } = BODY_SIZE;
  if (!columnCount) {
    return getGridLayout({
      itemCount: tiles.length,
      width,
      height,
      gap: GAP,
      pagerHeight: 0,
      minCellWidth: 20,
      minCellHeight: 20,
      maxHeightRatio: 1.25,
    });
  }
  return {
    columnCount,
    cellWidth: getCellLength(width, columnCount),
    cellHeight: getCellLength(height, Math.ceil(tiles.length / columnCount)),
  };
}

function renderTile(tile, { cellWidth, cellHeight }, settings) {
  if (tile.isHidden) return html`<div></div>`;
  const width = cellWidth - 2 * BORDER_WIDTH;
  const height = cellHeight - 2 * BORDER_WIDTH;
  const labelHeight = Math.round(height * LABEL_HEIGHT_RATIO);
  const fill = settings.highContrast ? COLORS.card : COLORS.tints[tile.tint];
  const picture = renderPicture({
    imageRef: tile.imageRef,
    imageStyle: settings.imageStyle,
    size: Math.round(Math.min(width, height - labelHeight) * 0.9),
  });
  const label = renderFittedText(tile.label, {
    fontSize: Math.round(
      labelHeight * Math.min(0.8, (0.6 * settings.textScale) / 100),
    ),
    width: width - 4,
    height: labelHeight,
  });
  return html`<div class="tile">
    <div class="tile-picture">${picture}</div>
    <b style="height:${labelHeight}px;background:${fill}">${label}</b>
  </div>`;
}

function renderGrid(grid, height, settings) {
  const layout = getBoardLayout(grid, height);
  const style = `grid-template-columns:repeat(${layout.columnCount},${layout.cellWidth}px);grid-auto-rows:${layout.cellHeight}px`;
  return html`<div class="tiles" style="${style}">
    ${grid.tiles.map(tile => renderTile(tile, layout, settings))}
  </div>`;
}

/**
 * Returns the page of a communication board. A hidden entry of `tiles` leaves its cell empty.
 * `essentialTiles` form one row above the rest. `settings` are the student's.
 */
export function createBoardPage({
  title,
  pictureId,
  tiles,
  columnCount,
  essentialTiles = [],
  studentId,
  settings,
}) {
  const hasEssentialRow = essentialTiles.length > 0;
  const essentialRow =
    hasEssentialRow &&
    renderGrid(
      { tiles: essentialTiles, columnCount: essentialTiles.length },
      ESSENTIAL_ROW_HEIGHT,
      settings,
    );
  const height =
    BODY_SIZE.height -
    (hasEssentialRow ? ESSENTIAL_ROW_HEIGHT + ESSENTIAL_ROW_MARGIN : 0);
  return {
    title,
    studentId,
    subtitle: i18n.t('print.boardPage.subtitle'),
    footnote: i18n.t('print.boardPage.footnote'),
    fileName: i18n.t('print.boardPage.fileName', { title }),
    icon: renderPicture({ pictureId, size: 56 }),
    styles: createStyles(settings.highContrast),
    body: html`${essentialRow}
    ${renderGrid({ tiles, columnCount }, height, settings)}`,
  };
}
