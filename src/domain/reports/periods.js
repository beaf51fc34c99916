import dayjs from 'dayjs';
import { getWeekStart } from '../weeks';

/** Shortest first. A chart has `count` points, one per `unit`. */
export const PERIODS = [
  { id: 'days7', unit: 'day', count: 7 },
  { id: 'days14', unit: 'day', count: 14 },
  { id: 'weeks4', unit: 'week', count: 4 },
  { id: 'weeks8', unit: 'week', count: 8 },
  { id: 'weeks12', unit: 'week', count: 12 },
];

export const DEFAULT_PERIOD_ID = 'weeks8';
export const LONGEST_PERIOD = PERIODS[PERIODS.length - 1];

export function getPeriod(periodId) {
  return PERIODS.find(period => period.id === periodId);
}

/**
 * Returns the local days, or weeks from Monday, that end with `today`'s, oldest first.
 * Each is `{date, from, to}`: its first date, and ISO timestamps of which `to` is exclusive.
 */
export function listIntervals({ unit, count }, today) {
  const day = dayjs(today).startOf('day');
  const lastStart = unit === 'week' ? dayjs(getWeekStart(day)) : day;
  return Array.from({ length: count }, (_, index) => {
    const start = lastStart.subtract(count - 1 - index, unit);
    return {
      date: start.format('YYYY-MM-DD'),
      from: start.toISOString(),
      to: start.add(1, unit).toISOString(),
    };
  });
}

/** Returns the ISO timestamp at which `period` starts. */
export function getPeriodStart(period, today) {
  return listIntervals(period, today)[0].from;
}
