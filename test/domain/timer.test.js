import {
  addMinute,
  createTimer,
  expireNotice,
  formatRemainingTime,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  settleTimer,
} from '../../src/domain/timer';

const startTimer = minutes => createTimer({ minutes }, 0);

it.each([
  [0, 60_000],
  [1, 60_000],
  [60, 3_600_000],
  [61, 3_600_000],
])('limits %i minutes to a duration of %i ms', (minutes, expectedMs) => {
  expect(startTimer(minutes).durationMs).toBe(expectedMs);
});

it('derives the remaining time from the deadline', () => {
  expect(getRemainingMs(startTimer(5), 96_000)).toBe(204_000);
});

it('never shows more than its duration when the device time moves back', () => {
  expect(getRemainingMs(startTimer(1), -3_600_000)).toBe(60_000);
});

it('does not count the time that it was paused', () => {
  const resumed = resumeTimer(pauseTimer(startTimer(1), 20_000), 500_000);
  expect(getRemainingMs(resumed, 510_000)).toBe(30_000);
});

it('adds a minute to a running timer', () => {
  expect(addMinute(startTimer(5), 120_000)).toMatchObject({
    durationMs: 300_000,
    endsAtMs: 360_000,
  });
});

it('stays paused when a minute is added', () => {
  expect(addMinute(pauseTimer(startTimer(1), 0), 9000)).toMatchObject({
    status: 'paused',
    durationMs: 120_000,
    remainingMs: 120_000,
  });
});

it('never adds time beyond 60 minutes', () => {
  expect(getRemainingMs(addMinute(startTimer(60), 1000), 1000)).toBe(3_600_000);
});

it('runs an ended timer again for one minute', () => {
  const ended = settleTimer(startTimer(5), 300_000);
  expect(addMinute(ended, 310_000)).toMatchObject({
    status: 'running',
    durationMs: 60_000,
    endsAtMs: 370_000,
  });
});

it.each([
  [59_999, 'running'],
  [60_000, 'ended'],
])('at %i ms a one-minute timer is %s', (nowMs, expectedStatus) => {
  expect(settleTimer(startTimer(1), nowMs).status).toBe(expectedStatus);
});

it('discards a timer whose deadline passed more than 30 minutes ago', () => {
  expect(settleTimer(startTimer(1), 1_860_001)).toBeNull();
});

it('keeps the end notice for two minutes', () => {
  const ended = settleTimer(startTimer(1), 60_000);
  expect([expireNotice(ended, 180_000), expireNotice(ended, 180_001)]).toEqual([
    ended,
    null,
  ]);
});

it.each([
  [204_000, '3:24'],
  [1, '0:01'],
  [0, '0:00'],
  [3_600_000, '60:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatRemainingTime(remainingMs)).toBe(expected);
});
