/** The steps that the trial reducer composes. Each takes a state and returns the next one. */
import {
  createResult,
  getCurrentItem,
  getLatencyMs,
  INITIAL_ITEM_STATE,
  isRecallItem,
  Phase,
  PromptLevel,
} from './trialState';

export const INPUT_BLOCK_MS = 500;
const SAMPLE_EXPOSURE_MS = 2000;
const FEEDBACK_MS = 700;
/** Gives an adult time to correct the Trial, or a child time to see feedback that has no audio. */
const EXTENDED_FEEDBACK_MS = 2000;

const MAX_UNATTENDED_COUNT = 2;

function createTimer(state) {
  const item = getCurrentItem(state);
  switch (state.phase) {
    case Phase.MEMORIZE:
      return { durationMs: item.sample ? SAMPLE_EXPOSURE_MS : 0 };
    case Phase.DELAY:
      return { durationMs: item.recallDelayMs };
    case Phase.RESPOND:
      return state.hasVoice ? { isResponseTimeout: true } : null;
    case Phase.FEEDBACK:
      return {
        durationMs:
          state.hasAdult || !state.hasVoice
            ? EXTENDED_FEEDBACK_MS
            : FEEDBACK_MS,
      };
    default:
      return null;
  }
}

/** Starts the timer of the current phase, unless audio, a pause or a waiting adult suspends it. */
export function restartTimer(state) {
  const isSuspended = state.audio !== null || state.isPaused || state.isWaiting;
  return { ...state, timer: isSuspended ? null : createTimer(state) };
}

/** `kind` is 'instruction', 'prompt' or 'feedback'. */
export function requestAudio(state, kind) {
  return { ...state, audio: { kind }, timer: null };
}

export function blockInput(state, at) {
  return { ...state, inputBlockedUntil: at + INPUT_BLOCK_MS };
}

export function showChoices(state, at) {
  return {
    ...state,
    phase: Phase.RESPOND,
    respondingSince: state.respondingSince ?? at,
  };
}

export function stopLatencyClock(state, at) {
  return {
    ...state,
    elapsedMs: getLatencyMs(state, at),
    respondingSince: null,
  };
}

/** Presents the current item at its current prompt level. */
export function presentItem(state, at) {
  const blocked = blockInput(state, at);
  if (state.promptLevel > PromptLevel.NONE) {
    return requestAudio(showChoices(blocked, at), 'prompt');
  }
  const presented = isRecallItem(getCurrentItem(state))
    ? { ...blocked, phase: Phase.MEMORIZE }
    : showChoices(blocked, at);
  return requestAudio(presented, 'instruction');
}

/** Starts the item at `completedItemCount`, or finishes the run after its last item. */
export function startNextItem(state, at) {
  if (state.completedItemCount >= state.items.length) {
    return { ...state, phase: Phase.FINISHED, audio: null, timer: null };
  }
  return presentItem(
    { ...state, ...INITIAL_ITEM_STATE, itemIndex: state.completedItemCount },
    at,
  );
}

export function raisePromptLevel(state, at) {
  const promptLevel = Math.min(state.promptLevel + 1, PromptLevel.MODEL);
  return requestAudio(showChoices({ ...state, promptLevel }, at), 'prompt');
}

export function setResult(state, itemIndex, result) {
  return {
    ...state,
    results: state.results.map((current, index) =>
      index === itemIndex ? result : current,
    ),
  };
}

export function completeTrial(state, outcome, at) {
  const result = createResult(state, outcome, at);
  return requestAudio(
    {
      ...setResult(state, state.itemIndex, result),
      phase: Phase.FEEDBACK,
      completedItemCount: state.itemIndex + 1,
      canVoidPrevious: true,
      unattendedCount: state.hasInput ? 0 : state.unattendedCount + 1,
      isWaiting: false,
    },
    'feedback',
  );
}

export function endFeedback(state, at) {
  return state.unattendedCount >= MAX_UNATTENDED_COUNT
    ? { ...state, phase: Phase.UNATTENDED, timer: null }
    : startNextItem(state, at);
}

/** Discards any result of `itemIndex` and presents that item from prompt level 0. */
export function repeatItem(state, itemIndex, at) {
  return startNextItem(
    {
      ...setResult(state, itemIndex, null),
      completedItemCount: itemIndex,
      canVoidPrevious: false,
    },
    at,
  );
}

/** Notes that a person is at the device. */
export function markInput(state) {
  return { ...state, hasInput: true, unattendedCount: 0 };
}
