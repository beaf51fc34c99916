import sharp from 'sharp';
import { expect, test } from './support';
import { createTargetSelector } from './support/accessMethods';
import {
  createScene,
  draftScene,
  failUploads,
  fetchMedia,
  getTextbox,
  leaveGuardianTool,
  openGuardianTool,
  openScenesTab,
  pickPhoto,
  saveForm,
  toJpegFile,
  waitForMediaStatus,
  waitForRecord,
} from './support/media';

const SLIDE = { word: '미끄럼틀', x: 0.25, y: 0.3 };
const SAND = { word: '모래', x: 0.7, y: 0.75 };

/** Returns the centre of `locator` in fractions of the visible scene photo. */
async function getPointOnPhoto({ page }, locator) {
  const photo = await page
    .getByTestId('scene-photo')
    .filter({ visible: true })
    .boundingBox();
  const { x, y, width, height } = await locator.boundingBox();
  return {
    x: (x + width / 2 - photo.x) / photo.width,
    y: (y + height / 2 - photo.y) / photo.height,
  };
}

const matchPoint = ({ x, y }) => ({
  x: expect.closeTo(x, 1.5),
  y: expect.closeTo(y, 1.5),
});

async function openChildScene(device, title) {
  await leaveGuardianTool(device);
  await openScenesTab(device);
  await device.selectTarget(title);
  await expect(device.getButton('돌아가기')).toBeVisible();
}

test('acceptance check 9: the Scene Editor is locked until consent, then saves a hotspot that speaks', async ({
  device,
  center,
}) => {
  await openGuardianTool(device, center.student, '생활 장면');
  await expect(device.page.getByText('보호자 동의가 필요해요')).toBeVisible();
  await expect(device.getButton('장면 만들기')).toBeHidden();

  await device.getButton('동의하러 가기').tap();
  await device.getButton('보호자로서 동의해요').tap();
  await device.getButton('뒤로').tap();
  await draftScene(device, [SLIDE]);
  await getTextbox(device, '장면 이름').fill('놀이터');
  await saveForm(device);

  await openChildScene(device, '놀이터');
  await device.selectTarget('미끄럼틀');
  await expect
    .poll(async () => (await device.getSpokenTexts()).at(-1))
    .toBe('미끄럼틀');
});

