import { expect, test } from '../support';
import { editBuiltInItems, openDayTab } from '../support/day';
import {
  assignActivity,
  MATCH_ACTIVITY,
  openAssignedActivity,
} from '../support/player';

const CHILD_SCREEN = { isChildScreen: true };
const HIDDEN = { isHidden: true };

test('schedule and now/next', async ({ device, center, captureScreen }) => {
  await openDayTab(device, center.student);
  await device.selectTarget('일어나기 했어요');
  await captureScreen(device, 'day-schedule', CHILD_SCREEN);
  await device.selectTarget('지금, 아침 먹기');
  await device.selectTarget('했어요');
  await captureScreen(device, 'day-now-next', CHILD_SCREEN);
});

test('a finished schedule', async ({ device, center, api, captureScreen }) => {
  await editBuiltInItems(
    api,
    center,
    ({ kind, order }) => kind === 'schedule' && order > 1,
    HIDDEN,
  );
  await openDayTab(device, center.student);
  await device.selectTarget('일어나기 했어요');
  await device.selectTarget('아침 먹기 했어요');
  await expect(device.page.getByText('오늘 일과를 다 했어요!')).toBeVisible();
  await captureScreen(device, 'day-schedule-done', CHILD_SCREEN);
});

test('an empty day', async ({ device, center, api, captureScreen }) => {
  await editBuiltInItems(api, center, () => true, HIDDEN);
  await openDayTab(device, center.student);
  await expect(device.page.getByText(/정해진 일과가 없어요/)).toBeVisible();
  await captureScreen(device, 'day-schedule-empty', CHILD_SCREEN);
});

test('timer', async ({ device, center, captureScreen }) => {
  const { page } = device;
  await openDayTab(device, center.student, '타이머');
  await captureScreen(device, 'day-timer-setup', CHILD_SCREEN);
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await device.getButton('놀기 10분').tap();
  await page.clock.setSystemTime(startTime + 200_000);
  await expect(page.getByText(/^6:\d\d$/)).toBeVisible();
  await captureScreen(device, 'day-timer', CHILD_SCREEN);
  await device.selectTarget('일과표');
  await captureScreen(device, 'day-timer-indicator', CHILD_SCREEN);
  await page.clock.setSystemTime(startTime + 600_000);
  await device.selectTarget('말하기');
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(device, 'day-timer-indicator-ended', CHILD_SCREEN);
  await device.selectTarget('일과');
  await device.selectTarget('타이머');
  await captureScreen(device, 'day-timer-ended', CHILD_SCREEN);
});

test('task steps', async ({ device, center, captureScreen }) => {
  await openDayTab(device, center.student, '순서');
  await captureScreen(device, 'day-tasks', CHILD_SCREEN);
  await device.selectTarget('손 씻기');
  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
    if (stepIndex === 2) {
      await captureScreen(device, 'day-task-step', CHILD_SCREEN);
    }
    await device.selectTarget('했어요');
  }
  await captureScreen(device, 'day-task-done', CHILD_SCREEN);
});

test('sensory breaks', async ({ device, center, captureScreen }) => {
  await openDayTab(device, center.student, '쉬기');
  await captureScreen(device, 'day-breaks', CHILD_SCREEN);
  for (const [id, label] of Object.entries({
    breathing: '숨 쉬기',
    bubbles: '비눗방울',
    rain: '빗소리',
    waves: '파도',
    stretching: '쭉쭉 펴기',
    squeezing: '꼭 쥐기',
    forest: '숲속',
    stars: '별 보기',
  })) {
    if (await device.getButton(label).isHidden()) {
      await device.selectTarget('다음 쪽');
    }
    await device.selectTarget(label);
    await captureScreen(device, `day-break-${id}`, CHILD_SCREEN);
    await device.selectTarget('돌아가기');
    await expect(device.getButton('일과표')).toBeVisible();
  }
});

test('a break from the player', async ({
  device,
  center,
  api,
  captureScreen,
}) => {
  await openAssignedActivity(device, { api, center });
  await device.selectTarget('쉴래요');
  await captureScreen(device, 'day-breaks-from-player', CHILD_SCREEN);
  await device.selectTarget('파도');
  await captureScreen(device, 'day-break-from-player', CHILD_SCREEN);
});

test('the timer in the player', async ({
  device,
  center,
  api,
  captureScreen,
}) => {
  await api.updateSettings(center.student, {
    choiceCount: 5,
    parentMode: true,
  });
  await assignActivity(api, center, { activityId: MATCH_ACTIVITY.id });
  await openDayTab(device, center.student, '타이머');
  await device.selectTarget('놀기 10분');
  await device.selectTarget('오늘');
  await captureScreen(device, 'day-timer-today', CHILD_SCREEN);
  await device.selectTarget(new RegExp(MATCH_ACTIVITY.title));
  await captureScreen(device, 'day-timer-player', CHILD_SCREEN);
});

test("an adult's own long texts", async ({
  device,
  center,
  api,
  captureScreen,
}) => {
  const label = '언어 치료실에서 선생님과 그림책 읽기';
  await api.pushRecords(center.teacher, {
    scheduleItems: ['schedule', 'sensory'].map(kind => ({
      id: `own-${kind}`,
      studentId: center.student.id,
      kind,
      order: -1,
      label,
      imageRef: 'picture:open_book',
      isHidden: false,
    })),
  });
  await openDayTab(device, center.student);
  await expect(device.getButton(label)).toBeVisible();
  await captureScreen(device, 'day-schedule-own', CHILD_SCREEN);
  await device.selectTarget('쉬기');
  await device.selectTarget(label);
  await captureScreen(device, 'day-break-own', CHILD_SCREEN);
});
