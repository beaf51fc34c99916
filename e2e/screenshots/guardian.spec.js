import { expect, test } from '../support';
import { answerGate, openAdultArea } from '../support/adult';

test('adult gate', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await device.selectTarget('어른');
  await captureScreen(device, 'gate');
  await answerGate(device, 1);
  await captureScreen(device, 'gate-wrong-answer');
  await answerGate(device, 1);
  await answerGate(device, 1);
  await captureScreen(device, 'gate-cooldown');
});

test('guardian area', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await openAdultArea(device);
  await captureScreen(device, 'guardian-settings');
  for (const [label, name] of [
    ['저장과 전송', 'sync-status'],
    ['한국어 음성', 'voice-help'],
    ['앱 안에 머물게 하기', 'app-lock-help'],
    ['그림·소리 출처', 'credits'],
    ['개인정보와 안내', 'privacy'],
  ]) {
    await device.getButton(label).tap();
    await captureScreen(device, name);
    await device.getButton('뒤로').tap();
  }
  await device.page.getByRole('radio', { name: '스위치' }).tap();
  await device.getButton('직접 해 보기').tap();
  await expect(device.page.getByTestId('scan-ring')).toBeVisible();
  await captureScreen(device, 'access-practice');
});

test('guardian area offline with no voice', async ({
  openDevice,
  center,
  captureScreen,
}) => {
  const device = await openDevice({ parameters: { voice: 'missing' } });
  await device.signIn(center.student);
  await device.setOffline(true);
  await openAdultArea(device);
  await captureScreen(device, 'guardian-settings-no-voice');
  await device.getButton('설치 방법 보기').tap();
  await captureScreen(device, 'voice-help-missing');
  await device.getButton('뒤로').tap();
  await device.page.getByRole('radio', { name: '2개' }).tap();
  await device.getButton('저장과 전송').tap();
  await captureScreen(device, 'sync-status-offline');
  await device.getButton('뒤로').tap();
  await device.getButton('로그아웃').tap();
  await captureScreen(device, 'sign-out-unsent');
});

test('a revoked sign-in', async ({
  device,
  center,
  queryDatabase,
  captureScreen,
}) => {
  await device.signIn(center.student);
  await queryDatabase('DELETE FROM devices WHERE profile_id = $1', [
    center.student.id,
  ]);
  await device.restart();
  await expect(device.getButton('어른, 다시 로그인해야 해요')).toBeVisible();
  await captureScreen(device, 'today-needs-sign-in', { isChildScreen: true });
  await openAdultArea(device);
  await captureScreen(device, 'guardian-settings-needs-sign-in');
  await device.getButton('다시 로그인').tap();
  await captureScreen(device, 'sign-in-again');
});
