export { STANDARD_COLORS as PRINT_COLORS } from '../theme';
export { createDocumentRenderer } from './documents';
export { css, html } from './html';
export { BODY_SIZE, PAPER_SIZE } from './page';
export { renderPicture } from './pictures';
export { renderFittedText } from './text';
export { renderVisual } from './visuals';
