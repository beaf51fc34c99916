import { expect } from '@playwright/test';
import { openAdultTool } from './print';

const HISTORY_TIMEOUT_MS = 90_000;

export const getChart = device =>
  device.page.getByRole('img', { name: /^스스로 성공한 비율 그래프/ });

/** Waits until the open report shows the whole history. */
export async function waitForReport({ page }) {
  await expect(page.getByText(/^이 기록은 한 상황에서/).last()).toBeAttached();
  await expect(page.getByText(/지난 기록을 받아 오는 중/)).toHaveCount(0, {
    timeout: HISTORY_TIMEOUT_MS,
  });
}

/** Signs `teacher` in and opens Analysis. */
export async function openAnalysis(device, teacher) {
  await openAdultTool(device, teacher, '학습 분석');
  await waitForReport(device);
}

/** Signs `student` in and opens the guardian's report. */
export async function openGuardianReport(device, student) {
  await openAdultTool(device, student, '학습 기록');
  await waitForReport(device);
}

/** `length` is the label of a period, such as "12주". */
export async function selectPeriod(device, length) {
  await device.getButton(/^기간 바꾸기/).tap();
  await device.page.getByRole('radio', { name: length, exact: true }).tap();
}

export async function typeComment(device, comment) {
  await device.getButton('선생님 한마디').tap();
  await device.page.getByLabel('보호자에게 전할 말').fill(comment);
  await device.getButton('완료').tap();
}
