import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { ThemeContext } from '../hooks/useTheme';
import { selectSettings } from '../state/settings';
import { createTheme } from '../theme';

const MAX_TEXT_SCALE = 2;

/** Follows the active child's settings, and the system's text size where that is larger. */
export default function ThemeProvider({ children }) {
  const { highContrast, textScale, imageStyle } = useSelector(selectSettings);
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () =>
      createTheme({
        isHighContrast: highContrast,
        textScale: Math.min(
          Math.max(textScale / 100, fontScale),
          MAX_TEXT_SCALE,
        ),
        imageStyle,
      }),
    [highContrast, textScale, fontScale, imageStyle],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
