import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AllDoneCard from '../../../components/child/AllDoneCard';
import ChildMessage from '../../../components/child/ChildMessage';
import FocusScreen from '../../../components/child/FocusScreen';
import PillButton from '../../../components/child/PillButton';
import StepControls from '../../../components/child/StepControls';
import { getItemTint } from '../../../content/routines/tints';
import { getBuiltInItemId, getSpokenText } from '../../../domain/scheduleItems';
import { useCompletionSound } from '../../../hooks/useCompletionSound';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { selectScheduleItem } from '../../../state/schedule';
import StepCard from './components/StepCard';

/** `route.params` has the task's `itemId`, or the `taskId` of a built-in task. */
export default function TaskStepsScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { speech } = useServices();
  const playCompletionSound = useCompletionSound();
  const { taskId, itemId = getBuiltInItemId('task', taskId) } = route.params;
  const task = useSelector(state => selectScheduleItem(state, itemId));
  const steps = useScheduleItems('taskStep', { parentId: itemId });
  // Ids rather than an index, so an adult's edit cannot skip or repeat a step.
  const [doneIds, setDoneIds] = useState([]);
  const findCurrentStep = ids => steps.find(({ id }) => !ids.includes(id));
  const step = findCurrentStep(doneIds);
  useKeepAwake('task', useIsScreenActive());

  const speakIntroduction = useEffectEvent(() => {
    if (task && step) {
      speech.speak(`${task.label}. ${getSpokenText(step)}`);
    }
  });
  useEffect(() => {
    speakIntroduction();
  }, []);

  function showProgress(ids) {
    const nextStep = findCurrentStep(ids);
    speech.speak(nextStep ? getSpokenText(nextStep) : t('day.tasks.allDone'));
    if (!nextStep) {
      playCompletionSound();
    }
    setDoneIds(ids);
  }

  function renderStage(size) {
    if (steps.length === 0) {
      return <ChildMessage pictureId="soap" message={t('day.tasks.empty')} />;
    }
    return step ? (
      <StepCard step={step} steps={steps} doneIds={doneIds} {...size} />
    ) : (
      <AllDoneCard message={t('day.tasks.allDone')} {...size} />
    );
  }

  const controls = step ? (
    <StepControls
      undoLabel={t('day.tasks.previous')}
      onUndo={
        doneIds.length > 0 ? () => showProgress(doneIds.slice(0, -1)) : null
      }
      onDone={() => showProgress([...doneIds, step.id])}
    />
  ) : (
    <PillButton
      label={t('day.tasks.restart')}
      icon="refresh"
      variant="card"
      onSelect={() => showProgress([])}
    />
  );
  return (
    <FocusScreen
      title={task?.label ?? t('common.tabs.tasks')}
      isTyped={task?.isTyped}
      backgroundColor={task && colors.pageTints[getItemTint(task)]}
      renderStage={renderStage}
      controls={steps.length > 0 && controls}
    />
  );
}
