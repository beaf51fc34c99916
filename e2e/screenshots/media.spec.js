import { expect, test } from '../support';
import { openAdultArea } from '../support/adult';
import {
  createPhotoFile,
  createScene,
  draftScene,
  failUploads,
  getTextbox,
  leaveGuardianTool,
  openGuardianTool,
  openScenesTab,
  pickPhoto,
  saveForm,
  toJpegFile,
  waitForRecord,
} from '../support/media';

const CHILD_SCREEN = { isChildScreen: true };
const HOTSPOTS = [
  { word: '미끄럼틀', x: 0.3, y: 0.45 },
  { word: '같이 올라가요', x: 0.7, y: 0.3 },
  { word: '모래', x: 0.6, y: 0.85 },
];

const openTab = ({ page }, name) =>
  page.getByRole('radio', { name, exact: true }).tap();

async function waitForToast({ page }) {
  const toast = page.getByText(/저장했어요$/);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

test('consent', async ({ device, center, captureScreen }) => {
  await openGuardianTool(device, center.student, '생활 장면');
  await captureScreen(device, 'scene-list-locked');
  await device.getButton('동의하러 가기').tap();
  await captureScreen(device, 'consent');
  await device.setOffline(true);
  await device.getButton('보호자로서 동의해요').tap();

  await device.getButton('동의 거두기').tap();
  await captureScreen(device, 'consent-withdrawal');
  await device.getButton('취소').tap();
  await captureScreen(device, 'consent-granted-offline');
});

test('life scenes', async ({
  api,
  device,
  openDevice,
  center,
  captureScreen,
}) => {
  await api.setConsent(center.student, true);
  await device.signIn(center.student);
  await openScenesTab(device);
  await captureScreen(device, 'scenes-empty', CHILD_SCREEN);
  await openAdultArea(device);
  await device.getButton('생활 장면').tap();
  await captureScreen(device, 'scene-list-empty');
  await device.getButton('장면 만들기').tap();
  await pickPhoto(device, toJpegFile(Buffer.from('not an image')));
  await captureScreen(device, 'scene-editor-bad-file');
  await device.getButton('뒤로').tap();

  await failUploads(device, api);
  await draftScene(device, HOTSPOTS);
  await getTextbox(device, '장면 이름').fill('우리 동네 놀이터');
  await device.page.getByTestId('scene-canvas').scrollIntoViewIfNeeded();
  await captureScreen(device, 'scene-editor');
  await saveForm(device);
  await createScene(device, HOTSPOTS.slice(2));
  await waitForToast(device);
  await captureScreen(device, 'scene-list-waiting');
  await leaveGuardianTool(device);
  await openScenesTab(device);
  await captureScreen(device, 'scenes', CHILD_SCREEN);
  await device.selectTarget('우리 동네 놀이터');
  await device.selectTarget('같이 올라가요');
  await captureScreen(device, 'scene', CHILD_SCREEN);

  await waitForRecord(api, center.student, 'scenes');
  const secondDevice = await openDevice({ name: 'second' });
  await openGuardianTool(secondDevice, center.student, '생활 장면');
  await captureScreen(secondDevice, 'scene-list-downloading');
});

test('tiles', async ({ api, device, center, captureScreen }) => {
  await api.pushRecords(center.student, {
    sentences: [
      {
        studentId: center.student.id,
        tileIds: ['word:apple'],
        text: '저는 사과를 먹고 싶어요.',
        createdAt: new Date().toISOString(),
      },
    ],
  });
  await openGuardianTool(device, center.student, '낱말 카드');
  await device.getButton('더').tap();
  await device.page.getByRole('switch').tap();
  await captureScreen(device, 'tile-editor-locked');
  await device.getButton('그림 고르기').tap();
  await captureScreen(device, 'picture-picker');
  await getTextbox(device, '낱말로 찾기').fill('없는말');
  await captureScreen(device, 'picture-picker-no-results');
  await getTextbox(device, '낱말로 찾기').fill('사과');
  await device.getButton('사과').tap();
  await saveForm(device);
  await waitForToast(device);
  await captureScreen(device, 'tile-list');

  await api.setConsent(center.student, true);
  await openTab(device, '낱말');
  await device.getButton('낱말 추가').tap();
  await device.getButton('저장').tap();
  await captureScreen(device, 'tile-editor-incomplete');
  await getTextbox(device, '낱말').fill('햇살 놀이터');
  await pickPhoto(device, await createPhotoFile());
  await device.getButton('녹음하기').tap();
  await device.getButton('녹음 끝내기').tap();
  await expect(device.getButton('들어 보기')).toBeEnabled();
  await captureScreen(device, 'tile-editor-word');
  await saveForm(device);
  await waitForToast(device);
  await captureScreen(device, 'tile-list-words');
  await openTab(device, '문장');
  await captureScreen(device, 'tile-list-sentences');
});
