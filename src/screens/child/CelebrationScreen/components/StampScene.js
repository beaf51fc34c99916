import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import PopIn from '../../../../components/child/PopIn';
import Picture from '../../../../components/Picture';
import Stamp from '../../../../components/Stamp';
import { useEntranceProgress } from '../../../../hooks/useEntranceProgress';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const LANDING_MS = 600;
const STAR_INTERVAL_MS = 110;

/** Centres and sizes, as fractions of the scene. */
const STARS = [
  { x: 0.14, y: 0.17, size: 0.12 },
  { x: 0.5, y: 0.045, size: 0.08 },
  { x: 0.87, y: 0.13, size: 0.15 },
  { x: 0.87, y: 0.91, size: 0.1 },
  { x: 0.13, y: 0.88, size: 0.13 },
];

/** The stamp lands on a white disc, and stars follow. `isQuiet` shows the still stamp alone. */
export default function StampScene({ size, isQuiet }) {
  const styles = useStyles(createStyles);
  const progress = useEntranceProgress({
    durationMs: LANDING_MS,
    isAnimated: !isQuiet,
  });
  const landingStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0, 1, 1]),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.9, 1], [1.7, 0.95, 1]) },
    ],
  }));
  return (
    <View
      testID="celebration-stamp"
      style={[styles.scene, { width: size, height: size }]}
    >
      <View style={[styles.glow, { inset: -size * 0.1 }]} />
      <View style={[styles.disc, { inset: size * 0.125 }]} />
      <Animated.View style={landingStyle}>
        <Stamp size={size * 0.66} />
      </Animated.View>
      {!isQuiet &&
        STARS.map((star, index) => (
          <PopIn
            key={index}
            delayMs={LANDING_MS / 2 + index * STAR_INTERVAL_MS}
            style={[
              styles.star,
              {
                left: (star.x - star.size / 2) * size,
                top: (star.y - star.size / 2) * size,
              },
            ]}
          >
            <Picture
              pictureId="star"
              imageStyle="realistic"
              size={star.size * size}
            />
          </PopIn>
        ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    scene: { alignItems: 'center', justifyContent: 'center' },
    glow: {
      position: 'absolute',
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
      opacity: 0.45,
    },
    disc: {
      position: 'absolute',
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    star: { position: 'absolute' },
  });
