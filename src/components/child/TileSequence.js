import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Picture from '../Picture';

const GAP = 4;

/** The pictures of a sentence in one row. `hasEmptySlot` marks where the next word will go. */
export default function TileSequence({ tiles, width, height, hasEmptySlot }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const cellCount = tiles.length + (hasEmptySlot ? 1 : 0);
  const cell = {
    width: Math.min(height, (width - GAP * (cellCount - 1)) / cellCount),
    height,
  };
  return (
    <View aria-hidden style={styles.row}>
      {tiles.map((tile, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            cell,
            { backgroundColor: colors.tints[tile.tint] },
          ]}
        >
          <Picture imageRef={tile.imageRef} size={cell.width - 8} />
        </View>
      ))}
      {hasEmptySlot && <View style={[styles.cell, cell, styles.slot]} />}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.small,
      ...outline,
    },
    slot: {
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
  });
