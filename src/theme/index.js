import { HIGH_CONTRAST_COLORS, STANDARD_COLORS } from './palettes';

export { FONTS, TEXT_VARIANTS } from './typography';
export { HIGH_CONTRAST_COLORS, STANDARD_COLORS };

export const RADII = { small: 12, medium: 16, large: 24, pill: 999 };
export const PAGE_MARGIN = 16;
export const CHILD_TARGET_SIZE = 56;
export const ADULT_TARGET_SIZE = 44;
export const ADULT_CONTENT_WIDTH = 720;
export const ADULT_WIDE_CONTENT_WIDTH = 1120;

/**
 * `surface` lifts a card off the page. `outline` bounds a tinted shape, whose
 * tint is white in high contrast. `textScale` is a factor from 1 to 2.
 */
export function createTheme({ isHighContrast, textScale, imageStyle }) {
  const colors = isHighContrast ? HIGH_CONTRAST_COLORS : STANDARD_COLORS;
  const outline = isHighContrast
    ? { borderWidth: 2, borderColor: colors.outline }
    : {};
  const shadow = isHighContrast
    ? {}
    : { boxShadow: '0 3px 10px rgba(46, 45, 92, 0.08)' };
  return {
    colors,
    isHighContrast,
    textScale,
    isLargeText: textScale >= 1.5,
    imageStyle,
    outline,
    surface: { backgroundColor: colors.card, ...outline, ...shadow },
  };
}
