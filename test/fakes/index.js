import { createFakeCrypto } from './crypto';
import { createFakeDatabase } from './database';
import { createFakeFiles } from './files';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeKeychain } from './keychain';
import { createFakeKeyEvents } from './keyEvents';
import { createFakeNetwork } from './network';
import { createFakePageView } from './PageView';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePrinter } from './printer';
import { createFakeRecorder } from './recorder';
import { createFakeSound } from './sound';
import { createFakeSpeech } from './speech';
import { createFakeSystemSettings } from './systemSettings';
import { createFakeWebSignInView } from './WebSignInView';

/** `overrides` replaces whole capabilities: `{speech: createFakeSpeech({voices: []})}`. */
export function createFakeDevice(overrides = {}) {
  const network = overrides.network ?? createFakeNetwork();
  return {
    crypto: createFakeCrypto(),
    database: createFakeDatabase(),
    files: createFakeFiles({ network }),
    keepAwake: createFakeKeepAwake(),
    keychain: createFakeKeychain(),
    keyEvents: createFakeKeyEvents(),
    network,
    PageView: createFakePageView(),
    photoPicker: createFakePhotoPicker(),
    printer: createFakePrinter(),
    recorder: createFakeRecorder(),
    sound: createFakeSound(),
    speech: createFakeSpeech(),
    systemSettings: createFakeSystemSettings(),
    WebSignInView: createFakeWebSignInView(),
    ...overrides,
  };
}
