import { generateItems } from '../../content/activities';
import { getArea } from '../../content/areas';
import {
  CARD_GAP,
  CARD_PADDING,
  formatReadAloudText,
  getWorksheetLayout,
  SAMPLE_GAP,
} from '../../domain/worksheets';
import { FONTS, STANDARD_COLORS as COLORS } from '../../theme';
import { i18n } from '../../translations';
import { css, html } from '../html';
import { BODY_SIZE } from '../page';
import { renderPicture } from '../pictures';
import { renderFittedText } from '../text';
import { renderVisual } from '../visuals';
import { getActivityTints, renderActivityIcon } from './activityHeader';

const DIRECTIONS_HEIGHT = 30;
const ITEM_GAP = 8;
const ITEM_BORDER_WIDTH = 2;
const CAPTION_HEIGHT = 32;
const STAGE_PADDING = 8;
const ARROW_SIZE = 10;
const READ_ALOUD_BOX = { fontSize: 14, width: 510, height: CAPTION_HEIGHT };

function getStageSize(itemCount) {
  const inset = 2 * (ITEM_BORDER_WIDTH + STAGE_PADDING);
  const itemHeight =
    (BODY_SIZE.height - DIRECTIONS_HEIGHT) / itemCount - ITEM_GAP;
  return {
    width: BODY_SIZE.width - inset,
    height: itemHeight - CAPTION_HEIGHT - inset,
  };
}

const createStyles = ({ tint, pageTint }) => css`
  main {
    display: flex;
    flex-direction: column;
    gap: ${ITEM_GAP}px;
  }
  .row {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .directions {
    height: ${DIRECTIONS_HEIGHT}px;
    font: 20px ${FONTS.child};
  }
  .directions small {
    margin-left: auto;
    font: 12px ${FONTS.regular};
  }
  .item {
    flex: 1;
    display: flex;
    flex-direction: column;
    min-height: 0;
    border: ${ITEM_BORDER_WIDTH}px solid ${tint};
    border-radius: 16px;
    overflow: hidden;
  }
  .caption {
    flex: none;
    height: ${CAPTION_HEIGHT}px;
    padding: 0 10px 2px 6px;
    background: ${tint};
  }
  .number {
    width: 22px;
    border-radius: 11px;
    background: ${COLORS.adultBar};
    color: ${COLORS.onPrimary};
    font-size: 13px;
    line-height: 22px;
    text-align: center;
  }
  .outcomes {
    margin-left: auto;
    gap: 4px;
    font-size: 11px;
  }
  .checkbox {
    width: 12px;
    height: 12px;
    margin-left: 4px;
    border: 1px solid ${COLORS.outline};
    border-radius: 3px;
    background: ${COLORS.card};
  }
  .stage {
    flex: 1;
    display: flex;
    align-items: center;
    padding: ${STAGE_PADDING}px;
  }
  .stacked {
    flex-direction: column;
    align-items: stretch;
  }
  .choices {
    flex: 3 0 auto;
    display: grid;
    place-content: space-evenly;
    gap: ${CARD_GAP}px;
  }
  .card {
    padding: ${CARD_PADDING - 1}px;
    border: 1px solid ${COLORS.outline};
    border-radius: 14px;
  }
  .sample {
    flex: 1 0 auto;
    display: grid;
    place-content: center;
    align-self: stretch;
    padding: ${CARD_PADDING}px;
    border-radius: 10px;
    background: ${pageTint};
    box-shadow: inset 0 0 0 2px ${tint};
  }
  .stacked .sample {
    margin-bottom: ${CARD_GAP}px;
  }
  .arrow {
    margin: 0 ${(SAMPLE_GAP - ARROW_SIZE) / 2}px;
    border: ${ARROW_SIZE}px solid transparent;
    border-right: 0;
    border-left-color: ${COLORS.adultBar};
  }
  .date {
    gap: 2px;
  }
  .blank {
    width: 38px;
    height: 20px;
    border-bottom: 1px solid ${COLORS.outline};
  }
  .stamp {
    width: 62px;
    margin-left: 12px;
    border: 2px dashed ${COLORS.outline};
    border-radius: 50%;
    font-size: 12px;
    line-height: 58px;
    text-align: center;
  }
`;

const translate = (key, values) => i18n.t(`print.worksheetPage.${key}`, values);

function renderCaption(item, index) {
  const text = formatReadAloudText(item.instruction.cues);
  return html`<div class="caption row">
    <b class="number">${index + 1}</b>
    ${renderFittedText(text, READ_ALOUD_BOX)}
    <div class="outcomes row">
      <i class="checkbox"></i>${translate('independent')}
      <i class="checkbox"></i>${translate('assisted')}
    </div>
  </div>`;
}

function renderStage({ sample, choices, imageStyle }, layout) {
  const { isStacked, columnCount, choiceSize, sampleSize } = layout;
  const columns = `grid-template-columns:repeat(${columnCount},auto)`;
  return html`<div class="stage ${isStacked && 'stacked'}">
    ${
      sample &&
      html`<div class="sample">
        ${renderVisual(sample, { ...sampleSize, imageStyle })}
      </div>`
    }
    ${sample && !isStacked && html`<i class="arrow"></i>`}
    <div class="choices" style="${columns}">
      ${choices.map(
        ({ visual }) =>
          html`<div class="card">
            ${renderVisual(visual, { ...choiceSize, imageStyle })}
          </div>`,
      )}
    </div>
  </div>`;
}

function renderDirections(items) {
  const hasBackgroundSound = items.some(item =>
    item.instruction.cues.some(cue => cue.backgroundSound),
  );
  return html`<div class="directions row">
    ${renderPicture({ pictureId: 'pencil', size: 26 })}
    ${translate('directions')}
    <small class="secondary">
      ${translate(hasBackgroundSound ? 'noisyAdultNote' : 'adultNote')}
    </small>
  </div>`;
}

function formatAnswerKey(items) {
  const answers = items.map(({ correctIndex }, index) =>
    translate('answer', {
      number: index + 1,
      ordinal: translate(`ordinals.${correctIndex}`),
    }),
  );
  return translate('answerKey', { answers: answers.join(' · ') });
}

/** Returns the worksheet page of `activity`. `options` are those of `generateItems`. */
export function createWorksheetPage(activity, options) {
  const layout = getWorksheetLayout(
    generateItems(activity, options),
    getStageSize,
  );
  const { title } = activity;
  const { level } = options;
  return {
    title,
    subtitle: translate('subtitle', {
      area: getArea(activity.area).adultTitle,
      level,
    }),
    fileName: translate('fileName', { title, level }),
    footnote: formatAnswerKey(layout.items),
    icon: renderActivityIcon(activity),
    accessory: html`<div class="date row secondary">
      <i class="blank"></i>${translate('month')}
      <i class="blank"></i>${translate('day')}
      <div class="stamp">${translate('stamp')}</div>
    </div>`,
    styles: createStyles(getActivityTints(activity)),
    body: html`${renderDirections(layout.items)}
    ${layout.items.map(
      (item, index) =>
        html`<section class="item">
          ${renderCaption(item, index)} ${renderStage(item, layout)}
        </section>`,
    )}`,
  };
}
