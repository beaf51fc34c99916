import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/**
 * A shared value that eases from 0 to 1 once, after mounting. It is 1 at once when `isAnimated`
 * is false or the system reduces motion.
 */
export function useEntranceProgress({
  durationMs,
  delayMs = 0,
  isAnimated = true,
}) {
  const isReducedMotion = useReducedMotion();
  const progress = useSharedValue(isAnimated && !isReducedMotion ? 0 : 1);
  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(1, {
          duration: durationMs,
          easing: Easing.out(Easing.cubic),
        }),
      ),
    );
  }, [progress, durationMs, delayMs]);
  return progress;
}
