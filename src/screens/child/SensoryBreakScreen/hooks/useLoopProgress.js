import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * A shared value that grows by 1 per `durationMs` and then repeats, so use it modulo 1.
 * It stands still without `durationMs`, while inactive, and when the system reduces motion.
 */
export function useLoopProgress(durationMs, isActive) {
  const progress = useSharedValue(0);
  const isReducedMotion = useReducedMotion();
  useEffect(() => {
    if (!durationMs || !isActive || isReducedMotion) {
      return undefined;
    }
    progress.set(
      withRepeat(
        withTiming(progress.get() + 1, {
          duration: durationMs,
          easing: Easing.linear,
        }),
        -1,
      ),
    );
    return () => cancelAnimation(progress);
  }, [progress, durationMs, isActive, isReducedMotion]);
  return progress;
}
