import { useEffect, useMemo } from 'react';
import { SOUNDS } from '../assets/sounds';
import { useServices } from './useServices';

/** The `onStep` value from the start of the cues until their first step. */
const BEFORE_FIRST_STEP = -1;
/** Keeps a highlighted step visible when its audio cannot play. */
const SILENT_STEP_MS = 600;

const hasStep = cue => cue.step !== undefined;

function createCuePlayer({ speech, sound }) {
  let current = null;

  function waitForDelay(playback, delayMs) {
    return new Promise(resolve => {
      const timeoutId = setTimeout(() => resolve('finished'), delayMs);
      playback.stopCue = () => {
        clearTimeout(timeoutId);
        resolve('interrupted');
      };
    });
  }

  async function speakCue(playback, { speech: text, isSlow, backgroundSound }) {
    const stopBackgroundSound = () => backgroundSound && sound.stop();
    playback.stopCue = () => {
      if (speech.getState().text === text) {
        speech.stop();
      }
      stopBackgroundSound();
    };
    const utterance = speech.speak(text, { isSlow });
    if (backgroundSound) {
      sound.play(SOUNDS[backgroundSound], { isLooping: true });
    }
    const result = await utterance;
    if (playback === current) {
      stopBackgroundSound();
    }
    return result;
  }

  /** A sound that reaches `maxDurationMs` is cut off, and counts as finished. */
  async function playSoundCue(playback, { sound: soundId, maxDurationMs }) {
    let isCutOff = false;
    const cutOffSound = () => {
      isCutOff = true;
      sound.stop();
    };
    const timeoutId = maxDurationMs && setTimeout(cutOffSound, maxDurationMs);
    playback.stopCue = sound.stop;
    const result = await sound.play(SOUNDS[soundId]);
    clearTimeout(timeoutId);
    return isCutOff ? 'finished' : result;
  }

  function playCue(playback, cue) {
    if (cue.speech) {
      return speakCue(playback, cue);
    }
    if (cue.sound) {
      return playSoundCue(playback, cue);
    }
    return waitForDelay(playback, cue.pauseMs);
  }

  async function runPlayback(playback, cues) {
    let status = 'finished';
    for (const cue of cues) {
      if (hasStep(cue)) {
        playback.onStep?.(cue.step);
      }
      let result = await playCue(playback, cue);
      if (playback === current && ['failed', 'noVoice'].includes(result)) {
        status = 'missing';
        if (hasStep(cue)) {
          result = await waitForDelay(playback, SILENT_STEP_MS);
        }
      }
      if (playback !== current || result === 'interrupted') {
        return 'interrupted';
      }
    }
    return status;
  }

  function endPlayback() {
    const { onStep } = current;
    current = null;
    onStep?.(null);
  }

  /** Stops only this player's own audio, so a screen that is leaving cannot silence the next. */
  function stopCues() {
    if (current) {
      current.stopCue?.();
      endPlayback();
    }
  }

  async function playCues(cues, { onStep } = {}) {
    stopCues();
    const playback = { onStep: cues.some(hasStep) ? onStep : undefined };
    current = playback;
    playback.onStep?.(BEFORE_FIRST_STEP);
    const status = await runPlayback(playback, cues);
    if (playback === current) {
      endPlayback();
    }
    return status;
  }

  return { playCues, stopCues };
}

/**
 * `playCues(cues, {onStep})` replaces the current cues, starts the first one synchronously, and
 * resolves to 'finished', 'interrupted' or 'missing' (some audio did not play). For cues with
 * steps, `onStep` receives the `activeStep` of a `VisualView`: -1, each step, then null.
 */
export function useCuePlayer() {
  const services = useServices();
  const player = useMemo(() => createCuePlayer(services), [services]);
  useEffect(() => player.stopCues, [player]);
  return player;
}