test.describe('with consent', () => {
  test.beforeEach(async ({ api, center, device }) => {
    await api.setConsent(center.student, true);
    await openGuardianTool(device, center.student, '생활 장면');
  });

  test('a hotspot follows a rotation and stays on its object at any screen size', async ({
    device,
  }) => {
    await draftScene(device, [SLIDE, SAND]);
    await device.getButton('사진 돌리기').tap();
    await saveForm(device);
    await openChildScene(device, '미끄럼틀');

    for (const viewport of [
      { width: 360, height: 640 },
      { width: 1180, height: 820 },
      { width: 844, height: 390 },
    ]) {
      await device.page.setViewportSize(viewport);
      await expect
        .poll(() => getPointOnPhoto(device, device.getButton('모래')))
        .toEqual(matchPoint({ x: 0.25, y: 0.7 }));
      expect(
        (await device.getButton('모래').boundingBox()).width,
      ).toBeGreaterThanOrEqual(56);
    }
  });

  test('dragging moves a hotspot and adds none', async ({
    api,
    center,
    device,
  }) => {
    const { page } = device;
    await draftScene(device, [SLIDE]);
    await page.getByRole('img', { name: '1번 말풍선' }).hover();
    const photo = await page.getByTestId('scene-canvas').boundingBox();
    await page.mouse.down();
    await page.mouse.move(
      photo.x + photo.width * 0.8,
      photo.y + photo.height * 0.6,
      { steps: 100 },
    );
    await page.mouse.up();
    await saveForm(device);

    expect(
      await waitForRecord(api, center.student, 'boardTiles'),
    ).toMatchObject(matchPoint({ x: 0.8, y: 0.6 }));
  });

  test('a sideways photo shows upright, and the server has no GPS data', async ({
    api,
    center,
    device,
  }) => {
    const sidewaysPhoto = await sharp({
      create: { width: 400, height: 200, channels: 3, background: 'teal' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    await draftScene(device, [SLIDE], toJpegFile(sidewaysPhoto));
    const canvas = await device.page.getByTestId('scene-canvas').boundingBox();
    expect(canvas.width / canvas.height).toBeCloseTo(0.5);
    await saveForm(device);

    const { photoRef } = await waitForRecord(api, center.student, 'scenes');
    await waitForMediaStatus(api, center.student, photoRef, 200);
    const response = await fetchMedia(api, center.student, photoRef);
    const { width, height, exif } = await sharp(
      await response.arrayBuffer(),
    ).metadata();
    expect({ width, height, exif }).toEqual({
      width: 200,
      height: 400,
      exif: undefined,
    });
  });

  test('a failed upload shows as waiting, and a second device offers the scene only with its photo', async ({
    api,
    center,
    device,
    openDevice,
  }) => {
    const restoreUploads = await failUploads(device, api);
    await createScene(device, [SLIDE]);
    await expect(device.page.getByText('올리기 대기 중')).toBeVisible();

    const tablet = await openDevice({ name: 'tablet' });
    await tablet.signIn(center.student);
    await openScenesTab(tablet);
    await expect(
      tablet.page.getByText('사진이 오고 있어요').first(),
    ).toBeVisible();
    await expect(tablet.getButton('미끄럼틀')).toBeHidden();

    await restoreUploads();
    await device.setOffline(true);
    await device.setOffline(false);
    await expect(device.page.getByText('올리기 대기 중')).toBeHidden();
    await expect(tablet.getButton('미끄럼틀').locator('img')).toHaveAttribute(
      'src',
      /^data:image\/jpeg/,
    );
  });

  test('a withdrawal made offline removes the scene here, on the server and on a second device', async ({
    api,
    center,
    device,
    openDevice,
  }) => {
    await createScene(device, [SLIDE]);
    const { photoRef } = await waitForRecord(api, center.student, 'scenes');
    const tablet = await openDevice({ name: 'tablet' });
    await tablet.signIn(center.student);
    await openScenesTab(tablet);
    await expect(tablet.getButton('미끄럼틀')).toBeVisible();

    await device.setOffline(true);
    await device.getButton('뒤로').tap();
    await device.getButton('사진·음성 동의').tap();
    await device.getButton('동의 거두기').tap();
    await device.getButton('모두 지우기').tap();
    await leaveGuardianTool(device);
    await openScenesTab(device);
    await expect(
      device.page.getByText('어른과 함께 사진 장면을 만들어요').first(),
    ).toBeVisible();

    await device.setOffline(false);
    await expect(tablet.getButton('미끄럼틀')).toBeHidden();
    await waitForMediaStatus(api, center.student, photoRef, 404);
    const { scenes, boardTiles } = await api.pullRecords(center.student);
    expect(
      [...scenes, ...boardTiles].filter(record => !record.deletedAt),
    ).toEqual([]);
  });

  test('a file that is not an image is refused, and the scene is kept', async ({
    device,
  }) => {
    await draftScene(device, [SLIDE]);
    await pickPhoto(device, toJpegFile(Buffer.from('not an image')));
    await expect(
      device.page.getByText(/사진이 아니거나 손상된 파일이에요/),
    ).toBeVisible();
    await saveForm(device);
    await expect(device.getButton('미끄럼틀').locator('img')).toBeAttached();
  });
});

for (const access of ['longPress', 'dwell', 'switchScan']) {
  test(`a child opens a scene and speaks a hotspot with only ${access}`, async ({
    api,
    center,
    device,
  }) => {
    await api.setConsent(center.student, true);
    await api.updateSettings(center.student, { access, scanIntervalMs: 1500 });
    await openGuardianTool(device, center.student, '생활 장면');
    await createScene(device, [SLIDE, SAND]);
    await device.restart();

    const selectTarget = createTargetSelector(device, access);
    for (const label of ['말하기', '장면', '미끄럼틀', '모래']) {
      await selectTarget(device.getButton(label));
    }
    await expect
      .poll(async () => (await device.getSpokenTexts()).at(-1))
      .toBe('모래');
  });
}
