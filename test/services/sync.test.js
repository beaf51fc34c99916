import { selectStudents } from '../../src/state/account';
import {
  deleteRecords,
  saveRecords,
  selectRecords,
} from '../../src/state/records';
import { discardRefusedRecords, selectSyncStatus } from '../../src/state/sync';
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

const addToServer = ({ type, record }) => server.addRecord(type, record);
const listTexts = records => records.map(({ text }) => text);
const saveText = (change, text) =>
  app.dispatch(
    saveRecords([{ ...change, record: { ...change.record, text } }]),
  );

/** Calls `onResponse` between the server's handling of the next `method` request and its arrival. */
function interceptNextResponse(method, onResponse) {
  server.interceptRequest = async (request, respond) => {
    const response = respond();
    if (request.method === method) {
      server.interceptRequest = (_, respondNormally) => respondNormally();
      await onResponse();
    }
    return response;
  };
}

describe('the queue', () => {
  it('keeps an edit that is made while the older version is being sent', async () => {
    const sentence = createSentenceChange(student.id);
    await saveText(sentence, '물');
    interceptNextResponse('POST', () => saveText(sentence, '우유'));

    await app.sync();

    expect(listTexts(server.listRecords('sentences'))).toEqual(['우유']);
  });

  it('keeps an edit that is made while a pull brings the older version', async () => {
    const sentence = createSentenceChange(student.id);
    addToServer(sentence);
    interceptNextResponse('GET', () => saveText(sentence, '우유'));

    await app.sync();

    expect(listTexts(app.select(selectRecords, 'sentences'))).toEqual(['우유']);
  });

  it('adopts the newer version when its own edit loses', async () => {
    const sentence = createSentenceChange(student.id, {
      text: '주스',
      updatedAt: '2999-01-01T00:00:00.000Z',
    });
    addToServer(sentence);
    await saveText(sentence, '우유');

    await app.sync();

    expect(listTexts(app.select(selectRecords, 'sentences'))).toEqual(['주스']);
  });

  it('queues nothing for an edit of an assignment that the teacher has deleted', async () => {
    const assignment = createAssignmentChange(student.id);
    const { id } = assignment.record;
    server.addRecord('assignments', {
      id,
      studentId: student.id,
      deletedAt: new Date().toISOString(),
    });
    await app.sync();

    await app.dispatch(saveRecords([assignment]));
    await app.sync();

    expect(app.select(selectRecords, 'assignments')).toEqual([]);
    expect(app.select(selectSyncStatus).unsentCount).toBe(0);
  });
});

describe('a refused record', () => {
  beforeEach(async () => {
    server.isValidRecord = (type, record) => record.text !== 'refused';
    await saveText(createSentenceChange(student.id), 'refused');
    await saveText(createSentenceChange(student.id), '우유');
    await app.sync();
  });

  it('stays queued, is counted and delays no other record', () => {
    expect(listTexts(server.listRecords('sentences'))).toEqual(['우유']);
    expect(app.select(selectSyncStatus)).toMatchObject({
      unsentCount: 1,
      refusedCount: 1,
    });
  });

  it('is sent again by a manual sync', async () => {
    server.isValidRecord = () => true;

    await app.sync();

    expect(server.listRecords('sentences')).toHaveLength(2);
  });

  it('is deleted once an adult confirms', async () => {
    await app.dispatch(discardRefusedRecords());
    await app.sync();

    expect(listTexts(app.select(selectRecords, 'sentences'))).toEqual(['우유']);
    expect(app.select(selectSyncStatus).unsentCount).toBe(0);
  });

  it('leaves the queue when its deletion is accepted', async () => {
    const { id } = app
      .select(selectRecords, 'sentences')
      .find(({ text }) => text === 'refused');

    await app.dispatch(
      deleteRecords([{ type: 'sentences', studentId: student.id, id }]),
    );
    await app.sync();

    expect(app.select(selectSyncStatus).refusedCount).toBe(0);
  });
});

describe("a teacher's students", () => {
  let teacher;
  let teacherApp;
  const listTrials = studentId =>
    teacherApp.services.records.listHistory({ type: 'trials', studentId });

  beforeEach(async () => {
    server.pageSize = 2;
    Array.from({ length: 5 }, () => createTrialChange(student.id)).forEach(
      addToServer,
    );
    addToServer(createAssignmentChange(student.id));
    teacher = server.addTeacher([server.addStudent()]);
    teacherApp = await launchSignedInApp(server, teacher);
    teacher.studentIds.push(student.id);
    await teacherApp.sync();
  });

  it('pulls a newly linked student from the start', async () => {
    expect(
      teacherApp.select(selectRecords, 'assignments', student.id),
    ).toHaveLength(1);
    expect(await listTrials(student.id)).toHaveLength(5);
    expect(teacherApp.services.sync.hasPulledHistory(student.id)).toBe(true);
  });

  it('removes an unlinked student', async () => {
    teacher.studentIds.pop();

    await teacherApp.sync();

    expect(teacherApp.select(selectStudents)).toHaveLength(1);
    expect(teacherApp.select(selectRecords, 'assignments', student.id)).toEqual(
      [],
    );
    expect(await listTrials(student.id)).toEqual([]);
  });

  it("keeps an unlinked student's unsent records, and sends them after a new link", async () => {
    await teacherApp.dispatch(saveRecords([createTrialChange(student.id)]));
    teacher.studentIds.pop();
    await teacherApp.sync();
    const { refusedCount } = teacherApp.select(selectSyncStatus);

    teacher.studentIds.push(student.id);
    await teacherApp.sync();

    expect(refusedCount).toBe(1);
    expect(server.listRecords('trials')).toHaveLength(6);
  });
});

describe('a wrong device clock', () => {
  it('stays corrected after an offline relaunch', async () => {
    const getDeviceTime = () => Date.now() - 400 * 86_400_000;
    const slowApp = await launchSignedInApp(server, student, { getDeviceTime });
    slowApp.device.network.setConnected(false);

    const relaunched = await slowApp.relaunch();

    expect(relaunched.services.clock.now() / 86_400_000).toBeCloseTo(
      Date.now() / 86_400_000,
    );
  });
});
