import { expect } from '@playwright/test';
import { openAdultArea } from './adult';

/** Resolves to the previewed page's body once it is rendered. */
export async function waitForPreview(device) {
  await expect(device.getButton('인쇄하기')).toBeEnabled();
  const body = device.page
    .frameLocator('iframe[title="미리 보는 쪽"]:visible')
    .locator('body');
  await expect(body).toContainText('하루콩');
  return body;
}

/** Taps 인쇄하기 and resolves to the HTML that the print dialog shows. */
export async function printPreviewedPage(device) {
  await device.getButton('인쇄하기').tap();
  await expect(device.page.locator('#print-dialog[open]')).toBeVisible();
  return device.closePrintDialog();
}

/** Signs in as `account`, passes the gate and opens the tool named `label`. */
export async function openAdultTool(device, account, label) {
  await device.signIn(account);
  await openAdultArea(device);
  await device.getButton(label).tap();
}

export const chooseOption = (device, name) =>
  device.page.getByRole('radio', { name, exact: true }).tap();

export async function openCatalogActivity(device, title) {
  await device.page.getByRole('textbox', { name: '활동 찾기' }).fill(title);
  await device.getButton(title).tap();
}

export async function chooseBoardWords(device, words) {
  await device.getButton('낱말 고르기').tap();
  for (const word of words) {
    await device.page.getByRole('textbox', { name: '낱말로 찾기' }).fill(word);
    await device.getButton(word).tap();
  }
  await device.getButton('다 골랐어요').tap();
}
