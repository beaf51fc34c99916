import { mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseDevice } from '../../src/device/database';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('the database adapter', () => {
  it('opens a new connection in a directory that is excluded from backups', async () => {
    await createDatabaseDevice().openConnection();

    expect(mkdir).toHaveBeenCalledWith('/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'harukong.db',
      { useNewConnection: true },
      '/documents/database',
    );
  });
});
