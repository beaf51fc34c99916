/**
 * The rules of open-ended play. A `play` is `{choiceCount, isInterruptible, createTurn}`.
 * A turn offers `options`, and `respond(option)` returns `{segments, hasFollowUp}`.
 * Turns and segments are `{text, cues, scene}`; a segment with `isChildTurn` waits for the child.
 * One item is a turn together with its follow-up turns.
 */
import { applySceneChange, EMPTY_SCENE } from './scene';

/** Returns the options of the current page. Pages wrap around, so that each one is full. */
export function listVisibleOptions({ turn, pageIndex, choiceCount }) {
  const { options } = turn;
  return Array.from(
    { length: Math.min(choiceCount, options.length) },
    (_, index) => options[(pageIndex * choiceCount + index) % options.length],
  );
}

/** Returns the segment that is playing, or null while the child chooses. */
export function getSegment({ response, segmentIndex }) {
  return response?.segments[segmentIndex] ?? null;
}

function listCues({ text, cues = [{ speech: text }] }) {
  return [...cues];
}

function startTurn(play, state) {
  const { completedItemCount: itemIndex, selections, history } = state;
  const turn = play.createTurn({ itemIndex, selections, history });
  const isContinuation = play.isInterruptible && turn.text === state.turn?.text;
  return {
    ...state,
    turn,
    response: null,
    selectedOptionId: null,
    isNamingOptions: false,
    pageIndex: isContinuation ? state.pageIndex : 0,
    text: turn.text,
    cues: isContinuation ? null : listCues(turn),
    scene: applySceneChange(state.scene, turn.scene),
  };
}

function startSegment(state, segmentIndex) {
  const { segments, hasFollowUp } = state.response;
  const segment = segments[segmentIndex];
  const completionIndex =
    segments.findIndex(({ isChildTurn }) => isChildTurn) + 1;
  const completesItem =
    !hasFollowUp && segmentIndex === completionIndex && !state.isItemCounted;
  return {
    ...state,
    segmentIndex,
    isNamingOptions: false,
    isItemCounted: state.isItemCounted || completesItem,
    completedItemCount: state.completedItemCount + Number(completesItem),
    text: segment.text,
    cues: listCues(segment),
    scene: applySceneChange(state.scene, { isMoving: true, ...segment.scene }),
  };
}

function finishResponse(play, state) {
  return startTurn(play, {
    ...state,
    selections: state.response.hasFollowUp ? state.selections : [],
  });
}

function selectOption(play, state, index) {
  const option = listVisibleOptions(state)[index];
  if (state.response && !play.isInterruptible) {
    return state;
  }
  const current = state.response ? finishResponse(play, state) : state;
  return startSegment(
    {
      ...current,
      response: current.turn.respond(option),
      selectedOptionId: option.id,
      selections: [...current.selections, option],
      history: [...current.history, option],
      isItemCounted: false,
    },
    0,
  );
}

function finishSegment(play, state) {
  if (!state.response) {
    return { ...state, cues: null, isNamingOptions: false };
  }
  return state.segmentIndex + 1 < state.response.segments.length
    ? startSegment(state, state.segmentIndex + 1)
    : finishResponse(play, state);
}

function stopPlay(play, state) {
  const next = state.response ? finishResponse(play, state) : state;
  return {
    ...next,
    cues: null,
    isNamingOptions: false,
    scene: { ...next.scene, isMoving: false },
  };
}

function replayCues(state) {
  if (!state.response) {
    return { ...state, cues: listCues(state.turn), isNamingOptions: false };
  }
  // The child's turn has no model of its own, so a replay returns to the segment before it.
  return startSegment(
    state,
    state.segmentIndex - Number(Boolean(getSegment(state).isChildTurn)),
  );
}

/** Names each visible option. The `step` of each cue is the option's index. */
function nameOptions(state) {
  const cues = listVisibleOptions(state).map(({ label }, step) => ({
    speech: label,
    isSlow: true,
    step,
  }));
  return { ...state, cues, isNamingOptions: true };
}

function showNextPage(state) {
  return { ...state, pageIndex: state.pageIndex + 1, isNamingOptions: false };
}

/** `completedItemCount` is above 0 when an unfinished run resumes. */
export function createPlayState(play, completedItemCount = 0) {
  return startTurn(play, {
    choiceCount: play.choiceCount,
    completedItemCount,
    selections: [],
    history: [],
    scene: EMPTY_SCENE,
  });
}

/** A new `cues` array in the result is to be played; null means silence. */
export function reducePlay(play, state, action) {
  switch (action.type) {
    case 'select':
      return selectOption(play, state, action.index);
    case 'finishSegment':
      return finishSegment(play, state);
    case 'stop':
      return stopPlay(play, state);
    case 'replay':
      return replayCues(state);
    case 'help':
      return state.response ? replayCues(state) : nameOptions(state);
    case 'showNextPage':
      return showNextPage(state);
    default:
      throw new Error(`Unknown play action type: ${action.type}`);
  }
}
