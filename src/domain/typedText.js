/** Composes Hangul, since particles depend on the last syllable, and collapses whitespace. */
export function normalizeTypedText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}
