import { addDays, getWeekStart } from '../src/domain/weeks';
import { expect, getToday, test } from './support';
import {
  createPlayer,
  MATCH_ACTIVITY,
  openAssignedActivity,
} from './support/player';
import {
  assignInApp,
  fillCustomActivity,
  getCheckbox,
  openTeacherHome,
  selectActivities,
} from './support/teacher';

const COUNT_ACTIVITY = { title: '모두 몇 개일까요', area: '수 개념' };
const NOUN_ACTIVITY = { title: '이름 듣고 찾기', area: '언어' };

const listCardLabels = device =>
  device
    .getButton(/^(같은 그림 찾기|모두 몇 개일까요)/)
    .evaluateAll(cards => cards.map(card => card.ariaLabel));

async function openTeacherDevice(openDevice, center) {
  const device = await openDevice({ name: 'teacher' });
  await openTeacherHome(device, center.teacher);
  return device;
}

async function countAssignments(api, { teacher }) {
  return (await api.pullRecords(teacher)).assignments.length;
}

test('acceptance check 2: a reopened Today shows both assignments, homework first', async ({
  device,
  openDevice,
  center,
  api,
}) => {
  await device.signIn(center.student);
  await device.setOffline(true);
  const teacherDevice = await openTeacherDevice(openDevice, center);
  await assignInApp(teacherDevice, [
    MATCH_ACTIVITY,
    { ...COUNT_ACTIVITY, isHomework: true },
  ]);
  await expect.poll(() => countAssignments(api, center)).toBe(2);

  await device.setOffline(false);
  await device.restart();

  await expect
    .poll(() => listCardLabels(device))
    .toEqual(['모두 몇 개일까요, 숙제', '같은 그림 찾기']);
});

test('applies an addition, a reorder and a removal to an open Today', async ({
  device,
  openDevice,
  center,
}) => {
  await device.signIn(center.student);
  const teacherDevice = await openTeacherDevice(openDevice, center);
  const expectCards = labels =>
    expect.poll(() => listCardLabels(device)).toEqual(labels);

  await assignInApp(teacherDevice, [MATCH_ACTIVITY, COUNT_ACTIVITY]);
  await expectCards(['같은 그림 찾기', '모두 몇 개일까요']);

  await teacherDevice.getButton('모두 몇 개일까요, 시작 전').tap();
  await teacherDevice.getButton('모두 몇 개일까요 위로').tap();
  await expectCards(['모두 몇 개일까요', '같은 그림 찾기']);

  await teacherDevice.getButton('모두 몇 개일까요 빼기').tap();
  await expectCards(['같은 그림 찾기']);
});

test('keeps a running activity on its item when an assignment arrives', async ({
  device,
  center,
  api,
}) => {
  await api.updateSettings(center.student, { waitSeconds: 30 });
  const player = await openAssignedActivity(device, { api, center });
  await player.answerCorrectly();
  await player.waitForChoices();
  const listPictures = () =>
    player.choices
      .locator('img')
      .evaluateAll(images => images.map(image => image.src));
  const expectedPictures = await listPictures();

  await api.assignActivities(center.teacher, center.student, [
    { activityId: 'number-count', isHomework: true },
  ]);
  // Today stays mounted under the player, so its new card shows that the pull has finished.
  await expect(device.page.getByText(COUNT_ACTIVITY.title)).toBeAttached();

  expect(await listPictures()).toEqual(expectedPictures);
  await player.waitForCompletedCount(1);
  await player.finishRun(player.answerCorrectly);
});

test('plans a week for six students in under 25 taps', async ({
  device,
  createCenter,
  api,
}) => {
  const center = await createCenter({ studentCount: 6 });
  const { page, getButton } = device;
  await openTeacherHome(device, center.teacher);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await getButton('과제 내기').tap();
  await getButton('다음 주 보기').tap();
  await page.getByRole('radio', { name: /월요일/ }).tap();
  await getButton('과제 추가').tap();
  await getCheckbox(device, '평일 모두').tap();
  await selectActivities(device, [
    MATCH_ACTIVITY,
    COUNT_ACTIVITY,
    { ...NOUN_ACTIVITY, isHomework: true },
  ]);
  await getButton('과제 90개 내기').tap();

  expect(await page.evaluate(() => window.tapCount)).toBe(12);
  await expect.poll(() => countAssignments(api, center)).toBe(90);
  const { assignments } = await api.pullRecords(center.students[5]);
  expect(
    assignments
      .filter(({ isHomework }) => isHomework)
      .map(({ date }) => date)
      .sort(),
  ).toEqual(
    [7, 8, 9, 10, 11].map(offset => addDays(getWeekStart(getToday()), offset)),
  );
});

test("plays an activity that a teacher made offline on the child's device", async ({
  device,
  openDevice,
  center,
}) => {
  const teacherDevice = await openTeacherDevice(openDevice, center);
  const { getButton } = teacherDevice;
  await expect(getButton(/^파란 고래,/)).toBeVisible();
  await teacherDevice.setOffline(true);
  await getButton('과제 내기').tap();
  await getButton('과제 추가').tap();
  await getButton('직접 만든').tap();
  await getButton('활동 만들기').tap();
  await fillCustomActivity(teacherDevice, {
    title: '간식 낱말',
    words: ['사과', '바나나', '우유'],
  });
  await getButton('저장').tap();
  await selectActivities(teacherDevice, [{ title: '간식 낱말' }]);
  await getButton('과제 1개 내기').tap();
  await teacherDevice.setOffline(false);

  await device.signIn(center.student);
  await device.selectTarget('간식 낱말');
  const player = createPlayer(device);
  await player.waitForChoices();
  const labels = await player.choices.evaluateAll(choices =>
    choices.map(choice => choice.ariaLabel),
  );
  expect(labels.sort()).toEqual(['바나나', '사과', '우유']);
  await player.finishRun();

  await expect(getButton('간식 낱말, 도장 받았어요')).toBeVisible();
});
