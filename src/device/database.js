import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

export function createDatabaseDevice() {
  return {
    /** Resolves an expo-sqlite connection. */
    async openConnection() {
      const directory = `${DocumentDirectoryPath}/database`;
      await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      return openDatabaseAsync(
        'harukong.db',
        { useNewConnection: true },
        directory,
      );
    },
  };
}
