import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';

const DURATION_MS = 450;

/** Grows `children` into view once, with a slight overshoot. */
export default function PopIn({ delayMs, isAnimated, style, children }) {
  const progress = useEntranceProgress({
    durationMs: DURATION_MS,
    delayMs,
    isAnimated,
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.85, 1], [0, 1.18, 1]) },
    ],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
