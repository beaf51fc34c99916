import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { getChoiceLayout } from '../layout';
import ChoiceTile from './ChoiceTile';

/** Fills its parent with all `choices` on one page. The callbacks take a choice's index. */
export default function ChoiceGrid({
  choices,
  imageStyle,
  disabled = false,
  getStatus,
  isSelectable,
  onSelect,
  style,
}) {
  const [size, layoutProps] = useLayoutSize();

  function renderTiles() {
    const { columnCount, gap, tileWidth, tileHeight } = getChoiceLayout({
      ...size,
      count: choices.length,
      aspectRatio: Math.max(
        1,
        ...choices.map(({ visual }) => visual.aspectRatio),
      ),
    });
    // One extra dp keeps rounding from wrapping the last column.
    const width = columnCount * (tileWidth + gap) - gap + 1;
    return (
      <View style={styles.page}>
        <View style={[styles.tiles, { gap, width }]}>
          {choices.map((choice, index) => (
            <ChoiceTile
              key={choice.id}
              choice={choice}
              status={getStatus?.(index) ?? 'plain'}
              imageStyle={imageStyle}
              width={tileWidth}
              height={tileHeight}
              disabled={disabled || isSelectable?.(index) === false}
              onSelect={() => onSelect(index)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.grid, style]} {...layoutProps}>
      {size && renderTiles()}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, alignSelf: 'stretch' },
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
