import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';

/** A decorative Ionicons glyph; `color` names a theme colour. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
