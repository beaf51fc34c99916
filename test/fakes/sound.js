/**
 * A sound that does not loop finishes at once, unless `isAutoFinishing` is false:
 * then it lasts until `finishSounds()`.
 */
export function createFakeSound({ isAutoFinishing = true } = {}) {
  const finishCallbacks = [];

  const sound = {
    isAutoFinishing,
    isFailing: false,
    playedSources: [],
    releasedSources: [],

    async load(source) {
      if (sound.isFailing) throw new Error('The sound failed to load');
      return {
        play: ({ isLooping }) =>
          new Promise(resolve => {
            sound.playedSources.push(source);
            if (isLooping) return;
            if (sound.isAutoFinishing) resolve();
            else finishCallbacks.push(resolve);
          }),
        release: () => sound.releasedSources.push(source),
      };
    },

    finishSounds() {
      finishCallbacks.splice(0).forEach(finishSound => finishSound());
    },
  };
  return sound;
}
