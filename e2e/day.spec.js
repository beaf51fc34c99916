import { expect, getToday, test } from './support';
import { createTargetSelector } from './support/accessMethods';
import { editBuiltInItems, openDayTab } from './support/day';
import { openAssignedActivity } from './support/player';

async function countChimes(device) {
  const soundIds = await device.getPlayedSounds();
  return soundIds.filter(id => id === 'timer_chime').length;
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function startTimer(device, student, presetLabel) {
  await device.page.clock.install();
  await device.restart();
  await openDayTab(device, student, '타이머');
  await device.selectTarget(presetLabel);
  await expect(device.getButton('잠깐 멈추기')).toBeVisible();
}

test('acceptance check 10: a timer ends with a chime and "next", and the screen stays usable', async ({
  device,
  center,
}) => {
  const { page } = device;
  await startTimer(device, center.student, '기다리기 1분');
  await device.selectTarget('순서');
  await device.selectTarget('손 씻기');
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await countChimes(device)).toBe(0);

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('status')).toHaveText('다음아침 먹기');
  await device.selectTarget('했어요');
  await expect(device.getButton('손 적시기')).toBeVisible();
  await page.clock.fastForward('01:00');
  expect(await countChimes(device)).toBe(1);
});

test('a timer that ends in the background chimes once on return', async ({
  device,
  center,
}) => {
  const { page } = device;
  await startTimer(device, center.student, '정리하기 5분');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('07:00');
  expect(await countChimes(device)).toBe(0);
  await setVisibility(page, 'visible');

  await expect(
    page.getByText('시간이 다 됐어요', { exact: true }),
  ).toBeVisible();
  await expect(device.getButton('다음, 아침 먹기')).toBeVisible();
  expect(await countChimes(device)).toBe(1);
});

test('a timer keeps its deadline across a restart', async ({
  device,
  center,
}) => {
  const { page } = device;
  await startTimer(device, center.student, '밥 먹기 30분');
  await page.clock.fastForward('10:00');

  await device.restart();

  await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
});

test('checks are cleared at midnight', async ({ device, center }) => {
  const { page } = device;
  await page.clock.install();
  await device.restart();
  await openDayTab(device, center.student);
  await device.selectTarget('일어나기 했어요');
  await expect(device.getButton('지금, 아침 먹기')).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(device.getButton('지금, 일어나기')).toBeVisible();
  await expect(device.getButton('일어나기 했어요')).toBeVisible();
});

test("a teacher's edit and the child's check of the same step both survive", async ({
  device,
  center,
  api,
}) => {
  await openDayTab(device, center.student);
  await device.setOffline(true);
  await editBuiltInItems(api, center, ({ id }) => id === 'schedule:wake_up', {
    label: '기지개 켜기',
  });
  await device.selectTarget('일어나기 했어요');

  await device.setOffline(false);

  await expect(device.getButton('기지개 켜기 체크 지우기')).toBeVisible();
  await expect
    .poll(() => api.pullRecords(center.teacher, 'current'))
    .toMatchObject({
      scheduleItems: [{ label: '기지개 켜기' }],
      scheduleCompletions: [
        { scheduleItemId: 'schedule:wake_up', date: getToday(), isDone: true },
      ],
    });
});

test('a break returns to the same trial', async ({ device, center, api }) => {
  const player = await openAssignedActivity(device, { api, center, level: 1 });
  await player.answerCorrectly();
  await player.waitForChoices();
  const listChoices = () =>
    player.choices.evaluateAll(choices =>
      choices.map(choice => choice.getAttribute('aria-label')),
    );
  const expectedChoices = await listChoices();

  await device.selectTarget('쉴래요');
  await device.selectTarget('빗소리');
  await expect.poll(device.getPlayedSounds).toContain('rain');
  await device.selectTarget('놀이로 돌아가기');

  await player.waitForCompletedCount(1);
  expect(await listChoices()).toEqual(expectedChoices);
});

test('Talk opens above a task and returns to the same step', async ({
  device,
  center,
}) => {
  await openDayTab(device, center.student, '순서');
  await device.selectTarget('이 닦기');
  await device.selectTarget('했어요');

  await device.selectTarget('말하기');
  await device.selectTarget('도와주세요');
  await device.selectTarget('돌아가기');

  await expect(device.getButton('치약 짜기')).toBeVisible();
});

test('a switch user checks a step', async ({ device, center, api }) => {
  await api.updateSettings(center.student, {
    access: 'switchScan',
    scanIntervalMs: 1500,
  });
  await device.signIn(center.student);
  await expect(device.page.getByTestId('scan-ring').first()).toBeVisible();
  const selectByScanning = createTargetSelector(device, 'switchScan');

  await selectByScanning(device.getButton('일과'));
  await selectByScanning(device.getButton('일어나기 했어요'));

  await expect(device.getButton('지금, 아침 먹기')).toBeVisible();
});

for (const { reducedMotion, isMoving } of [
  { reducedMotion: 'no-preference', isMoving: true },
  { reducedMotion: 'reduce', isMoving: false },
]) {
  test(`bubbles ${isMoving ? 'rise' : 'stand still'} with reduced motion set to ${reducedMotion}`, async ({
    device,
    center,
  }) => {
    const { page } = device;
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await device.restart();
    await openDayTab(device, center.student, '쉬기');
    await device.selectTarget('비눗방울');
    await expect(device.getButton('돌아가기')).toBeVisible();
    const getBubbleY = async () =>
      (await page.locator('svg').last().boundingBox()).y;
    const startY = await getBubbleY();

    await page.clock.runFor(500);

    expect((await getBubbleY()) !== startY).toBe(isMoving);
  });
}
