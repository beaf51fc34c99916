import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';

const INFINITE_LOOP_COUNT = -1;
const END_TIMEOUT_MARGIN_MS = 2000;

function loadSound(uri) {
  return new Promise((resolve, reject) => {
    // Without the empty base path, a release build cannot find a bundled sound.
    const sound = new Sound(uri, '', error => {
      if (error) reject(new Error(`Cannot load the sound at ${uri}`));
      else resolve(sound);
    });
  });
}

function createPlayer(sound) {
  let timeoutId;

  return {
    /** Resolves at the end of the sound, and rejects on a decoding error. */
    play: ({ isLooping }) =>
      new Promise((resolve, reject) => {
        if (isLooping) {
          sound.setNumberOfLoops(INFINITE_LOOP_COUNT);
        } else {
          // The library reports no end for a sound that a phone call paused.
          const durationMs = sound.getDuration() * 1000;
          timeoutId = setTimeout(resolve, durationMs + END_TIMEOUT_MARGIN_MS);
        }
        sound.play(isSuccess => {
          if (isSuccess) resolve();
          else reject(new Error(`Cannot play ${sound.getFilename()}`));
        });
      }),

    /** Also stops the sound. */
    release() {
      clearTimeout(timeoutId);
      sound.release();
    },
  };
}

export function createSoundDevice() {
  // Mixing keeps Android from pausing one of the app's sounds when another starts.
  // On iOS the library adds a Bluetooth option to it, which is invalid for Playback.
  Sound.setCategory('Playback', Platform.OS === 'android');

  return {
    /** `source` is a bundled asset or `{uri}`. */
    async load(source) {
      return createPlayer(
        await loadSound(Image.resolveAssetSource(source).uri),
      );
    },
  };
}
