const MAX_FILE_NAME_LENGTH = 60;
const DEFAULT_FILE_NAME = 'harukong';
const MIME_TYPES = {
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  otf: 'font/otf',
  png: 'image/png',
  svg: 'image/svg+xml',
  ttf: 'font/ttf',
  webp: 'image/webp',
};

/** `fileName` may hold a typed title, so only characters that are safe in a path and a URL remain. */
function toPdfFileName(fileName) {
  const baseName = fileName
    .replace(/\.pdf$/i, '')
    .replace(/[^0-9A-Za-z가-힣]+/g, '-')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return `${baseName || DEFAULT_FILE_NAME}.pdf`;
}

/** Renders HTML to A4 and prints or shares it. A cancelled dialog is not an error. */
export function createPrintService({ printer }) {
  function renderDocument({ html, fileName }) {
    return printer.renderDocument({ html, fileName: toPdfFileName(fileName) });
  }

  return {
    async printHtml(page) {
      await printer.printDocument(await renderDocument(page));
    },
    async sharePdf(page) {
      await printer.shareDocument(await renderDocument(page));
    },
    async readAssetAsDataUri(assetModule) {
      const { extension, base64 } = await printer.readAsset(assetModule);
      return `data:${MIME_TYPES[extension]};base64,${base64}`;
    },
    /** Android reads a document after the print call resolves, so this runs at the next launch. */
    deleteFiles: () => printer.deleteDocuments(),
  };
}
