import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { generateItems } from '../../../../content/activities';
import { TrialEvent } from '../../../../domain/trial';
import {
  createTrialState,
  getResponseTimeoutMs,
} from '../../../../domain/trialState';
import { useCuePlayer } from '../../../../hooks/useCuePlayer';
import { useSelection } from '../../../../hooks/useSelection';
import { createTrialRunner } from '../trialRunner';

function createInitialState({ activity, run, settings, supportMode }) {
  const { choiceCount, imageStyle, register } = settings;
  const { level, randomSeed, completedItemCount } = run;
  return createTrialState({
    items: generateItems(activity, {
      level,
      randomSeed,
      choiceCount,
      imageStyle,
      register,
    }),
    completedItemCount,
    hasAdult: supportMode !== 'solo',
  });
}

/** Drives the trial reducer of a scored run. Returns `{state, activeStep, sendEvent}`. */
export function useTrial(context, { isPaused, hasVoice }) {
  const { t } = useTranslation();
  const cuePlayer = useCuePlayer();
  const selection = useSelection();
  const { register, waitSeconds } = context.settings;
  const [runner] = useState(() =>
    createTrialRunner(createInitialState(context), {
      cuePlayer,
      recorder: context.recorder,
      translate: key => t(`player.${key}`, { context: register }),
    }),
  );
  const { state, activeStep } = useSyncExternalStore(
    runner.subscribe,
    runner.getSnapshot,
  );
  const { sendEvent } = runner;
  const { timer } = state;

  useEffect(() => {
    sendEvent({ type: TrialEvent.VOICE_CHANGE, hasVoice });
  }, [sendEvent, hasVoice]);

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    sendEvent({ type: TrialEvent.RESUME });
    return () => sendEvent({ type: TrialEvent.PAUSE });
  }, [sendEvent, isPaused]);

  // An effect runs after the choices have registered, so the scan cycle includes them.
  useEffect(() => {
    if (timer === null) {
      return undefined;
    }
    const durationMs = timer.isResponseTimeout
      ? getResponseTimeoutMs({
          waitSeconds,
          scanCycleMs: selection.getScanCycleMs(),
        })
      : timer.durationMs;
    const timeoutId = setTimeout(
      () =>
        sendEvent({
          type: TrialEvent.TIMEOUT,
          isHolding: selection.isHolding(),
        }),
      durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [sendEvent, selection, timer, waitSeconds]);

  return { state, activeStep, sendEvent };
}
