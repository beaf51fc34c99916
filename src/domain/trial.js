/**
 * The trial reducer: the prompt hierarchy, timing and outcomes of one scored run.
 * Every event carries `at` (monotonic ms).
 */
import {
  getCurrentItem,
  isChoiceSelectable,
  isTrialOpen,
  Phase,
  PromptLevel,
} from './trialState';
import {
  blockInput,
  completeTrial,
  endFeedback,
  markInput,
  presentItem,
  raisePromptLevel,
  repeatItem,
  requestAudio,
  restartTimer,
  setResult,
  showChoices,
  startNextItem,
  stopLatencyClock,
} from './trialTransitions';

/** The interval at which an expired response timer checks whether a hold has ended. */
const HOLD_CHECK_MS = 100;

export const TrialEvent = {
  /** Carries `choiceIndex`. */
  SELECT: 'select',
  HELP: 'help',
  REPLAY: 'replay',
  /** Carries `status`: 'finished', 'interrupted' or 'missing'. */
  AUDIO_END: 'audioEnd',
  /** Carries `isHolding`. */
  TIMEOUT: 'timeout',
  PAUSE: 'pause',
  /** Also starts the run, since a new state is paused. */
  RESUME: 'resume',
  /** Leaves the unattended phase. */
  CONTINUE: 'continue',
  /** Carries `hasVoice`. */
  VOICE_CHANGE: 'voiceChange',
  ADULT_ASSIST: 'adultAssist',
  ADULT_TOGGLE_WAIT: 'adultToggleWait',
  ADULT_VOID: 'adultVoid',
};

function handleSelect(state, { choiceIndex, at }) {
  if (at < state.inputBlockedUntil || !isChoiceSelectable(state, choiceIndex)) {
    return state;
  }
  const selected = {
    ...blockInput(markInput(state), at),
    firstSelectedIndex: state.firstSelectedIndex ?? choiceIndex,
  };
  if (choiceIndex !== getCurrentItem(state).correctIndex) {
    return raisePromptLevel(
      { ...selected, errorCount: state.errorCount + 1 },
      at,
    );
  }
  const isUnaided = state.promptLevel === PromptLevel.NONE;
  return completeTrial(selected, isUnaided ? 'independent' : 'assisted', at);
}

function handleHelp(state, { at }) {
  return isTrialOpen(state) ? raisePromptLevel(markInput(state), at) : state;
}

function handleReplay(state) {
  if (!isTrialOpen(state)) {
    return state;
  }
  const phase = state.phase === Phase.DELAY ? Phase.MEMORIZE : state.phase;
  return requestAudio(
    { ...markInput(state), phase, hasReplayed: true },
    'instruction',
  );
}

function handleAudioEnd(state, event) {
  if (state.audio === null) {
    return state;
  }
  const containsInstruction =
    state.audio.kind === 'instruction' ||
    state.promptLevel === PromptLevel.REPEAT;
  return restartTimer({
    ...state,
    audio: null,
    hasAudioPlayed:
      state.hasAudioPlayed ||
      (containsInstruction && event.status === 'finished'),
    hasAudioFailed:
      state.hasAudioFailed ||
      (containsInstruction && event.status === 'missing'),
  });
}

function handleResponseTimeout(state, { isHolding, at }) {
  if (isHolding) {
    return { ...state, timer: { durationMs: HOLD_CHECK_MS } };
  }
  return state.promptLevel === PromptLevel.MODEL
    ? completeTrial(state, 'noResponse', at)
    : raisePromptLevel(state, at);
}

function handleTimeout(state, event) {
  if (state.timer === null) {
    return state;
  }
  switch (state.phase) {
    case Phase.MEMORIZE:
      return restartTimer({ ...state, phase: Phase.DELAY });
    case Phase.DELAY:
      return restartTimer(showChoices(state, event.at));
    case Phase.RESPOND:
      return handleResponseTimeout(state, event);
    default:
      return endFeedback(state, event.at);
  }
}

function handlePause(state, { at }) {
  return {
    ...stopLatencyClock(state, at),
    isPaused: true,
    audio: null,
    timer: null,
  };
}

function handleResume(state, event) {
  if (!state.isPaused) {
    return state;
  }
  const resumed = { ...state, isPaused: false };
  if (state.phase === Phase.IDLE) {
    return startNextItem(resumed, event.at);
  }
  return isTrialOpen(state)
    ? presentItem(resumed, event.at)
    : restartTimer(resumed);
}

function handleContinue(state, { at }) {
  return state.phase === Phase.UNATTENDED
    ? startNextItem(markInput(state), at)
    : state;
}

function handleVoiceChange(state, event) {
  return event.hasVoice === state.hasVoice
    ? state
    : restartTimer({ ...state, hasVoice: event.hasVoice });
}

function handleAdultAssist(state, event) {
  if (state.phase !== Phase.FEEDBACK) {
    return handleHelp(state, event);
  }
  const result = state.results[state.itemIndex];
  return setResult(markInput(state), state.itemIndex, {
    ...result,
    outcome: 'assisted',
    isFirstCorrect: false,
    promptLevel: Math.max(result.promptLevel, PromptLevel.REPEAT),
  });
}

function handleAdultToggleWait(state) {
  return restartTimer({ ...markInput(state), isWaiting: !state.isWaiting });
}

function handleAdultVoid(state, { at }) {
  if (!isTrialOpen(state) && state.phase !== Phase.FEEDBACK) {
    return state;
  }
  // With no input on the open item yet, the accidental selection was the previous item's answer.
  const isForPreviousItem =
    isTrialOpen(state) &&
    state.canVoidPrevious &&
    !state.hasInput &&
    state.promptLevel === PromptLevel.NONE;
  const itemIndex = state.itemIndex - (isForPreviousItem ? 1 : 0);
  return markInput(repeatItem(state, itemIndex, at));
}

const HANDLERS = {
  [TrialEvent.SELECT]: handleSelect,
  [TrialEvent.HELP]: handleHelp,
  [TrialEvent.REPLAY]: handleReplay,
  [TrialEvent.AUDIO_END]: handleAudioEnd,
  [TrialEvent.TIMEOUT]: handleTimeout,
  [TrialEvent.PAUSE]: handlePause,
  [TrialEvent.RESUME]: handleResume,
  [TrialEvent.CONTINUE]: handleContinue,
  [TrialEvent.VOICE_CHANGE]: handleVoiceChange,
  [TrialEvent.ADULT_ASSIST]: handleAdultAssist,
  [TrialEvent.ADULT_TOGGLE_WAIT]: handleAdultToggleWait,
  [TrialEvent.ADULT_VOID]: handleAdultVoid,
};

const EVENTS_WHILE_PAUSED = [TrialEvent.RESUME, TrialEvent.VOICE_CHANGE];

export function reduceTrial(state, event) {
  const isIgnored =
    state.phase === Phase.FINISHED ||
    (state.isPaused && !EVENTS_WHILE_PAUSED.includes(event.type));
  return isIgnored ? state : HANDLERS[event.type](state, event);
}
