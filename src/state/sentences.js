import { createSlice } from '@reduxjs/toolkit';
import { selectActiveStudentId } from './account';
import { saveRecords, selectRecords } from './records';
import { isProfileChange } from './serviceEvents';

const MAX_SENTENCE_TILE_COUNT = 8;

/** `register` is null until the child overrides the setting. */
const EMPTY_DRAFT = {
  tileIds: [],
  tense: 'present',
  mood: 'statement',
  register: null,
  output: 'sentence',
};

// A draft outlives its screen, but stays in memory: only a saved sentence is stored.
const slice = createSlice({
  name: 'sentenceDrafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { studentId, draft } }) {
      state[studentId] = draft;
    },
  },
  extraReducers: builder => builder.addMatcher(isProfileChange, () => ({})),
});

export const selectSentenceDraft = state =>
  state.sentenceDrafts[selectActiveStudentId(state)] ?? EMPTY_DRAFT;

export const updateSentenceDraft = patch => (dispatch, getState) => {
  const studentId = selectActiveStudentId(getState());
  const draft = { ...selectSentenceDraft(getState()), ...patch };
  dispatch(slice.actions.draftChanged({ studentId, draft }));
};

export const selectIsSentenceFull = state =>
  selectSentenceDraft(state).tileIds.length >= MAX_SENTENCE_TILE_COUNT;

/** Does nothing when the strip is full. */
export const appendSentenceTile = tileId => (dispatch, getState) => {
  const { tileIds } = selectSentenceDraft(getState());
  if (!selectIsSentenceFull(getState())) {
    dispatch(updateSentenceDraft({ tileIds: [...tileIds, tileId] }));
  }
};

/** The next sentence starts as a present statement again. */
export const clearSentenceDraft = () =>
  updateSentenceDraft({
    tileIds: [],
    tense: EMPTY_DRAFT.tense,
    mood: EMPTY_DRAFT.mood,
  });

export const selectIsSentenceSaved = (state, text) =>
  selectRecords(state, 'sentences').some(sentence => sentence.text === text);

/** Stores a text once, and only for an active child. */
export const saveSentence =
  ({ tileIds, text }) =>
  (dispatch, getState, { clock, createId }) => {
    const studentId = selectActiveStudentId(getState());
    if (studentId === null || selectIsSentenceSaved(getState(), text)) {
      return;
    }
    const createdAt = new Date(clock.now()).toISOString();
    const record = { id: createId(), studentId, tileIds, text, createdAt };
    dispatch(saveRecords([{ type: 'sentences', record }]));
  };

export default slice.reducer;
