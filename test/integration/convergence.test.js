import { createRandom } from '../../src/domain/random';
import {
  deleteRecords,
  saveRecords,
  selectRecords,
} from '../../src/state/records';
import { selectSettings, updateSettings } from '../../src/state/settings';
import { selectSyncStatus } from '../../src/state/sync';
import {
  createAssignmentChange,
  createSentenceChange,
  createSessionChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp, waitForState } from '../support/testApp';
import { setUpRealServer } from './support/realServer';
import { createUnreliableLink } from './support/unreliableLink';

const DAY_MS = 86_400_000;
const STEP_COUNT = 120;

const server = setUpRealServer();

const sortById = records =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

async function readSnapshot(app, studentId) {
  const trials = await app.services.records.listHistory({
    type: 'trials',
    studentId,
  });
  return {
    trials: sortById(trials),
    assignments: sortById(app.select(selectRecords, 'assignments', studentId)),
    sentences: sortById(app.select(selectRecords, 'sentences', studentId)),
    settings: app.select(selectSettings, studentId),
    unsentCount: app.select(selectSyncStatus).unsentCount,
  };
}

/** Each action changes one device, and notes in `expected` what must survive. */
function createActions({ random, studentId, expected }) {
  const pickRecord = (app, type) =>
    random.pickOne(app.select(selectRecords, type, studentId));
  const saveAssignment = (app, record) =>
    app.dispatch(saveRecords([{ type: 'assignments', record }]));

  async function saveTrial({ app }) {
    const trial = createTrialChange(studentId);
    expected.trialIds.push(trial.record.id);
    await app.dispatch(saveRecords([trial]));
  }

  return [
    saveTrial,
    saveTrial,
    async function stampAssignment({ app }) {
      const assignment = pickRecord(app, 'assignments');
      expected.stampedIds.add(assignment.id);
      const stampedAt = new Date(app.services.clock.now()).toISOString();
      await saveAssignment(app, { ...assignment, status: 'done', stampedAt });
    },
    async function reorderAssignment({ app, isTeacher }) {
      if (!isTeacher) return;
      const order = random.nextInteger(0, 50);
      await saveAssignment(app, { ...pickRecord(app, 'assignments'), order });
    },
    ({ app }) =>
      app.dispatch(
        updateSettings(studentId, { waitSeconds: random.nextInteger(3, 30) }),
      ),
    ({ app }) => app.dispatch(saveRecords([createSentenceChange(studentId)])),
    async function deleteSentence({ app }) {
      if (app.select(selectRecords, 'sentences', studentId).length === 0)
        return;
      const { id } = pickRecord(app, 'sentences');
      await app.dispatch(deleteRecords([{ type: 'sentences', studentId, id }]));
    },
    ({ app }) => app.device.network.setConnected(random.nextFloat() < 0.6),
    ({ app }) => app.sync(),
    ({ app }) => app.sync(),
    function changeDeviceClock({ clock }) {
      clock.errorMs = random.nextInteger(-3, 3) * DAY_MS;
    },
    async function relaunchApp(device) {
      device.app = await device.app.relaunch();
    },
  ];
}

describe('devices with wrong clocks on an unreliable network', () => {
  it.each([1, 2, 3, 4])(
    'converge with no trial lost and no stamp undone (seed %i)',
    async seed => {
      const random = createRandom(seed);
      const { student, teacher } = await server.createCenter();
      const devices = [];
      for (const account of [teacher, teacher, student, student]) {
        const link = createUnreliableLink(
          server,
          createRandom(seed * 10 + devices.length),
        );
        const clock = { errorMs: random.nextInteger(-400, 400) * DAY_MS };
        const getDeviceTime = () => Date.now() + clock.errorMs;
        const app = await launchSignedInApp(link, account, { getDeviceTime });
        devices.push({ app, link, clock, isTeacher: account === teacher });
      }
      // A clock that is changed offline shifts the window of recent dates, so the plan is in the future.
      const date = new Date(Date.now() + 900 * DAY_MS)
        .toISOString()
        .slice(0, 10);
      const plan = Array.from({ length: 20 }, (_, order) =>
        createAssignmentChange(student.id, { date, order }),
      );
      await devices[0].app.dispatch(saveRecords(plan));
      for (const { app } of devices) await app.sync();
      const expected = { trialIds: [], stampedIds: new Set() };
      const actions = createActions({
        random,
        studentId: student.id,
        expected,
      });

      devices.forEach(({ link }) => (link.isReliable = false));
      for (let step = 0; step < STEP_COUNT; step += 1) {
        await random.pickOne(actions)(random.pickOne(devices));
      }
      for (const { app, link } of [...devices, ...devices]) {
        link.isReliable = true;
        app.device.network.setConnected(true);
        await app.sync();
      }

      const [first, ...others] = await Promise.all(
        devices.map(({ app }) => readSnapshot(app, student.id)),
      );
      const stampedIds = first.assignments
        .filter(({ status }) => status === 'done')
        .map(({ id }) => id);
      expect(others).toEqual([first, first, first]);
      expect(first.unsentCount).toBe(0);
      expect(first.trials).toHaveLength(expected.trialIds.length);
      expect(await server.listIds('trials', student.id)).toEqual(
        expected.trialIds.sort(),
      );
      expect(new Set(stampedIds)).toEqual(expected.stampedIds);
    },
  );
});

describe('sync with the real server', () => {
  it('delivers a new assignment over the WebSocket', async () => {
    const { student, teacher } = await server.createCenter();
    const studentApp = await launchSignedInApp(server, student);
    const teacherApp = await launchSignedInApp(server, teacher);
    const listAssignments = () =>
      studentApp.select(selectRecords, 'assignments');

    teacherApp.dispatch(
      saveRecords([createAssignmentChange(student.id, { isHomework: true })]),
    );
    await waitForState(studentApp, () => listAssignments().length > 0);

    expect(listAssignments()).toMatchObject([{ isHomework: true }]);
  });

  it.each([
    ['a NUL character', 'a\u0000b'],
    ['a lone surrogate', 'a\ud83d'],
  ])('sends the other records when one has %s', async (_, text) => {
    const { student } = await server.createCenter();
    const app = await launchSignedInApp(server, student);
    const trial = createTrialChange(student.id);

    await app.dispatch(
      saveRecords([createSentenceChange(student.id, { text }), trial]),
    );
    await app.sync();

    expect(await server.listIds('trials', student.id)).toEqual([
      trial.record.id,
    ]);
    expect(app.select(selectSyncStatus).refusedCount).toBe(1);
  });

  it('splits a queue that is past the record and byte limits', async () => {
    const { student, teacher } = await server.createCenter();
    const app = await launchSignedInApp(server, teacher);
    const session = { teacherId: teacher.id, notes: '가'.repeat(5000) };

    await app.dispatch(
      saveRecords([
        ...Array.from({ length: 160 }, () =>
          createSessionChange(student.id, session),
        ),
        ...Array.from({ length: 600 }, () => createTrialChange(student.id)),
      ]),
    );
    await app.sync();

    expect(await server.listIds('sessions', student.id)).toHaveLength(160);
    expect(await server.listIds('trials', student.id)).toHaveLength(600);
  });
});
