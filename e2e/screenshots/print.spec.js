import { test } from '../support';
import { openAdultArea } from '../support/adult';
import {
  chooseBoardWords,
  chooseOption,
  openAdultTool,
  openCatalogActivity,
  waitForPreview,
} from '../support/print';
import { openTeacherHome, switchStudent } from '../support/teacher';

test.use({ centerOptions: { studentCount: 3 } });

/** The theme follows the active child, so one is selected first. */
async function openTeacherTool(device, { teacher, student }, label) {
  await openTeacherHome(device, teacher);
  await switchStudent(device, student);
  await openAdultArea(device);
  await device.getButton(label).tap();
}

test('printed boards', async ({ device, center, captureScreen }) => {
  await openAdultTool(device, center.student, '의사소통판 인쇄');
  await waitForPreview(device);
  await captureScreen(device, 'board-print-quick');
  await chooseOption(device, '주제별');
  await device.getButton('모두').tap();
  await waitForPreview(device);
  await captureScreen(device, 'board-print-category');
  await chooseOption(device, '고른 낱말');
  await captureScreen(device, 'board-print-empty');
  await chooseBoardWords(device, ['우유', '김밥', '사과', '주스']);
  await waitForPreview(device);
  await captureScreen(device, 'board-print-chosen');
});

test('worksheets', async ({ device, center, captureScreen }) => {
  await openTeacherTool(device, center, '학습지');
  await captureScreen(device, 'worksheet-list');
  await openCatalogActivity(device, '모두 몇 개일까요');
  await waitForPreview(device);
  await captureScreen(device, 'worksheet');
});

test('teaching guides', async ({ device, center, captureScreen }) => {
  await openTeacherTool(device, center, '지도안');
  await captureScreen(device, 'guide-list');
  await device.page.getByRole('textbox', { name: '활동 찾기' }).fill('우주선');
  await captureScreen(device, 'guide-list-no-results');
  await openCatalogActivity(device, '손 씻기 순서');
  await captureScreen(device, 'guide');
  await device.getButton('지도안 인쇄').tap();
  await waitForPreview(device);
  await captureScreen(device, 'print-preview');
});
