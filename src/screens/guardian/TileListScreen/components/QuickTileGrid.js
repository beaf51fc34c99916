import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LibraryTile from '../../../../components/adult/Library/LibraryTile';
import Text from '../../../../components/Text';
import { QUICK_TALK_COLUMN_COUNT } from '../../../../content/quickTalk';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useQuickTiles } from '../../../../hooks/useQuickTiles';
import { getTileProps } from '../tileProps';

const GAP = 6;

/** The quick-talk board in the child's layout, hidden tiles included. */
export default function QuickTileGrid({ studentId, onSelect }) {
  const { t } = useTranslation();
  const tiles = useQuickTiles(studentId);
  const [size, layoutProps] = useLayoutSize();
  return (
    <>
      <Text size={14} color="textSecondary">
        {t('tiles.quickHint')}
      </Text>
      <View style={styles.grid} {...layoutProps}>
        {size &&
          tiles.map(tile => (
            <LibraryTile
              key={tile.id}
              entry={tile}
              studentId={studentId}
              width={Math.floor(
                (size.width - 1 + GAP) / QUICK_TALK_COLUMN_COUNT - GAP,
              )}
              tint={tile.tint}
              onSelect={onSelect}
              {...getTileProps(tile, t)}
            />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
