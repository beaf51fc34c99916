import Tts from 'react-native-tts';
import { createSpeechDevice } from '../../src/device/speech';
import { emitAppState, setPlatform } from '../support/platform';

jest.mock('react-native-tts', () => ({}));

function createDevice(platform, overrides) {
  setPlatform(platform);
  const listeners = {};
  Object.assign(Tts, {
    addEventListener(eventName, listener) {
      if (platform === 'ios' && eventName === 'tts-error') {
        throw new Error('tts-error is not a supported event type');
      }
      listeners[eventName] = listener;
    },
    getInitStatus: async () => 'success',
    requestInstallData: jest.fn(),
    requestInstallEngine: jest.fn(),
    setDefaultEngine: jest.fn(async () => true),
    setIgnoreSilentSwitch: jest.fn(),
    speak: async () => 4711,
    stop: jest.fn(),
    voices: jest.fn(async () => []),
    ...overrides,
  });
  return { device: createSpeechDevice(), listeners };
}

const rejectWithNoEngine = () => Promise.reject(new Error('no_engine'));

it('speaks while the silent switch is on', () => {
  createDevice('ios');
  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

it('lists no voices before the engine has started', async () => {
  const { device } = createDevice('android', {
    getInitStatus: rejectWithNoEngine,
  });
  await expect(device.listVoices()).rejects.toThrow('no_engine');
  expect(Tts.voices).not.toHaveBeenCalled();
});

it('gives the numeric utterance ids of iOS as strings', async () => {
  const { device, listeners } = createDevice('ios');
  const listener = jest.fn();
  device.subscribeToResults(listener);
  const utteranceId = await device.speak('사과');
  listeners['tts-finish']({ utteranceId: 4711 });
  expect(utteranceId).toBe('4711');
  expect(listener).toHaveBeenCalledWith({ utteranceId, result: 'finished' });
});

it('reports an error event on Android', () => {
  const { device, listeners } = createDevice('android');
  const listener = jest.fn();
  device.subscribeToResults(listener);
  listeners['tts-error']({ utteranceId: 'a' });
  expect(listener).toHaveBeenCalledWith({ utteranceId: 'a', result: 'failed' });
});

it('stops without waiting for a word boundary', () => {
  createDevice('ios').device.stop();
  expect(Tts.stop).toHaveBeenCalledWith(false);
});

it("falls back to Google's engine on Android", async () => {
  const { device } = createDevice('android');
  expect(await device.selectFallbackEngine()).toBe(true);
  expect(Tts.setDefaultEngine).toHaveBeenCalledWith('com.google.android.tts');
});

it("has no fallback when Google's engine is not installed", async () => {
  const { device } = createDevice('android', {
    setDefaultEngine: rejectWithNoEngine,
  });
  expect(await device.selectFallbackEngine()).toBe(false);
});

it('opens the voice installer when Android has an engine', async () => {
  await createDevice('android').device.requestVoiceInstall();
  expect(Tts.requestInstallData).toHaveBeenCalledTimes(1);
});

it('opens the store when Android has no engine', async () => {
  const { device } = createDevice('android', {
    getInitStatus: rejectWithNoEngine,
  });
  await device.requestVoiceInstall();
  expect(Tts.requestInstallEngine).toHaveBeenCalledTimes(1);
});

it('has no voice installer on iOS', async () => {
  expect(await createDevice('ios').device.requestVoiceInstall()).toBe(false);
});

it('reports a possible voice change only on foreground', () => {
  const listener = jest.fn();
  createDevice('android').device.subscribeToVoiceChanges(listener);
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});
