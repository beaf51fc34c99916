import { selectAccount } from '../../src/state/account';
import { saveRecords, selectRecords } from '../../src/state/records';
import { selectSyncStatus } from '../../src/state/sync';
import {
  createAssignmentChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';
import { setUpRealServer } from './support/realServer';

const server = setUpRealServer();

let student;
let teacher;
let app;

beforeEach(async () => {
  ({ student, teacher } = await server.createCenter());
  app = await launchSignedInApp(server, student);
});

async function listLocalTrialIds(source) {
  const query = { type: 'trials', studentId: student.id };
  const trials = await source.services.records.listHistory(query);
  return trials.map(({ id }) => id).sort();
}

/** Resolves the trial's id. */
async function saveTrial() {
  const trial = createTrialChange(student.id);
  await app.dispatch(saveRecords([trial]));
  return trial.record.id;
}

describe('an app that is killed', () => {
  /** From its `statementIndex`-th SQL statement on, nothing of the app runs. */
  function killAtStatement(statementIndex) {
    const kill = { hasHappened: false };
    let statementCount = 0;
    app.device.database.beforeStatement = () => {
      statementCount += 1;
      if (statementCount <= statementIndex) return;
      kill.hasHappened = true;
      app.stop();
      throw new Error('The app was killed.');
    };
    return kill;
  }

  it('loses nothing that was stored, at any statement of a write or a sync', async () => {
    const teacherApp = await launchSignedInApp(server, teacher);
    // Without live updates, each round runs the same statements.
    const link = { ...server, createWebSocket: () => ({ close() {} }) };
    app.stop();
    app = await launchSignedInApp(link, student);
    const storedTrialIds = [];
    let roundCount = 0;

    for (let kill = { hasHappened: true }; kill.hasHappened; roundCount += 1) {
      await teacherApp.dispatch(
        saveRecords([createAssignmentChange(student.id)]),
      );
      await teacherApp.sync();
      const trials = [
        createTrialChange(student.id),
        createTrialChange(student.id),
      ];
      kill = killAtStatement(roundCount);
      const { isStored } = await app.dispatch(saveRecords(trials));
      if (isStored)
        storedTrialIds.push(...trials.map(({ record }) => record.id));
      await app.sync();
      app.device.database.beforeStatement = null;
      app = await app.relaunch();
      await app.sync();
    }

    expect(roundCount).toBeGreaterThan(30);
    expect(await server.listIds('trials', student.id)).toEqual(
      storedTrialIds.sort(),
    );
    expect(await listLocalTrialIds(app)).toEqual(storedTrialIds);
    expect(app.select(selectRecords, 'assignments')).toHaveLength(roundCount);
  });
});

describe('a push that is interrupted on the server', () => {
  /** Holds the centers' clock rows, and calls `interrupt` once the push waits for its row. */
  async function interruptPush(interrupt) {
    const lockHolder = await server.connectToDatabase();
    await lockHolder.query('BEGIN; SELECT FROM center_clocks FOR UPDATE');
    const trialId = await saveTrial();
    const attempt = app.sync();
    let waiterCount = 0;
    while (waiterCount === 0) {
      ({ rowCount: waiterCount } = await server.database.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ));
    }
    await interrupt(lockHolder);
    await lockHolder.end();
    await attempt;
    return trialId;
  }

  async function syncUntilSent() {
    do await app.sync();
    while (app.select(selectSyncStatus).unsentCount > 0);
  }

  it('is stored once after the API restarts', async () => {
    const trialId = await interruptPush(server.kill);
    const statusDuringOutage = app.select(selectSyncStatus);

    await server.start();
    await syncUntilSent();

    expect(statusDuringOutage).toMatchObject({
      isOnline: false,
      unsentCount: 1,
    });
    expect(await server.listIds('trials', student.id)).toEqual([trialId]);
  });

  it("is stored once after PostgreSQL ends the API's connections", async () => {
    const trialId = await interruptPush(lockHolder =>
      server.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid NOT IN (pg_backend_pid(), $1)`,
        [lockHolder.processID],
      ),
    );

    await syncUntilSent();

    expect(await server.listIds('trials', student.id)).toEqual([trialId]);
    expect(app.select(selectAccount).needsSignIn).toBe(false);
  });
});

describe('device faults', () => {
  it('sends the trials that were made while storage was full', async () => {
    app.device.database.isFull = true;
    const trialIds = [await saveTrial(), await saveTrial()];
    await app.sync();

    app.device.database.isFull = false;
    await app.sync();

    expect(await server.listIds('trials', student.id)).toEqual(trialIds.sort());
  });

  it('sends the queue after the keychain failed once at launch', async () => {
    app.device.network.setConnected(false);
    const trialId = await saveTrial();
    app.device.keychain.failureCount = 1;

    app = await app.relaunch();
    app.device.network.setConnected(true);
    await app.sync();

    expect(await server.listIds('trials', student.id)).toEqual([trialId]);
  });

  it('restores a corrupt record from the server', async () => {
    const trialId = await saveTrial();
    await app.sync();
    app.device.database.queryRows(
      `UPDATE records SET payload = 'corrupt' WHERE type = 'trials'`,
    );
    const idsWhileCorrupt = await listLocalTrialIds(app);

    await app.sync();

    expect(idsWhileCorrupt).toEqual([]);
    expect(await listLocalTrialIds(app)).toEqual([trialId]);
  });
});
