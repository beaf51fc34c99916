import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { ADULT_TARGET_SIZE, RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

/** A checkbox in the shape of a pill. `text` replaces `label` on the screen. */
export default function CheckChip({
  label,
  text = label,
  leading,
  isChecked,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checkedChip]}
      {...touchableProps}
    >
      {leading}
      <Text variant="label" color={isChecked ? 'primary' : 'text'}>
        {text}
      </Text>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={18}
        color={isChecked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      minHeight: ADULT_TARGET_SIZE,
      paddingHorizontal: 10,
      borderWidth: 1.5,
      borderColor: colors.divider,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    checkedChip: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
  });
