import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Picture from '../../../../components/Picture';
import { useEntranceProgress } from '../../../../hooks/useEntranceProgress';

const DURATION_MS = 700;

/** The level 2 prompt, which glides up to the lower edge of its parent tile. */
export default function PointingHand({ size }) {
  const progress = useEntranceProgress({ durationMs: DURATION_MS });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * size * 0.5 }],
  }));
  return (
    <Animated.View
      testID="pointing-hand"
      style={[styles.hand, { bottom: -size * 0.42 }, animatedStyle]}
    >
      <Picture pictureId="pointing_up" imageStyle="realistic" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', right: '6%', pointerEvents: 'none' },
});
