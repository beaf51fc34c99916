import { ACTIVITIES } from '../src/content/activities';
import { AREAS } from '../src/content/areas';
import { RUN_ITEM_COUNT } from '../src/domain/runs';
import { expect, test } from './support';
import { assignActivity, createPlayer } from './support/player';

const CLOCK_STEP_MS = 1500;
const MAX_STEP_COUNT = 200;
const LEVEL_COUNT = 5;

/** Plays by looking at the screen, and skips the page's clock past speech and feedback between taps. */
function createFastPlayer(device) {
  const { page, getButton } = device;
  const { choices, hand, stamp } = createPlayer(device);
  const enabledChoices = choices.and(
    page.getByRole('button', { disabled: false }),
  );
  const progress = page.getByRole('progressbar', { name: /했어요/ });

  async function repeatUntil(isDone, performStep) {
    for (let step = 0; step < MAX_STEP_COUNT; step += 1) {
      await page.clock.fastForward(CLOCK_STEP_MS);
      if (await isDone()) return;
      await performStep();
    }
    throw new Error(`The screen did not advance in ${MAX_STEP_COUNT} steps.`);
  }

  /** Taps the first match of `locator`, if there is one at this moment. */
  async function tapIfPresent(locator) {
    const [center] = await locator.evaluateAll(elements =>
      elements.map(element => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }),
    );
    if (center) await page.touchscreen.tap(center.x, center.y);
    return Boolean(center);
  }

  const isStampVisible = () => stamp.isVisible();

  async function playScoredRun() {
    await repeatUntil(isStampVisible, async () => {
      const hasAnswered = await tapIfPresent(
        enabledChoices.filter({ has: hand }),
      );
      if (!hasAnswered) await tapIfPresent(getButton('도와주세요'));
    });
  }

  async function playOpenEndedRun() {
    await repeatUntil(
      async () =>
        Number(await progress.getAttribute('aria-valuenow')) >= RUN_ITEM_COUNT,
      () => tapIfPresent(enabledChoices),
    );
    await getButton('처음으로').tap();
    await expect(stamp).toBeVisible();
  }

  return async function playActivity({ title, isScored }) {
    const card = getButton(title);
    await repeatUntil(
      () => card.isVisible(),
      () => tapIfPresent(getButton('다음 쪽')),
    );
    await card.tap();
    await expect(choices.first()).toBeVisible();
    await (isScored ? playScoredRun() : playOpenEndedRun());
    await repeatUntil(
      async () => !(await isStampVisible()),
      () => tapIfPresent(getButton('오늘 할 일 보기')),
    );
  };
}

for (const [areaIndex, area] of AREAS.entries()) {
  const activities = ACTIVITIES.filter(activity => activity.area === area.id);

  test(`a child plays every ${area.id} activity to its stamp`, async ({
    api,
    center,
    device,
  }) => {
    for (const [order, { id }] of activities.entries()) {
      const level = ((areaIndex + order) % LEVEL_COUNT) + 1;
      await assignActivity(api, center, { activityId: id, order, level });
    }
    await device.page.clock.install();
    await device.restart();
    await device.signIn(center.student);
    await expect(device.getButton(activities[0].title)).toBeVisible();
    const playActivity = createFastPlayer(device);

    for (const activity of activities) {
      await test.step(activity.id, () => playActivity(activity));
    }

    await expect
      .poll(async () => {
        await device.page.clock.fastForward(CLOCK_STEP_MS);
        const { assignments } = await api.pullRecords(center.teacher);
        return assignments.filter(({ stampedAt }) => stampedAt).length;
      })
      .toBe(6);
  });
}
