import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Both calls reject on Android while the app has no activity, when there is no screen to keep on. */
export function createKeepAwakeDevice() {
  return {
    activate: tag => activateKeepAwakeAsync(tag).catch(() => {}),
    deactivate: tag => deactivateKeepAwake(tag).catch(() => {}),
  };
}
