import { containsPoint } from './geometry';
import { DRIFT_MARGIN, REPEAT_INTERVAL_MS } from './timing';

/**
 * Direct touch: a contact selects, on release, the target that it began on.
 * The newest contact wins, so a hand that rests on the screen blocks nothing.
 */
export function createTapInput({ selectTarget }) {
  let press = null;
  let lastSelection = null;

  function isRepeat(point) {
    return (
      lastSelection !== null &&
      Math.abs(Date.now() - lastSelection.time) < REPEAT_INTERVAL_MS &&
      containsPoint(lastSelection.rect, point)
    );
  }

  function cancelPress() {
    press?.target.setPressed(false);
    press = null;
  }

  return {
    handleDown(contact, hit) {
      if (!hit || isRepeat(contact)) {
        return;
      }
      cancelPress();
      press = { contactId: contact.id, ...hit };
      hit.target.setPressed(true);
    },
    handleUp(contact) {
      if (press?.contactId !== contact.id) {
        return;
      }
      if (containsPoint(press.rect, contact, DRIFT_MARGIN)) {
        lastSelection = { rect: press.rect, time: Date.now() };
        selectTarget(press.target);
      }
      cancelPress();
    },
    cancelPress,
  };
}
