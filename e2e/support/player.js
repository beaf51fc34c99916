import { expect } from '@playwright/test';
import { RUN_ITEM_COUNT } from '../../src/domain/runs';
import { INPUT_BLOCK_MS } from '../../src/domain/trialTransitions';

/** An activity whose answer a test can see: at level 1 it is the sample's own picture. */
export const MATCH_ACTIVITY = {
  id: 'visual-same-picture',
  title: '같은 그림 찾기',
};

/** Assigns `activityId` for today, at a pinned `level` if one is given, and returns the assignment. */
export async function assignActivity(
  api,
  { teacher, student },
  { level, ...fields },
) {
  if (level) {
    const { activityId } = fields;
    await api.pushRecords(teacher, {
      activityProgress: [
        {
          id: activityId,
          studentId: student.id,
          activityId,
          level,
          levelChangedAt: new Date().toISOString(),
          isPinned: true,
        },
      ],
    });
  }
  const [assignment] = await api.assignActivities(teacher, student, [fields]);
  return assignment;
}

/** Drives the player of a scored activity. `selectTarget(locator)` replaces the default tap. */
export function createPlayer(
  device,
  { selectTarget = device.selectTarget } = {},
) {
  const { page, getButton } = device;
  const choices = page.getByTestId('choice');
  const enabledChoices = choices.and(
    page.getByRole('button', { disabled: false }),
  );
  const progress = page.getByRole('progressbar', { name: /했어요/ });
  const hand = page.getByTestId('pointing-hand');
  const stamp = page.getByTestId('celebration-stamp');
  const getPageTime = () => page.evaluate(() => Date.now());

  const waitForCompletedCount = count =>
    expect(progress).toHaveAttribute('aria-valuenow', String(count));

  /** Waits until the choices accept input. */
  async function waitForChoices() {
    await expect(enabledChoices.first()).toBeVisible();
    const startTime = await getPageTime();
    await expect
      .poll(getPageTime, { intervals: [100] })
      .toBeGreaterThan(startTime + INPUT_BLOCK_MS);
  }

  async function selectAnswer(choice) {
    const completedCount = Number(await progress.getAttribute('aria-valuenow'));
    await selectTarget(choice);
    await waitForCompletedCount(completedCount + 1);
  }

  /** Returns `{correct, wrong}` for the open item of `MATCH_ACTIVITY`. */
  async function findChoices() {
    await waitForChoices();
    const source = await page
      .getByTestId('sample')
      .locator('img')
      .getAttribute('src');
    const samplePicture = page.locator(`img[src="${source}"]`);
    return {
      correct: choices.filter({ has: samplePicture }),
      wrong: choices.filter({ hasNot: samplePicture }).first(),
    };
  }

  /** Answers the open item of `MATCH_ACTIVITY` with no further prompt. */
  async function answerCorrectly() {
    await selectAnswer((await findChoices()).correct);
  }

  const requestHelp = () => selectTarget(getButton('도와주세요'));

  /** Answers the open item of any scored activity, by asking for help until the hand points. */
  async function answerWithHelp() {
    await expect(enabledChoices.first()).toBeVisible();
    await requestHelp();
    await requestHelp();
    await selectAnswer(choices.filter({ has: hand }));
  }

  /** Answers every remaining item with `answerItem`, and waits for the stamp. */
  async function finishRun(answerItem = answerWithHelp) {
    const completedCount = Number(await progress.getAttribute('aria-valuenow'));
    for (let index = completedCount; index < RUN_ITEM_COUNT; index += 1) {
      await answerItem();
    }
    await expect(stamp).toBeVisible();
  }

  return {
    choices,
    hand,
    stamp,
    waitForChoices,
    waitForCompletedCount,
    findChoices,
    requestHelp,
    answerCorrectly,
    answerWithHelp,
    finishRun,
  };
}

/** Signs `center.student` in, opens the card of `activity` and returns its player. */
export async function openAssignedActivity(
  device,
  { api, center, activity = MATCH_ACTIVITY, level },
) {
  await assignActivity(api, center, { activityId: activity.id, level });
  await device.signIn(center.student);
  await device.selectTarget(new RegExp(activity.title));
  return createPlayer(device);
}
