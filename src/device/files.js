import * as FileSystem from '@dr.pogodin/react-native-fs';

// Excluding a directory from iOS backups also excludes its contents.
function createParentDirectory(path) {
  return FileSystem.mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

async function deleteFile(path) {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** File contents are base64. A path may also be a `file://` URI. */
export function createFilesDevice() {
  return {
    directories: {
      media: `${FileSystem.DocumentDirectoryPath}/media`,
      temporary: `${FileSystem.CachesDirectoryPath}/temporary`,
    },

    readFile: path => FileSystem.readFile(path, 'base64'),

    async writeFile(path, contents) {
      await createParentDirectory(path);
      await FileSystem.writeFile(path, contents, 'base64');
    },

    /** Deletes a file or a directory, if it exists. */
    deleteFile,

    async listFiles(directory) {
      const hasDirectory = await FileSystem.exists(directory);
      return hasDirectory ? FileSystem.readdir(directory) : [];
    },

    getFileSize: async path => (await FileSystem.stat(path)).size,

    getFileUri: async path => `file://${path}`,

    /** Resolves the HTTP status, and rejects if there is no response. */
    async upload({ url, headers, path, mimeType }) {
      const { promise } = FileSystem.uploadFiles({
        toUrl: url,
        method: 'PUT',
        headers,
        files: [
          {
            name: 'file',
            filename: 'media',
            filepath: path,
            filetype: mimeType,
          },
        ],
      });
      // The library rejects on an error status, with the response in `result`.
      const response = await promise.catch(error => {
        if (!error.result) throw error;
        return error.result;
      });
      return response.statusCode;
    },

    /** Resolves the HTTP status, and rejects if there is no response. */
    async download({ url, headers, path }) {
      await createParentDirectory(path);
      const { promise } = FileSystem.downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
      });
      return (await promise).statusCode;
    },
  };
}
