import { Pressable, StyleSheet } from 'react-native';

/** An adult's control: plain touch, with a label and press feedback. */
export default function Touchable({
  label,
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
