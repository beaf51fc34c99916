export const PROFILE_TABLES = ['records', 'queue', 'media', 'entries'];

/** True if the profile has a queued record or a file that the server lacks. */
export async function hasUnsentRows({ connection, profileId }) {
  const rows = await connection.getAllAsync(
    `SELECT 1 FROM queue WHERE profile_id = ?1
     UNION SELECT 1 FROM media
     WHERE profile_id = ?1 AND state IN ('waiting', 'refused')`,
    [profileId],
  );
  return rows.length > 0;
}

export async function deleteProfileRows({ connection, profileId }) {
  for (const table of PROFILE_TABLES) {
    await connection.runAsync(`DELETE FROM ${table} WHERE profile_id = ?`, [
      profileId,
    ]);
  }
}
