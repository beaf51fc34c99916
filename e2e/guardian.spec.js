import { expect, test } from './support';
import { answerGate, getGateProblem, openAdultArea } from './support/adult';

const getOption = (device, name) =>
  device.page.getByRole('radio', { name, exact: true });
const getSettingsTitle = device =>
  device.page.getByRole('heading', { name: '보호자 설정' });

test('acceptance check 4: with choices set to 3, an activity shows exactly 3', async ({
  device,
  center,
  api,
}) => {
  await api.updateSettings(center.student, { choiceCount: 5 });
  await device.signIn(center.student);
  await openAdultArea(device);
  await getOption(device, '3개').tap();
  await device.getButton('뒤로').tap();

  await device.selectTarget('보고 찾기');
  await device.selectTarget('같은 그림 찾기');

  await expect(device.page.getByTestId('choice')).toHaveCount(3);
});

test('acceptance check 5: a wrong answer brings a new problem, and a correct one opens Guardian Settings', async ({
  device,
  center,
}) => {
  await device.signIn(center.student);
  await device.selectTarget('어른');
  const firstProblem = await getGateProblem(device).textContent();

  await answerGate(device, 1);
  await expect(getGateProblem(device)).not.toHaveText(firstProblem);
  await expect(getSettingsTitle(device)).toBeHidden();

  await answerGate(device);
  await expect(getSettingsTitle(device)).toBeVisible();
});

test('keeps a setting that was changed offline across a restart', async ({
  device,
  center,
}) => {
  await device.signIn(center.student);
  await device.setOffline(true);
  await openAdultArea(device);
  await getOption(device, '선 그림').tap();
  await expect(device.page.getByText('보낼 기록 1개')).toBeVisible();

  await device.restart();
  await openAdultArea(device);

  await expect(getOption(device, '선 그림')).toBeChecked();
});

test("applies a changed access method on the child's other device", async ({
  openDevice,
  center,
}) => {
  const [phone, tablet] = await Promise.all([
    openDevice(),
    openDevice({ name: 'tablet' }),
  ]);
  await Promise.all([
    phone.signIn(center.student),
    tablet.signIn(center.student),
  ]);
  await openAdultArea(phone);

  await getOption(phone, '스위치').tap();

  await expect(tablet.page.getByTestId('scan-ring').first()).toBeVisible();
});

test('lets an adult try the switch on a sample', async ({
  device,
  center,
  api,
}) => {
  await api.updateSettings(center.student, {
    access: 'switchScan',
    scanIntervalMs: 5000,
  });
  await device.signIn(center.student);
  await openAdultArea(device);
  await device.getButton('직접 해 보기').tap();
  await expect(device.page.getByTestId('scan-ring')).toBeVisible();

  await device.page.keyboard.press('Space');

  await expect(device.page.getByText('고른 그림: 강아지')).toBeVisible();
});

test('returns to Sign-in after signing out', async ({ device, center }) => {
  await device.signIn(center.student);
  await openAdultArea(device);

  await device.getButton('로그아웃').tap();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: '로그아웃' })
    .tap();

  await expect(device.getButton('시작하기')).toBeVisible();
});
