import { useEffect } from 'react';
import { SOUNDS } from '../../../../assets/sounds';
import { useServices } from '../../../../hooks/useServices';

/** Loops `soundId`, if there is one, while `isActive`, and then stops every sound. */
export function useBreakSound(soundId, isActive) {
  const { sound } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    if (soundId) {
      sound.play(SOUNDS[soundId], { isLooping: true });
    }
    return sound.stop;
  }, [sound, soundId, isActive]);
}
