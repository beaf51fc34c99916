import { getEvaluationWindow, isValidTrial, WINDOW_SIZE } from '../difficulty';
import {
  countBySupport,
  countOutcomes,
  countPromptLevels,
  countSpeechObservations,
  groupBy,
} from './counts';
import { listIntervals } from './periods';
import { buildSeries } from './series';
import { findSideBias } from './sideBias';

const getActivityId = record => record.activityId;

function getLastPlayedAt(trials, runs) {
  const times = [trials[0]?.at, runs[0]?.startedAt].filter(Boolean);
  return times.sort().pop() ?? null;
}

/** `recent` is the window that moves the level, so it may start before `from`. */
function summarizeActivity(activity, { trials, runs, progress, from }) {
  const periodTrials = trials.filter(trial => trial.at >= from);
  const periodRuns = runs.filter(run => run.startedAt >= from);
  const recentTrials = getEvaluationWindow(
    trials.slice(0, WINDOW_SIZE),
    progress?.levelChangedAt,
  );
  return {
    activity,
    level: progress?.level ?? activity.level,
    isPinned: progress?.isPinned ?? false,
    recent: countOutcomes(recentTrials),
    counts: countOutcomes(periodTrials),
    promptCounts: countPromptLevels(periodTrials),
    runs: periodRuns,
    observationCounts: countSpeechObservations(periodRuns),
    lastPlayedAt: getLastPlayedAt(periodTrials, periodRuns),
  };
}

/**
 * Returns every figure of a report on `activities` over `period`. `trials` and `runs`
 * are one student's, newest first, and may start before the period and cover other activities.
 */
export function buildReport({
  trials,
  runs,
  activities,
  progressRecords,
  period,
  today,
}) {
  const intervals = listIntervals(period, today);
  const { from } = intervals[0];
  const { to } = intervals[intervals.length - 1];
  const activityIds = new Set(activities.map(({ id }) => id));
  const isReported = record => activityIds.has(record.activityId);
  const validTrials = trials.filter(
    trial => isValidTrial(trial) && isReported(trial) && trial.at < to,
  );
  const playedRuns = runs.filter(
    run => isReported(run) && run.completedItemCount > 0 && run.startedAt < to,
  );
  const periodTrials = validTrials.filter(trial => trial.at >= from);
  const trialsByActivity = groupBy(validTrials, getActivityId);
  const runsByActivity = groupBy(playedRuns, getActivityId);

  return {
    period,
    today,
    series: buildSeries(validTrials, intervals),
    counts: countOutcomes(periodTrials),
    promptCounts: countPromptLevels(periodTrials),
    support: countBySupport(periodTrials),
    sideBias: findSideBias(periodTrials),
    runs: playedRuns.filter(run => run.startedAt >= from),
    activities: activities.map(activity =>
      summarizeActivity(activity, {
        trials: trialsByActivity.get(activity.id) ?? [],
        runs: runsByActivity.get(activity.id) ?? [],
        progress: progressRecords.find(({ id }) => id === activity.id),
        from,
      }),
    ),
  };
}
