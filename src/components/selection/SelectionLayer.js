import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { SelectionContext } from '../../hooks/useSelection';
import { useServices } from '../../hooks/useServices';
import { createSelectionController } from '../../input/selectionController';
import { selectSettings } from '../../state/settings';
import SelectionIndicator from './SelectionIndicator';

function createGesture(controller, { isEnabled, isDwell }) {
  const forwardTouches = handleContact => event =>
    event.changedTouches.forEach(({ id, x, y }) => handleContact({ id, x, y }));
  const forwardHover = ({ x, y, pointerType }) => {
    if (pointerType !== PointerType.TOUCH) {
      controller.handleHover({ x, y });
    }
  };
  // The manual gesture never activates, so an adult's plain controls still work.
  const contact = Gesture.Manual()
    .enabled(isEnabled)
    .runOnJS(true)
    .onTouchesDown(forwardTouches(controller.handleDown))
    .onTouchesMove(forwardTouches(controller.handleMove))
    .onTouchesUp(forwardTouches(controller.handleUp))
    .onTouchesCancelled(controller.handleCancel);
  const hover = Gesture.Hover()
    .enabled(isEnabled && isDwell)
    .runOnJS(true)
    .onBegin(forwardHover)
    .onUpdate(forwardHover)
    .onFinalize(() => controller.handleHover(null));
  return Gesture.Simultaneous(contact, hover);
}

/** Tells `controller` when speech or a sound, other than a background loop, plays. */
function subscribeToAudio({ speech, sound }, controller) {
  function reportAudio() {
    const { isPlaying, isLooping } = sound.getState();
    controller.handleAudioChange(
      speech.getState().isSpeaking || (isPlaying && !isLooping),
    );
  }
  const unsubscribers = [speech, sound].map(source =>
    source.subscribe(reportAudio),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

/** Fills the window, and feeds all child input to one selection controller. */
export default function SelectionLayer({ children }) {
  const services = useServices();
  const { access, dwellMs, scanIntervalMs } = useSelector(selectSettings);
  const { width, height } = useWindowDimensions();
  const [controller] = useState(createSelectionController);
  const isEnabled = useSyncExternalStore(
    controller.subscribe,
    () => controller.getState().hasActiveScope,
  );
  const appliedAccess = useSyncExternalStore(
    controller.subscribe,
    () => controller.getState().access,
  );

  useEffect(
    () => controller.addSettings({ access, dwellMs, scanIntervalMs }),
    [controller, access, dwellMs, scanIntervalMs],
  );
  useEffect(() => {
    controller.restartScan();
  }, [controller, width, height]);
  useEffect(
    () => subscribeToAudio(services, controller),
    [services, controller],
  );

  // Subscribing only on child screens restarts the key listener after text entry.
  const usesKeys = isEnabled && appliedAccess === 'switchScan';
  useEffect(
    () =>
      usesKeys ? services.keyEvents.subscribe(controller.handleKey) : undefined,
    [services, controller, usesKeys],
  );

  const gesture = useMemo(
    () =>
      createGesture(controller, {
        isEnabled,
        isDwell: appliedAccess === 'dwell',
      }),
    [controller, isEnabled, appliedAccess],
  );

  return (
    <SelectionContext value={controller}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.layer}>
          {children}
          <SelectionIndicator />
        </View>
      </GestureDetector>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
