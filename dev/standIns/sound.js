import { Asset } from 'expo-asset';
import { previewLog } from './previewLog';
import { SHORT_AUDIO_DURATION_MS } from './speech';

/** Returns a bundled sound's id, such as 'chime', or 'clip' for a recording. */
function getSoundName(uri) {
  if (/^(blob|data):/.test(uri)) return 'clip';
  return decodeURIComponent(uri).split('/').pop().split('.')[0];
}

export function createSoundStandIn({ isAudioShort }) {
  return {
    async load(source) {
      const uri = source.uri ?? Asset.fromModule(source).uri;
      const audio = new Audio(uri);
      return {
        play: ({ isLooping }) =>
          new Promise((resolve, reject) => {
            previewLog.playedSounds.push(getSoundName(uri));
            audio.loop = isLooping;
            audio.onended = resolve;
            audio.play().then(() => {
              if (isAudioShort && !isLooping) {
                setTimeout(resolve, SHORT_AUDIO_DURATION_MS);
              }
            }, reject);
          }),
        release() {
          audio.pause();
          audio.removeAttribute('src');
          audio.load();
        },
      };
    },
  };
}
