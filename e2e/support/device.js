import { expect } from '@playwright/test';
import { containsPoint } from '../../src/input/geometry';
import { REPEAT_INTERVAL_MS } from '../../src/input/timing';
import {
  blockHotReload,
  createOfflineSwitch,
  watchForeignRequests,
} from './network';

// Metro builds the bundle during the first load.
const LOAD_TIMEOUT_MS = 150_000;
const STACK_TRACE = /Error.*\n\s+at /;
const MAX_MESSAGE_LENGTH = 1000;

function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

function createActions(page) {
  const getPageTime = () => page.evaluate(() => Date.now());
  const readLog = name => page.evaluate(key => window.previewLog[key], name);
  let lastSelection = null;

  /** A string must equal the control's label; a RegExp may match part of it. */
  function getButton(label) {
    return page.getByRole('button', { name: label, exact: true });
  }

  /** Taps a control, given by label or locator, once the tap would not count as a tremor. */
  async function selectTarget(target) {
    const locator = target.tap ? target : getButton(target);
    await expect(locator).toBeEnabled();
    const rect = await locator.boundingBox();
    if (lastSelection && containsPoint(lastSelection.rect, getCenter(rect))) {
      await expect
        .poll(getPageTime, { intervals: [50] })
        .toBeGreaterThan(lastSelection.time + REPEAT_INTERVAL_MS);
    }
    await locator.tap();
    lastSelection = { rect, time: await getPageTime() };
  }

  async function enterDigits(digits) {
    for (const digit of String(digits)) await getButton(digit).tap();
  }

  async function signIn({ code }) {
    await enterDigits(code);
    await getButton('시작하기').tap();
    await expect(getButton('시작하기')).toBeHidden();
  }

  /** Runs `openPicker`, then answers the photo picker with a path or `{name, mimeType, buffer}`. */
  async function choosePhoto(openPicker, file) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      openPicker(),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Waits for the print dialog, closes it and returns the page's HTML. */
  async function closePrintDialog() {
    const dialog = page.locator('#print-dialog[open]');
    const html = await dialog.locator('iframe').getAttribute('srcdoc');
    await dialog.getByRole('button').tap();
    return html;
  }

  return {
    getButton,
    selectTarget,
    enterDigits,
    signIn,
    choosePhoto,
    closePrintDialog,
    getSpokenTexts: () => readLog('spokenTexts'),
    getPlayedSounds: () => readLog('playedSounds'),
    getPrintedDocuments: () => readLog('printedDocuments'),
    getSharedDocuments: () => readLog('sharedDocuments'),
    getSettingsOpenCount: () => readLog('settingsOpenCount'),
  };
}

/** Opens the preview in `context`, and reports page errors and foreign requests to `onProblem`. */
export async function launchDevice(
  context,
  { name, parameters, apiUrl, onProblem },
) {
  const previewUrl = process.env.PREVIEW_URL;
  const page = await context.newPage();
  page.on('pageerror', error => onProblem(`${name}: ${error.stack}`));
  // React logs an error that an error boundary caught, and raises no page error.
  page.on('console', message => {
    if (message.type() === 'error' && STACK_TRACE.test(message.text())) {
      onProblem(`${name}: ${message.text().slice(0, MAX_MESSAGE_LENGTH)}`);
    }
  });
  page.on('response', response => {
    if (
      response.status() === 404 &&
      response.url().startsWith(`${previewUrl}/`)
    ) {
      onProblem(`${name} is missing the asset ${response.url()}`);
    }
  });
  watchForeignRequests(page, [previewUrl, apiUrl], url =>
    onProblem(`${name} requested ${url}`),
  );
  await blockHotReload(page, previewUrl);
  const setOffline = await createOfflineSwitch(page, apiUrl);

  /** Loads the app again with its stored data. `changes` replaces URL parameters. */
  async function restart(changes) {
    const query = new URLSearchParams({
      device: name,
      server: apiUrl,
      audio: 'short',
      ...parameters,
      ...changes,
    });
    const [bundle] = await Promise.all([
      page.waitForResponse(/preview[^/]*\.(bundle|js)/, {
        timeout: LOAD_TIMEOUT_MS,
      }),
      page.goto(`${previewUrl}/preview.html?${query}`, {
        timeout: LOAD_TIMEOUT_MS,
      }),
    ]);
    if (!bundle.ok()) {
      const response = await fetch(bundle.url());
      throw new Error(`The bundle failed to build: ${await response.text()}`);
    }
    await page
      .getByRole('button')
      .first()
      .waitFor({ timeout: LOAD_TIMEOUT_MS / 2 });
  }

  await restart();
  return { page, restart, setOffline, ...createActions(page) };
}
