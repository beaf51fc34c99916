import { test } from '../support';
import { buildAppleSentence, openTalkTab } from '../support/talk';

const CHILD_SCREEN = { isChildScreen: true };

test('quick talk', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  await captureScreen(device, 'quick-talk', CHILD_SCREEN);
});

test('quick talk with no voice', async ({
  openDevice,
  center,
  captureScreen,
}) => {
  const device = await openDevice({ parameters: { voice: 'missing' } });
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  await device.selectTarget('쉬고 싶어요');
  await captureScreen(device, 'quick-talk-no-voice', CHILD_SCREEN);
});

test('sentence builder', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await openTalkTab(device, '문장');
  await captureScreen(device, 'sentence-empty', CHILD_SCREEN);
  await device.selectTarget('내 문장');
  await captureScreen(device, 'saved-sentences-empty', CHILD_SCREEN);
  await device.selectTarget('돌아가기');
  await buildAppleSentence(device);
  await captureScreen(device, 'sentence', CHILD_SCREEN);
  await device.selectTarget('문장 저장하기');
  await device.selectTarget(/^종류 고르기/);
  await captureScreen(device, 'sentence-subcategories', CHILD_SCREEN);
  await device.selectTarget('말끝');
  await captureScreen(device, 'sentence-options', CHILD_SCREEN);
  await device.selectTarget('내 문장');
  await captureScreen(device, 'saved-sentences', CHILD_SCREEN);
});

test('a full sentence strip', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await openTalkTab(device, '문장');
  await buildAppleSentence(device);
  for (const label of ['기본 말', '엄마', '이거', '더', '주세요']) {
    await device.selectTarget(label);
  }
  await captureScreen(device, 'sentence-full', CHILD_SCREEN);
});

test('a phone in landscape', async ({ openDevice, center, captureScreen }) => {
  const device = await openDevice({ viewport: { width: 640, height: 360 } });
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  await captureScreen(device, 'quick-talk-landscape', CHILD_SCREEN);
  await device.selectTarget('문장');
  await captureScreen(device, 'sentence-landscape', CHILD_SCREEN);
  await openTalkTab(device, '안전');
  await device.selectTarget('다쳤어요');
  await device.selectTarget('배');
  await captureScreen(device, 'safety-card-hurt-landscape', CHILD_SCREEN);
});

test('safety cards', async ({ device, center, captureScreen }) => {
  await device.signIn(center.student);
  await openTalkTab(device, '안전');
  await captureScreen(device, 'safety-cards', CHILD_SCREEN);
  await device.selectTarget(/잃었어요/);
  await captureScreen(device, 'safety-card', CHILD_SCREEN);
  await device.selectTarget('돌아가기');
  await device.selectTarget('다쳤어요');
  await device.selectTarget('배');
  await captureScreen(device, 'safety-card-hurt', CHILD_SCREEN);
});
