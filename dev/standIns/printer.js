import { Asset } from 'expo-asset';
import { previewLog } from './previewLog';

const A4_WIDTH_PX = 794;
const DIALOG_MARGIN_PX = 32;

/** Shows the A4 page in the preview's dialog, then opens the browser's print dialog. */
async function showPrintDialog({ html, fileName }) {
  const dialog = document.getElementById('print-dialog');
  const frame = dialog.querySelector('iframe');
  dialog.querySelector('h2').textContent = fileName;
  frame.style.zoom = Math.min(1, (innerWidth - DIALOG_MARGIN_PX) / A4_WIDTH_PX);
  dialog.showModal();
  await new Promise(resolve => {
    frame.onload = resolve;
    frame.srcdoc = html;
  });
  await frame.contentDocument.fonts.ready;
  frame.contentWindow.print();
}

function readBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Sharing uses the print dialog too, since that is where a browser saves a PDF. */
export function createPrinterStandIn() {
  return {
    renderDocument: async page => page,
    printDocument(page) {
      previewLog.printedDocuments.push(page);
      return showPrintDialog(page);
    },
    shareDocument(page) {
      previewLog.sharedDocuments.push(page);
      return showPrintDialog(page);
    },
    async readAsset(assetModule) {
      const { uri } = Asset.fromModule(assetModule);
      const response = await fetch(uri);
      return {
        extension: decodeURIComponent(uri).match(/\.(\w+)(?:[?&]|$)/)[1],
        base64: await readBlobAsBase64(await response.blob()),
      };
    },
    async deleteDocuments() {
      document.querySelector('#print-dialog iframe').removeAttribute('srcdoc');
    },
  };
}
