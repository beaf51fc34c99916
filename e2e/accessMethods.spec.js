import { expect, test } from './support';
import { createTargetSelector } from './support/accessMethods';
import { assignActivity, createPlayer, MATCH_ACTIVITY } from './support/player';

for (const access of ['touch', 'longPress', 'dwell', 'switchScan']) {
  test(`a child goes from launch to a stamp and back with only ${access}`, async ({
    api,
    center,
    device,
    queryDatabase,
  }) => {
    await api.updateSettings(center.student, {
      access,
      scanIntervalMs: 1500,
      waitSeconds: 30,
    });
    await assignActivity(api, center, { activityId: MATCH_ACTIVITY.id });
    await device.signIn(center.student);
    const card = device.getButton(new RegExp(MATCH_ACTIVITY.title));
    await expect(card).toBeVisible();
    await device.restart();
    const selectTarget = createTargetSelector(device, access);
    const player = createPlayer(device, { selectTarget });

    await selectTarget(card);
    await player.finishRun(player.answerCorrectly);
    await selectTarget(device.getButton('오늘 할 일 보기'));

    await expect(card).toHaveAccessibleName(/도장 받았어요/);
    await expect
      .poll(() =>
        queryDatabase(
          'SELECT access, outcome FROM trials WHERE student_id = $1',
          [center.student.id],
        ),
      )
      .toEqual(Array(5).fill({ access, outcome: 'independent' }));
  });
}
