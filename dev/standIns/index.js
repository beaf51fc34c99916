import { createCryptoStandIn } from './crypto';
import { createDatabaseStandIn } from './database';
import { createFilesStandIn } from './files';
import { createKeepAwakeStandIn } from './keepAwake';
import { createKeychainStandIn } from './keychain';
import { createKeyEventsStandIn } from './keyEvents';
import { createNetworkStandIn } from './network';
import { createPageViewStandIn } from './PageView';
import { createPhotoPickerStandIn } from './photoPicker';
import { createPrinterStandIn } from './printer';
import { createRecorderStandIn } from './recorder';
import { createSoundStandIn } from './sound';
import { createSpeechStandIn } from './speech';
import { createSystemSettingsStandIn } from './systemSettings';
import { createWebSignInViewStandIn } from './WebSignInView';

/** `options` is the result of parsePreviewParameters. */
export function createStandInDevice(options) {
  return {
    crypto: createCryptoStandIn(),
    database: createDatabaseStandIn(options),
    files: createFilesStandIn(options),
    keepAwake: createKeepAwakeStandIn(),
    keychain: createKeychainStandIn(options),
    keyEvents: createKeyEventsStandIn(),
    network: createNetworkStandIn(),
    PageView: createPageViewStandIn(),
    photoPicker: createPhotoPickerStandIn(options),
    printer: createPrinterStandIn(),
    recorder: createRecorderStandIn(options),
    sound: createSoundStandIn(options),
    speech: createSpeechStandIn(options),
    systemSettings: createSystemSettingsStandIn(),
    WebSignInView: createWebSignInViewStandIn(),
  };
}
