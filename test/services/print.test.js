import { createPrintService } from '../../src/services/print';
import { createFakePrinter } from '../fakes/printer';

const PAGE = { html: '<p>사과</p>', fileName: 'board' };

function createPrint() {
  const printer = createFakePrinter();
  return { printer, print: createPrintService({ printer }) };
}

it('prints the rendered document', async () => {
  const { printer, print } = createPrint();
  await print.printHtml(PAGE);
  expect(printer.printedDocuments).toEqual([
    { html: '<p>사과</p>', fileName: 'board.pdf' },
  ]);
});

it.each([
  ['파란 고래 보고서', '파란-고래-보고서.pdf'],
  ['report.PDF', 'report.pdf'],
  ['../1/2 #학습지?', '1-2-학습지.pdf'],
  ['!!!', 'harukong.pdf'],
  ['가'.repeat(100), `${'가'.repeat(60)}.pdf`],
])('shares %s under a safe file name', async (fileName, expected) => {
  const { printer, print } = createPrint();
  await print.sharePdf({ ...PAGE, fileName });
  expect(printer.sharedDocuments[0].fileName).toBe(expected);
});

it('rejects when the document cannot be rendered', async () => {
  const { printer, print } = createPrint();
  printer.isFailing = true;
  await expect(print.printHtml(PAGE)).rejects.toThrow('failed to render');
});

it('reads a bundled asset as a data URI of its type', async () => {
  const { print } = createPrint();
  expect(await print.readAssetAsDataUri(1)).toBe(
    'data:image/webp;base64,UklGRg==',
  );
});

it('deletes the rendered documents', async () => {
  const { printer, print } = createPrint();
  await print.printHtml(PAGE);
  await print.deleteFiles();
  expect(printer.storedDocuments).toEqual([]);
});
