import {
  createPlayState,
  listVisibleOptions,
  reducePlay,
} from '../../../src/domain/play';

const SELECT_FIRST = { type: 'select', index: 0 };
const SELECT_SECOND = { type: 'select', index: 1 };
const FINISH_SEGMENT = { type: 'finishSegment' };
const IMITATION_SEGMENTS = [
  { text: 'model' },
  { text: 'child', isChildTurn: true },
  { text: 'closing' },
];

function createPlay({
  respond = ({ id }) => ({ segments: [{ text: id }] }),
  isInterruptible = false,
} = {}) {
  return {
    choiceCount: 2,
    isInterruptible,
    createTurn: context => ({
      text: 'question',
      options: ['a', 'b', 'c', 'd', 'e'].map(id => ({ id, label: id })),
      respond: option => respond(option, context),
    }),
  };
}

function reduceActions(play, actions) {
  return actions.reduce(
    (state, action) => reducePlay(play, state, action),
    createPlayState(play),
  );
}

const createImitationPlay = () =>
  createPlay({ respond: () => ({ segments: IMITATION_SEGMENTS }) });
const listVisibleIds = state =>
  listVisibleOptions(state).map(option => option.id);

describe('reducePlay', () => {
  it('opens with exactly choiceCount options', () => {
    expect(listVisibleIds(createPlayState(createPlay()))).toEqual(['a', 'b']);
  });

  it('fills the last page of options from the first', () => {
    const state = reduceActions(createPlay(), [
      { type: 'showNextPage' },
      { type: 'showNextPage' },
    ]);

    expect(listVisibleIds(state)).toEqual(['e', 'a']);
  });

  it('completes an item on a selection', () => {
    expect(reduceActions(createPlay(), [SELECT_FIRST]).completedItemCount).toBe(
      1,
    );
  });

  it('continues the count of a resumed run', () => {
    const play = createPlay();

    expect(
      reducePlay(play, createPlayState(play, 3), SELECT_FIRST)
        .completedItemCount,
    ).toBe(4);
  });

  it('counts a turn and its follow-up as one item', () => {
    const play = createPlay({
      respond: (_, { selections }) => ({
        segments: [{ text: 'word' }],
        hasFollowUp: selections.length === 0,
      }),
    });

    expect(
      reduceActions(play, [SELECT_FIRST, FINISH_SEGMENT, SELECT_SECOND])
        .completedItemCount,
    ).toBe(1);
  });

  it('ignores a selection during a response', () => {
    expect(
      reduceActions(createPlay(), [SELECT_FIRST, SELECT_SECOND]).text,
    ).toBe('a');
  });

  it('takes a selection during a response of an interruptible play', () => {
    const state = reduceActions(createPlay({ isInterruptible: true }), [
      SELECT_FIRST,
      SELECT_SECOND,
    ]);

    expect(state).toMatchObject({ text: 'b', completedItemCount: 2 });
  });

  it('does not repeat the same instruction in an interruptible play', () => {
    expect(
      reduceActions(createPlay({ isInterruptible: true }), [
        SELECT_FIRST,
        FINISH_SEGMENT,
      ]).cues,
    ).toBeNull();
  });

  it("does not complete an item before the child's turn ends", () => {
    expect(
      reduceActions(createImitationPlay(), [SELECT_FIRST, FINISH_SEGMENT])
        .completedItemCount,
    ).toBe(0);
  });

  it("completes an item when the child's turn ends", () => {
    expect(
      reduceActions(createImitationPlay(), [
        SELECT_FIRST,
        FINISH_SEGMENT,
        FINISH_SEGMENT,
      ]).completedItemCount,
    ).toBe(1);
  });

  it("returns to the model on a replay during the child's turn", () => {
    expect(
      reduceActions(createImitationPlay(), [
        SELECT_FIRST,
        FINISH_SEGMENT,
        { type: 'replay' },
      ]).text,
    ).toBe('model');
  });

  it('does not count an item again on a replay', () => {
    expect(
      reduceActions(createPlay(), [SELECT_FIRST, { type: 'replay' }])
        .completedItemCount,
    ).toBe(1);
  });

  it('ends the response, the cues and the motion on stop', () => {
    const state = reduceActions(createImitationPlay(), [
      SELECT_FIRST,
      { type: 'stop' },
    ]);

    expect(state).toMatchObject({
      response: null,
      cues: null,
      scene: { isMoving: false },
    });
  });

  it('names the visible options on help', () => {
    expect(reduceActions(createPlay(), [{ type: 'help' }]).cues).toEqual([
      { speech: 'a', isSlow: true, step: 0 },
      { speech: 'b', isSlow: true, step: 1 },
    ]);
  });

  it('keeps only the newest 20 sprites', () => {
    const play = createPlay({
      isInterruptible: true,
      respond: (_, { itemIndex }) => ({
        segments: [{ text: 'mark', scene: { addedSprites: [{ itemIndex }] } }],
      }),
    });

    const { sprites } = reduceActions(play, Array(25).fill(SELECT_FIRST)).scene;

    expect([sprites.length, sprites[0].itemIndex]).toEqual([20, 5]);
  });
});
