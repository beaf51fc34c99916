import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import Mascot from './Mascot';
import Text from './Text';

/** Below this size the words would be too small to read. */
const MIN_LABELLED_SIZE = 72;

export default function Stamp({ size, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLabel = size >= MIN_LABELLED_SIZE;
  const circle = { cx: 50, cy: 50, stroke: colors.stamp };
  return (
    <View
      aria-hidden
      style={[styles.stamp, { width: size, height: size }, style]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.rings}
      >
        <Circle {...circle} r={47} fill={colors.card} strokeWidth={5} />
        <Circle {...circle} r={40.5} fill="none" strokeDasharray="1.5 3" />
      </Svg>
      <Mascot size={size * (hasLabel ? 0.46 : 0.66)} />
      {hasLabel && (
        <Text
          variant="childLabel"
          size={size * 0.12}
          maxScale={1}
          color="stampText"
          style={{ marginBottom: size * 0.07 }}
        >
          {t('common.stamp')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-10deg' }],
  },
  rings: { position: 'absolute' },
});
