import { createHoldInput } from './holdInput';
import { createScanInput } from './scanInput';
import { createTapInput } from './tapInput';
import { createTargetRegistry } from './targetRegistry';

/**
 * Turns contacts, hover and switch keys into selections under the child's
 * access method. One controller serves the whole app, so a contact that
 * outlives its screen cannot select on the next one.
 */
export function createSelectionController() {
  const listeners = new Set();
  let state = {
    access: undefined,
    hasActiveScope: false,
    hold: null,
    scan: null,
  };
  let isAudioPlaying = false;
  // The handlers of long press, dwell or scanning; null for direct touch.
  let accessInput = null;
  let settingsStack = [];

  function updateState(name, value) {
    if (state[name] !== value) {
      state = { ...state, [name]: value };
      listeners.forEach(listener => listener());
    }
  }

  const registry = createTargetRegistry(() => {
    updateState('hasActiveScope', registry.hasActiveScope());
    accessInput?.handleTargetsChange();
  });

  function selectTarget(target) {
    if (registry.isAvailable(target)) {
      target.select();
    }
  }

  const tapInput = createTapInput({ selectTarget });

  function createAccessInput({ access, dwellMs, scanIntervalMs }) {
    if (access === 'touch') {
      return null;
    }
    if (access === 'switchScan') {
      return createScanInput({
        intervalMs: scanIntervalMs,
        registry,
        selectTarget,
        showScan: scan => updateState('scan', scan),
      });
    }
    return createHoldInput({
      durationMs: dwellMs,
      canSlideIn: access === 'dwell',
      registry,
      selectTarget,
      showHold: hold => updateState('hold', hold),
    });
  }

  function applySettings(newStack) {
    settingsStack = newStack;
    accessInput?.dispose();
    accessInput =
      newStack.length > 0
        ? createAccessInput(newStack[newStack.length - 1])
        : null;
    accessInput?.handleAudioChange?.(isAudioPlaying);
    updateState('access', newStack[newStack.length - 1]?.access);
  }

  return {
    openScope: registry.openScope,
    addTarget: registry.addTarget,

    /** Applies access settings over any earlier ones, until the returned function is called. */
    addSettings(settings) {
      applySettings([...settingsStack, settings]);
      return () =>
        applySettings(settingsStack.filter(other => other !== settings));
    },

    handleDown(contact) {
      const hit = registry.findHit(contact);
      if (accessInput === null || hit?.target.isPlainTouch) {
        tapInput.handleDown(contact, hit);
      } else {
        accessInput.handleDown(contact, hit);
      }
    },
    handleMove: contact => accessInput?.handleMove?.(contact),
    handleUp(contact) {
      tapInput.handleUp(contact);
      accessInput?.handleUp?.(contact);
    },
    handleCancel() {
      tapInput.cancelPress();
      accessInput?.handleCancel?.();
    },
    handleHover: point => accessInput?.handleHover?.(point),
    handleKey: event => accessInput?.handleKey?.(event),
    handleAudioChange(isPlaying) {
      isAudioPlaying = isPlaying;
      accessInput?.handleAudioChange?.(isPlaying);
    },

    /** The duration of one pass over the top-level steps; 0 without scanning. */
    getScanCycleMs: () => accessInput?.getScanCycleMs?.() ?? 0,
    isHolding: () => accessInput?.isHolding?.() ?? false,
    restartScan: () => accessInput?.handleTargetsChange(),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
