import { createObservableState } from './observableState';

/** Plays bundled sounds and recorded voice clips. */
export function createSoundService(device) {
  const { getState, updateState, subscribe } = createObservableState({
    isPlaying: false,
    isLooping: false,
  });
  const playbacks = new Set();

  function publishState() {
    const isPlaying = playbacks.size > 0;
    const isLooping =
      isPlaying && [...playbacks].every(playback => playback.isLooping);
    const state = getState();
    if (isPlaying !== state.isPlaying || isLooping !== state.isLooping) {
      updateState({ isPlaying, isLooping });
    }
  }

  function settlePlayback(playback, result) {
    if (!playbacks.delete(playback)) return;
    playback.player?.release();
    playback.resolve(result);
  }

  function interruptPlaybacks() {
    playbacks.forEach(playback => settlePlayback(playback, 'interrupted'));
  }

  async function runPlayback(playback, source) {
    try {
      const player = await device.load(source);
      if (!playbacks.has(playback)) {
        player.release();
        return;
      }
      playback.player = player;
      await player.play({ isLooping: playback.isLooping });
      settlePlayback(playback, 'finished');
    } catch {
      settlePlayback(playback, 'failed');
    }
    publishState();
  }

  return {
    /**
     * Resolves to 'finished', 'interrupted' or 'failed'. Never rejects.
     * `source` is a bundled asset or `{uri}`. Other sounds stop unless `isOverlapping`.
     */
    play(source, { isLooping = false, isOverlapping = false } = {}) {
      if (!isOverlapping) interruptPlaybacks();
      return new Promise(resolve => {
        const playback = { resolve, isLooping, player: null };
        playbacks.add(playback);
        runPlayback(playback, source);
        publishState();
      });
    },
    stop() {
      interruptPlaybacks();
      publishState();
    },
    getState,
    subscribe,
  };
}
