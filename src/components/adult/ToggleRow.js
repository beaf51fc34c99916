import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import ListRow from './ListRow';

/** A switch whose whole row is the touch target. */
export default function ToggleRow({ value, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb}>
            {value && <Icon name="checkmark" size={18} color="primary" />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 52,
      padding: 3,
      borderRadius: 16,
      backgroundColor: colors.outline,
    },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 13,
      backgroundColor: colors.card,
    },
  });
