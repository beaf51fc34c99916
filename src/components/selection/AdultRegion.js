import { View } from 'react-native';
import { useSelectionTarget } from '../../hooks/useSelection';

/** A part of a child screen where a touch is an adult's, never a switch press. */
export default function AdultRegion(viewProps) {
  const { ref } = useSelectionTarget({ isPlainTouch: true });
  return <View ref={ref} collapsable={false} {...viewProps} />;
}
