import path from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../../dev/processes';
import { openAdultArea } from './adult';

const PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'src/assets/pictures/photo/playground.webp',
);

export const toJpegFile = buffer => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer,
});

/** A 4:3 photo of a playground, as a file for the picker. */
export async function createPhotoFile() {
  return toJpegFile(await sharp(PHOTO_PATH).resize(800, 600).jpeg().toBuffer());
}

export const getTextbox = ({ page }, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Signs in as the guardian and opens the tool `label` of Guardian Settings. */
export async function openGuardianTool(device, student, label) {
  await device.signIn(student);
  await openAdultArea(device);
  await device.getButton(label).tap();
}

/** Returns from a tool of Guardian Settings to Today. */
export async function leaveGuardianTool(device) {
  await device.getButton('뒤로').tap();
  await expect(device.getButton('낱말 카드')).toBeVisible();
  await device.getButton('뒤로').tap();
}

export async function openScenesTab(device) {
  await device.selectTarget('말하기');
  await device.selectTarget('장면');
}

export function pickPhoto(device, file) {
  return device.choosePhoto(
    () => device.getButton('앨범에서 고르기').tap(),
    file,
  );
}

/** Taps the editor's photo at `x` and `y`, fractions of its size. */
export async function tapCanvas({ page }, { x, y }) {
  const canvas = page.getByTestId('scene-canvas');
  const { width, height } = await canvas.boundingBox();
  await canvas.tap({ position: { x: x * width, y: y * height } });
}

/** From the scene list, fills in a new scene with `hotspots`, each `{word, x, y}`. */
export async function draftScene(device, hotspots, file) {
  await device.getButton('장면 만들기').tap();
  await pickPhoto(device, file ?? (await createPhotoFile()));
  for (const [index, { word, ...point }] of hotspots.entries()) {
    await tapCanvas(device, point);
    await getTextbox(device, `${index + 1}번 낱말`).fill(word);
  }
}

export async function saveForm(device) {
  await device.getButton('저장').tap();
  await expect(device.getButton('저장')).toBeHidden();
}

export async function createScene(device, hotspots, file) {
  await draftScene(device, hotspots, file);
  await saveForm(device);
}

/** Makes every photo and voice upload of `device` fail with 503. Resolves to a function that ends it. */
export async function failUploads({ page }, api) {
  const pattern = `${api.url}/media/**`;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(pattern, route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 503, headers })
      : route.fallback(),
  );
  return () => page.unroute(pattern);
}

/** Waits until the server has a live record of `type`, and returns it. */
export async function waitForRecord(api, student, type) {
  const findRecord = async () =>
    (await api.pullRecords(student))[type].find(record => !record.deletedAt);
  await expect.poll(findRecord).toBeDefined();
  return findRecord();
}

export function fetchMedia(api, { id, token }, mediaRef) {
  return fetch(
    `${api.url}/media/${mediaRef.replace('media:', '')}?studentId=${id}`,
    {
      headers: { Authorization: `Bearer ${token}` },
    },
  );
}

export function waitForMediaStatus(api, student, mediaRef, status) {
  return expect
    .poll(async () => (await fetchMedia(api, student, mediaRef)).status)
    .toBe(status);
}
