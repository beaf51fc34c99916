import { openDatabaseAsync } from 'expo-sqlite';

/** The real expo-sqlite, with one database for each named device. */
export function createDatabaseStandIn({ deviceName }) {
  return {
    async openConnection() {
      const start = performance.now();
      const connection = await openDatabaseAsync(`harukong-${deviceName}.db`, {
        useNewConnection: true,
      });
      // The launch benchmark reports the WebAssembly worker's start-up separately.
      performance.measure('databaseStartup', { start });
      return connection;
    },
  };
}
