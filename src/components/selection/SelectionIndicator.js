import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelection } from '../../hooks/useSelection';
import HoldRing from './HoldRing';
import ScanRing from './ScanRing';

/** Draws the scan and hold rings above the screen, so a step renders no target. */
export default function SelectionIndicator() {
  const controller = useSelection();
  const { scan, hold } = useSyncExternalStore(
    controller.subscribe,
    controller.getState,
  );
  return (
    <View aria-hidden style={styles.overlay}>
      {scan?.rects.map((rect, index) => (
        <ScanRing key={index} rect={rect} isExit={scan.isExit} />
      ))}
      {hold && <HoldRing key={`${hold.rect.x}:${hold.rect.y}`} {...hold} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
