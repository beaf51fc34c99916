const MIN_LEVEL = 1;
const MAX_LEVEL = 5;
export const WINDOW_SIZE = 10;

const LEVEL_UP_RATE = 0.8;
const LEVEL_DOWN_RATE = 0.4;
const LEVEL_DOWN_MIN_TRIAL_COUNT = 5;

/** A trial whose required audio did not play stays out of levels and reports. */
export function isValidTrial(trial) {
  return !trial.isAudioMissing;
}

/** Returns independent / all valid trials, from 0 to 1, or null when no trial is valid. */
export function getIndependenceRate(trials) {
  const validTrials = trials.filter(isValidTrial);
  if (validTrials.length === 0) {
    return null;
  }
  const independentCount = validTrials.filter(
    trial => trial.outcome === 'independent',
  ).length;
  return independentCount / validTrials.length;
}

/** Returns the last `WINDOW_SIZE` valid trials since `levelChangedAt`, newest first. */
export function getEvaluationWindow(trials, levelChangedAt) {
  return trials
    .filter(isValidTrial)
    .filter(trial => !levelChangedAt || trial.at >= levelChangedAt)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
    .slice(0, WINDOW_SIZE);
}

/**
 * Returns the level of the next run, at most one step from `progress.level`.
 * `trials` are those of one student and one activity, in any order.
 */
export function evaluateLevel({ progress, trials, hasPulledHistory }) {
  const { level, levelChangedAt, isPinned } = progress;
  if (isPinned || !hasPulledHistory) {
    return level;
  }
  const recentTrials = getEvaluationWindow(trials, levelChangedAt);
  const rate = getIndependenceRate(recentTrials);
  if (recentTrials.length === WINDOW_SIZE && rate >= LEVEL_UP_RATE) {
    return Math.min(level + 1, MAX_LEVEL);
  }
  if (
    recentTrials.length >= LEVEL_DOWN_MIN_TRIAL_COUNT &&
    rate < LEVEL_DOWN_RATE
  ) {
    return Math.max(level - 1, MIN_LEVEL);
  }
  return level;
}
