import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import PagedGrid from '../../../../components/child/PagedGrid';
import { TIMER_PRESETS } from '../../../../content/routines/timerPresets';
import { useDaySchedule } from '../../../../hooks/useDaySchedule';
import { useServices } from '../../../../hooks/useServices';
import { startTimer } from '../../../../state/timer';
import MinutePicker from './MinutePicker';
import PresetTile from './PresetTile';

/** Picture presets, which start at once, and a picker for any other duration. */
export default function TimerSetup({ width, height }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speech } = useServices();
  const { now } = useDaySchedule();
  const isRow = width > height * 1.2;

  function startCountdown({ minutes, pictureId }) {
    speech.speak(t('day.timer.startSpeech', { count: minutes }));
    dispatch(startTimer({ minutes, pictureId, stepId: now?.id }));
  }

  return (
    <View style={[styles.setup, isRow && styles.row]}>
      <PagedGrid
        items={TIMER_PRESETS}
        minCellWidth={96}
        minCellHeight={96}
        maxHeightRatio={1.5}
        gap={10}
        renderItem={(preset, size) => (
          <PresetTile
            preset={preset}
            onSelect={() => startCountdown(preset)}
            {...size}
          />
        )}
      />
      <MinutePicker
        onStart={minutes => startCountdown({ minutes })}
        style={isRow && styles.sidePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setup: { flex: 1, gap: 12 },
  row: { flexDirection: 'row', gap: 24 },
  sidePicker: { width: 348, alignSelf: 'center' },
});
