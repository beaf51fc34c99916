import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { getMotionPose, MOTION_PERIODS_MS } from './motions';

const DEFAULT_TRANSITION_MS = 450;
const EMPHASIS_MS = 160;
const EMPHASIS_SCALE = 1.18;

/** Returns a shared value that moves from `initialValue` to each new `value`. */
function useTransition(value, duration, initialValue = value) {
  const current = useSharedValue(initialValue);
  useEffect(() => {
    current.set(withTiming(value, { duration }));
  }, [current, value, duration]);
  return current;
}

/** Returns the count of `motion` cycles. It holds still without `isMoving`, and under reduced motion. */
function useMotionPhase(motion, tempo, isMoving) {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    phase.set(0);
  }, [phase, motion]);
  useEffect(() => {
    if (!motion || !isMoving || isMotionReduced) {
      return undefined;
    }
    const timing = {
      duration: MOTION_PERIODS_MS[motion] / tempo,
      easing: Easing.linear,
    };
    phase.set(withRepeat(withTiming(phase.get() + 1, timing), -1));
    return () => cancelAnimation(phase);
  }, [phase, motion, tempo, isMoving, isMotionReduced]);
  return phase;
}

/** `frame` is that of `getMotionPose`. The sprite grows in when it mounts, and glides when `frame` changes. */
export function useSpriteStyle(
  { motion, tempo = 1, transitionMs = DEFAULT_TRANSITION_MS },
  frame,
  { isMoving, isEmphasized },
) {
  const x = useTransition(frame.x, transitionMs);
  const y = useTransition(frame.y, transitionMs);
  const size = useTransition(frame.size, transitionMs, frame.size * 0.2);
  const emphasis = useTransition(
    isEmphasized ? EMPHASIS_SCALE : 1,
    EMPHASIS_MS,
  );
  const phase = useMotionPhase(motion, tempo, isMoving);

  return useAnimatedStyle(() => {
    const pose = getMotionPose(motion, phase.get(), frame);
    return {
      transform: [
        { translateX: x.get() + pose.offsetX - frame.size / 2 },
        { translateY: y.get() + pose.offsetY - frame.size / 2 },
        { rotate: `${pose.rotation}deg` },
        { scale: (pose.scale * emphasis.get() * size.get()) / frame.size },
      ],
    };
  });
}
