import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import Text from '../Text';

const STROKE_WIDTH = 5;
const MAX_SCALE = 1.3;

/** A decorative count of finished assignments. Its parent carries the label. */
export default function ProgressRing({ doneCount, totalCount }) {
  const { colors, textScale } = useTheme();
  const size = Math.round(48 * Math.min(textScale, MAX_SCALE));
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.circles}>
        <Circle {...circle} stroke={colors.control} />
        {doneCount > 0 && (
          <Circle
            {...circle}
            stroke={colors.success}
            strokeDasharray={[
              (circumference * doneCount) / totalCount,
              circumference,
            ]}
          />
        )}
      </Svg>
      <Text variant="label" size={13} maxScale={MAX_SCALE}>
        {totalCount > 0 ? `${doneCount}/${totalCount}` : '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
