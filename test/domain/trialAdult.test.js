import {
  ANSWERED_ITEM,
  ASSIST,
  AUDIO_END,
  CORRECT,
  playRun,
  TOGGLE_WAIT,
  VOID,
  WRONG,
} from './trialDriver';

const playWithAdult = events => playRun(events, { hasAdult: true });

describe('adult help', () => {
  it('raises the prompt level before the answer', () => {
    expect(playWithAdult([ASSIST, CORRECT]).results[0]).toMatchObject({
      outcome: 'assisted',
      promptLevel: 1,
    });
  });

  it('corrects the last trial to assisted during feedback', () => {
    expect(playWithAdult([CORRECT, ASSIST]).results[0]).toMatchObject({
      outcome: 'assisted',
      promptLevel: 1,
      isFirstCorrect: false,
    });
  });

  it('extends the feedback, so that the adult has time to correct it', () => {
    expect(playWithAdult([CORRECT, AUDIO_END]).timer).toEqual({
      durationMs: 2000,
    });
  });
});

describe('adult wait', () => {
  it('stops the response timer', () => {
    expect(playWithAdult([AUDIO_END, TOGGLE_WAIT]).timer).toBeNull();
  });

  it('keeps the timer stopped when the audio ends', () => {
    expect(playWithAdult([TOGGLE_WAIT, AUDIO_END]).timer).toBeNull();
  });

  it('restarts the timer on the second press', () => {
    expect(playWithAdult([AUDIO_END, TOGGLE_WAIT, TOGGLE_WAIT]).timer).toEqual({
      isResponseTimeout: true,
    });
  });

  it('ends with an answer, which stays independent', () => {
    const state = playWithAdult([TOGGLE_WAIT, CORRECT]);

    expect([state.isWaiting, state.results[0].outcome]).toEqual([
      false,
      'independent',
    ]);
  });
});

describe('adult void', () => {
  it('discards the trial during feedback and repeats its item', () => {
    expect(playWithAdult([CORRECT, VOID])).toMatchObject({
      phase: 'respond',
      itemIndex: 0,
      completedItemCount: 0,
      results: [null, null, null, null, null],
    });
  });

  it('discards an accidental error and repeats the open item', () => {
    expect(playWithAdult([ANSWERED_ITEM, WRONG, VOID])).toMatchObject({
      itemIndex: 1,
      promptLevel: 0,
      errorCount: 0,
      completedItemCount: 1,
    });
  });

  it('discards the previous trial when the open item has had no input', () => {
    const state = playWithAdult([ANSWERED_ITEM, VOID]);

    expect([state.itemIndex, state.results[0]]).toEqual([0, null]);
  });

  it('discards at most one trial when it is pressed twice', () => {
    expect(
      playWithAdult([ANSWERED_ITEM, ANSWERED_ITEM, VOID, VOID])
        .completedItemCount,
    ).toBe(1);
  });
});
