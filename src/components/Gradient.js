import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../hooks/useTheme';

const START = { x: 0, y: 0.3 };
const END = { x: 1, y: 0.7 };

/** The brand's violet-to-blue fill, which is solid in high contrast. */
export default function Gradient({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.gradient}
      start={START}
      end={END}
      style={[{ backgroundColor: colors.primary }, style]}
      {...viewProps}
    />
  );
}
