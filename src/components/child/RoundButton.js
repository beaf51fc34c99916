import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CHILD_TARGET_SIZE } from '../../theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';

/**
 * A child's round control that shows `pictureId`, `icon` or `children`.
 * `variant` is card, control, primary, or onDark for a dark header.
 */
export default function RoundButton({
  pictureId,
  icon,
  variant = 'card',
  size = CHILD_TARGET_SIZE,
  children,
  ...selectableProps
}) {
  const { colors, surface, outline } = useTheme();
  const fill = {
    card: surface,
    control: { backgroundColor: colors.control, ...outline },
    onDark: { backgroundColor: colors.onPrimarySoft },
  }[variant];
  const Circle = variant === 'primary' ? Gradient : View;
  const isDark = variant === 'primary' || variant === 'onDark';
  return (
    <Selectable {...selectableProps}>
      <Circle
        style={[
          styles.circle,
          { width: size, height: size, borderRadius: size / 2 },
          fill,
          selectableProps.disabled && styles.disabled,
        ]}
      >
        {pictureId && (
          <Picture
            pictureId={pictureId}
            imageStyle="realistic"
            size={size * 0.62}
          />
        )}
        {icon && (
          <Icon
            name={icon}
            size={size * 0.5}
            color={isDark ? 'onPrimary' : 'text'}
          />
        )}
        {children}
      </Circle>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
