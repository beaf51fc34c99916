import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { SelectionContext } from '../../hooks/useSelection';
import { useServices } from '../../hooks/useServices';
import { createSelectionController } from '../../input/selectionController';
import { selectSettings } from '../../state/settings';
import { createSelectionGesture } from './selectionGesture';
import SelectionIndicator from './SelectionIndicator';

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
      createSelectionGesture(controller, {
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
