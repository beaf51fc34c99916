import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

/** A short status in a tinted pill. `color` and `fill` are names of theme colours. */
export default function Badge({ label, icon, color, fill, maxScale, style }) {
  const { colors, outline } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[fill] }, outline, style]}
    >
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="label"
        size={13}
        color={color}
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
});
