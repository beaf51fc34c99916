import { openDatabaseAsync } from 'expo-sqlite';

/** The real expo-sqlite, with one database for each named device. */
export function createDatabaseStandIn({ deviceName }) {
  return {
    openConnection: () =>
      openDatabaseAsync(`harukong-${deviceName}.db`, {
        useNewConnection: true,
      }),
  };
}
