import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

// Android ends a cancelled gesture itself, and crashes if it is ended twice.
const FAILS_ON_CANCEL = Platform.OS === 'ios';

function forwardTouches({ changedTouches }, handleContact) {
  'worklet';
  for (const { id, x, y } of changedTouches) {
    scheduleOnRN(handleContact, { id, x, y });
  }
}

/**
 * Never activates, so an adult's plain controls still work. It fails after the
 * last contact, because an undecided recognizer can block all touches on iOS.
 * The callbacks are worklets, since only a worklet can call `stateManager`.
 */
function createContactGesture({
  handleDown,
  handleMove,
  handleUp,
  handleCancel,
}) {
  return Gesture.Manual()
    .onTouchesDown(event => {
      'worklet';
      forwardTouches(event, handleDown);
    })
    .onTouchesMove(event => {
      'worklet';
      forwardTouches(event, handleMove);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      forwardTouches(event, handleUp);
      if (event.numberOfTouches === 0) {
        stateManager.fail();
      }
    })
    .onTouchesCancelled((event, stateManager) => {
      'worklet';
      scheduleOnRN(handleCancel);
      if (FAILS_ON_CANCEL) {
        stateManager.fail();
      }
    });
}

function createHoverGesture({ handleHover }) {
  // On Android a screen reader's exploring finger also hovers.
  const forwardHover = ({ x, y, pointerType }) => {
    if (pointerType !== PointerType.TOUCH) {
      handleHover({ x, y });
    }
  };
  return Gesture.Hover()
    .runOnJS(true)
    .onBegin(forwardHover)
    .onUpdate(forwardHover)
    .onFinalize(() => handleHover(null));
}

/** Reports contacts to `controller` while `isEnabled`, and a hovering pointer while `isDwell`. */
export function createSelectionGesture(controller, { isEnabled, isDwell }) {
  return Gesture.Simultaneous(
    createContactGesture(controller).enabled(isEnabled),
    createHoverGesture(controller).enabled(isDwell),
  );
}
