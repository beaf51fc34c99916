import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/adult/Button';
import Card from '../../../../components/adult/Card';
import PictureSheet from '../../../../components/adult/PictureSheet';
import Touchable from '../../../../components/adult/Touchable';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import { PAIR_SUGGESTIONS } from '../../../../content/routines/pairSuggestions';
import { useScheduleItems } from '../../../../hooks/useScheduleItems';
import { useTheme } from '../../../../hooks/useTheme';

const CHOICE_WIDTH = 80;

/** Suggestions, the child's own schedule and the whole library. `onSelect` gets `{label, imageRef}`. */
export default function PairChoices({ studentId, turn, onSelect }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const [isLibraryOpen, setLibraryOpen] = useState(false);
  const steps = useScheduleItems('schedule', { studentId });
  const entriesByLabel = new Map(
    [...PAIR_SUGGESTIONS, ...steps].map(entry => [entry.label, entry]),
  );

  function selectFromLibrary(entry) {
    setLibraryOpen(false);
    onSelect(entry);
  }

  return (
    <Card title={t('dayEditor.nowNext.choices', { turn: t(`day.${turn}`) })}>
      <View style={styles.choices}>
        {[...entriesByLabel.values()].map(({ label, imageRef }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => onSelect({ label, imageRef })}
            style={[
              styles.choice,
              { width: CHOICE_WIDTH * Math.min(textScale, 1.8) },
            ]}
          >
            <Picture imageRef={imageRef} studentId={studentId} size={48} />
            <Text variant="label" size={13} align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        variant="outline"
        isCompact
        icon="grid"
        label={t('dayEditor.nowNext.other')}
        onPress={() => setLibraryOpen(true)}
      />
      {isLibraryOpen && (
        <PictureSheet
          onSelect={selectFromLibrary}
          onClose={() => setLibraryOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 12,
  },
  choice: { alignItems: 'center', gap: 4, paddingHorizontal: 2 },
});
