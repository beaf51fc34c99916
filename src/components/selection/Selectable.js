import { Platform, StyleSheet, View } from 'react-native';
import { useSelectionTarget } from '../../hooks/useSelection';

// iOS activates through onAccessibilityTap, and would read this action's name aloud.
const ACCESSIBILITY_ACTIONS = Platform.select({
  android: [{ name: 'activate' }],
});

/**
 * A child's control, which works with every access method. Controls with the
 * same `scanGroup` are one scan step. `isPlainTouch` takes a tap under every
 * method and is never scanned.
 */
export default function Selectable({
  label,
  onSelect,
  scanGroup,
  isPlainTouch = false,
  disabled = false,
  style,
  children,
  ...viewProps
}) {
  const { ref, isPressed } = useSelectionTarget({
    onSelect,
    scanGroup,
    isPlainTouch,
    disabled,
  });
  const activateTarget = disabled ? undefined : () => onSelect();
  return (
    <View
      ref={ref}
      accessible
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={activateTarget}
      onAccessibilityTap={activateTarget}
      collapsable={false}
      style={[style, isPressed && styles.pressed]}
      {...viewProps}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.96 }] },
});
