import { expect, test } from './support';
import { buildAppleSentence, openTalkTab } from './support/talk';

const SENTENCE = '저는 사과를 먹고 싶어요.';

const expectLastSpoken = (device, text) =>
  expect.poll(async () => (await device.getSpokenTexts()).at(-1)).toBe(text);

test('acceptance check 8: a sentence is built and spoken with no network', async ({
  device,
  center,
}) => {
  await device.signIn(center.student);
  await device.setOffline(true);
  await openTalkTab(device, '문장');

  await buildAppleSentence(device);
  await device.selectTarget('문장 말하기');

  await expectLastSpoken(device, SENTENCE);
  await expect(device.page.getByRole('alert')).toHaveCount(0);
});

test('speaks a saved sentence again after a restart', async ({
  device,
  center,
  api,
}) => {
  await device.signIn(center.student);
  await openTalkTab(device, '문장');
  await buildAppleSentence(device);
  await device.selectTarget('문장 저장하기');
  await expect
    .poll(async () => (await api.pullRecords(center.student)).sentences.length)
    .toBe(1);

  await device.restart();
  await openTalkTab(device, '문장');
  await device.selectTarget('내 문장');
  await device.selectTarget(SENTENCE);

  await expectLastSpoken(device, SENTENCE);
});

test('leaves the other tiles in position when one is hidden', async ({
  device,
  center,
  api,
}) => {
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  const expectedBox = await device.getButton('아니요').boundingBox();

  await api.pushRecords(center.teacher, {
    boardTiles: [
      {
        id: 'quick:4',
        studentId: center.student.id,
        boardKind: 'quick',
        word: '네',
        order: 4,
        isHidden: true,
      },
    ],
  });

  await expect(device.getButton('네')).toBeHidden();
  expect(await device.getButton('아니요').boundingBox()).toEqual(expectedBox);
});

test('leaves the tiles in position while a timer runs', async ({
  device,
  center,
}) => {
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  const expectedBox = await device.getButton('다른 거').boundingBox();

  for (const label of ['일과', '타이머', '놀기 10분', '말하기']) {
    await device.selectTarget(label);
  }

  await expect(device.page.getByRole('timer')).toBeVisible();
  expect(await device.getButton('다른 거').boundingBox()).toEqual(expectedBox);
});

test('reaches the urgent row first with one switch', async ({
  device,
  center,
  api,
}) => {
  await device.signIn(center.student);
  await device.selectTarget('말하기');
  await api.updateSettings(center.student, {
    access: 'switchScan',
    scanIntervalMs: 5000,
  });
  const rings = device.page.getByTestId('scan-ring');
  await expect(rings).toHaveCount(4);

  await device.page.keyboard.press('Space');
  await expect(rings).toHaveCount(1);

  // A press within the repeat interval is ignored, so the switch is pressed until one counts.
  await expect(async () => {
    await device.page.keyboard.press('Space');
    expect(await device.getSpokenTexts()).toContain('도와주세요');
  }).toPass({ intervals: [200] });
});
