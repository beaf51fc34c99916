import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { createPictureRef } from '../domain/mediaRefs';
import { findFollowingStep } from '../domain/schedule';
import { selectDaySchedule, setStepDone } from '../state/schedule';
import { useCompletionSound } from './useCompletionSound';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Today's `{date, steps, now, next}` for the active child, unless `studentId` is given. */
export function useDaySchedule(studentId) {
  const date = useToday();
  const schedule = useSelector(state =>
    selectDaySchedule(state, date, studentId),
  );
  return { date, ...schedule };
}

/** The step that follows `stepId`, or free time when none is left. */
export function useFollowingStep(steps, stepId) {
  const { t } = useTranslation();
  return (
    findFollowingStep(steps, stepId) ?? {
      label: t('day.freeTime'),
      imageRef: createPictureRef('balloon'),
    }
  );
}

/** Returns a function that checks or unchecks a step of `schedule`, and says what comes now. */
export function useStepToggle({ date, steps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speech } = useServices();
  const playCompletionSound = useCompletionSound();

  function describeCheck(step) {
    const following = findFollowingStep(steps, step.id);
    return [
      t('day.schedule.checkedSpeech', { label: step.label }),
      following
        ? t('day.nowSpeech', { label: following.label })
        : t('day.schedule.allDone'),
    ].join(' ');
  }

  return function toggleStep(step) {
    if (step.isDone) {
      speech.speak(t('day.schedule.uncheckedSpeech', { label: step.label }));
    } else {
      speech.speak(describeCheck(step));
      playCompletionSound();
    }
    dispatch(
      setStepDone({ scheduleItemId: step.id, date, isDone: !step.isDone }),
    );
  };
}
