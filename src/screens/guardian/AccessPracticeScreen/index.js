import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/adult/Button';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildScreen from '../../../components/child/ChildScreen';
import PagedGrid from '../../../components/child/PagedGrid';
import PictureTile from '../../../components/child/PictureTile';
import AdultRegion from '../../../components/selection/AdultRegion';
import Text from '../../../components/Text';
import { getLexeme } from '../../../content/lexicon';
import { useSelection } from '../../../hooks/useSelection';
import { useServices } from '../../../hooks/useServices';
import { selectSettings } from '../../../state/settings';
import { PAGE_MARGIN } from '../../../theme';

const SAMPLES = [
  { id: 'dog', tint: 'yellow' },
  { id: 'bus', tint: 'blue' },
  { id: 'cat', tint: 'purple' },
  { id: 'duck', tint: 'green' },
];

/** Lets an adult try a student's access method, which need not be the active child's. */
export default function AccessPracticeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const selection = useSelection();
  const settings = useSelector(state =>
    selectSettings(state, route.params.studentId),
  );
  const [selectedWord, setSelectedWord] = useState(null);

  useFocusEffect(
    useCallback(() => selection.addSettings(settings), [selection, settings]),
  );

  function renderSample({ id, tint }, size) {
    const { lemma, pictureId } = getLexeme(id);
    return (
      <PictureTile
        label={lemma}
        pictureId={pictureId}
        imageStyle={settings.imageStyle}
        tint={tint}
        onSelect={() => {
          speech.speak(lemma);
          setSelectedWord(lemma);
        }}
        {...size}
      />
    );
  }

  return (
    <ChildScreen>
      <ChildHeader title={t('guardian.access.practice')} />
      <View style={styles.content}>
        <Text size={15} color="textSecondary" maxScale={1.3}>
          {t(`guardian.access.hints.${settings.access}`)}
        </Text>
        <PagedGrid
          items={SAMPLES}
          renderItem={renderSample}
          minCellWidth={110}
          minCellHeight={110}
          maxCellWidth={380}
          maxColumnCount={2}
          maxHeightRatio={1.6}
          isCentered
        />
        <Text
          variant="bodyStrong"
          color="primary"
          align="center"
          maxScale={1.2}
          aria-live="polite"
        >
          {selectedWord
            ? t('guardian.access.practiceResult', { word: selectedWord })
            : t('guardian.access.practiceInstruction')}
        </Text>
        <AdultRegion>
          <Button
            label={t('guardian.access.practiceDone')}
            onPress={() => navigation.goBack()}
          />
        </AdultRegion>
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, margin: PAGE_MARGIN, marginTop: 0 },
});
