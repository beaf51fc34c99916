import { getStudentHighlight } from '../../src/domain/classSummary';

const createRun = (date, level = 1, activityId = 'shape') => ({
  activityId,
  level,
  startedAt: new Date(`${date}T23:30:00`).toISOString(),
});
const TODAY = '2027-01-11';
const doneHomework = { isHomework: true, status: 'done' };
const pendingClasswork = { isHomework: false, status: 'pending' };

it.each([
  [
    'a side bias before anything else',
    { sideBias: { index: 2 }, plan: [doneHomework] },
    { kind: 'sideBias', positionIndex: 2 },
  ],
  [
    'a level that rose today',
    { runs: [createRun(TODAY, 3), createRun('2027-01-05', 2)] },
    { kind: 'levelUp', activityId: 'shape', level: 3 },
  ],
  [
    'a level that fell yesterday',
    { runs: [createRun('2027-01-10', 1), createRun('2027-01-05', 2)] },
    { kind: 'levelDown', activityId: 'shape', level: 1 },
  ],
  [
    'the last activity once a level change is two days old',
    { runs: [createRun('2027-01-09', 3), createRun('2027-01-05', 2)] },
    { kind: 'playedEarlier', dayCount: 2 },
  ],
  [
    'no level change between different activities',
    { runs: [createRun(TODAY, 3), createRun(TODAY, 1, 'color')] },
    { kind: 'playedToday', activityId: 'shape' },
  ],
  ['a finished plan', { plan: [doneHomework] }, { kind: 'planDone' }],
  [
    'finished homework',
    { plan: [doneHomework, pendingClasswork] },
    { kind: 'homeworkDone' },
  ],
  [
    'yesterday by the local calendar',
    { runs: [createRun('2027-01-10')] },
    { kind: 'playedYesterday', dayCount: 1 },
  ],
  ['an empty history', { plan: [pendingClasswork] }, { kind: 'noRuns' }],
])('reports %s', (_, facts, expected) => {
  expect(
    getStudentHighlight({
      plan: [],
      runs: [],
      sideBias: null,
      date: TODAY,
      ...facts,
    }),
  ).toEqual(expected);
});
