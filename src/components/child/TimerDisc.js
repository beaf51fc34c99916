import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** As long as the interval between two values of `fraction`, so the edge moves evenly. */
const TRANSITION = { duration: 1000, easing: Easing.linear };

/** A ring filled to `fraction` (0-1), which empties clockwise, around `children`. */
export default function TimerDisc({ size, fraction, holeRatio, children }) {
  const { colors, isHighContrast } = useTheme();
  const outerRadius = size / 2 - 1;
  const strokeWidth = outerRadius * (1 - holeRatio);
  const radius = outerRadius - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const shownFraction = useSharedValue(fraction);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, TRANSITION));
  }, [shownFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));
  const center = { cx: size / 2, cy: size / 2 };
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle
            {...center}
            r={outerRadius}
            fill={colors.control}
            stroke={colors.outline}
            strokeWidth={isHighContrast ? 2 : 0}
          />
          <Circle {...center} r={outerRadius * holeRatio} fill={colors.card} />
          <AnimatedCircle
            {...center}
            r={radius}
            fill="none"
            stroke={colors.accent}
            strokeWidth={strokeWidth}
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  // A stroke starts at 3 o'clock and runs clockwise; this starts it at 12 and reverses it.
  ring: {
    position: 'absolute',
    inset: 0,
    transform: [{ scaleX: -1 }, { rotate: '-90deg' }],
  },
});
