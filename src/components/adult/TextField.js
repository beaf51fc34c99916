import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { FONTS, RADII } from '../../theme';
import Text from '../Text';

/** The character count shows from this share of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

/** A labelled text input with its `error` or `hint` underneath. */
export default function TextField({ label, hint, error, ...inputProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{label}</Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
        >
          {error || hint}
        </Text>
      ) : null}
      {value.length >= maxLength * COUNTER_THRESHOLD && (
        <Text variant="caption" color="textSecondary" align="right">
          {`${value.length} / ${maxLength}`}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors, textScale }) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: 50,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderWidth: 1.5,
      borderColor: colors.outline,
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16 * textScale,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
    focused: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    invalid: { borderColor: colors.error },
  });
