import { FONTS, STANDARD_COLORS as COLORS } from '../theme';
import { FONT_FILES } from '../theme/fontFiles';
import { i18n } from '../translations';
import { createResource, css, html } from './html';
import { renderPicture } from './pictures';
import { renderFittedText } from './text';

/** A4 in CSS pixels. */
export const PAPER_SIZE = { width: 794, height: 1123 };
/** The box that a page's `body` fills. Whatever leaves it is clipped. */
export const BODY_SIZE = { width: 714, height: 916 };

const MARGIN = (PAPER_SIZE.width - BODY_SIZE.width) / 2;
const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 36;
const SECTION_GAP = 14;
const ICON_SIZE = 56;
const ACCESSORY_WIDTH = 220;
const BRAND_WIDTH = 80;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

// The sections end 39 px above the paper's edge: content of full height adds a blank page on iOS.
const PAGE_CSS = css`
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    background: ${COLORS.card};
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    width: ${PAPER_SIZE.width}px;
    padding: ${MARGIN}px ${MARGIN}px 0;
    color: ${COLORS.text};
    font:
      14px/1.4 ${FONTS.regular},
      sans-serif;
    word-break: keep-all;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  h3,
  b,
  strong,
  th,
  .bold {
    font-family: ${FONTS.bold}, sans-serif;
    font-weight: normal;
  }
  .secondary {
    color: ${COLORS.textSecondary};
  }
  body > * {
    position: relative;
    overflow: hidden;
  }
  body > header,
  body > footer,
  .page-brand {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  body > header {
    height: ${HEADER_HEIGHT}px;
  }
  body > main {
    height: ${BODY_SIZE.height}px;
    margin: ${SECTION_GAP}px 0;
  }
  body > footer {
    height: ${FOOTER_HEIGHT}px;
    border-top: 1px solid ${COLORS.divider};
  }
  .page-text {
    flex: 1;
    min-width: 0;
  }
  .page-credits {
    font-size: 8px;
  }
  .page-brand {
    gap: 4px;
    color: ${COLORS.primary};
  }
`;

function renderFontFace(fontFamily) {
  const source = createResource({ assetModule: FONT_FILES[fontFamily] });
  return css`
    @font-face {
      font-family: ${fontFamily};
      src: url(${source});
    }
  `;
}

/** Each font adds over 2 MB to the document, so only the ones that `fragment` names are embedded. */
function listUsedFonts(fragment) {
  const markup = fragment.parts.filter(part => typeof part === 'string');
  return Object.values(FONTS).filter(fontFamily =>
    markup.some(part => part.includes(fontFamily)),
  );
}

function renderHeader({ title, subtitle, icon, accessory }) {
  const width =
    BODY_SIZE.width - ICON_SIZE - 24 - (accessory ? ACCESSORY_WIDTH : 0);
  return html`<header>
    ${icon ?? renderPicture({ pictureId: 'mascot', size: ICON_SIZE })}
    <div class="page-text">
      <h1>${renderFittedText(title, { fontSize: 28, width, height: 38 })}</h1>
      <div class="secondary">
        ${
          subtitle &&
          renderFittedText(subtitle, { fontSize: 14, width, height: 26 })
        }
      </div>
    </div>
    ${accessory}
  </header>`;
}

function renderFooter({ footnote }) {
  const width = BODY_SIZE.width - BRAND_WIDTH;
  return html`<footer>
    <div class="page-text secondary">
      ${
        footnote &&
        renderFittedText(footnote, { fontSize: 12, width, height: 23 })
      }
      <div class="page-credits">${i18n.t('print.credits')}</div>
    </div>
    <b class="page-brand">
      ${renderPicture({ pictureId: 'mascot', size: 22 })}
      ${i18n.t('common.appName')}
    </b>
  </footer>`;
}

/**
 * Returns the document of one A4 page. `page` has the strings `title`, `subtitle?` and
 * `footnote?`, and the fragments `body`, `styles?`, `icon?` (56 px) and `accessory?` (up to 220 px wide).
 */
export function renderPage(page) {
  const styles = html`${PAGE_CSS}${page.styles}`;
  const content = html`${renderHeader(page)}
    <main>${page.body}</main>
    ${renderFooter(page)}`;
  const fontFaces = listUsedFonts(html`${styles}${content}`).map(
    renderFontFace,
  );
  return html`<!doctype html>
    <html lang="ko">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAPER_SIZE.width}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <title>${page.title}</title>
        <style>
          ${[fontFaces, styles]}
        </style>
      </head>
      <body>
        ${content}
      </body>
    </html>`;
}
