import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

// A lower rate often follows a harder level, so it is not shown as an error.
const DIRECTIONS = {
  increase: { icon: 'caret-up', color: 'success', fill: 'successSoft' },
  decrease: { icon: 'caret-down', color: 'textSecondary', fill: 'control' },
  unchanged: { icon: 'remove', color: 'textSecondary', fill: 'control' },
};

/** `change` is in percentage points since the first day or week, as `unit` says. */
export default function RateChangeBadge({ change, unit }) {
  const { t } = useTranslation();
  const { colors, outline } = useTheme();
  const direction = ['decrease', 'unchanged', 'increase'][
    Math.sign(change) + 1
  ];
  const { icon, color, fill } = DIRECTIONS[direction];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, outline]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" size={13} color={color} style={styles.label}>
        {t(`reports.point.${direction}`, {
          first: t(`reports.point.${unit}.first`),
          change: Math.abs(change),
        })}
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
