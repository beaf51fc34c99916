/** A document is the `{html, fileName}` that it was rendered from. */
export function createFakePrinter() {
  const printer = {
    isFailing: false,
    storedDocuments: [],
    printedDocuments: [],
    sharedDocuments: [],

    async renderDocument(page) {
      if (printer.isFailing) throw new Error('The document failed to render');
      printer.storedDocuments.push(page);
      return page;
    },
    async printDocument(printDocument) {
      printer.printedDocuments.push(printDocument);
    },
    async shareDocument(printDocument) {
      printer.sharedDocuments.push(printDocument);
    },
    readAsset: async () => ({ extension: 'webp', base64: 'UklGRg==' }),
    async deleteDocuments() {
      printer.storedDocuments = [];
    },
  };
  return printer;
}
