import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SOUNDS } from '../../../../assets/sounds';
import Selectable from '../../../../components/selection/Selectable';
import { useEntranceProgress } from '../../../../hooks/useEntranceProgress';
import { useServices } from '../../../../hooks/useServices';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';
import { useBreakSound } from '../hooks/useBreakSound';
import Scenery from './Scenery';

/** A pentatonic scale, so notes that overlap stay consonant. */
const NOTES = ['note_1', 'note_2', 'note_3', 'note_5', 'note_6'];
const RIPPLE_MS = 2600;

function Ripple({ diameter }) {
  const styles = useStyles(createStyles);
  const progress = useEntranceProgress({ durationMs: RIPPLE_MS });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.ripple,
        { width: diameter, height: diameter },
        animatedStyle,
      ]}
    />
  );
}

/** A slow scene with its real sound. A selection adds one soft note and a ripple. */
export default function AmbientBreak({ item, scene, size, isActive }) {
  const { sound } = useServices();
  const styles = useStyles(createStyles);
  const [selectionCount, setSelectionCount] = useState(0);
  useBreakSound(scene.ambientSound, isActive);

  function playNote() {
    sound.play(SOUNDS[NOTES[selectionCount % NOTES.length]], {
      isOverlapping: true,
    });
    setSelectionCount(selectionCount + 1);
  }

  return (
    <>
      <Scenery scene={scene} size={size} isActive={isActive} />
      <Selectable label={item.label} onSelect={playNote} style={styles.target}>
        {selectionCount > 0 && (
          <Ripple
            key={selectionCount}
            diameter={Math.min(size.width, size.height)}
          />
        )}
      </Selectable>
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    ripple: { borderRadius: RADII.pill, backgroundColor: colors.card },
  });
