/** Returns `?, ?, ?` with one placeholder for each of `values`. */
export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

/** Writes `rows`, objects with the same column names, in one statement. */
export async function replaceRows(connection, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const tuples = rows.map(() => `(${createPlaceholders(columns)})`);
  await connection.runAsync(
    `REPLACE INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')}`,
    rows.flatMap(row => Object.values(row)),
  );
}
