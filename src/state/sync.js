import { createSlice } from '@reduxjs/toolkit';
import { serviceEvents } from './serviceEvents';

const initialState = {
  isOnline: true,
  isSyncing: false,
  /** Records and media files that the server does not have, refused ones included. */
  unsentCount: 0,
  refusedCount: 0,
  lastSyncedAt: null,
  hasStorageError: false,
  hasPulled: false,
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(serviceEvents.profileOpened, (_, { payload }) => ({
        ...initialState,
        ...payload.syncStatus,
      }))
      .addCase(serviceEvents.profileClosed, () => initialState)
      .addCase(serviceEvents.syncStatusChanged, (state, { payload }) => {
        Object.assign(state, payload);
      }),
});

export const selectSyncStatus = state => state.sync;

/** Resolves when the attempt has ended. The result is in `selectSyncStatus`. */
export const syncNow =
  () =>
  (dispatch, getState, { sync }) =>
    sync.syncNow();

/** Deletes what the server refused. An adult confirms this first. */
export const discardRefusedRecords =
  () =>
  (dispatch, getState, { sync }) =>
    sync.discardRefused();

export default slice.reducer;
