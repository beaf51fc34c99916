import dayjs from 'dayjs';
import { STANDARD_COLORS } from '../../../theme';
import { i18n } from '../../../translations';
import {
  describeSideBias,
  formatPeriod,
} from '../../../translations/reportText';
import { html } from '../../html';
import { renderPicture } from '../../pictures';
import {
  renderActivities,
  renderAreas,
  renderClosing,
  renderCounts,
  renderHelp,
  renderTrend,
} from './sections';
import { REPORT_CSS } from './styles';

function renderAvatar({ pictureId, color }) {
  const tint = STANDARD_COLORS.tints[color];
  return html`<div style="padding:9px;border-radius:50%;background:${tint}">
    ${renderPicture({ pictureId, size: 38 })}
  </div>`;
}

function describeRange({ series, today, period }) {
  const formatDate = date =>
    dayjs(date).format(i18n.t('reports.print.rangeFormat'));
  return i18n.t('reports.print.range', {
    from: formatDate(series[0].date),
    to: formatDate(today),
    period: formatPeriod(period),
  });
}

/** Returns the A4 page of `report`, which has at least one played activity. */
export function createReportPage({ student, report, comment }) {
  const { counts, sideBias } = report;
  const hasTrials = counts.total > 0;
  return {
    title: i18n.t('reports.print.pageTitle', { student: student.displayLabel }),
    subtitle: describeRange(report),
    footnote: i18n.t('reports.disclaimer'),
    icon: renderAvatar(student.avatar),
    styles: REPORT_CSS,
    body: html`${hasTrials && [renderCounts(report), renderTrend(report)]}
      <div class="columns">
        ${renderAreas(report)} ${hasTrials && renderHelp(report)}
      </div>
      ${renderActivities(report)}
      ${sideBias && html`<p class="notice">${describeSideBias(sideBias)}</p>`}
      ${renderClosing(report, comment)}`,
  };
}
