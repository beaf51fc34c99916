import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoardGrid from '../../../components/child/BoardGrid';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildScreen from '../../../components/child/ChildScreen';
import SectionTabs from '../../../components/child/SectionTabs';
import Picture from '../../../components/Picture';
import { QUICK_TALK_COLUMN_COUNT } from '../../../content/quickTalk';
import { splitBoard } from '../../../domain/boards';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useQuickTiles } from '../../../hooks/useQuickTiles';
import { useSpeakTile } from '../../../hooks/useSpeakTile';

/** With `route.params.hasBackButton` the board covers another screen, and has no tabs or bar. */
export default function QuickTalkScreen({ route }) {
  const { t } = useTranslation();
  const tiles = useQuickTiles();
  const speakTile = useSpeakTile();
  const [size, layoutProps] = useLayoutSize();
  const [currentId, setCurrentId] = useState(null);
  const hasBackButton = route.params?.hasBackButton ?? false;
  // Six rows of child targets do not fit a short window.
  const isSplit = useIsShortWindow();
  const columnCount = QUICK_TALK_COLUMN_COUNT * (isSplit ? 2 : 1);

  const selectTile = useCallback(
    tile => {
      speakTile(tile);
      setCurrentId(tile.id);
    },
    [speakTile],
  );

  return (
    <ChildScreen section={hasBackButton ? undefined : 'talk'} isBoard>
      {hasBackButton ? (
        <ChildHeader
          title={t('talk.quickTalkTitle')}
          hasBackButton
          accessory={<Picture pictureId="talk" size={44} />}
        />
      ) : (
        <SectionTabs section="talk" />
      )}
      <View style={styles.board} {...layoutProps}>
        {size && (
          <BoardGrid
            tiles={isSplit ? splitBoard(tiles, QUICK_TALK_COLUMN_COUNT) : tiles}
            columnCount={columnCount}
            rowCount={tiles.length / columnCount}
            currentIds={[currentId]}
            onSelect={selectTile}
            {...size}
          />
        )}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginHorizontal: 12, marginTop: 2, marginBottom: 8 },
});
