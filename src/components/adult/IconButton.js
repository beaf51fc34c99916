import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { ADULT_TARGET_SIZE } from '../../theme';
import Icon from '../Icon';
import Touchable from './Touchable';

/** A round icon control. `isPlain` drops the circle, for use inside a row. */
export default function IconButton({
  icon,
  color,
  isPlain,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      style={[styles.button, !isPlain && styles.circle]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    button: {
      width: ADULT_TARGET_SIZE,
      height: ADULT_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: ADULT_TARGET_SIZE / 2,
    },
    circle: { backgroundColor: colors.control, ...outline },
  });
