import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CHILD_TARGET_SIZE, RADII } from '../../theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Text from '../Text';

/**
 * A child's wide control: `pictureId` or `icon`, then its label; given both, the icon trails.
 * `variant` is primary or card. With `labelWidth`, the label shrinks to one line of that width.
 */
export default function PillButton({
  label,
  pictureId,
  icon,
  variant = 'primary',
  isCompact = false,
  labelWidth,
  style,
  ...selectableProps
}) {
  const { surface } = useTheme();
  const isPrimary = variant === 'primary';
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <Selectable
      label={label}
      style={[
        styles.pill,
        isCompact && styles.compact,
        !isPrimary && surface,
        selectableProps.disabled && styles.disabled,
        style,
      ]}
      {...selectableProps}
    >
      {isPrimary && <Gradient style={styles.gradient} />}
      {pictureId && (
        <Picture pictureId={pictureId} imageStyle="realistic" size={38} />
      )}
      {icon && !pictureId && <Icon name={icon} size={28} color={color} />}
      <Text
        variant="childLabel"
        size={21}
        maxScale={isCompact ? 1.1 : 1.4}
        color={color}
        fitWidth={labelWidth}
        numberOfLines={labelWidth && 1}
        style={styles.label}
      >
        {label}
      </Text>
      {icon && pictureId && <Icon name={icon} color={color} />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CHILD_TARGET_SIZE,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.pill },
  compact: { gap: 6, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
