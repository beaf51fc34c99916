import dayjs from 'dayjs';

export const DAYS_PER_WEEK = 7;
export const WEEKDAY_COUNT = 5;

/** Dates are local, as YYYY-MM-DD. */
export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  const daysSinceMonday =
    (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the seven dates of the week of `date`, from Monday. */
export function listWeekDates(date) {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(weekStart, index),
  );
}

/** Returns the dates in the week of `weekDate` that fall on the same weekdays as `dates`. */
export function moveToWeek(dates, weekDate) {
  const weekdays = dates.map(date => dayjs(date).day());
  return listWeekDates(weekDate).filter(date =>
    weekdays.includes(dayjs(date).day()),
  );
}
