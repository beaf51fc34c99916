import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { ADULT_TARGET_SIZE, RADII } from '../../theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

const RADIUS = RADII.large + 4;
const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  plain: 'primary',
  danger: 'onPrimary',
};

/** A pill button. `variant` is primary, outline, plain or danger. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.pill, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {variant === 'primary' && <Gradient style={styles.gradient} />}
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isLargeText ? 28 : 20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: 52,
      paddingHorizontal: 20,
      paddingVertical: 8,
      borderRadius: RADIUS,
    },
    gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS },
    compact: { minHeight: ADULT_TARGET_SIZE, paddingHorizontal: 14, gap: 4 },
    outline: { borderWidth: 1.5, borderColor: colors.primary },
    danger: { backgroundColor: colors.error },
    label: { flexShrink: 1 },
  });
