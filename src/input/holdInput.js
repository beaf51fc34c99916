import { containsPoint } from './geometry';
import { DRIFT_MARGIN, EXIT_GRACE_MS } from './timing';

/**
 * Long press and dwell: resting on one target for `durationMs` selects it.
 * With `canSlideIn` (dwell) the pointer may arrive from elsewhere; without it
 * (long press) the contact must begin on the target.
 */
export function createHoldInput({
  durationMs,
  canSlideIn,
  registry,
  selectTarget,
  showHold,
}) {
  const margin = canSlideIn ? 0 : DRIFT_MARGIN;
  let contact = null;
  let hoverPoint = null;
  let hold = null;
  // The rectangle of the last selection, until the pointer has left it.
  let selectedRect = null;
  let exitTimer = null;
  let hasNewContact = false;

  const getPoint = () => hoverPoint ?? contact;

  function isPointerInside() {
    const point = getPoint();
    if (point === null) {
      return false;
    }
    if (hold) {
      return containsPoint(hold.rect, point, margin);
    }
    // A finger re-arms by lifting; a hovering pointer by leaving the rectangle.
    return hoverPoint === null || containsPoint(selectedRect, point);
  }

  function clearExitTimer() {
    clearTimeout(exitTimer);
    exitTimer = null;
  }

  function endHold() {
    if (hold) {
      clearTimeout(hold.timer);
      hold = null;
      showHold(null);
    }
  }

  function completeHold() {
    const { target, rect } = hold;
    selectedRect = rect;
    endHold();
    selectTarget(target);
  }

  function startHold() {
    const point = getPoint();
    const canStart = point !== null && (canSlideIn || hasNewContact);
    hasNewContact = false;
    const hit = canStart && registry.findHit(point);
    if (!hit || hit.target.isPlainTouch) {
      return;
    }
    const timer = setTimeout(() => {
      hold.hasElapsed = true;
      trackPointer();
    }, durationMs);
    hold = { ...hit, timer, hasElapsed: false };
    showHold({ rect: hit.rect, durationMs });
  }

  function handleExit() {
    exitTimer = null;
    selectedRect = null;
    endHold();
    startHold();
  }

  function trackPointer() {
    if (!hold && !selectedRect) {
      startHold();
    } else if (isPointerInside()) {
      hasNewContact = false;
      clearExitTimer();
      if (hold?.hasElapsed) {
        completeHold();
      }
    } else if (exitTimer === null) {
      exitTimer = setTimeout(handleExit, EXIT_GRACE_MS);
    }
  }

  return {
    handleDown(newContact, hit) {
      if (contact && (hold || !hit)) {
        return;
      }
      contact = newContact;
      hasNewContact = true;
      trackPointer();
    },
    handleMove(movedContact) {
      if (contact?.id === movedContact.id) {
        contact = movedContact;
        trackPointer();
      }
    },
    handleUp(endedContact) {
      if (contact?.id === endedContact.id) {
        contact = null;
        trackPointer();
      }
    },
    handleHover(point) {
      hoverPoint = point;
      trackPointer();
    },
    handleCancel() {
      contact = null;
      trackPointer();
    },
    handleTargetsChange() {
      if (hold && !registry.isAvailable(hold.target)) {
        endHold();
      }
    },
    isHolding: () => hold !== null,
    dispose() {
      clearExitTimer();
      endHold();
    },
  };
}
