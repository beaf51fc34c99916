import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

/**
 * A row of a list card, led by `icon` or `leading`. With `onPress` the whole row
 * is one control that ends in a chevron unless `trailing` is given.
 */
export default function ListRow({
  title,
  description,
  icon,
  color = 'primary',
  leading,
  trailing,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const content = (
    <>
      {icon && (
        <View style={styles.iconBox}>
          <Icon name={icon} color={color} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={20} color="outline" />)}
    </>
  );
  return onPress ? (
    <Touchable
      label={title}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 60,
      paddingVertical: 10,
    },
    iconBox: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.small,
      backgroundColor: colors.primarySoft,
    },
    texts: { flex: 1 },
  });
