import { AppState, Platform } from 'react-native';

/** Lasts until the next call, or the end of the test file. */
export function setPlatform(name) {
  jest.replaceProperty(Platform, 'OS', name);
}

/** Calls the latest listener of the preset's AppState mock. */
export function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}
