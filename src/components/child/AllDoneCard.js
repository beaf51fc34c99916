import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useStyles } from '../../hooks/useTheme';
import { selectSettings } from '../../state/settings';
import { RADII } from '../../theme';
import Stamp from '../Stamp';
import Text from '../Text';
import PopIn from './PopIn';

const GAP = 16;
const MAX_STAMP_SIZE = 260;

/** The stamp and `message`, for a finished schedule or task. */
export default function AllDoneCard({ message, width, height }) {
  const styles = useStyles(createStyles);
  const isQuiet = useSelector(state => selectSettings(state).quietCelebration);
  const isRow = width > height * 1.4;
  const stampSize = Math.min(
    isRow ? height * 0.72 : height * 0.5,
    isRow ? width * 0.36 : width * 0.66,
    MAX_STAMP_SIZE,
  );
  return (
    <View style={[styles.card, isRow && styles.row, { width, height }]}>
      <PopIn isAnimated={!isQuiet}>
        <Stamp size={stampSize} />
      </PopIn>
      <Text
        variant="childDisplay"
        size={Math.max(26, stampSize * 0.17)}
        color="success"
        align={isRow ? 'left' : 'center'}
        fitWidth={width - (isRow ? stampSize + 3 * GAP : 2 * GAP)}
        fitHeight={height - (isRow ? 2 * GAP : stampSize + 3 * GAP)}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: GAP,
      padding: GAP - 2,
      borderRadius: RADII.large,
      backgroundColor: colors.successSoft,
      ...outline,
    },
    row: { flexDirection: 'row' },
    message: { flexShrink: 1 },
  });
