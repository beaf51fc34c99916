import initSqlJs from 'sql.js';

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE)/;

let sqlJsModule = null;

function queryRows(sqlite, sql, parameters = []) {
  const statement = sqlite.prepare(sql, parameters);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

/**
 * Real SQLite in memory, behind expo-sqlite's async API. The data outlives a
 * connection: opening another one acts as a relaunch after the app was killed.
 * Set `isFull` to fail writes, or `beforeStatement` to observe or fail any statement.
 */
export function createFakeDatabase() {
  let sqlite = null;
  let activeConnection = null;
  let isInTransaction = false;

  function createConnection() {
    async function execute(sql, runStatement) {
      if (activeConnection !== connection) {
        throw new Error('The connection is closed.');
      }
      database.beforeStatement?.(sql);
      if (database.isFull && WRITE_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
      const result = runStatement();
      if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) {
        isInTransaction = sql === 'BEGIN';
      }
      return result;
    }

    const connection = {
      execAsync: sql => execute(sql, () => void sqlite.exec(sql)),
      runAsync: (sql, parameters) =>
        execute(sql, () => void sqlite.run(sql, parameters)),
      getAllAsync: (sql, parameters) =>
        execute(sql, () => queryRows(sqlite, sql, parameters)),
      async withTransactionAsync(task) {
        try {
          await connection.execAsync('BEGIN');
          await task();
          await connection.execAsync('COMMIT');
        } catch (error) {
          await connection.execAsync('ROLLBACK');
          throw error;
        }
      },
      async closeAsync() {
        if (activeConnection === connection) activeConnection = null;
      },
    };
    return connection;
  }

  const database = {
    isFull: false,
    beforeStatement: null,

    async openConnection() {
      sqlJsModule ??= initSqlJs();
      sqlite ??= new (await sqlJsModule).Database();
      if (isInTransaction) sqlite.exec('ROLLBACK');
      isInTransaction = false;
      activeConnection = createConnection();
      return activeConnection;
    },

    queryRows: (sql, parameters) => queryRows(sqlite, sql, parameters),
    exportBytes: () => Buffer.from(sqlite.export()),
  };
  return database;
}
