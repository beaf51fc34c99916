import { expect, test } from './support';
import {
  createPlayer,
  MATCH_ACTIVITY,
  openAssignedActivity,
} from './support/player';

const CARD_LABEL = new RegExp(MATCH_ACTIVITY.title);
const STAMPED_CARD_LABEL = /같은 그림 찾기.*도장 받았어요/;

/** Polls `columns` of the student's live rows in `table`. */
function pollRows({ queryDatabase, center }, { table, columns, order }) {
  return expect.poll(() =>
    queryDatabase(
      `SELECT ${columns} FROM ${table} WHERE student_id = $1 AND deleted_at IS NULL ORDER BY ${order}`,
      [center.student.id],
    ),
  );
}

const pollTrials = (fixtures, columns) =>
  pollRows(fixtures, { table: 'trials', columns, order: 'at' });

test('acceptance check 3: finishing every item stamps the assignment and sets it to done', async ({
  api,
  center,
  device,
  queryDatabase,
}) => {
  const player = await openAssignedActivity(device, { api, center });

  await player.finishRun();

  await expect(device.getButton(STAMPED_CARD_LABEL)).toBeVisible();
  await pollRows(
    { queryDatabase, center },
    {
      table: 'assignments',
      columns: 'status, stamped_at IS NOT NULL AS has_stamp',
      order: 'id',
    },
  ).toEqual([{ status: 'done', has_stamp: true }]);
});

test('acceptance check 6: a prompted answer is stored as assisted and an unaided one as independent', async ({
  api,
  center,
  device,
  queryDatabase,
}) => {
  const player = await openAssignedActivity(device, { api, center });

  await device.selectTarget((await player.findChoices()).wrong);
  await player.answerCorrectly();
  await player.answerCorrectly();

  await pollTrials(
    { queryDatabase, center },
    'outcome, prompt_level, is_first_correct',
  ).toEqual([
    { outcome: 'assisted', prompt_level: 1, is_first_correct: false },
    { outcome: 'independent', prompt_level: 0, is_first_correct: true },
  ]);
});

test('acceptance check 7: 8 independent trials out of 10 raise the level of the next run', async ({
  api,
  center,
  device,
  queryDatabase,
}) => {
  const player = await openAssignedActivity(device, { api, center });

  for (let runIndex = 0; runIndex < 2; runIndex += 1) {
    await player.answerWithHelp();
    await player.finishRun(player.answerCorrectly);
    await device.selectTarget('오늘 할 일 보기');
    await device.selectTarget(CARD_LABEL);
  }

  await pollRows(
    { queryDatabase, center },
    { table: 'activity_runs', columns: 'level', order: 'started_at' },
  ).toEqual([{ level: 1 }, { level: 1 }, { level: 2 }]);
});

test("a seeded student's homework, played offline, survives a restart and reaches the server once", async ({
  createCenter,
  device,
  queryDatabase,
}) => {
  const center = await createCenter({ hasPlan: true });
  const homework = device.getButton(/모두 몇 개일까요, 숙제/);
  await device.signIn(center.student);
  await expect(homework).toBeVisible();

  await device.setOffline(true);
  await device.selectTarget(homework);
  await createPlayer(device).finishRun();
  await expect(homework).toHaveAccessibleName(/도장 받았어요/);
  await device.restart();
  await expect(homework).toHaveAccessibleName(/도장 받았어요/);
  await pollTrials({ queryDatabase, center }, 'item_index').toEqual([]);
  await device.setOffline(false);

  await pollTrials({ queryDatabase, center }, 'item_index').toEqual(
    [0, 1, 2, 3, 4].map(index => ({ item_index: index })),
  );
});

test('an unfinished run resumes at its next item after a restart', async ({
  api,
  center,
  device,
  queryDatabase,
}) => {
  const player = await openAssignedActivity(device, { api, center });
  await player.answerCorrectly();
  await player.answerCorrectly();
  const answerLabel = await (
    await player.findChoices()
  ).correct.getAttribute('aria-label');

  await device.restart();
  await device.selectTarget(CARD_LABEL);

  await player.waitForCompletedCount(2);
  await expect((await player.findChoices()).correct).toHaveAccessibleName(
    answerLabel,
  );
  await pollRows(
    { queryDatabase, center },
    { table: 'activity_runs', columns: 'completed_item_count', order: 'id' },
  ).toEqual([{ completed_item_count: 2 }]);
});

for (const control of ['말하기', '쉴래요']) {
  test(`${control} returns to the same trial at the same prompt level`, async ({
    api,
    center,
    device,
  }) => {
    const player = await openAssignedActivity(device, { api, center });
    await player.answerCorrectly();
    await player.waitForChoices();
    await player.requestHelp();
    await player.requestHelp();

    await device.selectTarget(control);
    await expect(player.hand).toBeHidden();
    await device.selectTarget(/돌아가기/);

    await expect(player.hand).toBeVisible();
    await player.waitForCompletedCount(1);
  });
}

test('a parent voids an accidental answer with a plain tap, and the item repeats', async ({
  api,
  center,
  device,
  queryDatabase,
}) => {
  await api.updateSettings(center.student, { parentMode: true });
  const player = await openAssignedActivity(device, { api, center });
  await player.answerCorrectly();

  await device.getButton('잘못 눌렸어요').tap();
  await player.waitForCompletedCount(0);
  await device.getButton('도와줬어요').tap();
  await player.answerCorrectly();

  await pollTrials(
    { queryDatabase, center },
    'item_index, outcome, support_mode',
  ).toEqual([{ item_index: 0, outcome: 'assisted', support_mode: 'parent' }]);
});
