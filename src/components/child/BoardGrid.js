import { StyleSheet, View } from 'react-native';
import BoardTile from './BoardTile';

export const BOARD_GAP = 6;

const getCellLength = (length, cellCount) =>
  Math.floor((length - BOARD_GAP * (cellCount - 1)) / cellCount);

/** Tiles at fixed positions in `width` by `height`. A hidden or null tile leaves its cell empty. */
export default function BoardGrid({
  tiles,
  columnCount,
  rowCount,
  width,
  height,
  currentIds = [],
  onSelect,
}) {
  const cell = {
    width: getCellLength(width, columnCount),
    height: getCellLength(height, rowCount),
  };
  return (
    <View style={[styles.grid, { width, height }]}>
      {tiles.map((tile, index) =>
        tile && !tile.isHidden ? (
          <BoardTile
            key={index}
            tile={tile}
            isCurrent={currentIds.includes(tile.id)}
            onSelect={onSelect}
            {...cell}
          />
        ) : (
          <View key={index} style={cell} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: BOARD_GAP,
  },
});
