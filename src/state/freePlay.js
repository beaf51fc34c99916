import { createSlice } from '@reduxjs/toolkit';
import { isProfileChange } from './serviceEvents';

const initialState = { timer: null, completions: [] };

/** The timer and the schedule's checks while no child is active. They are never stored. */
const slice = createSlice({
  name: 'freePlay',
  initialState,
  reducers: {
    freePlayTimerChanged(state, { payload }) {
      state.timer = payload;
    },
    freePlayCompletionChanged(state, { payload }) {
      state.completions = [
        ...state.completions.filter(({ id }) => id !== payload.id),
        payload,
      ];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isProfileChange, () => initialState),
});

export const { freePlayTimerChanged, freePlayCompletionChanged } =
  slice.actions;

export default slice.reducer;
