import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { SOUNDS } from '../../../../assets/sounds';
import {
  createPlayState,
  getSegment,
  reducePlay,
} from '../../../../domain/play';
import { useCuePlayer } from '../../../../hooks/useCuePlayer';
import { useServices } from '../../../../hooks/useServices';

/** Keeps a response visible when its audio is short or cannot play. */
const MIN_SEGMENT_MS = 1200;
const LIVE_MODEL_MS = 2000;

function replaceModelCues(cues) {
  return cues.map(cue => (cue.isModel ? { pauseMs: LIVE_MODEL_MS } : cue));
}

/** Runs `play`: returns its state, the step of the cue that is playing, and the reducer's `dispatch`. */
export function usePlay(
  play,
  { completedItemCount, isPaused, isLiveModel, waitSeconds, onItemComplete },
) {
  const { sound } = useServices();
  const { playCues, stopCues } = useCuePlayer();
  const [activeStep, setActiveStep] = useState(null);
  const [state, dispatch] = useReducer(
    (current, action) => reducePlay(play, current, action),
    completedItemCount,
    count => createPlayState(play, count),
  );

  /** Starts the current cues, and returns the function that stops them. */
  const startCues = useEffectEvent(cues => {
    const segment = getSegment(state);
    const {
      isChildTurn,
      ambientSoundId,
      minDurationMs = MIN_SEGMENT_MS,
    } = segment ?? {};
    let isCancelled = false;
    let timeoutId;
    const minDuration = new Promise(resolve => {
      timeoutId = setTimeout(
        resolve,
        isChildTurn ? waitSeconds * 1000 : minDurationMs,
      );
    });
    const playback = playCues(isLiveModel ? replaceModelCues(cues) : cues, {
      onStep: setActiveStep,
    });
    if (ambientSoundId) {
      sound.play(SOUNDS[ambientSoundId], { isLooping: true });
    }
    Promise.all([playback, minDuration]).then(() => {
      if (!isCancelled) {
        dispatch({ type: 'finishSegment' });
      }
    });
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
      stopCues();
      if (ambientSoundId) {
        sound.stop();
      }
    };
  });

  useEffect(
    () => (isPaused || state.cues === null ? undefined : startCues(state.cues)),
    [isPaused, state.cues],
  );

  const reportedCountRef = useRef(state.completedItemCount);
  useEffect(() => {
    while (reportedCountRef.current < state.completedItemCount) {
      reportedCountRef.current += 1;
      onItemComplete();
    }
  }, [state.completedItemCount, onItemComplete]);

  return { state, activeStep, dispatch };
}
