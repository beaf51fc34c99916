import { reduceTrial, TrialEvent } from '../../src/domain/trial';
import { createTrialState } from '../../src/domain/trialState';

export const CORRECT = { type: TrialEvent.SELECT, choiceIndex: 1 };
export const WRONG = { type: TrialEvent.SELECT, choiceIndex: 2 };
export const AUDIO_END = { type: TrialEvent.AUDIO_END, status: 'finished' };
export const AUDIO_MISSING = { type: TrialEvent.AUDIO_END, status: 'missing' };
export const TIMEOUT = { type: TrialEvent.TIMEOUT, isHolding: false };
export const HELP = { type: TrialEvent.HELP };
export const REPLAY = { type: TrialEvent.REPLAY };
export const PAUSE = { type: TrialEvent.PAUSE };
export const RESUME = { type: TrialEvent.RESUME };
export const CONTINUE = { type: TrialEvent.CONTINUE };
export const ASSIST = { type: TrialEvent.ADULT_ASSIST };
export const TOGGLE_WAIT = { type: TrialEvent.ADULT_TOGGLE_WAIT };
export const VOID = { type: TrialEvent.ADULT_VOID };

/** Ends the current audio and the timer that follows it. */
export const ELAPSE = [AUDIO_END, TIMEOUT];
export const ANSWERED_ITEM = [CORRECT, ...ELAPSE];
export const UNANSWERED_ITEM = Array(5).fill(ELAPSE).flat();

export function createItems(overrides) {
  return Array.from({ length: 5 }, () => ({
    choices: [{ id: 'dog' }, { id: 'apple' }, { id: 'car' }],
    correctIndex: 1,
    sample: { layers: [] },
    requiresAudio: false,
    ...overrides,
  }));
}

/** Starts a run at time 0 and returns every state. An event follows the last by `afterMs`, default 1000. */
export function traceRun(events, { item, ...options } = {}) {
  const states = [createTrialState({ items: createItems(item), ...options })];
  let at = 0;
  for (const event of [{ ...RESUME, afterMs: 0 }, ...events.flat()]) {
    at += event.afterMs ?? 1000;
    states.push(reduceTrial(states.at(-1), { ...event, at }));
  }
  return states.slice(1);
}

export function playRun(events, options) {
  return traceRun(events, options).at(-1);
}
