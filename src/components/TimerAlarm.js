import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SOUNDS } from '../assets/sounds';
import { settleTimer } from '../domain/timer';
import { useDaySchedule, useFollowingStep } from '../hooks/useDaySchedule';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useServices } from '../hooks/useServices';
import { selectTimer, updateTimer } from '../state/timer';

/** Android delays long timeouts, so the deadline is compared with the time instead. */
const CHECK_INTERVAL_MS = 250;

function RunningAlarm({ stepId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speech, sound } = useServices();
  const { label } = useFollowingStep(useDaySchedule().steps, stepId);
  useKeepAwake('timer', true);

  const checkDeadline = useEffectEvent(() => {
    // A chime in the background would not be heard, so it waits for the foreground.
    if (AppState.currentState === 'background') {
      return;
    }
    if (dispatch(updateTimer(settleTimer))?.status !== 'ended') {
      return;
    }
    const { isPlaying, isLooping } = sound.getState();
    sound.play(SOUNDS.timer_chime, { isOverlapping: true });
    // The child's own words and an activity's question are never interrupted.
    if (!speech.getState().isSpeaking && (!isPlaying || isLooping)) {
      speech.speak(t('day.timer.endedSpeech', { label }));
    }
  });

  useEffect(() => {
    const intervalId = setInterval(() => checkDeadline(), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return null;
}

/** Ends the active child's timer with one chime, whichever screen is open. It draws nothing. */
export default function TimerAlarm() {
  const timer = useSelector(selectTimer);
  return timer?.status === 'running' && <RunningAlarm stepId={timer.stepId} />;
}
