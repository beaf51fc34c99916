import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const MARGIN = 16;
const CORE_RATIO = 0.6;
/** Each ring's largest diameter, as a fraction of the outermost. */
const RING_RATIOS = [1, 0.87, 0.74];

function Ring({ ratio, diameter, color, expansion }) {
  const styles = useStyles(createStyles);
  const minScale = CORE_RATIO + (ratio - CORE_RATIO) * 0.2;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + (ratio - minScale) * expansion.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.ring,
        { width: diameter, height: diameter, backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

/** A picture inside rings that follow the shared value `expansion` (0-1), and its spoken `text`. */
export default function PoseStage({
  label,
  imageRef,
  text,
  isTyped,
  ringColor,
  expansion,
  size: { width, height },
}) {
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const isRow = width > height * 1.6;
  const diameter = isRow
    ? height - 2 * MARGIN
    : Math.min(width - MARGIN, height * 0.7);
  const coreSize = diameter * CORE_RATIO;
  const textBox = isRow
    ? { width: width - diameter - 3 * MARGIN, height: diameter }
    : { width: width - 2 * MARGIN, height: height * 0.2 };
  return (
    <Selectable
      label={label}
      onSelect={() => speech.speak(text)}
      style={[styles.center, styles.stage, isRow && styles.row]}
    >
      <View style={[styles.center, { width: diameter, height: diameter }]}>
        {RING_RATIOS.map(ratio => (
          <Ring
            key={ratio}
            ratio={ratio}
            diameter={diameter}
            color={ringColor}
            expansion={expansion}
          />
        ))}
        <View
          style={[
            styles.center,
            styles.core,
            { width: coreSize, height: coreSize },
          ]}
        >
          <Picture imageRef={imageRef} size={coreSize * 0.72} />
        </View>
      </View>
      <View style={[styles.center, textBox]}>
        <Text
          variant={isTyped ? 'title' : 'childDisplay'}
          size={30}
          align="center"
          fitWidth={textBox.width}
          fitHeight={textBox.height}
        >
          {text}
        </Text>
      </View>
    </Selectable>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    center: { alignItems: 'center', justifyContent: 'center' },
    stage: { flex: 1 },
    row: { flexDirection: 'row', gap: MARGIN },
    ring: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.26 },
    core: {
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
      ...outline,
    },
  });
