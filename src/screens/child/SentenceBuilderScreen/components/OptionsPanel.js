import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BoardGrid from '../../../../components/child/BoardGrid';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useServices } from '../../../../hooks/useServices';
import {
  selectSentenceDraft,
  updateSentenceDraft,
} from '../../../../state/sentences';

const COLUMN_COUNT = 4;

/** Cells in reading order, as `[draft field, value, pictureId, tint]`. */
const CELLS = [
  ['tense', 'past', 'core_yesterday', 'blue'],
  ['tense', 'present', 'core_now', 'blue'],
  ['tense', 'future', 'core_tomorrow', 'blue'],
  null,
  ['mood', 'statement', 'talk', 'green'],
  ['mood', 'question', 'core_what', 'green'],
  ['mood', 'suggestion', 'core_together', 'green'],
  null,
  ['register', 'polite', 'person_teacher', 'yellow'],
  ['register', 'casual', 'person_friend', 'yellow'],
  ['output', 'sentence', 'train', 'purple'],
  ['output', 'words', 'brick', 'purple'],
];

/** Picture toggles for the sentence's tense, mood, register and output mode. */
export default function OptionsPanel({ register }) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const dispatch = useDispatch();
  const { tense, mood, output } = useSelector(selectSentenceDraft);
  const [size, layoutProps] = useLayoutSize();

  const createTile = ([field, id, pictureId, tint]) => ({
    id,
    field,
    label: t(`talk.sentence.toggles.${id}`),
    imageRef: `picture:${pictureId}`,
    tint,
  });

  function applyToggle({ id, field, label }) {
    speech.speak(label);
    dispatch(updateSentenceDraft({ [field]: id }));
  }

  return (
    <View style={styles.panel} {...layoutProps}>
      {size && (
        <BoardGrid
          tiles={CELLS.map(cell => cell && createTile(cell))}
          columnCount={COLUMN_COUNT}
          rowCount={CELLS.length / COLUMN_COUNT}
          currentIds={[tense, mood, register, output]}
          onSelect={applyToggle}
          {...size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
