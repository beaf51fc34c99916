import { test as baseTest } from '../support';
import { openDayEditor } from '../support/day';
import {
  chooseBoardWords,
  chooseOption,
  openAdultTool,
  openCatalogActivity,
  printPreviewedPage,
  waitForPreview,
} from '../support/print';
import { openAnalysis, typeComment } from '../support/reports';
import { getScreenshotPath } from '../support/screenshots';

const A4_VIEWPORT = { width: 794, height: 1123 };

const test = baseTest.extend({
  /** Prints the previewed page and saves it as `screenshots/print/<name>.png`. */
  capturePrintedPage: ({ browser, device }, use) =>
    use(async name => {
      await waitForPreview(device);
      const html = await printPreviewedPage(device);
      const page = await browser.newPage({
        viewport: A4_VIEWPORT,
      });
      await page.setContent(html);
      await page.screenshot({ path: getScreenshotPath(`print/${name}`) });
      await page.close();
    }),
});

test('boards', async ({ device, center, capturePrintedPage }) => {
  await openAdultTool(device, center.student, '의사소통판 인쇄');
  await capturePrintedPage('board-quick');
  await chooseOption(device, '주제별');
  await capturePrintedPage('board-category');
  await chooseOption(device, '고른 낱말');
  await chooseBoardWords(device, ['우유', '김밥', '사과', '주스']);
  await capturePrintedPage('board-chosen');
});

test('worksheet and guide', async ({ device, center, capturePrintedPage }) => {
  await openAdultTool(device, center.teacher, '학습지');
  await openCatalogActivity(device, '모두 몇 개일까요');
  await capturePrintedPage('worksheet');
  await device.getButton('뒤로').tap();
  await device.getButton('뒤로').tap();
  await device.getButton('지도안').tap();
  await openCatalogActivity(device, '손 씻기 순서');
  await device.getButton('지도안 인쇄').tap();
  await capturePrintedPage('guide');
});

test('report', async ({ device, createCenter, capturePrintedPage }) => {
  const { teacher } = await createCenter({ historyWeekCount: 8 });
  await openAnalysis(device, teacher);
  await device.getButton('상담 보고서 인쇄').tap();
  await typeComment(device, '끝까지 살펴본 뒤에 고르는 모습이 늘었어요.');
  await capturePrintedPage('report');
});

test('daily supports', async ({ device, center, capturePrintedPage }) => {
  async function captureOpenList(name) {
    await device.getButton('인쇄').tap();
    await capturePrintedPage(name);
    await device.getButton('뒤로').tap();
  }

  await openDayEditor(device, center.student);
  await captureOpenList('schedule');
  await device.getButton('안전').tap();
  await captureOpenList('safety-cards');
  await device.getButton('순서').tap();
  await device.getButton('손 씻기 고치기').tap();
  await captureOpenList('task');
});
