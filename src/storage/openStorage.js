import { createCipher } from './cipher';
import { getSchemaVersion, migrateDatabase } from './migrations';
import { PROFILE_TABLES } from './profileRows';

/**
 * @typedef {object} StorageContext The first parameter of every table function.
 * @property {import('expo-sqlite').SQLiteDatabase} connection
 * @property {ReturnType<typeof createCipher>} cipher
 * @property {string} profileId
 * @property {ReturnType<typeof import('./lruCache').createLruCache>} [decodedRecords]
 * @property {(row: object) => void} [onCorruptRow]
 */

async function loadDataKey(connection, secrets) {
  // iOS keeps keychain entries after an uninstall, so a new database ignores them.
  const isNewDatabase = (await getSchemaVersion(connection)) === 0;
  const storedKey = isNewDatabase ? null : await secrets.readDataKey();
  if (storedKey) return storedKey;

  if (!isNewDatabase) {
    // The key is gone, so no stored row can be decrypted any more.
    for (const table of [...PROFILE_TABLES, 'log']) {
      await connection.execAsync(`DELETE FROM ${table}`);
    }
  }
  await secrets.deleteToken();
  return secrets.replaceDataKey();
}

async function prepareDatabase(connection, secrets) {
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;',
  );
  const dataKey = await loadDataKey(connection, secrets);
  await migrateDatabase(connection);
  return dataKey;
}

export async function openStorage({ database, crypto }, secrets) {
  const connection = await database.openConnection();
  const dataKey = await prepareDatabase(connection, secrets).catch(
    async error => {
      await connection.closeAsync();
      throw error;
    },
  );
  const cipher = createCipher(crypto, dataKey);
  let lastOperation = Promise.resolve();

  // Overlapping transactions on one connection would roll each other back.
  function serializeOperation(operation) {
    const result = lastOperation.then(() => operation({ connection, cipher }));
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    cipher,

    read: serializeOperation,

    transact: operation =>
      serializeOperation(async context => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await operation(context);
        });
        return result;
      }),
  };
}
