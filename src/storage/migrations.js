/**
 * Append only. A database's `user_version` counts the migrations applied to it.
 * Payloads are TEXT: expo-sqlite's web build corrupts BLOBs in multi-row results.
 */
const MIGRATIONS = [
  `CREATE TABLE records (
     record_key TEXT PRIMARY KEY,
     profile_id TEXT NOT NULL,
     student_id TEXT NOT NULL,
     type TEXT NOT NULL,
     sort_time INTEGER,
     activity_key TEXT,
     session_key TEXT,
     has_media INTEGER NOT NULL,
     payload TEXT NOT NULL
   );
   CREATE INDEX records_by_time
     ON records (profile_id, type, student_id, sort_time);
   CREATE INDEX records_by_activity
     ON records (profile_id, type, student_id, activity_key, sort_time)
     WHERE activity_key IS NOT NULL;
   CREATE INDEX records_by_session
     ON records (profile_id, type, student_id, session_key, sort_time)
     WHERE session_key IS NOT NULL;
   CREATE INDEX records_with_media
     ON records (profile_id, student_id) WHERE has_media = 1;

   CREATE TABLE queue (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     record_key TEXT NOT NULL UNIQUE,
     profile_id TEXT NOT NULL,
     is_refused INTEGER NOT NULL DEFAULT 0
   );

   CREATE TABLE media (
     profile_id TEXT NOT NULL,
     student_id TEXT NOT NULL,
     media_id TEXT NOT NULL,
     mime_type TEXT NOT NULL,
     consent_epoch INTEGER NOT NULL,
     state TEXT NOT NULL,
     PRIMARY KEY (profile_id, student_id, media_id)
   );

   CREATE TABLE entries (
     profile_id TEXT NOT NULL,
     name TEXT NOT NULL,
     payload TEXT NOT NULL,
     PRIMARY KEY (profile_id, name)
   );

   CREATE TABLE log (id INTEGER PRIMARY KEY, payload TEXT NOT NULL);

   CREATE TABLE history_blocks (
     profile_id TEXT NOT NULL,
     type TEXT NOT NULL,
     student_id TEXT NOT NULL,
     day_index INTEGER NOT NULL,
     payload TEXT NOT NULL,
     PRIMARY KEY (profile_id, type, student_id, day_index)
   );

   -- REPLACE fires no delete trigger, so this one also covers the replaced row's day.
   CREATE TRIGGER invalidate_blocks_on_insert BEFORE INSERT ON records BEGIN
     DELETE FROM history_blocks
     WHERE profile_id = NEW.profile_id AND type = NEW.type
       AND student_id = NEW.student_id
       AND day_index IN (
         NEW.sort_time / 86400000,
         (SELECT sort_time / 86400000 FROM records WHERE record_key = NEW.record_key)
       );
   END;

   CREATE TRIGGER invalidate_block_on_delete AFTER DELETE ON records BEGIN
     DELETE FROM history_blocks
     WHERE profile_id = OLD.profile_id AND type = OLD.type
       AND student_id = OLD.student_id AND day_index = OLD.sort_time / 86400000;
   END;`,
];

export async function getSchemaVersion(connection) {
  const [row] = await connection.getAllAsync('PRAGMA user_version', []);
  return row.user_version;
}

export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const version = await getSchemaVersion(connection);
  if (version > migrations.length) {
    throw new Error(
      `Schema version ${version} is newer than this build's ${migrations.length}.`,
    );
  }
  for (let index = version; index < migrations.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(
        `${migrations[index]}; PRAGMA user_version = ${index + 1};`,
      ),
    );
  }
}
