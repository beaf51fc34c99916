import {
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { createRecorderDevice } from '../../src/device/recorder';
import { setPlatform } from '../support/platform';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { extension: '.m4a', android: { audioEncoder: 'aac' } },
  },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/fileSystemMock').createFileSystemMock(),
);

const { AudioModule } = jest.requireMock('expo-audio');
const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');

const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

const rejectWithError = () => Promise.reject(new Error('Recorder error'));

beforeEach(() => jest.clearAllMocks());

function createDevice(overrides) {
  AudioModule.AudioRecorder.mockImplementation(() => ({
    uri: 'file:///cache/Audio/clip.m4a',
    prepareToRecordAsync: async () => {},
    record: () => {},
    stop: async () => {},
    release: () => {},
    ...overrides,
  }));
  return createRecorderDevice();
}

it('returns the recorded clip', async () => {
  const device = createDevice();
  expect(await device.start()).toBe('recording');
  expect(await device.stop()).toEqual({
    uri: 'file:///cache/Audio/clip.m4a',
    mimeType: 'audio/mp4',
  });
});

it("records with the platform's AAC options", async () => {
  setPlatform('android');
  await createDevice().start();
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', audioEncoder: 'aac' }),
  );
});

it('allows recording only while it records', async () => {
  const device = createDevice();
  await device.start();
  await device.stop();
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ allowsRecording: true, playsInSilentMode: true }],
    [PLAYBACK_MODE],
  ]);
});

it('reports a denied microphone', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await createDevice().start()).toBe('denied');
});

it('restores playback when the recorder fails to start', async () => {
  const device = createDevice({ prepareToRecordAsync: rejectWithError });
  expect(await device.start()).toBe('failed');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

it('returns no clip when the recorder fails to stop', async () => {
  const device = createDevice({ stop: rejectWithError });
  await device.start();
  expect(await device.stop()).toBeNull();
});

it('returns no clip when it is not recording', async () => {
  expect(await createDevice().stop()).toBeNull();
});

it("deletes the library's recordings", async () => {
  fileSystem.paths = ['/cache/Audio', '/cache/ExpoAudio', '/cache/Print'];
  await createDevice().deleteTemporaryFiles();
  expect(fileSystem.paths).toEqual(['/cache/Print']);
});
