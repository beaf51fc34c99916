import { expect, test } from './support';
import { openDayEditor } from './support/day';
import {
  createPhotoFile,
  getTextbox,
  pickPhoto,
  waitForMediaStatus,
  waitForRecord,
} from './support/media';

async function addItem(device, addLabel, word) {
  await device.getButton(addLabel).tap();
  await device.getButton('그림 고르기').tap();
  await getTextbox(device, '낱말로 찾기').fill(word);
  await device.getButton(word).first().tap();
  await device.getButton('저장').tap();
}

async function printPage(device, renderPdf) {
  await device.getButton('인쇄').tap();
  await device.getButton('인쇄하기').tap();
  return renderPdf(await device.closePrintDialog());
}

test("a guardian's schedule edits reach another device", async ({
  device,
  openDevice,
  center,
}) => {
  await openDayEditor(device, center.student);
  await device.getButton('일어나기 빼기').tap();
  await device.getButton('이 닦기 위로').tap();
  await device.getButton('아침 먹기 고치기').tap();
  await getTextbox(device, '이름').fill('  시리얼 먹기 ');
  await device.getButton('저장').tap();

  const secondDevice = await openDevice({ name: 'second' });
  await secondDevice.signIn(center.student);
  await secondDevice.selectTarget('일과');

  await expect(secondDevice.getButton('지금, 이 닦기')).toBeVisible();
  await expect(secondDevice.getButton('다음, 시리얼 먹기')).toBeVisible();
});

test('an adult sets Now/Next with two taps and shows it', async ({
  device,
  center,
}) => {
  await openDayEditor(device, center.student, '지금·다음');
  await device.getButton('정리하기').tap();
  await device.getButton('간식').tap();

  await device.getButton('아이에게 보여 주기').tap();

  await expect(device.getButton('했어요')).toBeVisible();
  await expect(device.getButton('지금, 정리하기')).toBeVisible();
  await expect(device.getButton('다음, 간식')).toBeVisible();
});

test("the child follows an adult's own task", async ({ device, center }) => {
  await openDayEditor(device, center.student, '순서');
  await addItem(device, '순서 추가', '가방');
  await addItem(device, '단계 추가', '연필');
  await expect(device.getButton('연필 고치기')).toBeVisible();

  await device.restart();
  await device.selectTarget('일과');
  await device.selectTarget('순서');
  await device.selectTarget('가방');

  await expect.poll(device.getSpokenTexts).toContain('가방. 연필');
});

test("deleting an adult's own step deletes its photo on the server", async ({
  device,
  center,
  api,
}) => {
  const { student } = center;
  await api.setConsent(student, true);
  await openDayEditor(device, student);
  await device.getButton('일과 추가').tap();
  await pickPhoto(device, await createPhotoFile());
  await expect(
    device.page.getByTestId('current-picture').locator('img'),
  ).toBeAttached();
  await getTextbox(device, '이름').fill('치료실');
  await device.getButton('저장').tap();
  const { imageRef } = await waitForRecord(api, student, 'scheduleItems');
  await waitForMediaStatus(api, student, imageRef, 200);

  await device.getButton('치료실 빼기').tap();
  await device.getButton('치료실 완전히 지우기').tap();
  await device.getButton('지우기').tap();

  await waitForMediaStatus(api, student, imageRef, 404);
});

for (const { name, tab, task, expectedText } of [
  { name: 'the schedule', tab: '일과표', expectedText: '잠자기' },
  { name: 'a task', tab: '순서', task: '화장실 가기', expectedText: '손 씻기' },
  { name: 'the safety cards', tab: '안전', expectedText: '119' },
]) {
  test(`prints ${name} on one A4 page`, async ({
    device,
    center,
    renderPdf,
  }) => {
    await openDayEditor(device, center.student, tab);
    if (task) await device.getButton(`${task} 고치기`).tap();

    expect(await printPage(device, renderPdf)).toMatchObject({
      pageCount: 1,
      isA4: true,
      text: expect.stringContaining(expectedText),
    });
  });
}

test('a long schedule with markup in its labels prints as text on one page', async ({
  device,
  center,
  api,
  renderPdf,
}) => {
  await api.pushRecords(center.teacher, {
    scheduleItems: Array.from({ length: 28 }, (_, index) => ({
      id: `own-${index}`,
      studentId: center.student.id,
      kind: 'schedule',
      order: 20 + index,
      label: `<b>${index}</b> 선생님과 치료실 가기`,
      isHidden: false,
    })),
  });
  await openDayEditor(device, center.student);
  await expect(device.getButton(/<b>27.*고치기/)).toBeAttached();

  expect(await printPage(device, renderPdf)).toMatchObject({
    pageCount: 1,
    text: expect.stringContaining('<b>27</b>'),
  });
});
