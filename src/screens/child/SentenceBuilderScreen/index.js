import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ChildScreen from '../../../components/child/ChildScreen';
import SectionTabs from '../../../components/child/SectionTabs';
import { CATEGORIES } from '../../../content/lexicon';
import { useSpeakTile } from '../../../hooks/useSpeakTile';
import { useWordBoard } from '../../../hooks/useWordBoard';
import {
  appendSentenceTile,
  selectIsSentenceFull,
  selectSentenceDraft,
} from '../../../state/sentences';
import { selectSettings } from '../../../state/settings';
import CategoryBar, { OPTIONS_PANEL_ID } from './components/CategoryBar';
import OptionsPanel from './components/OptionsPanel';
import SentenceStrip from './components/SentenceStrip';
import WordPanel from './components/WordPanel';

/** Below this height (a phone on its side) the strip stands beside the words. */
const MIN_STACKED_HEIGHT = 560;

export default function SentenceBuilderScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const speakTile = useSpeakTile();
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const register = useSelector(
    state =>
      selectSentenceDraft(state).register ?? selectSettings(state).register,
  );
  const isFull = useSelector(selectIsSentenceFull);
  const board = useWordBoard({ register });
  const [panelId, setPanelId] = useState(CATEGORIES[0].id);

  const addTile = useCallback(
    tile => {
      speakTile(
        isFull
          ? { label: t('talk.sentence.fullSpeech', { label: tile.label }) }
          : tile,
      );
      dispatch(appendSentenceTile(tile.id));
    },
    [speakTile, dispatch, isFull, t],
  );

  const strip = <SentenceStrip board={board} register={register} />;
  const categoryBar = <CategoryBar panelId={panelId} onChange={setPanelId} />;
  const panel =
    panelId === OPTIONS_PANEL_ID ? (
      <OptionsPanel register={register} />
    ) : (
      <WordPanel board={board} categoryId={panelId} onSelect={addTile} />
    );

  return (
    <ChildScreen section="talk" isBoard>
      {!isSideBySide && <SectionTabs section="talk" />}
      <View style={[styles.content, isSideBySide && styles.topMargin]}>
        {isSideBySide ? categoryBar : strip}
        {isSideBySide ? (
          <View style={styles.row}>
            <View style={styles.sideStrip}>{strip}</View>
            {panel}
          </View>
        ) : (
          <>
            {categoryBar}
            {panel}
          </>
        )}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 6, marginHorizontal: 12, marginBottom: 6 },
  topMargin: { marginTop: 6 },
  row: { flex: 1, flexDirection: 'row', gap: 8 },
  sideStrip: { width: 330 },
});
