import { setActiveStudent } from '../../src/state/account';
import {
  deleteOwnItem,
  saveItems,
  selectDaySchedule,
  selectScheduleItem,
  selectVisibleItems,
  setAdultPair,
  setStepDone,
} from '../../src/state/schedule';
import { selectSyncStatus } from '../../src/state/sync';
import { selectTimer, startTimer } from '../../src/state/timer';
import { createFakeServer } from '../fakes/server';
import { launchSignedInApp } from '../support/testApp';

const DATE = new Date().toISOString().slice(0, 10);
const WAKE_UP_ID = 'schedule:wake_up';
const RUNNING_TIMER = { status: 'running', durationMs: 300_000 };

async function launchClassroom() {
  const server = createFakeServer();
  const students = [server.addStudent(), server.addStudent()];
  return {
    server,
    studentId: students[0].id,
    otherStudentId: students[1].id,
    child: await launchSignedInApp(server, students[0]),
    teacher: await launchSignedInApp(server, server.addTeacher(students)),
  };
}

const checkStep = (app, scheduleItemId) =>
  app.dispatch(setStepDone({ scheduleItemId, date: DATE, isDone: true }));

function editItem(app, studentId, itemId, changes) {
  const item = app.select(selectScheduleItem, itemId, studentId);
  return app.dispatch(saveItems(studentId, [{ ...item, ...changes }]));
}

const setPair = (app, studentId, labels) =>
  app.dispatch(
    setAdultPair(
      studentId,
      labels.map(label => ({ label, imageRef: 'picture:apple' })),
      DATE,
    ),
  );

it('pushes a built-in item only once it is edited', async () => {
  const { server, studentId, child } = await launchClassroom();
  await checkStep(child, WAKE_UP_ID);
  await editItem(child, studentId, 'safety:fire', { isHidden: true });
  await child.sync();
  expect(server.listRecords('scheduleItems')).toMatchObject([
    { id: 'safety:fire' },
  ]);
});

it("keeps both a teacher's edit and the child's later check", async () => {
  const { studentId, child, teacher } = await launchClassroom();
  await editItem(teacher, studentId, WAKE_UP_ID, { label: '기지개' });
  await checkStep(child, WAKE_UP_ID);
  await child.sync();
  await teacher.sync();
  await child.sync();
  expect(
    [child, teacher].map(
      app => app.select(selectDaySchedule, DATE, studentId).steps[0],
    ),
  ).toMatchObject([
    { label: '기지개', isDone: true },
    { label: '기지개', isDone: true },
  ]);
});

it('does not complete a new pair with a late check of the previous one', async () => {
  const { studentId, child, teacher } = await launchClassroom();
  await setPair(child, studentId, ['책', '간식']);
  await child.sync();
  await teacher.sync();
  const staleId = child.select(selectDaySchedule, DATE).now.id;
  await setPair(teacher, studentId, ['정리', '산책']);
  await teacher.sync();
  await checkStep(child, staleId);
  await child.sync();
  expect(child.select(selectDaySchedule, DATE)).toMatchObject({
    now: { label: '정리' },
    next: { label: '산책' },
  });
});

it('follows the schedule again when the pair is cleared', async () => {
  const { studentId, child } = await launchClassroom();
  await setPair(child, studentId, ['책', '간식']);
  await setPair(child, studentId, []);
  expect(child.select(selectDaySchedule, DATE).now.id).toBe(WAKE_UP_ID);
});

it("deletes an adult's own task with its steps", async () => {
  const { studentId, child } = await launchClassroom();
  const task = { id: 'own-task', kind: 'task', order: 9, label: '가방 싸기' };
  const step = { ...task, id: 'own-step', kind: 'taskStep', parentId: task.id };
  await child.dispatch(saveItems(studentId, [task, step]));
  await child.dispatch(deleteOwnItem(studentId, task));
  expect(
    child.select(selectVisibleItems, 'taskStep', { parentId: task.id }),
  ).toEqual([]);
});

it('keeps a timer across a restart', async () => {
  const { child } = await launchClassroom();
  await child.dispatch(startTimer({ minutes: 5 }));
  const { endsAtMs } = child.select(selectTimer);
  expect((await child.relaunch()).select(selectTimer)).toMatchObject({
    ...RUNNING_TIMER,
    endsAtMs,
  });
});

it("keeps one timer per child on a teacher's device", async () => {
  const { studentId, otherStudentId, teacher } = await launchClassroom();
  await teacher.dispatch(setActiveStudent(studentId));
  await teacher.dispatch(startTimer({ minutes: 5 }));
  await teacher.dispatch(setActiveStudent(otherStudentId));
  expect(teacher.select(selectTimer)).toBeNull();
});

describe('with no active child', () => {
  it('shows a check without recording it', async () => {
    const { server, teacher } = await launchClassroom();
    await checkStep(teacher, WAKE_UP_ID);
    expect(teacher.select(selectDaySchedule, DATE).steps[0].isDone).toBe(true);
    expect(teacher.select(selectSyncStatus).unsentCount).toBe(0);
    expect(server.listRecords('scheduleCompletions')).toEqual([]);
  });

  it('runs a timer without storing it', async () => {
    const { teacher } = await launchClassroom();
    await teacher.dispatch(startTimer({ minutes: 5 }));
    expect(teacher.select(selectTimer)).toMatchObject(RUNNING_TIMER);
    expect((await teacher.relaunch()).select(selectTimer)).toBeNull();
  });
});
