import { printToFileAsync } from 'expo-print';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { createPrinterDevice } from '../../src/device/printer';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: asset => ({ downloadAsync: async () => asset }) },
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/fileSystemMock').createFileSystemMock(),
);

const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');

const printer = createPrinterDevice();

const renderBoard = () =>
  printer.renderDocument({ html: '<p>사과</p>', fileName: '판.pdf' });

it("renders A4 whatever the system's font size", async () => {
  await renderBoard();
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>사과</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('prints the PDF by its plain path', async () => {
  await printer.printDocument(await renderBoard());
  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/cache/Print/1/판.pdf',
    jobName: '판.pdf',
  });
});

it('shares the PDF, and treats a cancel as success', async () => {
  await printer.shareDocument(await renderBoard());
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Print/1/%ED%8C%90.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('reads a bundled asset from its file', async () => {
  const asset = { localUri: 'file:///My%20App/apple.webp', type: 'webp' };
  expect(await printer.readAsset(asset)).toEqual({
    extension: 'webp',
    base64: 'file contents of /My App/apple.webp',
  });
});

it('reads an image from the resources of an Android release build', async () => {
  const asset = { localUri: 'src_assets_apple', type: 'webp' };
  expect((await printer.readAsset(asset)).base64).toBe(
    'resource contents of src_assets_apple.webp',
  );
});

it('deletes the rendered documents', async () => {
  fileSystem.paths = ['/cache/Print', '/cache/temporary'];
  await printer.deleteDocuments();
  expect(fileSystem.paths).toEqual(['/cache/temporary']);
});
