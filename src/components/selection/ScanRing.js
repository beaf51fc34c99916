import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';

const RING_OFFSET = 4;

/**
 * A violet frame with square corners, unlike the round orange ring of a prompt.
 * The exit step of a group is dashed and carries a return arrow.
 */
export default function ScanRing({ rect, isExit }) {
  const styles = useStyles(createStyles);
  const frame = {
    left: rect.x - RING_OFFSET,
    top: rect.y - RING_OFFSET,
    width: rect.width + 2 * RING_OFFSET,
    height: rect.height + 2 * RING_OFFSET,
  };
  return (
    <View
      testID={isExit ? 'scan-exit' : 'scan-ring'}
      style={[styles.ring, frame, isExit && styles.exitRing]}
    >
      {isExit ? (
        <View style={styles.exitBadge}>
          <Icon name="arrow-undo" size={22} color="onPrimary" />
        </View>
      ) : (
        <View style={styles.innerRing} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 5,
      borderRadius: 6,
      borderColor: colors.scanRing,
    },
    innerRing: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderColor: colors.card,
    },
    exitRing: { borderWidth: 3, borderStyle: 'dashed' },
    exitBadge: {
      padding: 8,
      borderRadius: 20,
      backgroundColor: colors.scanRing,
    },
  });
