import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AllDoneCard from '../../../components/child/AllDoneCard';
import ChildMessage from '../../../components/child/ChildMessage';
import DayScreen from '../../../components/child/DayScreen';
import NowNextPanels from '../../../components/child/NowNextPanels';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useDaySchedule } from '../../../hooks/useDaySchedule';
import { ROUTES } from '../../../navigation/routeNames';
import SafetyCardsButton from './components/SafetyCardsButton';
import StepList from './components/StepList';

const GAP = 12;
const MIN_PANELS_HEIGHT = 140;

function getLayout({ width, height }) {
  if (width > height * 1.2) {
    const panelsWidth = (width - 2 * GAP) * 0.52;
    return {
      isRow: true,
      panels: {
        width: panelsWidth,
        height: Math.min(height, panelsWidth * 0.8),
      },
      list: { width: width - panelsWidth - 2 * GAP, height },
    };
  }
  const panelsHeight = Math.max(height * 0.29, MIN_PANELS_HEIGHT);
  return {
    isRow: false,
    panels: { width, height: panelsHeight },
    list: { width, height: height - panelsHeight - GAP },
  };
}

export default function ScheduleScreen() {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const schedule = useDaySchedule();

  function renderStage(size) {
    if (schedule.steps.length === 0) {
      return (
        <ChildMessage pictureId="calendar" message={t('day.schedule.empty')}>
          <SafetyCardsButton />
        </ChildMessage>
      );
    }
    const { isRow, panels, list } = getLayout(size);
    return (
      <View style={isRow ? styles.row : styles.column}>
        {schedule.now ? (
          <NowNextPanels
            schedule={schedule}
            onSelect={line => openScreen(ROUTES.nowNext, line)}
            {...panels}
          />
        ) : (
          <AllDoneCard message={t('day.schedule.allDone')} {...panels} />
        )}
        {/* The key opens the current step's page on each new day. */}
        <StepList key={schedule.date} schedule={schedule} {...list} />
      </View>
    );
  }

  return <DayScreen renderStage={renderStage} />;
}

const styles = StyleSheet.create({
  column: { gap: GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 * GAP },
});
