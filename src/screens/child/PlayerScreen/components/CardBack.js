import { StyleSheet, View } from 'react-native';
import Gradient from '../../../../components/Gradient';
import Icon from '../../../../components/Icon';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

/** The back of a face-down choice or a hidden sample. */
export default function CardBack({ width, height, iconName }) {
  const styles = useStyles(createStyles);
  return (
    <Gradient style={[styles.back, { width, height }]}>
      <View style={styles.border} />
      <Icon
        name={iconName}
        size={Math.min(width, height) * 0.42}
        color="onPrimary"
      />
    </Gradient>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    back: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.medium,
    },
    border: {
      position: 'absolute',
      inset: 6,
      borderWidth: 2,
      borderRadius: RADII.small,
      borderColor: colors.onPrimary,
      opacity: 0.4,
    },
  });
