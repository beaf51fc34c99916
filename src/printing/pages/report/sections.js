import { AREAS, getArea } from '../../../content/areas';
import {
  listFrequentActivities,
  summarizeAreas,
  summarizeParticipation,
} from '../../../domain/reports';
import { STANDARD_COLORS as COLORS } from '../../../theme';
import { OUTCOME_COLORS, PROMPT_COLORS } from '../../../theme/reportColors';
import { i18n } from '../../../translations';
import {
  describeArea,
  describeChance,
  formatRate,
} from '../../../translations/reportText';
import { html } from '../../html';
import { BODY_SIZE } from '../../page';
import { renderPicture } from '../../pictures';
import { renderFittedText } from '../../text';
import { renderVisual } from '../../visuals';
import { renderChart } from './chart';
import { CARD_INSET } from './styles';

const CARD_WIDTH = BODY_SIZE.width - 2 * CARD_INSET;
const CHART_HEIGHT = 244;
/** The side-bias notice takes its space from the chart. */
const NOTICE_HEIGHT = 56;
const FOLLOW_UP_COUNT = 3;
const COVER_SIZE = 34;
const MAX_ACTIVITY_COUNT = 6;

const translate = (key, values) => i18n.t(`reports.${key}`, values);
const formatCount = count => translate('count', { count });

function renderBar({ icon, name, rate, detail, colorName = 'primaryFill' }) {
  const style = `width:${(rate ?? 0) * 100}%;background:${COLORS[colorName]}`;
  return html`<div class="row">
    ${icon}
    <span class="name">${name}</span>
    <div class="bar"><div style="${style}"></div></div>
    <b class="value">${formatRate(rate)}</b>
    <small class="detail">${detail}</small>
  </div>`;
}

export function renderCounts(report) {
  const { counts } = report;
  const tiles = Object.entries(OUTCOME_COLORS).map(
    ([name, colorName]) =>
      html`<div class="tile">
        <b style="color:${COLORS[colorName]}">${counts[name]}</b>
        ${translate(`outcomes.${name}`)}
      </div>`,
  );
  return html`<div class="columns">
    <div class="row headline">
      <b>${formatRate(counts.rate)}</b>
      <div>
        <h2>${translate('rate')}</h2>
        ${translate('print.participation', {
          ...summarizeParticipation(report),
          total: counts.total,
        })}
      </div>
    </div>
    ${tiles}
  </div>`;
}

export function renderTrend({ series, period, sideBias }) {
  const height = CHART_HEIGHT - (sideBias ? NOTICE_HEIGHT : 0);
  const hasLevelChanges = series.some(point => point.levelChanges.length > 0);
  return html`<section class="card">
    <div class="row">
      <h2 class="fill">${translate(`print.trend.${period.unit}`)}</h2>
      <span class="dashes"></span>
      <small>${describeChance(series)}</small>
      ${
        hasLevelChanges &&
        html`<span class="mark"></span>
          <small>${translate('chart.levelChange')}</small>`
      }
    </div>
    ${renderChart(series, { width: CARD_WIDTH, height })}
    <small>${translate('print.trendNote')} ${translate('outcomes.note')}</small>
  </section>`;
}

export function renderAreas(report) {
  const rows = summarizeAreas(report, AREAS).map(summary =>
    renderBar({
      icon: renderPicture({ pictureId: summary.area.pictureId, size: 20 }),
      name: summary.area.adultTitle,
      rate: summary.rate,
      detail: describeArea(summary),
    }),
  );
  return html`<section class="card">
    <h2>${translate('print.areas')}</h2>
    ${rows}
  </section>`;
}

export function renderHelp({ counts, promptCounts, support }) {
  const promptRows = promptCounts.map((count, index) =>
    renderBar({
      name: translate(`prompts.names.${index}`),
      rate: count / counts.total,
      detail: formatCount(count),
      colorName: PROMPT_COLORS[index],
    }),
  );
  const supportRows = Object.entries(support).map(([name, { rate, total }]) =>
    renderBar({
      name: translate(`support.${name}`),
      rate,
      detail: formatCount(total),
    }),
  );
  return html`<section class="card" style="justify-content:space-between">
    <h2>${translate('prompts.title')}</h2>
    ${promptRows}
    <h2 style="margin-top:8px">${translate('support.title')}</h2>
    ${supportRows}
  </section>`;
}

function renderActivity({ activity, level, counts, runs }) {
  const tint = COLORS.tints[getArea(activity.area).tint];
  const result =
    counts.total > 0
      ? translate('print.activityRate', {
          total: counts.total,
          rate: formatRate(counts.rate),
        })
      : translate('activities.runs', { count: runs.length });
  const coverBox = { width: COVER_SIZE, height: COVER_SIZE };
  const titleBox = { fontSize: 14, width: 170, height: 20 };
  return html`<div class="row">
    <div class="cover" style="background:${tint}">
      ${renderVisual(activity.cover, { ...coverBox, imageStyle: 'realistic' })}
    </div>
    <div class="fill">
      <b>${renderFittedText(activity.title, titleBox)}</b>
      <small>${i18n.t('common.level', { level })} · ${result}</small>
    </div>
  </div>`;
}

export function renderActivities(report) {
  const summaries = listFrequentActivities(report).slice(0, MAX_ACTIVITY_COUNT);
  return html`<section class="card">
    <h2>${translate('print.activities')}</h2>
    <div class="activities">${summaries.map(renderActivity)}</div>
  </section>`;
}

function renderFollowUp({ activity }) {
  const text = `${activity.title}: ${activity.guide.followUp}`;
  return renderFittedText(text, {
    fontSize: 13,
    width: CARD_WIDTH,
    height: 17,
  });
}

/** The teacher's `comment`, or without one the follow-ups of the most played activities. */
export function renderClosing(report, comment) {
  const content = comment
    ? renderFittedText(comment, { fontSize: 14, width: CARD_WIDTH, height: 54 })
    : listFrequentActivities(report)
        .slice(0, FOLLOW_UP_COUNT)
        .map(renderFollowUp);
  return html`<section class="card comment">
    <h2>${translate(comment ? 'print.commentTitle' : 'guardian.atHome')}</h2>
    ${content}
  </section>`;
}
