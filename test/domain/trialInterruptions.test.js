import { TrialEvent } from '../../src/domain/trial';
import {
  ANSWERED_ITEM,
  AUDIO_END,
  AUDIO_MISSING,
  CONTINUE,
  CORRECT,
  HELP,
  PAUSE,
  playRun,
  REPLAY,
  RESUME,
  TIMEOUT,
  UNANSWERED_ITEM,
  WRONG,
} from './trialDriver';

describe('pauses', () => {
  it('stops audio and timer, and accepts no input', () => {
    expect(playRun([PAUSE, CORRECT, HELP])).toMatchObject({
      audio: null,
      timer: null,
      promptLevel: 0,
      completedItemCount: 0,
    });
  });

  it('returns to the same item and prompt level', () => {
    expect(playRun([ANSWERED_ITEM, WRONG, WRONG, PAUSE, RESUME])).toMatchObject(
      {
        itemIndex: 1,
        promptLevel: 2,
        audio: { kind: 'prompt' },
      },
    );
  });

  it('counts a pause neither as latency nor as a replay', () => {
    const state = playRun([PAUSE, { ...RESUME, afterMs: 60000 }, CORRECT]);

    expect(state.results[0]).toMatchObject({
      latencyMs: 2000,
      isFirstCorrect: true,
    });
  });

  it('goes on to the next item after a pause during feedback', () => {
    expect(playRun([CORRECT, PAUSE, RESUME, TIMEOUT]).itemIndex).toBe(1);
  });

  it('pauses the run after two consecutive trials with no input', () => {
    expect(playRun([UNANSWERED_ITEM, UNANSWERED_ITEM])).toMatchObject({
      phase: 'unattended',
      completedItemCount: 2,
      timer: null,
    });
  });

  it('does not count an unanswered trial that had input', () => {
    expect(playRun([UNANSWERED_ITEM, REPLAY, UNANSWERED_ITEM]).phase).toBe(
      'respond',
    );
  });

  it('withholds the stamp from an unattended device until someone continues', () => {
    const events = [UNANSWERED_ITEM, UNANSWERED_ITEM];

    expect(playRun(events, { completedItemCount: 3 }).phase).toBe('unattended');
    expect(
      playRun([...events, CONTINUE], { completedItemCount: 3 }).phase,
    ).toBe('finished');
  });
});

describe('missing audio', () => {
  const item = { requiresAudio: true };

  it('runs no response timer without a voice', () => {
    expect(playRun([AUDIO_MISSING], { hasVoice: false }).timer).toBeNull();
  });

  it('starts the response timer once a voice is installed', () => {
    const install = { type: TrialEvent.VOICE_CHANGE, hasVoice: true };

    expect(
      playRun([AUDIO_MISSING, install], { hasVoice: false }).timer,
    ).toEqual({ isResponseTimeout: true });
  });

  it.each([
    [
      'flags an item whose required audio failed',
      [AUDIO_MISSING],
      { item },
      true,
    ],
    [
      'flags an early answer without a voice',
      [],
      { item, hasVoice: false },
      true,
    ],
    [
      'does not flag a visual item',
      [AUDIO_MISSING],
      { hasVoice: false },
      false,
    ],
    [
      'does not flag an item that was heard on replay',
      [AUDIO_MISSING, REPLAY, AUDIO_END],
      { item },
      false,
    ],
    [
      'does not flag an answer that interrupts the instruction',
      [],
      { item },
      false,
    ],
  ])('%s', (_, events, options, expected) => {
    expect(playRun([events, CORRECT], options).results[0].isAudioMissing).toBe(
      expected,
    );
  });
});
