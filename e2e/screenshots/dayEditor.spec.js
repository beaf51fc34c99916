import { expect, test } from '../support';
import { openDayEditor } from '../support/day';

async function capturePrint(device, captureScreen, name) {
  await device.getButton('인쇄').tap();
  await expect(device.getButton('인쇄하기')).toBeEnabled();
  await captureScreen(device, name);
  await device.getButton('뒤로').tap();
}

test('schedule editor', async ({ device, center, captureScreen }) => {
  await openDayEditor(device, center.student);
  await captureScreen(device, 'day-editor');
  await capturePrint(device, captureScreen, 'day-print-schedule');
  await device.getButton('일과 추가').tap();
  await device.getButton('저장').tap();
  await captureScreen(device, 'day-editor-item-errors');
});

test('now/next editor', async ({ device, center, captureScreen }) => {
  await openDayEditor(device, center.student, '지금·다음');
  await device.getButton('정리하기').tap();
  await captureScreen(device, 'day-editor-pair');
});

test('task editor', async ({ device, center, captureScreen }) => {
  await openDayEditor(device, center.student, '순서');
  await device.getButton('손 씻기 고치기').tap();
  await capturePrint(device, captureScreen, 'day-print-task');
  await device.getButton('손 적시기 빼기').tap();
  await expect(device.page.getByText(/^뺐어요/)).toBeVisible();
  await expect(device.page.getByText(/^뺐어요/)).toBeHidden();
  await captureScreen(device, 'day-editor-task');
});

test('safety card editor', async ({ device, center, captureScreen }) => {
  await openDayEditor(device, center.student, '안전');
  await capturePrint(device, captureScreen, 'day-print-safety');
  await device.getButton('길을 잃었어요 고치기').tap();
  await captureScreen(device, 'day-editor-item');
});
