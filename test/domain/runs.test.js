import {
  addSpeechObservation,
  getSupportMode,
  isResumable,
  toRandomSeed,
} from '../../src/domain/runs';

const NOW = new Date(2027, 2, 2, 12).getTime();
const YESTERDAY = new Date(2027, 2, 1, 23).toISOString();

const createRun = overrides => ({
  assignmentId: null,
  level: 2,
  startedAt: new Date(2027, 2, 2, 9).toISOString(),
  endedAt: null,
  completedItemCount: 2,
  speechObservations: [],
  ...overrides,
});

describe('isResumable', () => {
  it.each([
    ['resumes an unfinished run of today', {}, {}, true],
    ['does not resume a finished run', { endedAt: YESTERDAY }, {}, false],
    [
      'does not resume free play of yesterday',
      { startedAt: YESTERDAY },
      {},
      false,
    ],
    [
      'does not resume the run of another assignment',
      { assignmentId: 'a' },
      { assignmentId: 'b' },
      false,
    ],
    [
      'resumes an assignment across midnight',
      { assignmentId: 'a', startedAt: YESTERDAY },
      { assignmentId: 'a' },
      true,
    ],
    ['resumes a started run after a level change', {}, { level: 4 }, true],
    [
      'replaces an empty run after a level change',
      { completedItemCount: 0 },
      { level: 4 },
      false,
    ],
  ])('%s', (_, run, request, expected) => {
    expect(
      isResumable(createRun(run), {
        assignmentId: null,
        level: 2,
        now: NOW,
        ...request,
      }),
    ).toBe(expected);
  });
});

describe('addSpeechObservation', () => {
  it('replaces the observation of the same item', () => {
    const run = createRun({
      speechObservations: [{ itemIndex: 0, observation: 'listened' }],
    });

    expect(
      addSpeechObservation(run, { itemIndex: 0, observation: 'accurate' })
        .speechObservations,
    ).toEqual([{ itemIndex: 0, observation: 'accurate' }]);
  });

  it('keeps the latest 50 observations', () => {
    const { speechObservations } = Array.from(
      { length: 51 },
      (_, itemIndex) => ({
        itemIndex,
        observation: 'vocalized',
      }),
    ).reduce(addSpeechObservation, createRun());

    expect([
      speechObservations.length,
      speechObservations[0].itemIndex,
    ]).toEqual([50, 1]);
  });
});

describe('getSupportMode', () => {
  it.each([
    ['student', false, false, 'solo'],
    ['student', false, true, 'parent'],
    ['student', true, false, 'solo'],
    ['teacher', true, true, 'guide'],
    ['teacher', false, true, 'parent'],
  ])(
    'maps role %s, isGuideMode %s and parentMode %s to %s',
    (role, isGuideMode, parentMode, expected) => {
      expect(getSupportMode({ role, isGuideMode, parentMode })).toBe(expected);
    },
  );
});

it('keeps the random seed within a signed 32-bit integer', () => {
  expect([0, 1 - Number.EPSILON].map(toRandomSeed)).toEqual([0, 2147483647]);
});
