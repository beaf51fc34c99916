import { createReducer } from '@reduxjs/toolkit';
import { isMediaRef } from '../domain/mediaRefs';
import { isEqualJson } from './isEqualJson';
import { serviceEvents } from './serviceEvents';

/**
 * `ready`: on this device and on the server. `waiting`: on this device, not
 * uploaded yet. `missing`: not on this device. A bundled picture is always ready.
 */
export function selectMediaStatus(state, ref) {
  return isMediaRef(ref) ? (state.media[ref] ?? 'missing') : 'ready';
}

export default createReducer({}, builder =>
  builder
    .addCase(
      serviceEvents.profileOpened,
      (_, { payload }) => payload.mediaStatuses,
    )
    .addCase(serviceEvents.profileClosed, () => ({}))
    .addCase(serviceEvents.mediaStatusesChanged, (state, { payload }) =>
      isEqualJson(state, payload) ? state : payload,
    ),
);
