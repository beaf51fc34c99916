import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCLE = { cx: 50, cy: 50, r: 42, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const MAX_SIZE = 132;

/** The progress of a long press or a dwell, wide enough to show around a finger. */
export default function HoldRing({ rect, durationMs }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        // The ring carries information, so it also fills under reduced motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  const size = Math.min(MAX_SIZE, rect.width + 16, rect.height + 16);
  const position = {
    left: rect.x + (rect.width - size) / 2,
    top: rect.y + (rect.height - size) / 2,
  };
  return (
    <View testID="hold-ring" style={[styles.ring, position]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          {...CIRCLE}
          stroke={colors.card}
          strokeWidth={14}
          opacity={0.85}
        />
        <AnimatedCircle
          {...CIRCLE}
          stroke={colors.scanRing}
          strokeWidth={9}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
