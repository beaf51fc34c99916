import { expect, test } from '../support';
import { openAssignedActivity } from '../support/player';

const CHILD_SCREEN = { isChildScreen: true };
const STAMP_ACTIVITY = { id: 'sensory-stamp-art', title: '도장 그림' };
const WORD_ACTIVITY = { id: 'speech-word', title: '낱말 따라 해요' };

test('exploration', async ({ api, center, device, captureScreen }) => {
  await api.updateSettings(center.student, { choiceCount: 5 });
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: STAMP_ACTIVITY,
    level: 2,
  });
  for (const index of [0, 1, 2, 3, 4]) {
    await device.selectTarget(player.choices.nth(index));
    await player.waitForCompletedCount(index + 1);
  }
  await captureScreen(device, 'player-explore', CHILD_SCREEN);
});

test('imitation with an adult', async ({
  api,
  center,
  device,
  captureScreen,
}) => {
  await api.updateSettings(center.student, {
    parentMode: true,
    waitSeconds: 30,
    choiceCount: 5,
  });
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: WORD_ACTIVITY,
    level: 2,
  });
  await player.waitForChoices();
  await captureScreen(device, 'player-imitate-choice', CHILD_SCREEN);
  await device.selectTarget(player.choices.first());
  await expect(device.getButton('했어요')).toBeVisible();
  await device.getButton('비슷해요').tap();
  await captureScreen(device, 'player-imitate-turn', CHILD_SCREEN);
});
