import dayjs from 'dayjs';

export const RUN_ITEM_COUNT = 5;

const MAX_OBSERVATION_COUNT = 50;
const RANDOM_SEED_RANGE = 2 ** 31;

/** Maps `randomValue`, from 0 inclusive to 1 exclusive, to a run's integer seed. */
export function toRandomSeed(randomValue) {
  return Math.floor(randomValue * RANDOM_SEED_RANGE);
}

export function hasCompletedAllItems(run) {
  return run.completedItemCount >= RUN_ITEM_COUNT;
}

/**
 * Tells whether opening an activity continues `run`. A run without an assignment continues only
 * on the day that it started. A run with no completed item gives way to a changed `level`.
 */
export function isResumable(run, { assignmentId, level, now }) {
  return (
    run.endedAt === null &&
    run.assignmentId === assignmentId &&
    (assignmentId !== null || dayjs(run.startedAt).isSame(now, 'day')) &&
    (run.completedItemCount > 0 || run.level === level)
  );
}

/** Stores an adult's `observation` of one item, replacing an earlier one of the same `itemIndex`. */
export function addSpeechObservation(run, { itemIndex, observation }) {
  const speechObservations = [
    ...run.speechObservations.filter(entry => entry.itemIndex !== itemIndex),
    { itemIndex, observation },
  ].slice(-MAX_OBSERVATION_COUNT);
  return { ...run, speechObservations };
}

/** Guide mode exists only on a teacher's device, where it takes precedence over parent mode. */
export function getSupportMode({ role, isGuideMode, parentMode }) {
  if (role === 'teacher' && isGuideMode) {
    return 'guide';
  }
  return parentMode ? 'parent' : 'solo';
}
