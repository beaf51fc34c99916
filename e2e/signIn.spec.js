import { expect, test } from './support';
import { answerSignInWith, submitCode } from './support/signIn';

const NO_CONNECTION = '연결되지 않았어요. 다시 시도해 주세요';

test('acceptance check 1: seven digits leave sign-in disabled, and a student code opens an empty Today', async ({
  device,
  center,
}) => {
  const { code } = center.student;
  await device.enterDigits(code.slice(0, 7));
  await expect(device.getButton('시작하기')).toBeDisabled();

  await submitCode(device, code.slice(7));

  await expect(
    device.page.getByRole('heading', { name: '자유 놀이 날' }),
  ).toBeVisible();
  await expect(device.getButton('보고 찾기')).toBeVisible();
  await expect(device.getButton('느끼고 표현해요')).toBeVisible();
});

test('says that an unknown code was not found', async ({ device }) => {
  await submitCode(device, '00000000');
  await expect(device.page.getByRole('alert')).toHaveText(
    '코드를 찾을 수 없어요',
  );
});

test('says that there is no connection when offline', async ({
  device,
  center,
}) => {
  await device.setOffline(true);
  await submitCode(device, center.student.code);
  await expect(device.page.getByRole('alert')).toHaveText(NO_CONNECTION);
});

test('says that there is no connection after a server error', async ({
  device,
  center,
}) => {
  await answerSignInWith(device, 503);
  await submitCode(device, center.student.code);
  await expect(device.page.getByRole('alert')).toHaveText(NO_CONNECTION);
});

test('says how long to wait after too many attempts', async ({
  device,
  center,
}) => {
  await answerSignInWith(device, 429, { 'Retry-After': '610' });
  await submitCode(device, center.student.code);
  await expect(device.page.getByRole('alert')).toContainText('11분 뒤에');
});

test('opens the cached plan offline after a restart', async ({
  device,
  center,
  api,
}) => {
  await api.assignActivities(center.teacher, center.student, [
    { activityId: 'visual-shadow' },
  ]);
  await device.signIn(center.student);
  await expect(device.getButton('그림자 짝 찾기')).toBeVisible();

  await device.setOffline(true);
  await device.restart();

  await expect(device.getButton('그림자 짝 찾기')).toBeVisible();
});
