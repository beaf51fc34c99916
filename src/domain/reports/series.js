import { isValidTrial } from '../difficulty';
import { countOutcomes, findMostFrequent, toPercent } from './counts';

/**
 * Returns `{activityId, fromLevel, toLevel, at}` for each trial whose level differs from that
 * of the activity's previous trial, oldest first. `trials` are newest first.
 */
export function listLevelChanges(trials) {
  const levels = new Map();
  const changes = [];
  for (const { activityId, level, at } of [...trials].reverse()) {
    const fromLevel = levels.get(activityId) ?? level;
    if (fromLevel !== level) {
      changes.push({ activityId, fromLevel, toLevel: level, at });
    }
    levels.set(activityId, level);
  }
  return changes;
}

function getChanceRate(trials) {
  if (trials.length === 0) return null;
  return 1 / findMostFrequent(trials, trial => trial.choiceCount).key;
}

/**
 * Returns one point per interval: its `date`, the result of `countOutcomes`, `chanceRate`
 * and `levelChanges`. Both rates are null where there is no trial. `trials` are newest first.
 */
export function buildSeries(trials, intervals) {
  const validTrials = trials.filter(isValidTrial);
  const levelChanges = listLevelChanges(validTrials);
  return intervals.map(({ date, from, to }) => {
    const isInInterval = ({ at }) => at >= from && at < to;
    const intervalTrials = validTrials.filter(isInInterval);
    return {
      date,
      ...countOutcomes(intervalTrials),
      chanceRate: getChanceRate(intervalTrials),
      levelChanges: levelChanges.filter(isInInterval),
    };
  });
}

/** Returns the indexes of the points of `series` that have trials. */
export function listObservedIndexes(series) {
  return series.flatMap((point, index) => (point.total > 0 ? [index] : []));
}

/**
 * Returns the change in percentage points from the first point with trials to the
 * point at `index`, or null if that point is the first or has no trial.
 */
export function getRateChange(series, index) {
  const [firstIndex] = listObservedIndexes(series);
  if (index === firstIndex || series[index].total === 0) return null;
  return toPercent(series[index].rate) - toPercent(series[firstIndex].rate);
}
