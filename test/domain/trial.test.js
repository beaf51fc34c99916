import {
  getChoiceStatus,
  getResponseTimeoutMs,
  isSampleHidden,
} from '../../src/domain/trialState';
import {
  ANSWERED_ITEM,
  AUDIO_END,
  AUDIO_MISSING,
  CORRECT,
  ELAPSE,
  HELP,
  PAUSE,
  playRun,
  REPLAY,
  RESUME,
  TIMEOUT,
  WRONG,
} from './trialDriver';

const getStatuses = state =>
  [0, 1, 2].map(index => getChoiceStatus(state, index));

describe('outcomes', () => {
  it('stores an unaided answer as independent and first correct', () => {
    expect(playRun([AUDIO_END, CORRECT]).results[0]).toEqual({
      itemIndex: 0,
      outcome: 'independent',
      isFirstCorrect: true,
      promptLevel: 0,
      latencyMs: 2000,
      choiceCount: 3,
      errorCount: 0,
      correctIndex: 1,
      firstSelectedIndex: 1,
      isAudioMissing: false,
    });
  });

  it('stores an answer after a replay as independent but not first correct', () => {
    expect(playRun([REPLAY, CORRECT]).results[0]).toMatchObject({
      outcome: 'independent',
      isFirstCorrect: false,
      promptLevel: 0,
    });
  });

  it('stores an answer after an error as assisted, with the first selection', () => {
    expect(playRun([WRONG, CORRECT]).results[0]).toMatchObject({
      outcome: 'assisted',
      promptLevel: 1,
      errorCount: 1,
      firstSelectedIndex: 2,
    });
  });

  it('stores noResponse only after a timeout at level 3', () => {
    expect(playRun([ELAPSE, ELAPSE, ELAPSE]).results[0]).toBeNull();
    expect(playRun([ELAPSE, ELAPSE, ELAPSE, ELAPSE]).results[0]).toMatchObject({
      outcome: 'noResponse',
      promptLevel: 3,
      firstSelectedIndex: null,
    });
  });

  it('finishes after the feedback of the fifth item', () => {
    expect(playRun(Array(5).fill(ANSWERED_ITEM)).phase).toBe('finished');
  });

  it('resumes a run at its next item', () => {
    expect(playRun([], { completedItemCount: 3 }).itemIndex).toBe(3);
  });

  it('finishes a resumed run that has no item left', () => {
    expect(playRun([], { completedItemCount: 5 }).phase).toBe('finished');
  });
});

describe('prompt hierarchy', () => {
  it.each([
    ['a wrong answer', [WRONG]],
    ['a timeout', ELAPSE],
    ['the help button', [HELP]],
  ])('raises the prompt level by one after %s', (_, events) => {
    expect(playRun(events)).toMatchObject({
      promptLevel: 1,
      audio: { kind: 'prompt' },
    });
  });

  it.each([
    [1, ['plain', 'plain', 'plain']],
    [2, ['plain', 'pointed', 'plain']],
    [3, ['dimmed', 'pointed', 'dimmed']],
  ])('shows the choices at level %i as %j', (promptLevel, expected) => {
    expect(getStatuses(playRun(Array(promptLevel).fill(HELP)))).toEqual(
      expected,
    );
  });

  it('ignores a dimmed choice', () => {
    expect(playRun([HELP, HELP, HELP, WRONG]).errorCount).toBe(0);
  });

  it('repeats level 3 when help is requested again', () => {
    expect(playRun([HELP, HELP, HELP, AUDIO_END, HELP])).toMatchObject({
      promptLevel: 3,
      audio: { kind: 'prompt' },
    });
  });
});

describe('timing', () => {
  it('runs no timer while the instruction plays', () => {
    expect(playRun([]).timer).toBeNull();
  });

  it.each([AUDIO_END, AUDIO_MISSING])(
    'starts the timer when the audio is $status',
    event => {
      expect(playRun([event]).timer).toEqual({ isResponseTimeout: true });
    },
  );

  it.each([
    [499, 'respond'],
    [500, 'feedback'],
  ])(
    'is in the expected phase after a selection %i ms into an item',
    (afterMs, expected) => {
      expect(playRun([{ ...CORRECT, afterMs }]).phase).toBe(expected);
    },
  );

  it('ignores a selection within 500 ms of the last one', () => {
    expect(playRun([WRONG, { ...WRONG, afterMs: 499 }]).errorCount).toBe(1);
  });

  it('lets a hold finish after the deadline', () => {
    const state = playRun([
      AUDIO_END,
      { ...TIMEOUT, isHolding: true },
      CORRECT,
    ]);

    expect(state.results[0].outcome).toBe('independent');
  });

  it('prompts once a hold ends without a selection', () => {
    expect(
      playRun([AUDIO_END, { ...TIMEOUT, isHolding: true }, TIMEOUT])
        .promptLevel,
    ).toBe(1);
  });

  it.each([
    [10, 0, 10000],
    [10, 8000, 24000],
    [8, 8000, 16000],
    [3, 30000, 60000],
  ])(
    'maps waitSeconds %i and scanCycleMs %i to a timeout of %i ms',
    (waitSeconds, scanCycleMs, expected) => {
      expect(getResponseTimeoutMs({ waitSeconds, scanCycleMs })).toBe(expected);
    },
  );
});

describe('recall', () => {
  const options = { item: { recallDelayMs: 3000 } };

  it('ignores a face-down choice', () => {
    const state = playRun([CORRECT], options);

    expect(getStatuses(state)).toEqual(['faceDown', 'faceDown', 'faceDown']);
    expect(state.results[0]).toBeNull();
  });

  it('hides the sample for the delay', () => {
    const state = playRun(ELAPSE, options);

    expect([isSampleHidden(state), state.timer]).toEqual([
      true,
      { durationMs: 3000 },
    ]);
  });

  it('measures the latency from the end of the delay', () => {
    expect(
      playRun([ELAPSE, TIMEOUT, CORRECT], options).results[0].latencyMs,
    ).toBe(1000);
  });

  it('shows the sample again at level 1', () => {
    expect(isSampleHidden(playRun([ELAPSE, TIMEOUT, WRONG], options))).toBe(
      false,
    );
  });

  it('presents the sample again after a pause', () => {
    expect(playRun([ELAPSE, TIMEOUT, PAUSE, RESUME], options).phase).toBe(
      'memorize',
    );
  });
});
