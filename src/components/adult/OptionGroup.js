import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

/** One choice among `options`, each `{value, label, icon?, preview?}`. They wrap as text grows. */
export default function OptionGroup({
  label,
  options,
  value,
  onChange,
  minOptionWidth = 56,
}) {
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      {label ? <Text variant="bodyStrong">{label}</Text> : null}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isChecked = option.value === value;
          const color = isChecked ? 'primary' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                { flexBasis: minOptionWidth * textScale },
                isChecked && styles.checkedOption,
              ]}
            >
              {option.preview}
              {option.icon && (
                <Icon name={option.icon} size={26} color={color} />
              )}
              <Text variant="label" color={color} align="center">
                {option.label}
              </Text>
              {isChecked && (
                <View style={styles.check}>
                  <Icon name="checkmark" size={12} color="onPrimary" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    group: { gap: 8 },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    option: {
      flexGrow: 1,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingHorizontal: 2,
      paddingVertical: 8,
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
    },
    checkedOption: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    check: {
      position: 'absolute',
      top: -5,
      right: -4,
      padding: 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
