import { Platform, Text as NativeText } from 'react-native';
import { getFittedFontSize } from '../domain/textFit';
import { useTheme } from '../hooks/useTheme';
import { TEXT_VARIANTS } from '../theme';

/**
 * Matches each character that needs U+2060 after it. Every platform breaks between a
 * closing quote and its particle, and Android also between any two syllables.
 */
const JOINED_CHARACTER =
  Platform.OS === 'android'
    ? /[가-힣0-9A-Za-z%’](?=[가-힣])/g
    : /’(?=[가-힣])/g;

function keepWordsTogether(children) {
  return typeof children === 'string'
    ? children.replace(JOINED_CHARACTER, '$&\u2060')
    : children;
}

/**
 * All of the app's text, scaled by the theme's `textScale` up to `maxScale`.
 * `color` names a theme colour. With `fitWidth` (and `fitHeight` or
 * `numberOfLines`), a string stops growing where it would leave that box.
 */
export default function Text({
  variant = 'body',
  size,
  color = 'text',
  align,
  maxScale = Infinity,
  fitWidth,
  fitHeight,
  numberOfLines,
  style,
  children,
  ...textProps
}) {
  const { colors, textScale } = useTheme();
  const {
    fontFamily,
    fontSize: baseSize,
    lineSpacing,
  } = TEXT_VARIANTS[variant];
  const scaledSize = Math.round(
    (size ?? baseSize) * Math.min(textScale, maxScale),
  );
  const fontSize =
    fitWidth === undefined
      ? scaledSize
      : getFittedFontSize(String(children), {
          fontSize: scaledSize,
          lineSpacing,
          width: fitWidth,
          height: fitHeight,
          maxLineCount: numberOfLines,
        });
  const textStyle = {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * lineSpacing),
    color: colors[color],
    textAlign: align,
  };
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      numberOfLines={numberOfLines}
      style={[textStyle, style]}
      {...textProps}
    >
      {keepWordsTogether(children)}
    </NativeText>
  );
}
