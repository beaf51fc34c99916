import * as FileSystem from '@dr.pogodin/react-native-fs';

export function toPath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Deletes the entries of `directory` whose names match `namePattern`. */
export async function deleteMatchingEntries(directory, namePattern) {
  const entries = await FileSystem.readDir(directory);
  await Promise.all(
    entries
      .filter(({ name }) => namePattern.test(name))
      .map(({ path }) => FileSystem.unlink(path)),
  );
}

/** Deletes the entries of the cache directory whose names match `namePattern`. */
export function deleteCacheEntries(namePattern) {
  return deleteMatchingEntries(FileSystem.CachesDirectoryPath, namePattern);
}
