import { selectActiveStudentId } from '../../src/state/account';
import {
  deleteAssignment,
  deleteCustomActivity,
  saveAssignments,
  saveCustomActivity,
  selectCustomActivities,
  selectPlannedAssignments,
} from '../../src/state/planning';
import { selectRecords } from '../../src/state/records';
import {
  endSession,
  saveSessionNotes,
  selectActiveSession,
  selectIsGuideMode,
  setGuideMode,
  startSession,
  switchStudent,
} from '../../src/state/sessions';
import { createFakeServer } from '../fakes/server';
import { createAssignmentChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

let server, first, second, teacher, app;

beforeEach(async () => {
  server = createFakeServer();
  [first, second] = [server.addStudent(), server.addStudent()];
  teacher = server.addTeacher([first, second]);
  app = await launchSignedInApp(server, teacher);
});

const listSessions = ({ id }) =>
  app.services.records.listHistory({ type: 'sessions', studentId: id });
const typeNotes = notes =>
  app.dispatch(saveSessionNotes(app.select(selectActiveSession), notes));

describe('sessions', () => {
  it('activates the student at the start', async () => {
    await app.dispatch(startSession(second.id));
    expect(app.select(selectActiveStudentId)).toBe(second.id);
  });

  it('turns guide mode on at the start', async () => {
    await app.dispatch(startSession(second.id));
    expect(app.select(selectIsGuideMode)).toBe(true);
  });

  it.each([true, false])(
    'restores guide mode %s after consecutive sessions',
    async isGuideMode => {
      await app.dispatch(setGuideMode(isGuideMode));
      await app.dispatch(startSession(first.id));
      await app.dispatch(startSession(second.id));
      await app.dispatch(endSession());
      expect(app.select(selectIsGuideMode)).toBe(isGuideMode);
    },
  );

  it.each([
    ['a second start', startSession],
    ['a switch', switchStudent],
  ])(
    'keeps the session open after %s for the same student',
    async (_, createThunk) => {
      await app.dispatch(startSession(first.id));
      await app.dispatch(createThunk(first.id));
      expect(await listSessions(first)).toMatchObject([{ endedAt: null }]);
    },
  );

  it('ends the session with its latest notes on a switch to free play', async () => {
    await app.dispatch(startSession(first.id));
    await Promise.all([typeNotes('메모'), app.dispatch(switchStudent(null))]);
    expect(await listSessions(first)).toMatchObject([
      { notes: '메모', endedAt: expect.any(String) },
    ]);
  });

  it('keeps the open session and its notes across a relaunch', async () => {
    await app.dispatch(startSession(first.id));
    await typeNotes('쓰던 메모');
    app = await app.relaunch();
    expect(app.select(selectActiveSession)).toMatchObject({
      studentId: first.id,
      notes: '쓰던 메모',
    });
  });

  it("leaves the open session unchanged when an earlier one's notes are edited", async () => {
    await app.dispatch(startSession(first.id));
    await app.dispatch(startSession(second.id));
    const [earlierSession] = await listSessions(first);
    await app.dispatch(saveSessionNotes(earlierSession, '덧붙임'));
    expect(app.select(selectActiveSession)).toMatchObject({
      studentId: second.id,
      notes: '',
    });
  });

  it('has no open session once its student is unlinked', async () => {
    await app.dispatch(startSession(first.id));
    teacher.studentIds = [second.id];
    await app.sync();
    expect(app.select(selectActiveSession)).toBeNull();
  });

  it('reports notes that full storage refused', async () => {
    await app.dispatch(startSession(first.id));
    app.device.database.isFull = true;
    expect(await typeNotes('메모')).toEqual({ isStored: false });
  });
});

describe('assignments', () => {
  it("deletes another teacher's duplicate with the assignment", async () => {
    const records = [0, 1].map(
      order => createAssignmentChange(first.id, { order }).record,
    );
    await app.dispatch(saveAssignments(records));
    await app.dispatch(deleteAssignment(records[0]));
    expect(app.select(selectRecords, 'assignments', first.id)).toEqual([]);
  });
});

describe('custom activities', () => {
  const draft = {
    title: ' 간식 ',
    kind: 'listen',
    lexemeIds: ['apple', 'banana'],
    guideText: '',
  };

  /** Creates the activity for the first student, and assigns it to both. */
  async function assignCustomActivity() {
    await app.dispatch(
      saveCustomActivity(undefined, { ...draft, studentIds: [first.id] }),
    );
    const [custom] = app.select(selectCustomActivities);
    const assignments = app.select(selectPlannedAssignments, {
      studentIds: [first.id, second.id],
      dates: [new Date().toISOString().slice(0, 10)],
      items: [{ activityId: custom.record.id, isHomework: false }],
    });
    await app.dispatch(saveAssignments(assignments));
    await app.sync();
    return custom;
  }

  it('assigns an activity only to the students who have it', async () => {
    await assignCustomActivity();
    expect(server.listRecords('assignments')).toMatchObject([
      { studentId: first.id },
    ]);
  });

  it('sends an edit to every copy under the same id', async () => {
    const { id } = (await assignCustomActivity()).record;
    await app.dispatch(
      saveCustomActivity(id, {
        ...draft,
        title: ' 과일 ',
        studentIds: [first.id, second.id],
      }),
    );
    await app.sync();
    expect(server.listRecords('activities')).toMatchObject([
      { id, title: '과일' },
      { id, title: '과일' },
    ]);
  });

  it("deletes a removed student's copy and assignments on an edit", async () => {
    const { id } = (await assignCustomActivity()).record;
    await app.dispatch(
      saveCustomActivity(id, { ...draft, studentIds: [second.id] }, [first.id]),
    );
    expect(app.select(selectCustomActivities)).toMatchObject([
      { studentIds: [second.id] },
    ]);
    expect(app.select(selectRecords, 'assignments', first.id)).toEqual([]);
  });

  it('gives a new copy to a student whose earlier copy was deleted', async () => {
    const custom = await assignCustomActivity();
    await app.dispatch(
      deleteCustomActivity(custom.record.id, custom.studentIds),
    );
    await app.dispatch(
      saveCustomActivity(custom.record.id, {
        ...draft,
        studentIds: [first.id],
      }),
    );
    expect(app.select(selectRecords, 'activities', first.id)).toMatchObject([
      { title: '간식' },
    ]);
  });

  it("deletes an activity and its assignments from the child's device", async () => {
    const custom = await assignCustomActivity();
    const childApp = await launchSignedInApp(server, first);
    await app.dispatch(
      deleteCustomActivity(custom.record.id, custom.studentIds),
    );
    await app.sync();
    await childApp.sync();
    expect(childApp.select(selectRecords, 'activities')).toEqual([]);
    expect(childApp.select(selectRecords, 'assignments')).toEqual([]);
  });
});
