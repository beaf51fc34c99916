import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { ADULT_TARGET_SIZE, RADII } from '../../theme';
import Text from '../Text';
import Touchable from './Touchable';

/** A filter pill, filled when `isSelected`. */
export default function Chip({
  label,
  leading,
  isSelected,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      {leading}
      <Text variant="label" size={15} color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: ADULT_TARGET_SIZE,
      paddingHorizontal: 16,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    selectedChip: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
  });
