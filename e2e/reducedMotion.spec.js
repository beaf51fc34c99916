import { expect, test } from './support';
import { MATCH_ACTIVITY, openAssignedActivity } from './support/player';

/** Runs in the page. Collects every inline `scale()` that the celebration's scene takes. */
function observeStampScales() {
  window.stampScales = new Set();
  new MutationObserver(() =>
    document
      .querySelectorAll('[data-testid=celebration-stamp] [style*=scale]')
      .forEach(element => window.stampScales.add(element.style.transform)),
  ).observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
}

test('the celebration stands still when the system reduces motion', async ({
  api,
  center,
  device,
}) => {
  const { page } = device;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await device.restart();
  const player = await openAssignedActivity(device, {
    api,
    center,
    activity: MATCH_ACTIVITY,
  });
  await page.evaluate(observeStampScales);

  await player.finishRun(player.answerCorrectly);
  await expect(player.stamp).toBeHidden();

  expect(await page.evaluate(() => [...window.stampScales])).toEqual([
    'scale(1)',
  ]);
});
