import { saveRecords, selectRecords } from '../../src/state/records';
import { selectSyncStatus } from '../../src/state/sync';
import { createFakeServer } from '../fakes/server';
import {
  createSentenceChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp, waitForState } from '../support/testApp';

let server;
let student;
let app;

beforeEach(async () => {
  server = createFakeServer();
  student = server.addStudent();
  app = await launchSignedInApp(server, student);
});

const addToServer = ({ type, record }) => server.addRecord(type, record);
const listTexts = records => records.map(({ text }) => text);
const waitForSentence = () =>
  waitForState(app, () => app.select(selectRecords, 'sentences').length > 0);

describe('triggers', () => {
  it.each([
    ['a live update', () => server.notifyChange()],
    ['a lost WebSocket', () => server.closeWebSockets()],
    ['a return to the foreground', () => app.device.network.emitForeground()],
    [
      'a reconnection',
      () => [false, true].forEach(app.device.network.setConnected),
    ],
  ])('pulls on %s', async (_, trigger) => {
    addToServer(createSentenceChange(student.id));

    trigger();
    await waitForSentence();

    expect(listTexts(app.select(selectRecords, 'sentences'))).toEqual([
      '물 주세요.',
    ]);
  });

  describe('with timers', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it('pushes a saved record by itself', async () => {
      await app.dispatch(saveRecords([createTrialChange(student.id)]));

      await jest.advanceTimersByTimeAsync(250);

      expect(server.listRecords('trials')).toHaveLength(1);
    });

    it('retries a failed sync by itself', async () => {
      await app.dispatch(saveRecords([createTrialChange(student.id)]));
      const { interceptRequest } = server;
      server.interceptRequest = () => ({ status: 503 });
      await app.sync();
      server.interceptRequest = interceptRequest;

      await jest.advanceTimersByTimeAsync(1000);

      expect(app.select(selectSyncStatus)).toMatchObject({
        isOnline: true,
        unsentCount: 0,
      });
    });

    it('reopens a lost WebSocket', async () => {
      server.closeWebSockets();
      await jest.advanceTimersByTimeAsync(1000);
      addToServer(createSentenceChange(student.id));

      server.notifyChange();
      await jest.advanceTimersByTimeAsync(0);

      expect(app.select(selectRecords, 'sentences')).toHaveLength(1);
    });

    it('shows a failed write, and retries it by itself', async () => {
      app.device.database.isFull = true;
      const result = await app.dispatch(
        saveRecords([createSentenceChange(student.id)]),
      );
      const statusWhileFull = app.select(selectSyncStatus);
      app.device.database.isFull = false;

      await jest.advanceTimersByTimeAsync(2000);

      expect(result).toEqual({ isStored: false });
      expect(statusWhileFull.hasStorageError).toBe(true);
      expect(app.select(selectSyncStatus).hasStorageError).toBe(false);
      expect(server.listRecords('sentences')).toHaveLength(1);
    });
  });

  it('sends a new record between two pages of history', async () => {
    server.pageSize = 1;
    Array.from({ length: 5 }, () => createTrialChange(student.id)).forEach(
      addToServer,
    );
    let historyPageCount = 0;
    let pageCountAtPush;
    server.interceptRequest = async (request, respond) => {
      if (request.method === 'POST') pageCountAtPush = historyPageCount;
      if (request.query.scope === 'history' && ++historyPageCount === 2) {
        await app.dispatch(saveRecords([createSentenceChange(student.id)]));
        server.notifyChange();
      }
      return respond();
    };

    await app.sync();

    expect(pageCountAtPush).toBe(2);
    expect(
      await app.services.records.listHistory({
        type: 'trials',
        studentId: student.id,
      }),
    ).toHaveLength(5);
  });
});
