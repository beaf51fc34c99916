import { replaceRows } from './sql';

const getLabel = (profileId, name) => `entry:${profileId}:${name}`;

/** Reads one named JSON value. Resolves undefined if it is absent or corrupt. */
export async function readEntry(context, name) {
  const { connection, cipher, profileId, onCorruptRow } = context;
  const [row] = await connection.getAllAsync(
    'SELECT payload FROM entries WHERE profile_id = ? AND name = ?',
    [profileId, name],
  );
  if (!row) return undefined;
  const value = cipher.decryptJson(row.payload, getLabel(profileId, name));
  if (value === undefined) onCorruptRow?.({ type: name });
  return value;
}

export function writeEntry({ connection, cipher, profileId }, name, value) {
  const payload = cipher.encryptJson(value, getLabel(profileId, name));
  return replaceRows(connection, 'entries', [
    { profile_id: profileId, name, payload },
  ]);
}
