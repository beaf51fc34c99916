import { expect, test } from './support';
import { openAdultArea } from './support/adult';
import { createPlayer, MATCH_ACTIVITY } from './support/player';
import {
  getNotesField,
  getVisibleText,
  openTeacherHome,
  startSession,
  switchStudent,
} from './support/teacher';

const NOTES = '기다려 주니 <b>스스로</b> 골랐다.\n다음에는 2단계';

test.use({ centerOptions: { studentCount: 2 } });

test.beforeEach(async ({ api, center, device }) => {
  for (const [index, student] of center.students.entries()) {
    await api.updateSettings(student, { choiceCount: 2 + 2 * index });
    await api.assignActivities(center.teacher, student, [
      { activityId: MATCH_ACTIVITY.id },
    ]);
  }
  await openTeacherHome(device, center.teacher);
  await expect(device.getButton(/오늘 과제 1개 중 0개/)).toHaveCount(2);
});

/** From Today, answers one item among `choiceCount` choices, and returns to Today. */
async function answerOneItem(device, choiceCount) {
  await device.selectTarget(new RegExp(MATCH_ACTIVITY.title));
  const player = createPlayer(device);
  await expect(player.choices).toHaveCount(choiceCount);
  await player.answerCorrectly();
  await device.selectTarget('처음으로');
}

async function listTrials(api, student) {
  const { trials } = await api.pullRecords(student, 'history');
  return trials.map(({ choiceCount, supportMode, sessionId }) => ({
    choiceCount,
    supportMode,
    sessionId,
  }));
}

const listSessions = async (api, teacher) =>
  (await api.pullRecords(teacher, 'history')).sessions;

test('gives each child their own settings and records when switching offline during a session', async ({
  device,
  center,
  api,
}) => {
  const [firstStudent, secondStudent] = center.students;
  await device.setOffline(true);
  await startSession(device, firstStudent);
  await device.getButton('아이 화면으로').tap();
  await answerOneItem(device, 2);
  await openAdultArea(device);
  await switchStudent(device, secondStudent);
  await answerOneItem(device, 4);
  await device.setOffline(false);

  await expect
    .poll(() => listTrials(api, secondStudent))
    .toEqual([{ choiceCount: 4, supportMode: 'solo', sessionId: null }]);
  const sessions = await listSessions(api, center.teacher);
  expect(sessions).toMatchObject([
    { studentId: firstStudent.id, endedAt: expect.any(String) },
  ]);
  expect(await listTrials(api, firstStudent)).toEqual([
    { choiceCount: 2, supportMode: 'guide', sessionId: sessions[0].id },
  ]);
});

test('records nothing in free play', async ({ device, center, api }) => {
  await switchStudent(device, center.student);
  await openAdultArea(device);
  await device.getButton('학생 바꾸기').tap();
  await device.getButton('학생 없이 자유 놀이').tap();
  await device.selectTarget('보고 찾기');
  await answerOneItem(device, 3);
  await openAdultArea(device);

  await expect(device.getButton('모두 저장됨')).toBeVisible();
  expect(await api.pullRecords(center.teacher, 'history')).toMatchObject({
    trials: [],
    activityRuns: [],
  });
});

test('continues a session with its notes and activities after the app is killed offline', async ({
  device,
  center,
  api,
}) => {
  await device.setOffline(true);
  await startSession(device, center.student);
  await getNotesField(device).fill(NOTES);
  await device.getButton('아이 화면으로').tap();
  await answerOneItem(device, 2);
  await openAdultArea(device);
  // This line is read from the database, so the earlier writes have been committed.
  await expect(device.getButton(/오늘 한 활동: 같은 그림 찾기/)).toBeVisible();

  await device.restart();
  await openAdultArea(device);
  await device.getButton('수업 이어 하기').tap();
  await expect(getNotesField(device)).toHaveValue(NOTES);
  await expect(getVisibleText(device, '1단계 · 스스로 1')).toBeVisible();
  await expect(device.page.getByRole('timer')).not.toHaveText('00:00');

  await device.getButton('수업 끝내기').tap();
  await device.getButton('끝내기').tap();
  await device.setOffline(false);
  await expect
    .poll(() => listSessions(api, center.teacher))
    .toMatchObject([{ notes: NOTES, endedAt: expect.any(String) }]);
});

test('keeps child screens working after a 401, and sends the queue after a new sign-in', async ({
  device,
  center,
  api,
  queryDatabase,
}) => {
  await switchStudent(device, center.student);
  await queryDatabase('DELETE FROM devices WHERE profile_id = $1', [
    center.teacher.id,
  ]);
  await answerOneItem(device, 2);
  await expect(device.getButton('어른, 다시 로그인해야 해요')).toBeVisible();

  await answerOneItem(device, 2);
  expect(await listTrials(api, center.student)).toEqual([]);

  await openAdultArea(device);
  await device.getButton('다시 로그인').tap();
  await device.signIn(center.teacher);
  await expect(device.getButton('어른')).toBeVisible();
  await expect.poll(() => listTrials(api, center.student)).toHaveLength(2);
});
