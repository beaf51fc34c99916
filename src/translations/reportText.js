import dayjs from 'dayjs';
import { listObservedIndexes, toPercent } from '../domain/reports';
import { i18n } from '.';

const translate = (key, values) => i18n.t(`reports.${key}`, values);

export const CHART_LABELS = {
  trialCount: translate('chart.trialCount'),
  formatDate: date => dayjs(date).format(translate('shortDateFormat')),
  formatLevel: level => i18n.t('common.level', { level }),
};

export function formatRate(rate) {
  return rate === null ? '–' : `${toPercent(rate)}%`;
}

export function formatPeriodLength({ unit, count }) {
  return translate(`period.${unit}.length`, { count });
}

export function formatPeriod(period) {
  return translate('period.recent', { length: formatPeriodLength(period) });
}

export function formatPointName({ series, period }, index) {
  return index === series.length - 1
    ? translate(`point.${period.unit}.current`)
    : dayjs(series[index].date).format(
        translate(`point.${period.unit}.format`),
      );
}

export function formatLevel({ level, isPinned }) {
  return i18n.t(isPinned ? 'reports.activities.pinnedLevel' : 'common.level', {
    level,
  });
}

/** The chart's text alternative: every point with trials, in order. */
export function describeChart(report) {
  const points = listObservedIndexes(report.series).map(index =>
    translate('chart.point', {
      name: formatPointName(report, index),
      total: report.series[index].total,
      percent: toPercent(report.series[index].rate),
    }),
  );
  return translate('chart.summary', { points: points.join(', ') });
}

/** Names the chance rate of the last point with trials. */
export function describeChance(series) {
  const { chanceRate } = series[listObservedIndexes(series).pop()];
  return translate('chart.chance', { percent: toPercent(chanceRate) });
}

export function describeSideBias({ index, count, total }) {
  const position = translate(`sideBias.positions.${index}`);
  const message = translate('sideBias.message', { position, count, total });
  return `${message} ${translate('sideBias.advice')}`;
}

/** Describes `{total, independent}`, or says that there is no trial. */
export function describeIndependence({ total, independent }) {
  return total > 0
    ? translate('support.detail', { total, independent })
    : translate('states.none');
}

/** Describes one entry of `summarizeAreas`. */
export function describeArea({ total, runCount }) {
  if (total > 0) return translate('count', { count: total });
  return runCount > 0
    ? translate('areas.runs', { count: runCount })
    : translate('states.none');
}
