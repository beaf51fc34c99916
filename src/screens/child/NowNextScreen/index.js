import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AllDoneCard from '../../../components/child/AllDoneCard';
import FocusScreen from '../../../components/child/FocusScreen';
import NowNextPanels from '../../../components/child/NowNextPanels';
import RoundButton from '../../../components/child/RoundButton';
import StepControls, {
  STEP_CONTROL_SIZE,
} from '../../../components/child/StepControls';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useDaySchedule, useStepToggle } from '../../../hooks/useDaySchedule';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { useServices } from '../../../hooks/useServices';
import { ROUTES } from '../../../navigation/routeNames';

export default function NowNextScreen() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { openScreen } = useChildNavigation();
  const schedule = useDaySchedule();
  const toggleStep = useStepToggle(schedule);
  const [checkedIds, setCheckedIds] = useState([]);
  const { steps, now } = schedule;
  const task = useScheduleItems('task').find(
    ({ label }) => label === now?.label,
  );
  const lastChecked = checkedIds
    .map(id => steps.find(step => step.id === id))
    .find(step => step?.isDone);

  function checkNow() {
    toggleStep(now);
    setCheckedIds([now.id, ...checkedIds]);
  }

  return (
    <FocusScreen
      title={t('day.nowNext.title')}
      renderStage={size =>
        now ? (
          <NowNextPanels
            schedule={schedule}
            onSelect={line => speech.speak(line)}
            {...size}
          />
        ) : (
          <AllDoneCard message={t('day.schedule.allDone')} {...size} />
        )
      }
      controls={
        <>
          <StepControls
            undoLabel={t('day.nowNext.undo')}
            onUndo={lastChecked && (() => toggleStep(lastChecked))}
            onDone={now && checkNow}
          />
          <RoundButton
            label={t('day.nowNext.showSteps')}
            pictureId="numbers"
            size={STEP_CONTROL_SIZE}
            disabled={!task}
            onSelect={() =>
              openScreen(ROUTES.taskSteps, task.label, { itemId: task.id })
            }
          />
        </>
      }
    />
  );
}
