import {
  addSpeechObservation,
  hasCompletedAllItems,
} from '../../../domain/runs';
import { advanceRun, finishRun, voidTrial } from '../../../state/runs';

/** Keeps the latest version of one run, and stores each change. `context` comes from `openRun`. */
export function createRunRecorder(context, { dispatch, clock, createId }) {
  const { settings, supportMode, sessionId } = context;
  const trialsByItemIndex = new Map();
  let { run } = context;
  let hasFinished = false;

  function createTrialFields() {
    return {
      id: createId(),
      studentId: run.studentId,
      activityId: run.activityId,
      runId: run.id,
      sessionId,
      level: run.level,
      access: settings.access,
      supportMode,
      at: new Date(clock.now()).toISOString(),
    };
  }

  return {
    /** A second result of the same item corrects its trial. */
    saveResult(result) {
      const { itemIndex } = result;
      const trial = {
        ...(trialsByItemIndex.get(itemIndex) ?? createTrialFields()),
        ...result,
      };
      trialsByItemIndex.set(itemIndex, trial);
      run = { ...run, completedItemCount: itemIndex + 1 };
      dispatch(advanceRun(run, trial));
    },

    /** A tombstone is permanent, so the repeated item gets a new trial id. */
    voidResult(itemIndex) {
      const { id } = trialsByItemIndex.get(itemIndex);
      trialsByItemIndex.delete(itemIndex);
      run = { ...run, completedItemCount: itemIndex };
      dispatch(voidTrial(run, id));
    },

    /** Counts one open-ended item, and returns the new `completedItemCount`. */
    completeItem() {
      run = { ...run, completedItemCount: run.completedItemCount + 1 };
      dispatch(advanceRun(run));
      return run.completedItemCount;
    },

    saveObservation(entry) {
      run = addSpeechObservation(run, entry);
      dispatch(advanceRun(run));
    },

    /** Ends the run if all its items are complete, and tells whether it did. */
    finishIfComplete() {
      const isComplete = hasCompletedAllItems(run);
      if (isComplete && !hasFinished) {
        hasFinished = true;
        dispatch(finishRun(run));
      }
      return isComplete;
    },
  };
}
