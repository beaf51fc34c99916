import { expect } from '@playwright/test';
import { openAdultArea } from './adult';

export const getChart = device =>
  device.page.getByRole('img', { name: /^스스로 성공한 비율 그래프/ });

/** Waits until the open report shows the whole history. */
export async function waitForReport({ page }) {
  await expect(page.getByText(/^이 기록은 한 상황에서/).last()).toBeAttached();
  await expect(page.getByText(/지난 기록을 받아 오는 중/)).toHaveCount(0);
}

/** Signs `teacher` in and opens Analysis. */
export async function openAnalysis(device, teacher) {
  await device.signIn(teacher);
  await openAdultArea(device);
  await device.getButton('학습 분석').tap();
  await waitForReport(device);
}

/** Signs `student` in and opens the guardian's report. */
export async function openGuardianReport(device, student) {
  await device.signIn(student);
  await openAdultArea(device);
  await device.getButton('학습 기록').tap();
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
