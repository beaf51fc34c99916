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
