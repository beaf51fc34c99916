import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { createPictureRef } from '../../../../domain/mediaRefs';
import { getSpokenText } from '../../../../domain/scheduleItems';
import { useBreakSound } from '../hooks/useBreakSound';
import { usePoseCycle } from '../hooks/usePoseCycle';
import PoseStage from './PoseStage';

/** Breathing, stretching or squeezing: one pose at a time, paced by the rings. */
export default function GuidedBreak({ item, scene, size, isActive }) {
  const pose = usePoseCycle(scene.poses, isActive);
  const expansion = useSharedValue(scene.poses.at(-1).scale);
  useBreakSound(scene.ambientSound, isActive);
  useEffect(() => {
    if (pose) {
      expansion.set(
        withTiming(pose.scale, {
          duration: pose.durationMs,
          easing: Easing.inOut(Easing.sin),
        }),
      );
    }
  }, [expansion, pose]);
  return (
    <PoseStage
      label={item.label}
      imageRef={pose ? createPictureRef(pose.pictureId) : item.imageRef}
      text={pose?.text ?? getSpokenText(item)}
      isTyped={!pose && item.isTyped}
      ringColor={scene.ringColor}
      expansion={expansion}
      size={size}
    />
  );
}
