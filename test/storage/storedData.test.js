import { setPreference } from '../../src/state/preferences';
import { saveRecords, selectRecords } from '../../src/state/records';
import { createFakeServer } from '../fakes/server';
import { saveScene } from '../support/mediaFixtures';
import {
  createSentenceChange,
  createTileChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

let student;
let app;

beforeEach(async () => {
  const server = createFakeServer();
  student = server.addStudent({ mediaConsent: true });
  app = await launchSignedInApp(server, student);
  app.device.network.setConnected(false);
});

describe('the database file', () => {
  it('holds no content in plain text', async () => {
    await app.dispatch(setPreference('note', 'private preference'));
    await app.dispatch(
      saveRecords([
        createSentenceChange(student.id),
        createTrialChange(student.id),
        createTileChange(student.id, { id: 'word:grandmother' }),
      ]),
    );
    const texts = [
      '물 주세요',
      'independent',
      'same_picture',
      'grandmother',
      '할머니',
      'private',
      '파란 고래',
      student.code,
    ];

    const bytes = app.device.database.exportBytes();

    expect(bytes.includes('sentences')).toBe(true);
    expect(texts.filter(text => bytes.includes(text))).toEqual([]);
  });
});

describe('a corrupt record', () => {
  beforeEach(async () => {
    await app.dispatch(
      saveRecords([
        createSentenceChange(student.id),
        createTileChange(student.id),
      ]),
    );
    app.device.database.queryRows(
      `UPDATE records SET payload = 'garbage' WHERE type = 'sentences'`,
    );
    app = await app.relaunch();
  });

  it('is skipped, and the others load', () => {
    expect(app.select(selectRecords, 'sentences')).toEqual([]);
    expect(app.select(selectRecords, 'boardTiles')).toHaveLength(1);
  });

  it('is logged', async () => {
    await app.sync();
    const { cipher } = app.services.account.getProfileServices().session;
    const rows = app.device.database.queryRows('SELECT payload FROM log');

    expect(
      rows.map(row => cipher.decryptJson(row.payload, 'log')),
    ).toMatchObject([{ name: 'corruptRows', rows: [{ type: 'sentences' }] }]);
  });
});

describe('query plans', () => {
  it('use an index range for every read of records, so that history cannot slow a launch or a sync', async () => {
    const { database, network } = app.device;
    const statements = new Set();
    database.beforeStatement = sql => statements.add(sql);
    await saveScene(app, student.id);
    network.setConnected(true);
    app = await app.relaunch();
    await app.sync();
    for (const filter of [{ activityId: 'count' }, { sessionId: 's1' }]) {
      await app.services.records.listHistory({
        type: 'trials',
        studentId: student.id,
        ...filter,
      });
    }

    const steps = [...statements]
      .filter(sql => /^SELECT[^]* records /.test(sql))
      .flatMap(sql => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`))
      .map(({ detail }) => detail.replace(/^SEARCH records USING INDEX /, ''))
      .filter(detail => detail.includes('records'));

    expect([...new Set(steps)].sort()).toEqual([
      'records_by_activity (profile_id=? AND type=? AND student_id=? AND activity_key=? AND sort_time>?)',
      'records_by_session (profile_id=? AND type=? AND student_id=? AND session_key=? AND sort_time>?)',
      'records_by_time (profile_id=? AND type=? AND student_id=? AND sort_time>?)',
      'records_with_media (profile_id=?)',
      'sqlite_autoindex_records_1 (record_key=?)',
    ]);
  });
});
