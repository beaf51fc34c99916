import { getItemTint } from '../../content/routines/tints';
import { STANDARD_COLORS as COLORS } from '../../theme';
import { i18n } from '../../translations';
import { css, html } from '../html';
import { BODY_SIZE } from '../page';
import { renderPicture } from '../pictures';
import { renderFittedText } from '../text';

const GAP = 10;
const BORDER_WIDTH = 2;
const MAX_ROW_HEIGHT = 222;
const MAX_SINGLE_COLUMN_COUNT = 8;
/** With several columns, a page has about this many rows for each column. */
const ROWS_PER_COLUMN = 4;

const STYLES = css`
  .items {
    display: grid;
    grid-auto-flow: column;
    gap: ${GAP}px;
  }
  .item {
    display: flex;
    align-items: center;
    justify-content: space-evenly;
    border: ${BORDER_WIDTH}px solid ${COLORS.outline};
    border-radius: 18px;
    overflow: hidden;
  }
  .cutout {
    border-style: dashed;
  }
  .mark {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    border-radius: 50%;
  }
  .check {
    border: 3px solid ${COLORS.outline};
    background: ${COLORS.card};
  }
`;

function getLayout(itemCount, isChecklist) {
  const columnCount =
    isChecklist && itemCount <= MAX_SINGLE_COLUMN_COUNT
      ? 1
      : Math.ceil(Math.sqrt(itemCount / ROWS_PER_COLUMN));
  const rowCount = Math.ceil(itemCount / columnCount);
  const getLength = (length, count) => Math.floor((length + GAP) / count) - GAP;
  return {
    columnCount,
    rowCount,
    width: getLength(BODY_SIZE.width, columnCount),
    height: Math.min(getLength(BODY_SIZE.height, rowCount), MAX_ROW_HEIGHT),
  };
}

function renderTexts(
  { kind, builtInId, label, spokenText },
  { width, height },
) {
  const fontSize = Math.round(Math.min(Math.max(width * 0.19, 12), 34));
  // A built-in safety card spells its numbers for the voice, so it prints only its label.
  const isSpelledForVoice = kind === 'safety' && builtInId;
  const line = !isSpelledForVoice && spokenText !== label && spokenText;
  return html`<div style="width:${width}px">
    <b
      >${renderFittedText(label, {
        fontSize,
        width,
        height: line ? height * 0.55 : height,
      })}</b
    >
    ${
      line
        ? renderFittedText(line, {
            fontSize: Math.round(fontSize * 0.62),
            width,
            height: height * 0.45,
          })
        : null
    }
  </div>`;
}

function renderItem(item, index, { width, height, isChecklist, settings }) {
  const pictureSize = Math.min(
    height * 0.82,
    width * (isChecklist ? 0.28 : 0.44),
  );
  const markSize = isChecklist ? Math.min(height * 0.45, width * 0.13) : 0;
  const numberSize = markSize * 0.6;
  const textWidth = width * 0.86 - pictureSize - markSize - numberSize;
  const getMarkStyle = size => `width:${size}px;height:${size}px`;
  const fill = settings.highContrast
    ? COLORS.card
    : COLORS.pageTints[getItemTint(item)];
  return html`<div
    class="item ${isChecklist ? '' : 'cutout'}"
    style="background:${fill}"
  >
    ${
      isChecklist &&
      html`<b
        class="mark secondary"
        style="${getMarkStyle(numberSize)};font-size:${numberSize * 0.8}px"
        >${index + 1}</b
      >`
    }
    ${renderPicture({
      imageRef: item.imageRef,
      imageStyle: settings.imageStyle,
      size: pictureSize,
    })}
    ${renderTexts(item, { width: textWidth, height: height - GAP })}
    ${
      isChecklist &&
      html`<span class="mark check" style="${getMarkStyle(markSize)}"></span>`
    }
  </div>`;
}

/**
 * Returns one page of at least one item: a checklist for the `kind` schedule or taskStep,
 * and cards to cut out for safety. `task` is the parent of task steps.
 */
export function createItemsPage({ kind, items, task, studentId, settings }) {
  const isChecklist = kind !== 'safety';
  const layout = getLayout(items.length, isChecklist);
  const style = `grid-template-columns:repeat(${layout.columnCount},${layout.width}px);grid-template-rows:repeat(${layout.rowCount},${layout.height}px)`;
  const options = { ...layout, isChecklist, settings };
  return {
    title: task?.label ?? i18n.t(`dayEditor.print.${kind}.title`),
    subtitle: i18n.t(`dayEditor.print.${kind}.subtitle`),
    studentId,
    styles: STYLES,
    body: html`<div class="items" style="${style}">
      ${items.map((item, index) => renderItem(item, index, options))}
    </div>`,
  };
}
