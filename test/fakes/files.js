import { createFakeNetwork } from './network';

/** `contents` maps each path to base64. Transfers go through `network`. */
export function createFakeFiles({ network = createFakeNetwork() } = {}) {
  const contents = new Map();
  const toPath = pathOrUri => pathOrUri.replace(/^file:\/\//, '');

  async function readFile(path) {
    if (!contents.has(toPath(path))) {
      throw new Error(`File ${path} does not exist.`);
    }
    return contents.get(toPath(path));
  }

  async function writeFile(path, base64) {
    if (files.isFull) throw new Error('No space left on device');
    contents.set(toPath(path), base64);
  }

  async function deleteFile(path) {
    [...contents.keys()]
      .filter(storedPath => `${storedPath}/`.startsWith(`${toPath(path)}/`))
      .forEach(storedPath => contents.delete(storedPath));
  }

  const readBytes = async path => Buffer.from(await readFile(path), 'base64');

  const files = {
    contents,
    isFull: false,
    directories: { media: '/media', temporary: '/temporary' },
    readFile,
    writeFile,
    deleteFile,

    listFiles: async directory =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),

    getFileSize: async path => (await readBytes(path)).length,
    getFileUri: async path => `file://${path}`,

    upload: async ({ path, ...request }) =>
      network.upload({ ...request, bytes: await readBytes(path) }),

    async download({ path, ...request }) {
      const { status, bytes } = await network.download(request);
      if (bytes) await writeFile(path, bytes.toString('base64'));
      return status;
    },
  };
  return files;
}
