import { createSoundService } from '../../src/services/sound';
import { createFakeSound } from '../fakes/sound';

const CHIME = { uri: 'chime.mp3' };
const RAIN = { uri: 'rain.mp3' };

const flushPromises = () => new Promise(setImmediate);

function createSound(options) {
  const device = createFakeSound(options);
  return { device, sound: createSoundService(device) };
}

async function startLoop() {
  const { device, sound } = createSound();
  const result = sound.play(RAIN, { isLooping: true });
  await flushPromises();
  return { device, sound, result };
}

it('releases a sound that has finished', async () => {
  const { device, sound } = createSound();
  expect(await sound.play(CHIME)).toBe('finished');
  expect(device.releasedSources).toEqual([CHIME]);
  expect(sound.getState().isPlaying).toBe(false);
});

it('interrupts the current sound with a new one', async () => {
  const { sound, result } = await startLoop();
  sound.play(CHIME);
  expect(await result).toBe('interrupted');
});

it('keeps a loop playing under an overlapping sound', async () => {
  const { device, sound } = await startLoop();
  await sound.play(CHIME, { isOverlapping: true });
  expect(device.releasedSources).toEqual([CHIME]);
  expect(sound.getState()).toEqual({ isPlaying: true, isLooping: true });
});

it('reports isLooping only while every sound loops', async () => {
  const { sound } = await startLoop();
  sound.play(CHIME, { isOverlapping: true });
  expect(sound.getState()).toEqual({ isPlaying: true, isLooping: false });
});

it('ends a loop on stop', async () => {
  const { device, sound, result } = await startLoop();
  sound.stop();
  expect(await result).toBe('interrupted');
  expect(device.releasedSources).toEqual([RAIN]);
});

it('never starts a sound that was stopped while loading', async () => {
  const { device, sound } = createSound();
  sound.play(CHIME);
  sound.stop();
  await flushPromises();
  expect(device.playedSources).toEqual([]);
  expect(device.releasedSources).toEqual([CHIME]);
});

it('resolves to failed when a sound does not load', async () => {
  const { device, sound } = createSound();
  device.isFailing = true;
  expect(await sound.play(CHIME)).toBe('failed');
});
