import { RUN_ITEM_COUNT } from '../src/domain/runs';
import { expect, test } from './support';
import { createTargetSelector } from './support/accessMethods';
import { assignActivity, createPlayer } from './support/player';
import { findScreenProblems } from './support/screenChecks';

/** At this level a response locks the tiles and plays audio until it ends. */
const BREATHING_ACTIVITY = { activityId: 'sensory-calm', level: 2 };
const BREATHS_PER_RESPONSE = 2;

test('a child with one switch and large text stops, finishes and leaves open-ended play', async ({
  api,
  center,
  openDevice,
}) => {
  await api.updateSettings(center.student, {
    access: 'switchScan',
    scanIntervalMs: 1500,
    textScale: 200,
    choiceCount: 5,
  });
  await assignActivity(api, center, BREATHING_ACTIVITY);
  const device = await openDevice({
    viewport: { width: 360, height: 640 },
    parameters: { audio: 'normal' },
  });
  await device.signIn(center.student);
  const selectTarget = createTargetSelector(device, 'switchScan');
  const { choices, stamp, waitForCompletedCount } = createPlayer(device);

  await selectTarget(device.getButton(/천천히 쉬어요/));
  for (let count = 1; count <= RUN_ITEM_COUNT; count += 1) {
    await selectTarget(choices.first());
    await waitForCompletedCount(count);
    await expect(choices.first()).toBeDisabled();
    await selectTarget(device.getButton('그만'));
    await expect(choices.first()).toBeEnabled();
  }
  expect(
    await findScreenProblems(device.page, { isChildScreen: true }),
  ).toEqual([]);
  await selectTarget(device.getButton('처음으로'));

  await expect(stamp).toBeVisible();
  const exhalations = (await device.getSpokenTexts()).filter(
    text => text === '내쉬어요',
  );
  expect(exhalations.length).toBeLessThan(
    RUN_ITEM_COUNT * BREATHS_PER_RESPONSE,
  );
});
