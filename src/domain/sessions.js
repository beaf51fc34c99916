import dayjs from 'dayjs';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const MAX_EXCERPT_LENGTH = 80;

const padDigits = value => String(value).padStart(2, '0');

/** Formats the time from `startedAt` to `nowMs` as mm:ss, and from one hour as h:mm:ss. */
export function formatElapsedTime(startedAt, nowMs) {
  const secondCount = Math.max(0, dayjs(nowMs).diff(startedAt, 'second'));
  const hours = Math.floor(secondCount / SECONDS_PER_HOUR);
  const minutes = Math.floor(
    (secondCount % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE,
  );
  const time = `${padDigits(minutes)}:${padDigits(secondCount % SECONDS_PER_MINUTE)}`;
  return hours > 0 ? `${hours}:${time}` : time;
}

/** Returns the length of an ended session in whole minutes, at least 1. */
export function getDurationMinutes({ startedAt, endedAt }) {
  return Math.max(
    1,
    Math.round(dayjs(endedAt).diff(startedAt, 'minute', true)),
  );
}

/**
 * Returns a session's runs with at least one answer as `{run, trials}`, oldest first.
 * `runs` and `trials` carry its `sessionId`, and are newest first.
 */
export function listAnsweredRuns(runs, trials) {
  return runs
    .filter(run => run.completedItemCount > 0)
    .map(run => ({
      run,
      trials: trials.filter(trial => trial.runId === run.id),
    }))
    .reverse();
}

/** Returns `notes` on one line, cut to `MAX_EXCERPT_LENGTH` code points. */
export function getNotesExcerpt(notes) {
  const characters = [...notes.trim().replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}
