import { expect } from '@playwright/test';
import { EXIT_GRACE_MS, REPEAT_INTERVAL_MS } from '../../src/input/timing';

/** The ring starts this far outside the target that it marks. */
const SCAN_RING_TOLERANCE = 8;

async function getCenter(locator) {
  await expect(locator).toBeEnabled();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Runs `startHold`, then waits until the ring has come and gone. Polling could miss a short ring. */
async function completeHold(page, startHold) {
  await page.evaluate(() => {
    let hasAppeared = false;
    window.isHoldComplete = false;
    const observer = new MutationObserver(() => {
      if (document.querySelector('[data-testid="hold-ring"]')) {
        hasAppeared = true;
      } else if (hasAppeared) {
        window.isHoldComplete = true;
        observer.disconnect();
      }
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
  await startHold();
  await page.waitForFunction(() => window.isHoldComplete);
}

async function waitForPageTime(page, durationMs) {
  const startTime = await page.evaluate(() => Date.now());
  await page.waitForFunction(time => Date.now() > time, startTime + durationMs);
}

async function selectByLongPress(page, locator) {
  const point = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await completeHold(page, () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    }),
  );
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
  // A shorter lift counts as a tremor within the same contact.
  await waitForPageTime(page, 2 * EXIT_GRACE_MS);
}

async function selectByDwell(page, locator) {
  const { x, y } = await getCenter(locator);
  await completeHold(page, () => page.mouse.move(x, y, { steps: 2 }));
  // Dwell re-arms after the pointer leaves, so it rests in the page's corner.
  await page.mouse.move(2, 2);
  await waitForPageTime(page, 2 * EXIT_GRACE_MS);
}

/** Waits until a scan ring marks `locator`, and returns how many targets the step has. */
async function waitForScanStep(page, locator) {
  const handle = await page.waitForFunction(
    ([target, tolerance]) => {
      const rect = target.getBoundingClientRect();
      const rings = [...document.querySelectorAll('[data-testid="scan-ring"]')];
      const isMarked = rings.some(ring => {
        const { x, y } = ring.getBoundingClientRect();
        return Math.hypot(x - rect.x, y - rect.y) < tolerance;
      });
      return isMarked && rings.length;
    },
    [await locator.elementHandle(), SCAN_RING_TOLERANCE],
    { timeout: 60_000 },
  );
  return handle.jsonValue();
}

async function selectBySwitch(page, locator) {
  await expect(locator).toBeEnabled();
  if ((await waitForScanStep(page, locator)) > 1) {
    await page.keyboard.press('Space');
    await expect(page.getByTestId('scan-ring')).toHaveCount(1);
    await waitForScanStep(page, locator);
    // A press within the repeat interval of the last one is ignored.
    await waitForPageTime(page, REPEAT_INTERVAL_MS);
  }
  await page.keyboard.press('Space');
}

/** Returns a function that selects a locator with `access` and no other input. */
export function createTargetSelector({ page, selectTarget }, access) {
  return {
    touch: selectTarget,
    longPress: locator => selectByLongPress(page, locator),
    dwell: locator => selectByDwell(page, locator),
    switchScan: locator => selectBySwitch(page, locator),
  }[access];
}
