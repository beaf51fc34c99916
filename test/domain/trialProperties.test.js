import * as fc from 'fast-check';
import { TrialEvent } from '../../src/domain/trial';
import {
  ASSIST,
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
  TOGGLE_WAIT,
  traceRun,
  VOID,
  WRONG,
} from './trialDriver';

const AUTOMATIC_EVENTS = [
  AUDIO_END,
  AUDIO_MISSING,
  TIMEOUT,
  PAUSE,
  RESUME,
  RESUME,
];
const CHILD_EVENTS = [
  ...AUTOMATIC_EVENTS,
  CORRECT,
  WRONG,
  HELP,
  REPLAY,
  CONTINUE,
  { ...TIMEOUT, isHolding: true },
];
const ALL_EVENTS = [
  ...CHILD_EVENTS,
  ASSIST,
  TOGGLE_WAIT,
  VOID,
  { type: TrialEvent.VOICE_CHANGE, hasVoice: true },
  { type: TrialEvent.VOICE_CHANGE, hasVoice: false },
];

const optionsArbitrary = fc.record({
  completedItemCount: fc.nat(4),
  hasAdult: fc.boolean(),
  item: fc.record({
    requiresAudio: fc.boolean(),
    recallDelayMs: fc.constantFrom(undefined, 0, 3000),
  }),
});

function assertProperty(eventPool, assertRun) {
  const eventsArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...eventPool), fc.nat(1500))
      .map(([event, afterMs]) => ({ ...event, afterMs })),
    { maxLength: 200, size: 'max' },
  );
  fc.assert(
    fc.property(eventsArbitrary, optionsArbitrary, (events, options) => {
      assertRun(traceRun(events, options), options, events);
    }),
    { seed: 20270302, numRuns: 300 },
  );
}

const getResults = state => state.results.filter(Boolean);

it('stores exactly one trial for each completed item', () => {
  assertProperty(ALL_EVENTS, (states, { completedItemCount }) => {
    const violations = states.filter(
      state =>
        getResults(state).length !==
        state.completedItemCount - completedItemCount,
    );
    expect(violations).toEqual([]);
  });
});

it('stores outcomes that agree with their prompt level', () => {
  const promptLevels = {
    independent: [0],
    assisted: [1, 2, 3],
    noResponse: [3],
  };
  assertProperty(ALL_EVENTS, states => {
    const violations = states
      .flatMap(getResults)
      .filter(
        result =>
          !promptLevels[result.outcome].includes(result.promptLevel) ||
          (result.isFirstCorrect && result.outcome !== 'independent') ||
          result.errorCount > result.promptLevel ||
          result.latencyMs < 0,
      );
    expect(violations).toEqual([]);
  });
});

it('raises the prompt level of an item one step at a time and never lowers it', () => {
  assertProperty(CHILD_EVENTS, states => {
    const violations = states.slice(1).filter((state, index) => {
      const previous = states[index];
      const step = state.promptLevel - previous.promptLevel;
      return state.itemIndex === previous.itemIndex && step !== 0 && step !== 1;
    });
    expect(violations).toEqual([]);
  });
});

it('runs no timer during audio, a pause or an adult wait', () => {
  assertProperty(ALL_EVENTS, states => {
    const violations = states.filter(
      state =>
        state.timer && (state.audio || state.isPaused || state.isWaiting),
    );
    expect(violations).toEqual([]);
  });
});

it('stores at most two trials on an unattended device', () => {
  assertProperty(AUTOMATIC_EVENTS, states => {
    expect(getResults(states.at(-1)).length).toBeLessThanOrEqual(2);
  });
});

it('lets a child finish from every reachable state', () => {
  const recovery = Array(15).fill([
    CONTINUE,
    HELP,
    CORRECT,
    AUDIO_END,
    TIMEOUT,
  ]);
  assertProperty(ALL_EVENTS, (states, options, events) => {
    const endWait = states.at(-1).isWaiting ? [TOGGLE_WAIT] : [];
    expect(playRun([events, RESUME, endWait, ...recovery], options).phase).toBe(
      'finished',
    );
  });
});
