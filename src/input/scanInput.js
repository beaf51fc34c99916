import { createScanPlan } from './scanPlan';
import { REPEAT_INTERVAL_MS } from './timing';

/** The scan leaves a group by itself after this many passes with no press. */
const GROUP_PASS_LIMIT = 2;

/** A key that sent no event for this long is up, even if its release was lost. */
const KEY_REPEAT_TIMEOUT_MS = 1500;

/**
 * One-switch scanning. A step with several targets is a group: a press enters
 * it, and the scan visits each member and then an exit step.
 */
export function createScanInput({
  intervalMs,
  registry,
  selectTarget,
  showScan,
}) {
  let plan = [];
  let stepIndex = 0;
  let group = null;
  let timer = null;
  let isAudioPlaying = false;
  let isRestartPending = false;
  let lastPressTime = -Infinity;
  let lastKeyDownTime = -Infinity;

  const isExitStep = () => group?.index === plan[stepIndex].length;

  function getCurrentTargets() {
    const step = plan[stepIndex];
    return group && !isExitStep() ? [step[group.index]] : step;
  }

  function scheduleAdvance() {
    clearTimeout(timer);
    if (!isAudioPlaying && plan.length > 0) {
      timer = setTimeout(advanceStep, intervalMs);
    }
  }

  function showStep() {
    showScan({
      rects: getCurrentTargets().map(target => target.getRect()),
      isExit: isExitStep(),
    });
    scheduleAdvance();
  }

  function advanceStep() {
    if (group && !isExitStep()) {
      group.index += 1;
    } else if (group && group.passCount < GROUP_PASS_LIMIT) {
      group = { index: 0, passCount: group.passCount + 1 };
    } else {
      group = null;
      stepIndex = (stepIndex + 1) % plan.length;
    }
    showStep();
  }

  /** Waits out the repeat interval of the last press, then starts at the top. */
  function restartScan() {
    clearTimeout(timer);
    isRestartPending = true;
    showScan(null);
    const elapsedMs = Math.abs(Date.now() - lastPressTime);
    timer = setTimeout(
      () => {
        isRestartPending = false;
        plan = createScanPlan(registry.measureTargets());
        stepIndex = 0;
        group = null;
        if (plan.length > 0) {
          showStep();
        }
      },
      Math.max(0, REPEAT_INTERVAL_MS - elapsedMs),
    );
  }

  function pressSwitch() {
    const isRepeat = Math.abs(Date.now() - lastPressTime) < REPEAT_INTERVAL_MS;
    if (isRepeat || isRestartPending || plan.length === 0) {
      return;
    }
    lastPressTime = Date.now();
    const targets = getCurrentTargets();
    if (isExitStep()) {
      restartScan();
    } else if (targets.length === 1) {
      selectTarget(targets[0]);
      restartScan();
    } else {
      group = { index: 0, passCount: 1 };
      showStep();
      // The first member stays long enough to be pressed after the repeat interval.
      if (!isAudioPlaying) {
        clearTimeout(timer);
        timer = setTimeout(scheduleAdvance, REPEAT_INTERVAL_MS);
      }
    }
  }

  restartScan();

  return {
    handleDown: pressSwitch,
    handleKey({ type }) {
      const isHeld = Date.now() - lastKeyDownTime < KEY_REPEAT_TIMEOUT_MS;
      lastKeyDownTime = type === 'down' ? Date.now() : -Infinity;
      if (type === 'down' && !isHeld) {
        pressSwitch();
      }
    },
    handleAudioChange(isPlaying) {
      if (isAudioPlaying === isPlaying) {
        return;
      }
      isAudioPlaying = isPlaying;
      if (!isRestartPending) {
        scheduleAdvance();
      }
    },
    handleTargetsChange: restartScan,
    getScanCycleMs: () =>
      createScanPlan(registry.measureTargets()).length * intervalMs,
    dispose() {
      clearTimeout(timer);
      showScan(null);
    },
  };
}
