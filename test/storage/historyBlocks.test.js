import { signOut } from '../../src/state/account';
import { deleteRecords, saveRecords } from '../../src/state/records';
import { decodeColumns, encodeColumns } from '../../src/storage/columnFormat';
import { DAY_MS } from '../../src/storage/historyBlockTable';
import { createFakeServer } from '../fakes/server';
import { createTrialChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

const TODAY_START_MS = Date.now() - (Date.now() % DAY_MS);

let student;
let app;

const getTimestamp = (dayOffset, hour) =>
  new Date(TODAY_START_MS + (dayOffset + hour / 24) * DAY_MS).toISOString();

const createTrial = (id, dayOffset, hour) =>
  createTrialChange(student.id, { id, at: getTimestamp(dayOffset, hour) });

const countBlocks = () =>
  app.device.database.queryRows('SELECT 1 FROM history_blocks').length;

const listTrials = query =>
  app.services.records.listHistory({
    type: 'trials',
    studentId: student.id,
    ...query,
  });

const listTrialIds = async query =>
  (await listTrials(query)).map(({ id }) => id);

beforeEach(async () => {
  const server = createFakeServer();
  student = server.addStudent();
  for (const { type, record } of [
    createTrial('a', -2, 6),
    createTrial('b', -2, 12),
    createTrial('c', -1, 6),
    createTrial('d', 0, 0),
  ]) {
    server.addRecord(type, record);
  }
  app = await launchSignedInApp(server, student);
  app.device.network.setConnected(false);
  await app.services.account.getProfileServices().records.cacheHistory();
});

it('caches each past day, and not today', () => {
  expect(countBlocks()).toBe(2);
});

it('returns the same records as the rows', async () => {
  const rowTrials = await listTrials({ limit: 10 });
  expect(rowTrials.map(({ id }) => id)).toEqual(['d', 'c', 'b', 'a']);
  expect(await listTrials()).toEqual(rowTrials);
});

it('reads a cached day without its rows', async () => {
  app.device.database.queryRows(
    "UPDATE records SET payload = '' WHERE type = 'trials' AND sort_time < ?",
    [TODAY_START_MS],
  );
  expect(await listTrialIds()).toEqual(['d', 'c', 'b', 'a']);
});

it('applies range bounds that fall inside a block', async () => {
  const range = { from: getTimestamp(-2, 12), to: getTimestamp(-1, 3) };
  expect(await listTrialIds(range)).toEqual(['b']);
});

it('shows a trial that arrives late for a cached day', async () => {
  await app.dispatch(saveRecords([createTrial('late', -2, 9)]));
  expect(await listTrialIds()).toEqual(['d', 'c', 'b', 'late', 'a']);
});

it('drops a voided trial from a cached day', async () => {
  await app.dispatch(
    deleteRecords([{ type: 'trials', studentId: student.id, id: 'b' }]),
  );
  expect(await listTrialIds()).toEqual(['d', 'c', 'a']);
});

it('reads the rows of a day whose block is corrupt', async () => {
  app.device.database.queryRows("UPDATE history_blocks SET payload = 'AAAA'");
  expect(await listTrialIds()).toEqual(['d', 'c', 'b', 'a']);
});

it('stores no trial content in plain text', () => {
  expect(app.device.database.exportBytes().includes('independent')).toBe(false);
});

it('deletes the blocks at sign-out', async () => {
  await app.dispatch(signOut());
  expect(countBlocks()).toBe(0);
});

it('keeps null, absent and nested values in the column format', () => {
  const records = [
    { id: 'a', notes: null },
    { id: 'b', items: [{ index: 0 }] },
  ];
  const stored = JSON.parse(JSON.stringify(encodeColumns(records)));
  expect(decodeColumns(stored)).toStrictEqual(records);
});
