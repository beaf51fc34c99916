import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../components/adult/Button';
import ButtonRow from '../../../../components/adult/ButtonRow';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useDaySchedule } from '../../../../hooks/useDaySchedule';
import { ROUTES } from '../../../../navigation/routeNames';
import { selectActiveStudentId } from '../../../../state/account';
import { setAdultPair } from '../../../../state/schedule';
import PairChoices from './PairChoices';
import PairSlot from './PairSlot';

const TURNS = ['now', 'next'];
const NOW_NEXT_STACK = [ROUTES.today, ROUTES.schedule, ROUTES.nowNext];

/** Sets today's Now/Next pair with two taps. The pair is saved as soon as both slots are filled. */
export default function PairEditor({ studentId }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const navigation = useNavigation();
  const isActiveChild = useSelector(selectActiveStudentId) === studentId;
  const { date, steps } = useDaySchedule(studentId);
  const pair = steps.filter(({ kind }) => kind === 'nowNext');
  const hasPair = pair.some(({ isDone }) => !isDone);
  const [draft, setDraft] = useState([]);
  const [slotIndex, setSlotIndex] = useState(0);
  const entries = hasPair ? pair : draft;

  function savePair(nextEntries) {
    setDraft([]);
    saveWithToast(setAdultPair(studentId, nextEntries, date));
  }

  function fillSlot(entry) {
    const nextEntries = TURNS.map((_, index) =>
      index === slotIndex ? entry : entries[index],
    );
    setSlotIndex(1 - slotIndex);
    if (nextEntries.every(Boolean)) {
      savePair(nextEntries);
    } else {
      setDraft(nextEntries);
    }
  }

  function clearPair() {
    setSlotIndex(0);
    savePair([]);
  }

  const showToChild = () =>
    navigation.reset({
      index: NOW_NEXT_STACK.length - 1,
      routes: NOW_NEXT_STACK.map(name => ({ name })),
    });

  const renderSlot = index => (
    <PairSlot
      turn={TURNS[index]}
      entry={entries[index]}
      studentId={studentId}
      isSelected={index === slotIndex}
      onPress={() => setSlotIndex(index)}
    />
  );

  return (
    <>
      <Text size={14} color="textSecondary">
        {t(
          hasPair ? 'dayEditor.nowNext.saved' : 'dayEditor.kinds.nowNext.hint',
        )}
      </Text>
      <View style={styles.slots}>
        {renderSlot(0)}
        <Icon name="arrow-forward" color="primary" style={styles.arrow} />
        {renderSlot(1)}
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('dayEditor.nowNext.clear')}
          disabled={!entries.some(Boolean)}
          onPress={clearPair}
        />
        {isActiveChild && (
          <Button
            label={t('dayEditor.nowNext.show')}
            disabled={!hasPair}
            onPress={showToChild}
          />
        )}
      </ButtonRow>
      <PairChoices
        studentId={studentId}
        turn={TURNS[slotIndex]}
        onSelect={fillSlot}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: 6 },
  arrow: { alignSelf: 'center' },
});
