import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pager from '../../../../components/child/Pager';
import { useStepToggle } from '../../../../hooks/useDaySchedule';
import { CHILD_TARGET_SIZE } from '../../../../theme';
import SafetyCardsButton from './SafetyCardsButton';
import StepRow from './StepRow';

const GAP = 8;
const MIN_ROW_HEIGHT = 66;
const MAX_ROW_HEIGHT = 104;
const MAX_DOT_COUNT = 4;

/** Pages of steps. A check never turns the page, so it can be undone where it was made. */
export default function StepList({ schedule, width, height }) {
  const { steps, now } = schedule;
  const toggleStep = useStepToggle(schedule);
  const navigation = useNavigation();
  const currentIndex = now ? steps.indexOf(now) : steps.length - 1;
  const [anchorIndex, setAnchorIndex] = useState(currentIndex);

  // Each return to the screen opens the current step's page.
  useEffect(
    () => navigation.addListener('focus', () => setAnchorIndex(currentIndex)),
    [navigation, currentIndex],
  );

  const rowsHeight = height - CHILD_TARGET_SIZE;
  const pageSize = Math.max(1, Math.floor(rowsHeight / (MIN_ROW_HEIGHT + GAP)));
  const rowHeight = Math.min(rowsHeight / pageSize - GAP, MAX_ROW_HEIGHT);
  const pageCount = Math.ceil(steps.length / pageSize);
  const pageIndex = Math.min(Math.floor(anchorIndex / pageSize), pageCount - 1);
  return (
    <View style={[styles.list, { width, height }]}>
      <View style={styles.rows}>
        {steps
          .slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)
          .map(step => (
            <StepRow
              key={step.id}
              step={step}
              isNow={step === now}
              width={width}
              height={rowHeight}
              onToggle={() => toggleStep(step)}
            />
          ))}
      </View>
      <View style={styles.footer}>
        <SafetyCardsButton />
        {pageCount > 1 && (
          <Pager
            pageIndex={pageIndex}
            pageCount={pageCount}
            maxDotCount={MAX_DOT_COUNT}
            onChange={index => setAnchorIndex(index * pageSize)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { justifyContent: 'space-between' },
  rows: { gap: GAP },
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
});
