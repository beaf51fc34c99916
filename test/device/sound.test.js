import { Image } from 'react-native';
import Sound from 'react-native-sound';
import { createSoundDevice } from '../../src/device/sound';
import { setPlatform } from '../support/platform';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { setCategory: jest.fn() }),
);

const CHIME_ASSET = 7;

beforeEach(() => {
  jest.useFakeTimers();
  Image.resolveAssetSource = () => ({ uri: 'src_assets_sounds_chime' });
});
afterEach(() => jest.useRealTimers());

function mockSound({ loadError = null } = {}) {
  const sound = {
    getDuration: () => 1.5,
    getFilename: () => 'chime',
    play: jest.fn(),
    release: jest.fn(),
    setNumberOfLoops: jest.fn(),
  };
  Sound.mockImplementation((uri, basePath, onLoad) => {
    Promise.resolve(loadError).then(onLoad);
    return sound;
  });
  return sound;
}

const loadChime = () => createSoundDevice().load(CHIME_ASSET);

it.each([
  ['android', true],
  ['ios', false],
])('sets the Playback category on %s with mixing %s', (platform, isMixed) => {
  setPlatform(platform);
  createSoundDevice();
  expect(Sound.setCategory).toHaveBeenLastCalledWith('Playback', isMixed);
});

it('loads a bundled sound by its URI with an empty base path', async () => {
  mockSound();
  await loadChime();
  expect(Sound).toHaveBeenLastCalledWith(
    'src_assets_sounds_chime',
    '',
    expect.any(Function),
  );
});

it('rejects a sound that does not load', async () => {
  mockSound({ loadError: { code: -1 } });
  await expect(loadChime()).rejects.toThrow('Cannot load the sound');
});

it('resolves at the end of the sound', async () => {
  mockSound().play.mockImplementation(onEnd => onEnd(true));
  const player = await loadChime();
  await expect(player.play({ isLooping: false })).resolves.toBeUndefined();
});

it('rejects on a decoding error', async () => {
  mockSound().play.mockImplementation(onEnd => onEnd(false));
  const player = await loadChime();
  await expect(player.play({ isLooping: false })).rejects.toThrow(
    'Cannot play chime',
  );
});

it('resolves after its duration when the end is never reported', async () => {
  mockSound();
  const playback = (await loadChime()).play({ isLooping: false });
  jest.advanceTimersByTime(3500);
  await expect(playback).resolves.toBeUndefined();
});

it('loops without limit', async () => {
  const sound = mockSound();
  (await loadChime()).play({ isLooping: true });
  expect(sound.setNumberOfLoops).toHaveBeenCalledWith(-1);
});

it('frees the native player on release', async () => {
  const sound = mockSound();
  (await loadChime()).release();
  expect(sound.release).toHaveBeenCalledTimes(1);
});
