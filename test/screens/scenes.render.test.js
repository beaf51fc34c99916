import { act, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { MAX_MEDIA_BYTES } from '../../src/config/limits';
import { createFakeServer } from '../fakes/server';
import { createImage } from '../support/mediaFixtures';
import {
  listMediaFiles,
  pickPhoto,
  renderGuardianTool,
  typeText,
} from '../support/mediaScreens';
import { createSceneChange } from '../support/recordFactories';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
  selectTarget,
} from '../support/renderApp';

const queryButton = name => screen.queryByRole('button', { name });

async function draftScene(photoBytes) {
  const app = await renderGuardianTool('생활 장면');
  await pressControl('장면 만들기');
  await pickPhoto(app.device, photoBytes);
  await pressControl('말풍선 추가');
  await typeText('1번 낱말', '냉장고');
  return app;
}

async function createScene(photoBytes) {
  const app = await draftScene(photoBytes);
  await pressControl('저장');
  await waitFor(() => expect(queryButton('저장')).toBeNull());
  await waitFor(async () => {
    await app.services.sync.syncNow();
    expect(app.server.mediaFiles.size).toBe(1);
  });
  return app;
}

describe('Consent', () => {
  it('keeps consent when the withdrawal is cancelled', async () => {
    await renderGuardianTool('사진·음성 동의');
    await pressControl('동의 거두기');
    await pressControl('취소');
    expect(
      await findText(/2027년 1월 4일에 보호자가 동의했어요/),
    ).toBeOnTheScreen();
  });

  it('deletes the files of this device in an offline withdrawal', async () => {
    const { device } = await createScene();
    await act(async () => device.network.setConnected(false));
    await pressControl('뒤로');
    await pressControl('사진·음성 동의');
    await pressControl('동의 거두기');
    await pressControl('모두 지우기');
    await waitFor(async () => expect(await listMediaFiles(device)).toEqual([]));
  });

  it('is read-only for a teacher', async () => {
    const server = createFakeServer();
    await renderApp({
      server,
      account: server.addTeacher([server.addStudent()]),
    });
    await openAdultArea();
    for (const label of [/^파란 고래,/, '학생 설정', '사진·음성 동의']) {
      await pressControl(label);
    }
    expect(await findText(/동의는 보호자만 바꿀 수 있어요/)).toBeOnTheScreen();
    expect(queryButton('보호자로서 동의해요')).toBeNull();
  });
});

describe('Scene Editor', () => {
  it('is locked without consent', async () => {
    await renderGuardianTool('생활 장면', {
      settings: { mediaConsent: false },
    });
    expect(await findText('보호자 동의가 필요해요')).toBeOnTheScreen();
    expect(queryButton('장면 만들기')).toBeNull();
  });

  it('uploads a photo with its orientation and without its GPS data', async () => {
    const photo = createImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSMapDatum: 'secret-datum' } });
    const { server } = await createScene(await photo.jpeg().toBuffer());
    const { bytes } = server.exchanges.find(
      ({ request }) => request.method === 'PUT',
    ).request;
    expect((await sharp(bytes).metadata()).orientation).toBe(6);
    expect(bytes.includes('secret-datum')).toBe(false);
  });

  it.each([
    ['a text file', async () => Buffer.from('hello'), /손상된 파일/],
    [
      'a truncated JPEG',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, 40),
      /손상된 파일/,
    ],
    [
      'an oversized file',
      async () => Buffer.alloc(MAX_MEDIA_BYTES + 1),
      /사진이 너무 커요/,
    ],
  ])(
    'refuses %s and keeps the scene',
    async (_, createBytes, expectedMessage) => {
      const { device } = await draftScene();
      await pickPhoto(device, await createBytes());
      expect(await findText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByDisplayValue('냉장고')).toBeOnTheScreen();
      expect(await listMediaFiles(device)).toHaveLength(1);
    },
  );

  it('does not save a hotspot with no word', async () => {
    const { pullRecords } = await draftScene();
    await pressControl('말풍선 추가');
    await pressControl('저장');
    expect(await findText('낱말을 적어 주세요.')).toBeOnTheScreen();
    expect(await pullRecords('scenes')).toEqual([]);
  });

  it('deletes the photo of a discarded draft', async () => {
    const { device } = await draftScene();
    await pressControl('뒤로');
    await pressControl('나가기');
    await waitFor(async () => expect(await listMediaFiles(device)).toEqual([]));
  });

  it('deletes a removed hotspot from the server', async () => {
    const { pullRecords } = await createScene();
    await pressControl('냉장고');
    await pressControl('말풍선 추가');
    await typeText('2번 낱말', '식탁');
    await pressControl('1번 지우기');
    await pressControl('저장');
    expect(await pullRecords('boardTiles')).toMatchObject([{ word: '식탁' }]);
  });

  it('deletes a scene with its hotspots and its photo', async () => {
    const { server, pullRecords } = await createScene();
    await pressControl('냉장고');
    await pressControl('장면 지우기');
    await pressControl('지우기');
    await waitFor(() => expect(server.mediaFiles.size).toBe(0));
    expect([
      ...(await pullRecords('scenes')),
      ...(await pullRecords('boardTiles')),
    ]).toEqual([]);
  });
});

describe("the child's scenes", () => {
  async function openScenesTab() {
    await pressControl('뒤로');
    await pressControl('뒤로');
    await selectTarget('말하기');
    await selectTarget('장면');
  }

  it('speaks the word of a hotspot', async () => {
    const { device } = await draftScene();
    await typeText('장면 이름', '부엌');
    await pressControl('저장');
    await waitFor(() => expect(queryButton('저장')).toBeNull());
    await openScenesTab();
    await selectTarget('부엌');
    await selectTarget('냉장고');
    expect(device.speech.spokenTexts.at(-1)).toBe('냉장고');
  });

  it('does not offer a scene whose photo is not on the device', async () => {
    await renderGuardianTool('생활 장면', {
      listChanges: studentId => [
        createSceneChange(studentId, { photoRef: 'media:absent' }),
      ],
    });
    expect(await findText('내려받는 중')).toBeOnTheScreen();
    await openScenesTab();
    expect(await findText('사진이 오고 있어요')).toBeOnTheScreen();
    expect(queryButton('우리 집 부엌')).toBeNull();
  });
});
