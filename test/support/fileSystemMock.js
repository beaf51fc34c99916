/** A mock of @dr.pogodin/react-native-fs for the adapters that leave files in a cache. */
export function createFileSystemMock() {
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    TemporaryDirectoryPath: '/tmp',
    paths: [],
    mkdir: async () => {},
    moveFile: async () => {},
    readFile: async path => `file contents of ${path}`,
    readFileRes: async name => `resource contents of ${name}`,
    readDir: async directory =>
      fileSystem.paths
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => ({ path, name: path.slice(directory.length + 1) })),
    async unlink(deletedPath) {
      fileSystem.paths = fileSystem.paths.filter(path => path !== deletedPath);
    },
  };
  return fileSystem;
}
