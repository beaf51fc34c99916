import { Buffer } from 'buffer';

/** Keeps files in Cache Storage. Also reads `blob:` and `data:` URIs. */
export function createFilesStandIn({ deviceName }) {
  const openCache = () => caches.open(`harukong-${deviceName}-files`);

  async function readBlob(path, mimeType) {
    const response = /^(blob|data):/.test(path)
      ? await fetch(path)
      : await (await openCache()).match(path);
    if (!response) throw new Error(`File ${path} does not exist.`);
    return new Blob([await response.blob()], { type: mimeType });
  }

  async function writeBlob(path, blob) {
    await (await openCache()).put(path, new Response(blob));
  }

  async function listPaths() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => decodeURI(new URL(url).pathname));
  }

  async function deleteFile(path) {
    const cache = await openCache();
    const matchingPaths = (await listPaths()).filter(storedPath =>
      `${storedPath}/`.startsWith(`${path}/`),
    );
    await Promise.all(matchingPaths.map(match => cache.delete(match)));
  }

  return {
    directories: { media: '/media', temporary: '/temporary' },

    async readFile(path) {
      const blob = await readBlob(path);
      return Buffer.from(await blob.arrayBuffer()).toString('base64');
    },

    writeFile: (path, contents) =>
      writeBlob(path, new Blob([Buffer.from(contents, 'base64')])),

    deleteFile,

    listFiles: async directory =>
      (await listPaths())
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),

    getFileSize: async path => (await readBlob(path)).size,

    getFileUri: async (path, mimeType) =>
      URL.createObjectURL(await readBlob(path, mimeType)),

    async upload({ url, headers, path, mimeType }) {
      const body = new FormData();
      body.append('file', await readBlob(path, mimeType), 'media');
      return (await fetch(url, { method: 'PUT', headers, body })).status;
    },

    async download({ url, headers, path }) {
      const response = await fetch(url, { headers, cache: 'no-store' });
      if (response.ok) await writeBlob(path, await response.blob());
      return response.status;
    },
  };
}
