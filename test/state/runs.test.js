import dayjs from 'dayjs';
import { setActiveStudent } from '../../src/state/account';
import { setPreference } from '../../src/state/preferences';
import {
  deleteRecords,
  saveRecords,
  selectRecord,
} from '../../src/state/records';
import {
  advanceRun,
  finishRun,
  openRun,
  voidTrial,
} from '../../src/state/runs';
import { createFakeServer } from '../fakes/server';
import {
  createAssignmentChange,
  createTrialChange,
} from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

const ACTIVITY = { id: 'visual-color', level: 2, isScored: true };

async function launchWithAssignment({ isTeacher = false } = {}) {
  const server = createFakeServer();
  const student = server.addStudent();
  const otherStudent = server.addStudent();
  const teacher = server.addTeacher([student, otherStudent]);
  const { record } = createAssignmentChange(student.id, {
    id: 'assignment',
    activityId: ACTIVITY.id,
    date: dayjs().format('YYYY-MM-DD'),
  });
  server.addRecord('assignments', record);
  const app = await launchSignedInApp(server, isTeacher ? teacher : student);
  const createTrial = fields =>
    createTrialChange(student.id, {
      activityId: ACTIVITY.id,
      at: dayjs().subtract(1, 'minute').toISOString(),
      ...fields,
    });
  return {
    ...app,
    student,
    otherStudent,
    createTrial,
    open: (activity = ACTIVITY) => app.dispatch(openRun({ activity })),
    saveIndependentTrials: count =>
      app.dispatch(
        saveRecords(Array.from({ length: count }, () => createTrial())),
      ),
    getAssignment: () =>
      app.select(selectRecord, 'assignments', 'assignment', student.id),
    listHistory: (type, studentId = student.id) =>
      app.services.records.listHistory({ type, studentId }),
  };
}

describe('openRun', () => {
  it("starts at the activity's level and counts for today's assignment", async () => {
    const app = await launchWithAssignment();

    const { run } = await app.open();

    expect(run).toMatchObject({
      level: 2,
      assignmentId: 'assignment',
      completedItemCount: 0,
    });
    expect(app.getAssignment().status).toBe('pending');
  });

  it('resumes an unfinished run with its seed and level, without evaluating', async () => {
    const app = await launchWithAssignment();
    const { run } = await app.open();
    await app.dispatch(advanceRun({ ...run, completedItemCount: 3 }));
    await app.saveIndependentTrials(10);

    expect((await app.open()).run).toMatchObject({
      id: run.id,
      randomSeed: run.randomSeed,
      level: 2,
      completedItemCount: 3,
    });
  });

  it('raises the level once for one window of trials', async () => {
    const app = await launchWithAssignment();
    await app.saveIndependentTrials(10);

    const first = await app.open();
    await app.dispatch(finishRun(first.run));
    const second = await app.open();

    expect([first.run.level, second.run.level]).toEqual([3, 3]);
  });

  it('leaves the level of an open-ended activity to the adult', async () => {
    const app = await launchWithAssignment();
    await app.saveIndependentTrials(10);

    expect((await app.open({ ...ACTIVITY, isScored: false })).run.level).toBe(
      2,
    );
  });

  it("uses guide mode and the active student's session on a teacher's device", async () => {
    const app = await launchWithAssignment({ isTeacher: true });
    await app.dispatch(setActiveStudent(app.student.id));
    await app.dispatch(setPreference('isGuideMode', true));
    await app.dispatch(
      setPreference('activeSession', {
        id: 'session',
        studentId: app.student.id,
      }),
    );

    expect(await app.open()).toMatchObject({
      supportMode: 'guide',
      sessionId: 'session',
    });
  });

  it("ignores another student's session", async () => {
    const app = await launchWithAssignment({ isTeacher: true });
    await app.dispatch(setActiveStudent(app.student.id));
    await app.dispatch(
      setPreference('activeSession', {
        id: 'session',
        studentId: app.otherStudent.id,
      }),
    );

    expect((await app.open()).sessionId).toBeNull();
  });
});

describe('progress of a run', () => {
  it('sets the assignment to inProgress with the first trial', async () => {
    const app = await launchWithAssignment();
    const { run } = await app.open();

    await app.dispatch(
      advanceRun({ ...run, completedItemCount: 1 }, app.createTrial().record),
    );

    expect(app.getAssignment().status).toBe('inProgress');
    expect(await app.listHistory('trials')).toHaveLength(1);
  });

  it('stamps the assignment at the time that the run ends', async () => {
    const app = await launchWithAssignment();

    await app.dispatch(finishRun((await app.open()).run));

    const [run] = await app.listHistory('activityRuns');
    expect(app.getAssignment()).toMatchObject({
      status: 'done',
      stampedAt: run.endedAt,
    });
  });

  it('does not restore an assignment that was deleted during the run', async () => {
    const app = await launchWithAssignment();
    const { run } = await app.open();
    await app.dispatch(
      deleteRecords([
        { type: 'assignments', studentId: app.student.id, id: 'assignment' },
      ]),
    );

    await app.dispatch(finishRun(run));

    expect(app.getAssignment()).toBeUndefined();
  });

  it('deletes a voided trial', async () => {
    const app = await launchWithAssignment();
    const { run } = await app.open();
    const trial = app.createTrial().record;
    await app.dispatch(advanceRun({ ...run, completedItemCount: 1 }, trial));

    await app.dispatch(voidTrial(run, trial.id));

    expect(await app.listHistory('trials')).toEqual([]);
  });

  it('stays with its student when the active student changes', async () => {
    const app = await launchWithAssignment({ isTeacher: true });
    await app.dispatch(setActiveStudent(app.student.id));
    const { run } = await app.open();
    await app.dispatch(setActiveStudent(app.otherStudent.id));

    await app.dispatch(finishRun(run));

    expect(app.getAssignment().status).toBe('done');
    expect(await app.listHistory('activityRuns', app.otherStudent.id)).toEqual(
      [],
    );
  });

  it('stores nothing with no active student', async () => {
    const app = await launchWithAssignment({ isTeacher: true });

    await app.dispatch(finishRun((await app.open()).run));

    expect(app.getAssignment().status).toBe('pending');
    expect(await app.listHistory('activityRuns')).toEqual([]);
  });
});
