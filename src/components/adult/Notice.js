import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

export const TONES = {
  info: { icon: 'information-circle', color: 'primary', fill: 'primarySoft' },
  success: { icon: 'checkmark-circle', color: 'success', fill: 'successSoft' },
  warning: { icon: 'alert-circle', color: 'accentText', fill: 'accentSoft' },
  error: { icon: 'warning', color: 'error', fill: 'errorSoft' },
};

/** A tinted message for an adult. `tone` is info, success, warning or error. */
export default function Notice({
  tone = 'info',
  icon,
  message,
  style,
  children,
}) {
  const { colors, outline } = useTheme();
  const { icon: toneIcon, color, fill } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }, outline, style]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.content}>
        <Text size={14}>{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADII.medium,
  },
  content: { flex: 1, gap: 8 },
});
