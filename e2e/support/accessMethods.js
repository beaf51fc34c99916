import { expect } from '@playwright/test';
import { REPEAT_INTERVAL_MS } from '../../src/input/timing';

/** The ring starts this far outside the target that it marks. */
const SCAN_RING_TOLERANCE = 8;

async function getCenter(locator) {
  await expect(locator).toBeEnabled();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function waitForHoldToComplete(page) {
  const ring = page.getByTestId('hold-ring');
  await ring.waitFor();
  await ring.waitFor({ state: 'detached' });
}

async function selectByLongPress(page, locator) {
  const point = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [point],
  });
  await waitForHoldToComplete(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

async function selectByDwell(page, locator) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y, { steps: 2 });
  await waitForHoldToComplete(page);
  // Dwell re-arms after the pointer leaves, so it rests in the page's corner.
  await page.mouse.move(2, 2);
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
    const enteredTime = await page.evaluate(() => Date.now());
    await page.waitForFunction(
      time => Date.now() > time,
      enteredTime + REPEAT_INTERVAL_MS,
    );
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
