import { configureStore } from '@reduxjs/toolkit';
import account from './account';
import freePlay from './freePlay';
import media from './media';
import preferences from './preferences';
import records from './records';
import sentenceDrafts from './sentences';
import { serviceEvents } from './serviceEvents';
import sync from './sync';

/** SQLite is the source of truth; the store is its projection. */
export function createStore(services) {
  const store = configureStore({
    reducer: {
      account,
      freePlay,
      media,
      preferences,
      records,
      sentenceDrafts,
      sync,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk a whole class's records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.events.subscribe((name, payload) => {
    if (name in serviceEvents) store.dispatch(serviceEvents[name](payload));
  });
  return store;
}
