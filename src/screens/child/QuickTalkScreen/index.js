import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoardGrid from '../../../components/child/BoardGrid';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildScreen from '../../../components/child/ChildScreen';
import SectionTabs from '../../../components/child/SectionTabs';
import Picture from '../../../components/Picture';
import { QUICK_TALK_COLUMN_COUNT } from '../../../content/quickTalk';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useQuickTiles } from '../../../hooks/useQuickTiles';
import { useSpeakTile } from '../../../hooks/useSpeakTile';

/** With `isFromPlayer` the board covers another screen, to which its back button returns. */
export default function QuickTalkScreen({ route }) {
  const { t } = useTranslation();
  const tiles = useQuickTiles();
  const speakTile = useSpeakTile();
  const [size, layoutProps] = useLayoutSize();
  const [currentId, setCurrentId] = useState(null);
  const isCovering = route.params?.isFromPlayer ?? false;

  const selectTile = useCallback(
    tile => {
      speakTile(tile);
      setCurrentId(tile.id);
    },
    [speakTile],
  );

  return (
    <ChildScreen section={isCovering ? undefined : 'talk'} isBoard>
      {isCovering ? (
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
            tiles={tiles}
            columnCount={QUICK_TALK_COLUMN_COUNT}
            rowCount={tiles.length / QUICK_TALK_COLUMN_COUNT}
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
