import * as FileSystem from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { deleteCacheEntries, toPath } from './cacheFiles';

// textZoom keeps Android's font size setting from changing the layout.
const A4_OPTIONS = { width: 595, height: 842, textZoom: 100 };
/** expo-print's directory in the cache. */
const PRINT_DIRECTORY = /^Print$/;

export function createPrinterDevice() {
  return {
    /** react-native-print writes no PDF and drops images on iOS, so expo-print renders. */
    async renderDocument({ html, fileName }) {
      const { uri } = await printToFileAsync({ html, ...A4_OPTIONS });
      const renderedPath = toPath(uri);
      // The share sheet shows the file's name. A directory per document keeps paths unique.
      const directory = renderedPath.replace(/\.pdf$/, '');
      const path = `${directory}/${fileName}`;
      await FileSystem.mkdir(directory);
      await FileSystem.moveFile(renderedPath, path);
      return { path, fileName };
    },

    printDocument: ({ path, fileName }) =>
      RNPrint.print({ filePath: path, jobName: fileName }),

    shareDocument: ({ path }) =>
      Share.open({
        url: encodeURI(`file://${path}`),
        type: 'application/pdf',
        failOnCancel: false,
      }),

    async readAsset(assetModule) {
      const { localUri, type } =
        await Asset.fromModule(assetModule).downloadAsync();
      // In an Android release build an image is a resource, and localUri is its name.
      const base64 = localUri.startsWith('file:')
        ? await FileSystem.readFile(toPath(localUri), 'base64')
        : await FileSystem.readFileRes(`${localUri}.${type}`, 'base64');
      return { extension: type, base64 };
    },

    deleteDocuments: () => deleteCacheEntries(PRINT_DIRECTORY),
  };
}
