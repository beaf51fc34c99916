import { getArea } from '../../content/areas';
import { STANDARD_COLORS as COLORS } from '../../theme';
import { i18n } from '../../translations';
import { css, html } from '../html';
import { BODY_SIZE } from '../page';
import { renderFittedText } from '../text';
import { getActivityTints, renderActivityIcon } from './activityHeader';

const GOAL_BOX = { fontSize: 18, width: BODY_SIZE.width - 40, height: 96 };

// A teacher-made activity's script is typed text of any length.
const ENTRY_BOX = { fontSize: 15, width: 600, height: 190 };

const createStyles = ({ tint }) => css`
  main {
    display: flex;
    flex-direction: column;
    font-size: 15px;
  }
  h2 {
    margin-bottom: 8px;
    color: ${COLORS.adultBar};
    font-size: 16px;
  }
  section {
    margin-bottom: 20px;
  }
  .columns section,
  .notes {
    flex: 1;
  }
  .notes {
    min-height: 0;
    margin: 0;
    overflow: hidden;
  }
  .goal,
  .notes,
  .columns section {
    padding: 16px 20px;
    border: 2px solid ${tint};
    border-radius: 16px;
  }
  .goal {
    background: ${tint};
  }
  .columns {
    display: flex;
    gap: 12px;
  }
  .entry {
    display: flex;
    align-items: center;
    gap: 14px;
    padding: 10px 0;
    border-top: 1px solid ${COLORS.divider};
  }
  .entry b {
    flex: none;
    width: 92px;
    padding: 3px 0;
    border-radius: 14px;
    background: ${tint};
    font-size: 13px;
    text-align: center;
  }
`;

function renderSection(name, content) {
  return html`<section class="${name}">
    <h2>${i18n.t(`print.guide.sections.${name}`)}</h2>
    ${content}
  </section>`;
}

function renderEntries(lines, getLabel) {
  return lines.map(
    (line, index) =>
      html`<div class="entry">
        <b>${getLabel(index)}</b>${renderFittedText(line, ENTRY_BOX)}
      </div>`,
  );
}

/** Returns the teaching guide of `activity` as a page. */
export function createGuidePage(activity) {
  const { goal, levels, script, fading, followUp } = activity.guide;
  const levelEntries = renderEntries(levels, index =>
    i18n.t('common.level', { level: index + 1 }),
  );
  const scriptEntries = renderEntries(script, index =>
    i18n.t(`print.guide.promptLevels.${index}`),
  );
  return {
    title: activity.title,
    subtitle: i18n.t('print.guide.subtitle', {
      area: getArea(activity.area).adultTitle,
    }),
    fileName: i18n.t('print.guide.fileName', { title: activity.title }),
    footnote: i18n.t('print.guide.footnote'),
    icon: renderActivityIcon(activity),
    styles: createStyles(getActivityTints(activity)),
    body: html`${renderSection('goal', renderFittedText(goal, GOAL_BOX))}
      ${renderSection('levels', levelEntries)}
      ${renderSection('script', scriptEntries)}
      <div class="columns">
        ${renderSection('fading', fading)}
        ${renderSection('followUp', followUp)}
      </div>
      ${renderSection('notes')}`,
  };
}
