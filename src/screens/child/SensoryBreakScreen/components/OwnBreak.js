import { useDerivedValue } from 'react-native-reanimated';
import { getSpokenText } from '../../../../domain/scheduleItems';
import { useLoopProgress } from '../hooks/useLoopProgress';
import PoseStage from './PoseStage';

const BREATH_MS = 10_000;

/** A break that an adult added: its picture, inside rings that move at a slow breath's pace. */
export default function OwnBreak({ item, scene, size, isActive }) {
  const progress = useLoopProgress(BREATH_MS, isActive);
  const expansion = useDerivedValue(
    () => (1 + Math.cos(2 * Math.PI * progress.get())) / 2,
  );
  return (
    <PoseStage
      label={item.label}
      imageRef={item.imageRef}
      text={getSpokenText(item)}
      isTyped
      ringColor={scene.ringColor}
      expansion={expansion}
      size={size}
    />
  );
}
