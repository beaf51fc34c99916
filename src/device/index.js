import { createCryptoDevice } from './crypto';
import { createDatabaseDevice } from './database';
import { createFilesDevice } from './files';
import { createKeepAwakeDevice } from './keepAwake';
import { createKeychainDevice } from './keychain';
import { createKeyEventsDevice } from './keyEvents';
import { createNetworkDevice } from './network';
import { createPageViewDevice } from './PageView';
import { createPhotoPickerDevice } from './photoPicker';
import { createPrinterDevice } from './printer';
import { createRecorderDevice } from './recorder';
import { createSoundDevice } from './sound';
import { createSpeechDevice } from './speech';
import { createSystemSettingsDevice } from './systemSettings';
import { createWebSignInViewDevice } from './WebSignInView';

export function createPhoneDevice() {
  return {
    crypto: createCryptoDevice(),
    database: createDatabaseDevice(),
    files: createFilesDevice(),
    keepAwake: createKeepAwakeDevice(),
    keychain: createKeychainDevice(),
    keyEvents: createKeyEventsDevice(),
    network: createNetworkDevice(),
    PageView: createPageViewDevice(),
    photoPicker: createPhotoPickerDevice(),
    printer: createPrinterDevice(),
    recorder: createRecorderDevice(),
    sound: createSoundDevice(),
    speech: createSpeechDevice(),
    systemSettings: createSystemSettingsDevice(),
    WebSignInView: createWebSignInViewDevice(),
  };
}
