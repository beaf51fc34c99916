import { getIndependenceRate, isValidTrial } from '../difficulty';

const PROMPT_LEVELS = [0, 1, 2, 3];
export const SPEECH_OBSERVATIONS = [
  'accurate',
  'approximate',
  'vocalized',
  'listened',
];

/** Converts `rate`, from 0 to 1, to a whole percentage. */
export function toPercent(rate) {
  return Math.round(rate * 100);
}

/** `first` is a subset of `independent`. `rate` is null when no trial is valid. */
export function countOutcomes(trials) {
  const validTrials = trials.filter(isValidTrial);
  const counts = { first: 0, independent: 0, assisted: 0, noResponse: 0 };
  for (const { outcome, isFirstCorrect } of validTrials) {
    counts[outcome] += 1;
    counts.first += isFirstCorrect ? 1 : 0;
  }
  return {
    ...counts,
    total: validTrials.length,
    rate: getIndependenceRate(validTrials),
  };
}

/** Returns the count of answered trials at each prompt level, then of unanswered trials. */
export function countPromptLevels(trials) {
  const counts = [...PROMPT_LEVELS.map(() => 0), 0];
  for (const { outcome, promptLevel } of trials.filter(isValidTrial)) {
    counts[outcome === 'noResponse' ? PROMPT_LEVELS.length : promptLevel] += 1;
  }
  return counts;
}

/** Parent mode and guide mode both count as `withAdult`. */
export function countBySupport(trials) {
  const isSolo = trial => trial.supportMode === 'solo';
  return {
    solo: countOutcomes(trials.filter(isSolo)),
    withAdult: countOutcomes(trials.filter(trial => !isSolo(trial))),
  };
}

/** Returns `{accurate, approximate, vocalized, listened}` over `runs`. */
export function countSpeechObservations(runs) {
  const counts = Object.fromEntries(SPEECH_OBSERVATIONS.map(name => [name, 0]));
  for (const { observation } of runs.flatMap(run => run.speechObservations)) {
    counts[observation] += 1;
  }
  return counts;
}

/** Returns a Map from each result of `getKey` to its `values`, in their order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(value);
  }
  return groups;
}

/** Returns the most frequent result of `getKey` as `{key, count}`. `values` is not empty. */
export function findMostFrequent(values, getKey) {
  return [...groupBy(values, getKey)]
    .map(([key, group]) => ({ key, count: group.length }))
    .reduce((best, entry) => (entry.count > best.count ? entry : best));
}
