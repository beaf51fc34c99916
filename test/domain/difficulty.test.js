import {
  evaluateLevel,
  getIndependenceRate,
} from '../../src/domain/difficulty';

const TRIAL_FIELDS = {
  I: { outcome: 'independent' },
  A: { outcome: 'assisted' },
  N: { outcome: 'noResponse' },
  m: { outcome: 'assisted', isAudioMissing: true },
};
const getTimestamp = minute =>
  new Date(Date.UTC(2027, 2, 2, 1, minute)).toISOString();

/** One letter of `TRIAL_FIELDS` per trial, oldest first, one minute apart. */
const createTrials = pattern =>
  [...pattern].map((letter, minute) => ({
    isAudioMissing: false,
    at: getTimestamp(minute),
    ...TRIAL_FIELDS[letter],
  }));

const evaluate = (pattern, { hasPulledHistory = true, ...progress } = {}) =>
  evaluateLevel({
    progress: { level: 3, levelChangedAt: null, isPinned: false, ...progress },
    trials: createTrials(pattern),
    hasPulledHistory,
  });

describe('getIndependenceRate', () => {
  it('divides independent trials by independent, assisted and unanswered ones', () => {
    expect(getIndependenceRate(createTrials('IIAN'))).toBe(0.5);
  });

  it('omits trials with missing audio', () => {
    expect(getIndependenceRate(createTrials('Imm'))).toBe(1);
  });

  it('is null without a valid trial', () => {
    expect(getIndependenceRate(createTrials('m'))).toBeNull();
  });
});

describe('evaluateLevel', () => {
  it.each([
    ['raises the level at exactly 80% of 10 trials', 'IIIIIIIIAA', 4],
    ['keeps the level at 70%', 'IIIIIIIAAA', 3],
    ['keeps the level after 9 independent trials', 'IIIIIIIII', 3],
    ['keeps the level at exactly 40% of 10 trials', 'IIIIAAAAAA', 3],
    ['keeps the level at exactly 40% of 5 trials', 'IIAAA', 3],
    ['lowers the level at 30%', 'IIIAAAANNN', 2],
    ['lowers the level after 5 trials below 40%', 'IAAAA', 2],
    ['keeps the level after 4 assisted trials', 'AAAA', 3],
    ['keeps the level without trials', '', 3],
    ['uses only the last 10 trials', 'AAAAAAAAAAIIIIIIII', 4],
    ['fills the window past trials with missing audio', 'IIIIImmmmmIIIII', 4],
    ['does not lower the level for missing audio', 'mmmmmmmmmm', 3],
  ])('%s', (_, pattern, expected) => {
    expect(evaluate(pattern)).toBe(expected);
  });

  it('stays at level 5', () => {
    expect(evaluate('IIIIIIIIII', { level: 5 })).toBe(5);
  });

  it('stays at level 1', () => {
    expect(evaluate('NNNNNNNNNN', { level: 1 })).toBe(1);
  });

  it('ignores the trials before the last level change', () => {
    expect(
      evaluate('IIIIIIIIIIIIIII', { levelChangedAt: getTimestamp(10) }),
    ).toBe(3);
  });

  it.each(['IIIIIIIIII', 'NNNNNNNNNN'])(
    'keeps a pinned level after %s',
    pattern => {
      expect(evaluate(pattern, { isPinned: true })).toBe(3);
    },
  );

  it('does not evaluate before the first history pull', () => {
    expect(evaluate('IIIIIIIIII', { hasPulledHistory: false })).toBe(3);
  });
});
