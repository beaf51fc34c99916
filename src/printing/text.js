import { getFittedFontSize } from '../domain/textFit';
import { html } from './html';

const LINE_SPACING = 1.25;

/**
 * Returns a block of `text` at `fontSize` px, or smaller where it would leave a
 * box of `width` x `height` px. Use it for all text that a person typed.
 */
export function renderFittedText(text, { fontSize, width, height }) {
  const fittedSize = getFittedFontSize(text, {
    fontSize,
    lineSpacing: LINE_SPACING,
    width,
    height,
  });
  const style = `font-size:${fittedSize}px;line-height:${LINE_SPACING};max-width:${width}px;max-height:${height}px;overflow:hidden`;
  return html`<div style="${style}">${text}</div>`;
}
