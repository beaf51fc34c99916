import { selectActiveStudent, setActiveStudent } from '../../src/state/account';
import { selectPreference, setPreference } from '../../src/state/preferences';
import {
  deleteRecords,
  saveRecords,
  selectRecords,
} from '../../src/state/records';
import { selectSettings, updateSettings } from '../../src/state/settings';
import { selectSyncStatus } from '../../src/state/sync';
import { createFakeServer } from '../fakes/server';
import {
  createAssignmentChange,
  createSentenceChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

let server;
let student;
let app;

beforeEach(async () => {
  server = createFakeServer();
  student = server.addStudent();
  app = await launchSignedInApp(server, student);
});

const listSentences = source =>
  source.select(selectRecords, 'sentences').map(({ text }) => text);

describe('records', () => {
  it('shows a saved record before it is stored', () => {
    app.dispatch(saveRecords([createSentenceChange(student.id)]));

    expect(listSentences(app)).toEqual(['물 주세요.']);
  });

  it('keeps a record saved offline across a relaunch', async () => {
    app.device.network.setConnected(false);
    await app.dispatch(saveRecords([createSentenceChange(student.id)]));

    const relaunched = await app.relaunch();

    expect(listSentences(relaunched)).toEqual(['물 주세요.']);
    expect(relaunched.select(selectSyncStatus)).toMatchObject({
      isOnline: false,
      unsentCount: 1,
    });
  });

  it('never shows an older version between two quick edits', async () => {
    const { type, record } = createSentenceChange(student.id);
    const firstSave = app.dispatch(saveRecords([{ type, record }]));
    await Promise.resolve();
    const shownTexts = new Set();
    app.store.subscribe(() => shownTexts.add(listSentences(app)[0]));

    await app.dispatch(
      saveRecords([{ type, record: { ...record, text: '우유' } }]),
    );
    await firstSave;

    expect([...shownTexts]).toEqual(['우유']);
  });

  it('keeps the selected array when sync repeats its records', async () => {
    await app.dispatch(saveRecords([createSentenceChange(student.id)]));
    const sentences = app.select(selectRecords, 'sentences');

    await app.sync();

    expect(app.select(selectRecords, 'sentences')).toBe(sentences);
  });

  it('sends a deletion as a tombstone with no content', async () => {
    const { type, record } = createSentenceChange(student.id);
    await app.dispatch(saveRecords([{ type, record }]));

    await app.dispatch(
      deleteRecords([{ type, studentId: student.id, id: record.id }]),
    );
    await app.sync();

    expect(listSentences(app)).toEqual([]);
    expect(Object.keys(server.listRecords(type)[0])).toEqual([
      'id',
      'studentId',
      'updatedAt',
      'deletedAt',
    ]);
  });

  it('records nothing without a student', async () => {
    app.device.network.setConnected(false);

    await app.dispatch(saveRecords([createTrialChange(null)]));

    expect(app.device.database.queryRows('SELECT * FROM queue')).toEqual([]);
  });

  it('throws on an unknown record type', () => {
    const { record } = createTrialChange(student.id);

    expect(() =>
      app.dispatch(saveRecords([{ type: 'trial', record }])),
    ).toThrow('type trial');
  });

  it.each([
    ['after a pull', source => source],
    ['after a relaunch', source => source.relaunch()],
  ])('holds only recent and future assignments %s', async (_, getApp) => {
    const getDate = dayOffset =>
      new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
    [-400, -21, 400].forEach(order => {
      const { type, record } = createAssignmentChange(student.id, {
        order,
        date: getDate(order),
      });
      server.addRecord(type, record);
    });
    await app.sync();

    const assignments = (await getApp(app)).select(
      selectRecords,
      'assignments',
    );

    expect(assignments.map(({ order }) => order)).toEqual([-21, 400]);
  });
});

describe('history', () => {
  const listItemIndexes = async query => {
    const trials = await app.services.records.listHistory({
      type: 'trials',
      studentId: student.id,
      ...query,
    });
    return trials.map(trial => trial.itemIndex);
  };

  beforeEach(() => {
    app.dispatch(
      saveRecords(
        [
          { activityId: 'count', at: '2026-03-01T09:00:00.000Z' },
          {
            activityId: 'match',
            at: '2026-03-02T09:00:00.000Z',
            sessionId: 's1',
          },
          { activityId: 'count', at: '2026-03-03T09:00:00.000Z' },
        ].map((fields, itemIndex) =>
          createTrialChange(student.id, {
            ...fields,
            itemIndex,
            id: `t${itemIndex}`,
          }),
        ),
      ),
    );
  });

  it.each([
    ['newest first', {}, [2, 1, 0]],
    ['by activity', { activityId: 'count' }, [2, 0]],
    ['by session', { sessionId: 's1' }, [1]],
    ['up to a limit', { limit: 1 }, [2]],
    ['from a timestamp', { from: '2026-03-02T09:00:00.000Z' }, [2, 1]],
    ['to a time in milliseconds', { to: Date.UTC(2026, 2, 2) }, [0]],
  ])('lists trials %s', async (_, query, expected) => {
    expect(await listItemIndexes(query)).toEqual(expected);
  });

  it('decrypts nothing when a query is repeated', async () => {
    app.device.network.setConnected(false);
    await listItemIndexes();
    const createDecipheriv = jest.spyOn(app.device.crypto, 'createDecipheriv');

    await listItemIndexes();

    expect(createDecipheriv).not.toHaveBeenCalled();
  });

  it('lists the new version of a trial that was listed before', async () => {
    await listItemIndexes();

    app.dispatch(
      saveRecords([createTrialChange(student.id, { id: 't2', itemIndex: 4 })]),
    );

    expect(await listItemIndexes()).toEqual([4, 1, 0]);
  });

  it('omits a voided trial', async () => {
    app.dispatch(
      deleteRecords([{ type: 'trials', studentId: student.id, id: 't1' }]),
    );

    expect(await listItemIndexes()).toEqual([2, 0]);
  });

  it('notifies a subscriber of a stored trial', async () => {
    const listener = jest.fn();
    app.services.records.subscribe(listener);

    await app.dispatch(saveRecords([createTrialChange(student.id)]));

    expect(listener).toHaveBeenCalled();
  });
});

describe('settings and preferences', () => {
  it("applies a setting on the student's other device", async () => {
    const otherApp = await launchSignedInApp(server, student);

    await app.dispatch(updateSettings(student.id, { choiceCount: 5 }));
    await app.sync();
    await otherApp.sync();

    expect(otherApp.select(selectSettings)).toMatchObject({
      choiceCount: 5,
      waitSeconds: 10,
    });
  });

  describe('an edit made before the first pull', () => {
    async function editOnNewDevice() {
      const { interceptRequest } = server;
      server.interceptRequest = (request, respond) =>
        request.path === '/sync' ? { status: 503 } : respond();
      const newApp = await launchSignedInApp(server, student);
      await newApp.dispatch(updateSettings(student.id, { textScale: 150 }));
      server.interceptRequest = interceptRequest;
      await newApp.sync();
      return newApp.select(selectSettings);
    }

    it("does not reset the student's saved settings to the defaults", async () => {
      await app.dispatch(updateSettings(student.id, { access: 'switchScan' }));
      await app.sync();

      expect((await editOnNewDevice()).access).toBe('switchScan');
    });

    it('replaces settings that were never edited', async () => {
      expect((await editOnNewDevice()).textScale).toBe(150);
    });
  });

  it('keeps a preference across a relaunch', async () => {
    await app.dispatch(setPreference('isGuideMode', true));

    expect((await app.relaunch()).select(selectPreference, 'isGuideMode')).toBe(
      true,
    );
  });

  it("restores a teacher's active child, with that child's settings, offline", async () => {
    const secondStudent = server.addStudent({ textScale: 200 });
    const teacherApp = await launchSignedInApp(
      server,
      server.addTeacher([student, secondStudent]),
    );
    teacherApp.device.network.setConnected(false);
    await teacherApp.dispatch(setActiveStudent(secondStudent.id));

    const relaunched = await teacherApp.relaunch();

    expect(relaunched.select(selectActiveStudent).displayLabel).toBe('노란 별');
    expect(relaunched.select(selectSettings).textScale).toBe(200);
  });
});
