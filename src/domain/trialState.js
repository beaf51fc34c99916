/** The state of the trial reducer: its constants, constructors and derived values. */

export const PromptLevel = { NONE: 0, REPEAT: 1, POINT: 2, MODEL: 3 };

export const Phase = {
  /** The run has not presented an item yet. */
  IDLE: 'idle',
  /** A recall item presents its sample. The choices are face down. */
  MEMORIZE: 'memorize',
  /** A recall item hides its sample. The choices are still face down. */
  DELAY: 'delay',
  RESPOND: 'respond',
  FEEDBACK: 'feedback',
  UNATTENDED: 'unattended',
  FINISHED: 'finished',
};

/** The fields that every item starts with. */
export const INITIAL_ITEM_STATE = {
  promptLevel: PromptLevel.NONE,
  errorCount: 0,
  firstSelectedIndex: null,
  hasReplayed: false,
  hasInput: false,
  hasAudioPlayed: false,
  hasAudioFailed: false,
  isWaiting: false,
  elapsedMs: 0,
  respondingSince: null,
};

/**
 * `audio` and `timer` are requests to the caller: a new object starts one and null cancels it.
 * A timer is `{durationMs}` or `{isResponseTimeout: true}` (see `getResponseTimeoutMs`).
 * `results[itemIndex]` holds the Trial fields of an item that was completed since this call.
 */
export function createTrialState({
  items,
  completedItemCount = 0,
  hasAdult = false,
  hasVoice = true,
}) {
  return {
    ...INITIAL_ITEM_STATE,
    items,
    hasAdult,
    hasVoice,
    phase: Phase.IDLE,
    itemIndex: Math.min(completedItemCount, items.length - 1),
    completedItemCount,
    results: items.map(() => null),
    canVoidPrevious: false,
    unattendedCount: 0,
    isPaused: true,
    inputBlockedUntil: 0,
    audio: null,
    timer: null,
  };
}

export function getCurrentItem(state) {
  return state.items[state.itemIndex];
}

export function isRecallItem(item) {
  return typeof item.recallDelayMs === 'number';
}

function areChoicesFaceDown({ phase }) {
  return phase === Phase.MEMORIZE || phase === Phase.DELAY;
}

/** Tells whether the current item is presented and has no result yet. */
export function isTrialOpen(state) {
  return state.phase === Phase.RESPOND || areChoicesFaceDown(state);
}

/** A recall sample is hidden from its delay until the first prompt or the answer. */
export function isSampleHidden(state) {
  return (
    isRecallItem(getCurrentItem(state)) &&
    state.promptLevel === PromptLevel.NONE &&
    (state.phase === Phase.DELAY || state.phase === Phase.RESPOND)
  );
}

export function isChoiceSelectable(state, choiceIndex) {
  return (
    state.phase === Phase.RESPOND &&
    (state.promptLevel < PromptLevel.MODEL ||
      choiceIndex === getCurrentItem(state).correctIndex)
  );
}

/** Returns 'plain', 'faceDown', 'pointed', 'dimmed' or 'correct'. */
export function getChoiceStatus(state, choiceIndex) {
  const isCorrect = choiceIndex === getCurrentItem(state).correctIndex;
  if (areChoicesFaceDown(state)) {
    return 'faceDown';
  }
  if (state.phase === Phase.FEEDBACK) {
    return isCorrect ? 'correct' : 'dimmed';
  }
  if (isCorrect) {
    return state.promptLevel >= PromptLevel.POINT ? 'pointed' : 'plain';
  }
  return state.promptLevel === PromptLevel.MODEL ? 'dimmed' : 'plain';
}

/** Returns the time that the choices have been face up, without pauses. */
export function getLatencyMs({ elapsedMs, respondingSince }, at) {
  return elapsedMs + (respondingSince === null ? 0 : at - respondingSince);
}

/** Returns the Trial fields of the current item when it ends with `outcome` at time `at`. */
export function createResult(state, outcome, at) {
  const item = getCurrentItem(state);
  return {
    itemIndex: state.itemIndex,
    outcome,
    isFirstCorrect: outcome === 'independent' && !state.hasReplayed,
    promptLevel: state.promptLevel,
    latencyMs: Math.round(getLatencyMs(state, at)),
    choiceCount: item.choices.length,
    errorCount: state.errorCount,
    correctIndex: item.correctIndex,
    firstSelectedIndex: state.firstSelectedIndex,
    isAudioMissing:
      Boolean(item.requiresAudio) &&
      !state.hasAudioPlayed &&
      (state.hasAudioFailed || !state.hasVoice),
  };
}

/**
 * Returns the response timeout of one prompt level. With scanning (`scanCycleMs` > 0) it covers
 * the wait in whole cycles plus one, so the scan reaches the last choice from any position.
 */
export function getResponseTimeoutMs({ waitSeconds, scanCycleMs = 0 }) {
  const waitMs = waitSeconds * 1000;
  return scanCycleMs > 0
    ? scanCycleMs * (1 + Math.ceil(waitMs / scanCycleMs))
    : waitMs;
}
