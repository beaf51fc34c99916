import { expect, test } from '../support';
import { getScreenshotPath } from '../support/screenshots';
import { answerSignInWith, submitCode } from '../support/signIn';

const CHILD_SCREEN = { isChildScreen: true };
/** Before sign-in no child's settings apply. */
const NO_PROFILE = { isHighContrast: false };
const STAMPED = { status: 'done', stampedAt: new Date().toISOString() };

test('sign-in', async ({ device, captureScreen }) => {
  await device.enterDigits('00000');
  await captureScreen(device, 'sign-in', NO_PROFILE);

  await device.enterDigits('000');
  await device.setOffline(true);
  await device.getButton('시작하기').tap();
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'sign-in-offline', NO_PROFILE);
});

test('refused sign-in', async ({ device, captureScreen }) => {
  const alert = device.page.getByRole('alert');
  await submitCode(device, '00000000');
  await expect(alert).toContainText('찾을 수 없어요');
  await captureScreen(device, 'sign-in-unknown-code', NO_PROFILE);

  await answerSignInWith(device, 429, { 'Retry-After': '600' });
  await device.restart();
  await submitCode(device, '00000000');
  await expect(alert).toContainText('10분 뒤에');
  await captureScreen(device, 'sign-in-rate-limited', NO_PROFILE);
});

test('today with a plan', async ({ device, center, api, captureScreen }) => {
  await api.assignActivities(center.teacher, center.student, [
    { activityId: 'number-count', isHomework: true, ...STAMPED },
    { activityId: 'auditory-animal', isHomework: true },
    { activityId: 'visual-shadow' },
    { activityId: 'daily-handwashing' },
  ]);
  await device.signIn(center.student);
  await expect(device.getButton(/누구 소리일까요/)).toBeVisible();
  await captureScreen(device, 'today', CHILD_SCREEN);
});

test('today with every stamp', async ({
  device,
  center,
  api,
  captureScreen,
}) => {
  await api.assignActivities(center.teacher, center.student, [
    { activityId: 'number-count', ...STAMPED },
    { activityId: 'visual-shadow', ...STAMPED },
  ]);
  await device.signIn(center.student);
  await expect(device.page.getByText('다 했어요!')).toBeVisible();
  await captureScreen(device, 'today-done', CHILD_SCREEN);
});

test('free play and the areas', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await captureScreen(device, 'today-free-play', CHILD_SCREEN);
  await device.selectTarget('놀이');
  await captureScreen(device, 'areas', CHILD_SCREEN);
  await device.selectTarget('수 놀이');
  await captureScreen(device, 'area-activities', CHILD_SCREEN);
});

test('today with no voice', async ({ openDevice, center, captureScreen }) => {
  const device = await openDevice({ parameters: { voice: 'missing' } });
  await device.signIn(center.student);
  await device.selectTarget('오늘 안내 듣기');
  await expect(device.page.getByRole('alert')).toBeVisible();
  await captureScreen(device, 'today-no-voice', CHILD_SCREEN);
});

test('today under switch scanning', async ({
  device,
  createCenter,
  api,
  captureScreen,
}) => {
  const { student } = await createCenter({ hasPlan: true });
  await api.updateSettings(student, {
    access: 'switchScan',
    scanIntervalMs: 5000,
  });
  await device.signIn(student);
  await expect(device.page.getByTestId('scan-ring')).toBeVisible();
  await captureScreen(device, 'today-scanning', CHILD_SCREEN);
});

test('the long-press ring', async ({ device, center, api }, testInfo) => {
  const { page } = device;
  await api.updateSettings(center.student, {
    access: 'longPress',
    dwellMs: 3000,
  });
  await device.signIn(center.student);
  await device.getButton('수 놀이').hover();
  await page.mouse.down();
  await expect(page.getByTestId('hold-ring')).toBeVisible();
  // The ring never settles, and the free play capture already checks this screen.
  await page.screenshot({
    path: getScreenshotPath(`${testInfo.project.name}/today-long-press`),
  });
});
