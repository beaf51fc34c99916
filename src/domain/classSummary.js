import dayjs from 'dayjs';

const RECENT_LEVEL_CHANGE_DAY_COUNT = 2;

const getElapsedDayCount = (timestamp, date) =>
  dayjs(date).diff(dayjs(timestamp).startOf('day'), 'day');

const isDone = assignment => assignment.status === 'done';

/** Returns `{doneCount, totalCount}` for a list of assignments. */
export function getPlanProgress(plan) {
  return { doneCount: plan.filter(isDone).length, totalCount: plan.length };
}

/** Compares each recent run with the preceding run of its activity. `runs` are newest first. */
function findLevelChange(runs, date) {
  for (const [index, run] of runs.entries()) {
    const previousRun = runs
      .slice(index + 1)
      .find(({ activityId }) => activityId === run.activityId);
    if (
      previousRun &&
      previousRun.level !== run.level &&
      getElapsedDayCount(run.startedAt, date) < RECENT_LEVEL_CHANGE_DAY_COUNT
    ) {
      return {
        kind: run.level > previousRun.level ? 'levelUp' : 'levelDown',
        activityId: run.activityId,
        level: run.level,
      };
    }
  }
  return null;
}

function describeLastRun(run, date) {
  if (!run) {
    return { kind: 'noRuns' };
  }
  const dayCount = getElapsedDayCount(run.startedAt, date);
  if (dayCount <= 0) {
    return { kind: 'playedToday', activityId: run.activityId };
  }
  return {
    kind: dayCount === 1 ? 'playedYesterday' : 'playedEarlier',
    dayCount,
  };
}

/**
 * Returns the most useful fact about a student on `date`, as `{kind, ...details}`.
 * `plan` holds that day's assignments, `runs` are newest first, and `sideBias` may be null.
 */
export function getStudentHighlight({ plan, runs, sideBias, date }) {
  if (sideBias) {
    return { kind: 'sideBias', positionIndex: sideBias.index };
  }
  const levelChange = findLevelChange(runs, date);
  if (levelChange) {
    return levelChange;
  }
  const homework = plan.filter(assignment => assignment.isHomework);
  if (plan.length > 0 && plan.every(isDone)) {
    return { kind: 'planDone' };
  }
  if (homework.length > 0 && homework.every(isDone)) {
    return { kind: 'homeworkDone' };
  }
  return describeLastRun(runs[0], date);
}
