import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/processes';
import { ACTIVITIES, generateItems } from '../../src/content/activities';
import { createPlayState } from '../../src/domain/play';
import { toRandomSeed } from '../../src/domain/runs';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { expect, test } from '../support';
import { assignActivity, createPlayer } from '../support/player';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots', 'activities');
const LEVEL_TIMEOUT_MS = 900_000;
/** SVG text is painted by `fill`, so the numerals inside a picture stay visible. */
const HIDDEN_TEXT_STYLE = `
  #preview-caption { display: none }
  [dir="auto"]:not([style*="Ionicons" i]) { color: transparent !important }`;

function listOpeningCues(activity, settings) {
  return activity.isScored
    ? generateItems(activity, settings)[0].instruction.cues
    : createPlayState(activity.createPlay(settings)).cues;
}

function formatCues(cues) {
  return cues
    .filter(cue => cue.speech || cue.sound)
    .map(cue => cue.speech ?? `[${cue.sound}]`)
    .join(' ');
}

async function openCard({ getButton, selectTarget }, title) {
  await expect(getButton('다음 쪽')).toBeVisible();
  while (!(await getButton(title).isVisible())) {
    await selectTarget('다음 쪽');
  }
  await selectTarget(title);
}

async function saveScreenshotWithoutText(page, name) {
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: HIDDEN_TEXT_STYLE,
  });
}

for (const level of [1, 3, 5]) {
  test(`every activity at level ${level}, as a child who cannot read sees it`, async ({
    api,
    center,
    device,
  }) => {
    test.setTimeout(LEVEL_TIMEOUT_MS);
    const { page } = device;
    const { choices, waitForChoices } = createPlayer(device);
    await api.updateSettings(center.student, { waitSeconds: 30 });
    for (const [order, { id }] of ACTIVITIES.entries()) {
      await assignActivity(api, center, { activityId: id, order, level });
    }
    await device.signIn(center.student);

    for (const [index, activity] of ACTIVITIES.entries()) {
      const name = `${activity.id}-${level}`;
      // The run's seed comes from Math.random, so a fixed value gives known items.
      const randomValue = (index + level / 10) / ACTIVITIES.length;
      await page.evaluate(value => {
        Math.random = () => value;
      }, randomValue);
      const cues = listOpeningCues(activity, {
        ...DEFAULT_SETTINGS,
        level,
        randomSeed: toRandomSeed(randomValue),
      });
      const spokenCount = (await device.getSpokenTexts()).length;

      await openCard(device, activity.title);
      await expect(choices.first()).toBeVisible();
      if (activity.kind === 'recall') {
        await saveScreenshotWithoutText(page, `${name}-sample`);
      }
      await expect
        .poll(async () => (await device.getSpokenTexts()).slice(spokenCount))
        .toEqual(
          expect.arrayContaining(cues.map(cue => cue.speech).filter(Boolean)),
        );
      await waitForChoices();
      await saveScreenshotWithoutText(page, name);
      await writeFile(
        path.join(OUTPUT_DIRECTORY, `${name}.txt`),
        `${formatCues(cues)}\n`,
      );
      await device.selectTarget('처음으로');
    }
  });
}
