/**
 * A timer is `{status, durationMs, stepId, pictureId}`, plus `endsAtMs` while it is running,
 * `remainingMs` while it is paused and `endedAtMs` once it has ended. The deadline, not a
 * count of ticks, gives the remaining time, so suspension and restart lose nothing.
 */
const MINUTE_MS = 60_000;
const MIN_TIMER_MINUTES = 1;
const MAX_TIMER_MINUTES = 60;

const MAX_DURATION_MS = MAX_TIMER_MINUTES * MINUTE_MS;
/** A deadline that passed longer ago than this is not announced. */
const MAX_ANNOUNCEMENT_DELAY_MS = 30 * MINUTE_MS;
const END_NOTICE_MS = 2 * MINUTE_MS;

export function clampMinutes(minutes) {
  return Math.min(Math.max(minutes, MIN_TIMER_MINUTES), MAX_TIMER_MINUTES);
}

/** `stepId` is the schedule's current step, and `pictureId` a preset's picture. */
export function createTimer(
  { minutes, stepId = null, pictureId = null },
  nowMs,
) {
  const durationMs = clampMinutes(minutes) * MINUTE_MS;
  return {
    status: 'running',
    durationMs,
    endsAtMs: nowMs + durationMs,
    stepId,
    pictureId,
  };
}

export function getRemainingMs(timer, nowMs) {
  if (timer.status === 'running') {
    return Math.min(Math.max(timer.endsAtMs - nowMs, 0), timer.durationMs);
  }
  return timer.status === 'paused' ? timer.remainingMs : 0;
}

function changeStatus({ durationMs, stepId, pictureId }, fields) {
  return { durationMs, stepId, pictureId, ...fields };
}

export function pauseTimer(timer, nowMs) {
  const remainingMs = getRemainingMs(timer, nowMs);
  return changeStatus(timer, { status: 'paused', remainingMs });
}

export function resumeTimer(timer, nowMs) {
  const endsAtMs = nowMs + getRemainingMs(timer, nowMs);
  return changeStatus(timer, { status: 'running', endsAtMs });
}

/** A paused timer stays paused, and an ended one runs again for one minute. */
export function addMinute(timer, nowMs) {
  if (timer.status === 'ended') {
    return createTimer({ ...timer, minutes: 1 }, nowMs);
  }
  const remainingMs = Math.min(
    getRemainingMs(timer, nowMs) + MINUTE_MS,
    MAX_DURATION_MS,
  );
  const durationMs = Math.max(timer.durationMs, remainingMs);
  return timer.status === 'paused'
    ? { ...timer, durationMs, remainingMs }
    : { ...timer, durationMs, endsAtMs: nowMs + remainingMs };
}

/** Ends a running timer whose deadline has passed. Returns null when that was long ago. */
export function settleTimer(timer, nowMs) {
  if (timer.status !== 'running' || nowMs < timer.endsAtMs) {
    return timer;
  }
  return nowMs - timer.endsAtMs > MAX_ANNOUNCEMENT_DELAY_MS
    ? null
    : changeStatus(timer, { status: 'ended', endedAtMs: nowMs });
}

/** Returns null once an ended timer has shown its notice for long enough. */
export function expireNotice(timer, nowMs) {
  return timer.status === 'ended' && nowMs - timer.endedAtMs > END_NOTICE_MS
    ? null
    : timer;
}

export function formatRemainingTime(remainingMs) {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
