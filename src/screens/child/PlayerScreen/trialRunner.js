import { reduceTrial, TrialEvent } from '../../../domain/trial';
import { getTrialCues } from './trialCues';

/**
 * Holds the trial reducer's state outside React, so that a selection starts its speech and stores
 * its trial synchronously, before the screen renders again.
 */
export function createTrialRunner(
  initialState,
  { cuePlayer, recorder, translate },
) {
  const listeners = new Set();
  let snapshot = { state: initialState, activeStep: null };

  function updateSnapshot(patch) {
    snapshot = { ...snapshot, ...patch };
    listeners.forEach(listener => listener());
  }

  async function playAudio(state) {
    const status = await cuePlayer.playCues(getTrialCues(state, translate), {
      onStep: activeStep => updateSnapshot({ activeStep }),
    });
    if (snapshot.state.audio === state.audio) {
      sendEvent({ type: TrialEvent.AUDIO_END, status });
    }
  }

  function saveResults(previous, state) {
    state.results.forEach((result, itemIndex) => {
      if (result === previous.results[itemIndex]) {
        return;
      }
      if (result) {
        recorder.saveResult(result);
      } else {
        recorder.voidResult(itemIndex);
      }
    });
  }

  function sendEvent(event) {
    const previous = snapshot.state;
    // A monotonic clock, because a sync may correct the app's clock during a trial.
    const state = reduceTrial(previous, { ...event, at: performance.now() });
    if (state === previous) {
      return;
    }
    if (state.audio === null) {
      cuePlayer.stopCues();
    } else if (state.audio !== previous.audio) {
      playAudio(state);
    }
    saveResults(previous, state);
    updateSnapshot({ state });
  }

  return {
    sendEvent,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
