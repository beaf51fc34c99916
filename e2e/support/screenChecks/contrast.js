import sharp from 'sharp';

const HIDDEN_TEXT_STYLE =
  '* { -webkit-text-fill-color: transparent !important } #preview-caption { display: none }';
/** Icon fonts use the private use area, and an icon needs less contrast than text. */
const ICON_GLYPH = /^[\ue000-\uf8ff]$/;
const MIN_ICON_CONTRAST = 3;
const SAMPLE_POSITIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(rgb) {
  return rgb.reduce((sum, channel, index) => {
    const value = channel / 255;
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + linear * LUMINANCE_WEIGHTS[index];
  }, 0);
}

function getContrastRatio({ color, opacity }, background) {
  const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
  const coverage = alpha * opacity;
  const foreground = [red, green, blue].map(
    (channel, index) => channel * coverage + background[index] * (1 - coverage),
  );
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The median over sample points, so that a border under one glyph does not decide. */
function measureContrast(text, { data, info }) {
  const ratios = text.lines
    .flatMap(({ left, right, top, bottom }) =>
      SAMPLE_POSITIONS.map(position => ({
        x: Math.floor(left + (right - left) * position),
        y: Math.floor((top + bottom) / 2),
      })),
    )
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < info.width && y < info.height)
    .map(({ x, y }) => {
      const offset = (y * info.width + x) * info.channels;
      return getContrastRatio(text, [...data.subarray(offset, offset + 3)]);
    })
    .sort((first, second) => first - second);
  return ratios[Math.floor(ratios.length / 2)] ?? Infinity;
}

/** Reads backgrounds from a screenshot without text, which covers gradients and photos. */
export async function findContrastProblems(page, texts, minContrast) {
  const screenshot = await page.screenshot({
    scale: 'css',
    style: HIDDEN_TEXT_STYLE,
  });
  const pixels = await sharp(screenshot)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return texts
    .filter(text => !text.isDisabled)
    .map(text => ({
      ratio: measureContrast(text, pixels),
      ...(ICON_GLYPH.test(text.text)
        ? { name: 'an icon', minRatio: MIN_ICON_CONTRAST }
        : { name: text.text, minRatio: minContrast }),
    }))
    .filter(({ ratio, minRatio }) => ratio < minRatio)
    .map(
      ({ name, ratio, minRatio }) =>
        `contrast is ${ratio.toFixed(2)}, under ${minRatio}: ${name}`,
    );
}
