const MAX_ENTRY_COUNT = 200;
const LABEL = 'log';

/** Keeps the newest entries. An entry names an event and never holds record content. */
export async function appendLogEntry({ connection, cipher }, entry) {
  await connection.runAsync('INSERT INTO log (payload) VALUES (?)', [
    cipher.encryptJson(entry, LABEL),
  ]);
  await connection.runAsync(
    'DELETE FROM log WHERE id <= (SELECT max(id) FROM log) - ?',
    [MAX_ENTRY_COUNT],
  );
}

export async function listLogEntries({ connection, cipher }) {
  const rows = await connection.getAllAsync(
    'SELECT payload FROM log ORDER BY id',
    [],
  );
  return rows
    .map(row => cipher.decryptJson(row.payload, LABEL))
    .filter(Boolean);
}
