import { expect, test } from './support';
import { openAdultArea } from './support/adult';
import {
  createPhotoFile,
  getTextbox,
  leaveGuardianTool,
  openGuardianTool,
  pickPhoto,
  saveForm,
  waitForMediaStatus,
  waitForRecord,
} from './support/media';

test('a photo and a voice clip on a quick-talk tile reach a second device', async ({
  api,
  center,
  device,
  openDevice,
}) => {
  await api.setConsent(center.student, true);
  await openGuardianTool(device, center.student, '낱말 카드');
  await device.getButton('물').tap();
  await getTextbox(device, '낱말').fill('보리차');
  await pickPhoto(device, await createPhotoFile());
  await device.getButton('녹음하기').tap();
  await device.getButton('녹음 끝내기').tap();
  await expect(device.getButton('들어 보기')).toBeEnabled();
  await saveForm(device);

  const { voiceRef } = await waitForRecord(api, center.student, 'boardTiles');
  await waitForMediaStatus(api, center.student, voiceRef, 200);
  const tablet = await openDevice({ name: 'tablet' });
  await tablet.signIn(center.student);
  await tablet.selectTarget('말하기');
  await expect(tablet.getButton('보리차').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await expect(async () => {
    await tablet.selectTarget('보리차');
    expect(await tablet.getPlayedSounds()).not.toEqual([]);
  }).toPass();
});

test('hiding a quick-talk tile leaves its cell empty', async ({
  center,
  device,
}) => {
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  const expectedRect = await device.getButton('다 했어요').boundingBox();
  await openAdultArea(device);
  await device.getButton('낱말 카드').tap();
  await device.getButton('더').tap();
  await device.page.getByRole('switch', { name: '아이 화면에서 숨기기' }).tap();
  await saveForm(device);
  await leaveGuardianTool(device);
  await device.selectTarget('말하기');

  await expect(device.getButton('더')).toBeHidden();
  await expect
    .poll(() => device.getButton('다 했어요').boundingBox())
    .toEqual(expectedRect);
});

test('a denied camera or microphone links to the device settings', async ({
  api,
  center,
  openDevice,
}) => {
  await api.setConsent(center.student, true);
  const device = await openDevice({ parameters: { permissions: 'denied' } });
  await openGuardianTool(device, center.student, '낱말 카드');
  await device.getButton('물').tap();
  await device.getButton('사진 찍기').tap();
  await expect(
    device.page.getByText(/카메라나 사진을 쓸 권한이 꺼져 있어요/),
  ).toBeVisible();
  await device.getButton('녹음하기').tap();
  await expect(
    device.page.getByText(/마이크 권한이 꺼져 있어요/),
  ).toBeVisible();

  await device.getButton('기기 설정 열기').last().tap();
  expect(await device.getSettingsOpenCount()).toBe(1);
});
