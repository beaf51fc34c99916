import path from 'node:path';
import { expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/processes';
import { findScreenProblems } from './screenChecks';

const SCREENSHOT_STYLE = '#preview-caption { display: none }';
const MAX_SCREENSHOT_HEIGHT = 6000;
const SETTLE_ATTEMPT_COUNT = 6;

export const getScreenshotPath = name =>
  path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);

function takeScreenshot(page, filePath) {
  return page.screenshot({ path: filePath, style: SCREENSHOT_STYLE });
}

/** Waits for fonts and pictures, then for motion to end. A looping animation never ends. */
async function waitUntilSettled(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  let previous = await takeScreenshot(page);
  for (let attempt = 0; attempt < SETTLE_ATTEMPT_COUNT; attempt += 1) {
    const current = await takeScreenshot(page);
    if (current.equals(previous)) return;
    previous = current;
  }
}

function getScrollOverflow() {
  const overflows = [...document.querySelectorAll('html, body div')]
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map(element => element.scrollHeight - element.clientHeight);
  const { scrollHeight, clientHeight } = document.documentElement;
  return Math.max(scrollHeight - clientHeight, ...overflows);
}

/**
 * Saves `screenshots/<name>.png` and reports the screen's problems as soft failures.
 * A screen that scrolls is also saved and checked at its full height, as `<name>-full.png`.
 */
export async function saveScreenshot(page, name, options) {
  async function captureViewport(fileName) {
    await waitUntilSettled(page);
    await takeScreenshot(page, getScreenshotPath(fileName));
    return findScreenProblems(page, options);
  }

  const problems = await captureViewport(name);
  const overflow = await page.evaluate(getScrollOverflow);
  if (overflow > 1) {
    const viewport = page.viewportSize();
    const height = Math.min(viewport.height + overflow, MAX_SCREENSHOT_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    problems.push(...(await captureViewport(`${name}-full`)));
    await page.setViewportSize(viewport);
  }
  expect.soft([...new Set(problems)], `problems on ${name}`).toEqual([]);
}
