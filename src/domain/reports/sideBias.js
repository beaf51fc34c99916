import { isValidTrial } from '../difficulty';
import { findMostFrequent } from './counts';

const SIDE_BIAS_WINDOW_SIZE = 20;
const SIDE_BIAS_RATE = 0.8;

/**
 * Returns `{index, count, total}` when one position got at least 80 % of the
 * last 20 first selections, and otherwise null. `trials` are newest first.
 */
export function findSideBias(trials) {
  const recentTrials = trials
    .filter(trial => isValidTrial(trial) && trial.firstSelectedIndex !== null)
    .slice(0, SIDE_BIAS_WINDOW_SIZE);
  if (recentTrials.length < SIDE_BIAS_WINDOW_SIZE) return null;
  const { key, count } = findMostFrequent(
    recentTrials,
    trial => trial.firstSelectedIndex,
  );
  return count / SIDE_BIAS_WINDOW_SIZE >= SIDE_BIAS_RATE
    ? { index: key, count, total: SIDE_BIAS_WINDOW_SIZE }
    : null;
}
