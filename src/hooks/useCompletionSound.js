import { useSelector } from 'react-redux';
import { SOUNDS } from '../assets/sounds';
import { selectSettings } from '../state/settings';
import { useServices } from './useServices';

/** Returns a function that plays the sound of a finished step, unless `quietCelebration` is set. */
export function useCompletionSound() {
  const { sound } = useServices();
  const isQuiet = useSelector(state => selectSettings(state).quietCelebration);
  return function playCompletionSound() {
    if (!isQuiet) {
      sound.play(SOUNDS.task_complete);
    }
  };
}
