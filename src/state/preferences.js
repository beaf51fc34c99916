import { createSlice } from '@reduxjs/toolkit';
import { serviceEvents } from './serviceEvents';

const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceChanged(state, { payload: { key, value } }) {
      state[key] = value;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        serviceEvents.profileOpened,
        (_, action) => action.payload.preferences,
      )
      .addCase(serviceEvents.profileClosed, () => ({})),
});

/** Returns undefined for a key that was never set. */
export const selectPreference = (state, key) => state.preferences[key];

/** Preferences belong to one profile on this device, and do not sync. */
export const setPreference =
  (key, value) =>
  (dispatch, getState, { records }) => {
    dispatch(slice.actions.preferenceChanged({ key, value }));
    return records.savePreferences(getState().preferences);
  };

export default slice.reducer;
