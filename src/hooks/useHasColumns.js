import { useWindowDimensions } from 'react-native';
import { ADULT_CONTENT_WIDTH } from '../theme';
import { useTheme } from './useTheme';

/** Tells whether the window holds two columns of adult content at the current text scale. */
export function useHasColumns() {
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  return width >= ADULT_CONTENT_WIDTH * textScale;
}
