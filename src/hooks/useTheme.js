import { createContext, useContext } from 'react';
import { createTheme } from '../theme';

export const ThemeContext = createContext(
  createTheme({ isHighContrast: false, textScale: 1, imageStyle: 'realistic' }),
);

export function useTheme() {
  return useContext(ThemeContext);
}

const stylesByTheme = new WeakMap();

function getStyles(theme, createStyles) {
  if (!stylesByTheme.has(theme)) {
    stylesByTheme.set(theme, new Map());
  }
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(theme));
  }
  return stylesByFactory.get(createStyles);
}

/** Calls the module-level `createStyles(theme)` once per theme. */
export function useStyles(createStyles) {
  return getStyles(useTheme(), createStyles);
}
