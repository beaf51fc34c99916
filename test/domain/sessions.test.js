import {
  formatElapsedTime,
  getDurationMinutes,
  getNotesExcerpt,
  listAnsweredRuns,
} from '../../src/domain/sessions';

const startedAt = '2027-01-11T01:00:00.000Z';

it.each([
  [-5_000, '00:00'],
  [65_900, '01:05'],
  [3_600_000, '1:00:00'],
])('formats %i elapsed milliseconds as %s', (elapsedMs, expected) => {
  const nowMs = Date.parse(startedAt) + elapsedMs;
  expect(formatElapsedTime(startedAt, nowMs)).toBe(expected);
});

it.each([
  ['2027-01-11T01:00:05.000Z', 1],
  ['2027-01-11T01:39:40.000Z', 40],
])('rounds a session that ended at %s to %i minutes', (endedAt, expected) => {
  expect(getDurationMinutes({ startedAt, endedAt })).toBe(expected);
});

it('lists answered runs oldest first, each with its own trials', () => {
  const runs = [
    { id: 'third', completedItemCount: 0 },
    { id: 'second', completedItemCount: 1 },
    { id: 'first', completedItemCount: 5 },
  ];
  const trial = { runId: 'second' };
  expect(listAnsweredRuns(runs, [trial])).toEqual([
    { run: runs[2], trials: [] },
    { run: runs[1], trials: [trial] },
  ]);
});

it('puts a notes excerpt on one line', () => {
  expect(getNotesExcerpt(' 첫 줄\n\n둘째 줄 ')).toBe('첫 줄 둘째 줄');
});

it('cuts a notes excerpt between code points', () => {
  expect(getNotesExcerpt('𠀀'.repeat(81))).toBe(`${'𠀀'.repeat(80)}…`);
});
