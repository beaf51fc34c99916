import {
  getSchemaVersion,
  migrateDatabase,
} from '../../src/storage/migrations';
import { createFakeDatabase } from '../fakes/database';

const FIRST_MIGRATION = 'CREATE TABLE items (id); INSERT INTO items VALUES (1)';

let database;
let connection;

beforeEach(async () => {
  database = createFakeDatabase();
  connection = await database.openConnection();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
});

describe('migrateDatabase', () => {
  it('applies only the migrations that are new', async () => {
    await migrateDatabase(connection, [
      FIRST_MIGRATION,
      'ALTER TABLE items ADD label',
    ]);

    expect(database.queryRows('SELECT * FROM items')).toEqual([
      { id: 1, label: null },
    ]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    const migrations = [
      FIRST_MIGRATION,
      'DELETE FROM items; DROP TABLE absent',
    ];

    await expect(migrateDatabase(connection, migrations)).rejects.toThrow(
      'absent',
    );

    expect(await getSchemaVersion(connection)).toBe(1);
    expect(database.queryRows('SELECT * FROM items')).toEqual([{ id: 1 }]);
  });

  it('refuses a database from a newer build', async () => {
    await expect(migrateDatabase(connection, [])).rejects.toThrow(
      'Schema version 1 is newer',
    );
  });
});
