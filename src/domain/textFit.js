const MIN_FONT_SIZE = 9;

/** Upper bounds of glyph advances in the bundled fonts, in em. */
const HANGUL_WIDTH = 0.9;
const OTHER_WIDTH = 0.62;
const SPACE_WIDTH = 0.3;

function estimateWordWidth(word) {
  return [...word].reduce(
    (sum, character) =>
      sum + (character > '\u1100' ? HANGUL_WIDTH : OTHER_WIDTH),
    0,
  );
}

/** Returns Infinity when one word is wider than the line. */
function countLines(wordWidths, lineWidth) {
  let lineCount = 1;
  let usedWidth = -SPACE_WIDTH;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) {
      return Infinity;
    }
    usedWidth += SPACE_WIDTH + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth = wordWidth;
    }
  }
  return lineCount;
}

/**
 * The largest font size up to `fontSize` at which `text`, wrapped between
 * words, fits a box of `width` by `height` in at most `maxLineCount` lines.
 */
export function getFittedFontSize(
  text,
  { fontSize, lineSpacing, width, height = Infinity, maxLineCount = Infinity },
) {
  const wordWidths = text.split(/\s+/).map(estimateWordWidth);
  for (let size = fontSize; size > MIN_FONT_SIZE; size -= 1) {
    const lineCount = countLines(wordWidths, width / size);
    if (
      Number.isFinite(lineCount) &&
      lineCount <= maxLineCount &&
      lineCount * size * lineSpacing <= height
    ) {
      return size;
    }
  }
  return MIN_FONT_SIZE;
}
