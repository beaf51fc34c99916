import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_RECORDING_SECONDS } from '../../src/screens/guardian/TileEditorScreen/hooks/useVoiceRecording';
import { startFakeClock } from '../support/fakeClock';
import { VOICE_CLIP } from '../support/mediaFixtures';
import {
  listMediaFiles,
  pickPhoto,
  renderGuardianTool,
  typeText,
} from '../support/mediaScreens';
import {
  createSentenceChange,
  createTileChange,
} from '../support/recordFactories';
import { findText, pressControl } from '../support/renderApp';

const getButton = name => screen.getByRole('button', { name });

async function renderTileEditor(label, options) {
  const app = await renderGuardianTool('낱말 카드', options);
  const { files, recorder } = app.device;
  await files.writeFile(recorder.clip.uri, VOICE_CLIP.toString('base64'));
  await pressControl(label);
  return app;
}

async function renderWordTab(options) {
  const app = await renderGuardianTool('낱말 카드', options);
  await pressControl('낱말', 'radio');
  return app;
}

describe('quick-talk tiles', () => {
  it('cannot hide an urgent message', async () => {
    await renderTileEditor('도와주세요');
    expect(await findText('숨길 수 없는 카드예요')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('keeps following the register when only the visibility changes', async () => {
    const { pullRecords } = await renderTileEditor('줘', {
      settings: { register: 'casual' },
    });
    await pressControl('아이 화면에서 숨기기', 'switch');
    await pressControl('저장');
    expect(await pullRecords('boardTiles')).toMatchObject([
      { id: 'quick:8', word: '주세요', isHidden: true },
    ]);
  });

  it('resets an edited tile without deleting its record', async () => {
    const { pullRecords } = await renderTileEditor('보리차', {
      listChanges: studentId => [
        createTileChange(studentId, {
          id: 'quick:16',
          boardKind: 'quick',
          word: '보리차',
          imageRef: 'picture:cup',
        }),
      ],
    });
    await pressControl('처음대로 되돌리기');
    await pressControl('저장');
    expect(await pullRecords('boardTiles')).toMatchObject([
      { id: 'quick:16', word: '물', imageRef: null },
    ]);
  });
});

describe('words', () => {
  it('adds a word with its picture, class and category', async () => {
    const { pullRecords } = await renderWordTab();
    await pressControl('낱말 추가');
    await typeText('낱말', ' 햇살  공원 '.normalize('NFD'));
    await pressControl('그림 고르기');
    await typeText('낱말로 찾기', '나무');
    await pressControl('나무');
    await pressControl('장소 이름', 'radio');
    await pressControl('음식', 'radio');
    await pressControl('저장');
    expect(await pullRecords('boardTiles')).toMatchObject([
      {
        boardKind: 'word',
        word: '햇살 공원',
        imageRef: 'picture:tree',
        wordClass: 'location',
        categoryId: 'food',
      },
    ]);
  });

  it('does not save a word with no text or picture', async () => {
    const { pullRecords } = await renderWordTab();
    await pressControl('낱말 추가');
    await pressControl('저장');
    expect(
      await findText('아이가 알아볼 그림을 골라 주세요.'),
    ).toBeOnTheScreen();
    expect(await pullRecords('boardTiles')).toEqual([]);
  });

  it('hides a library word', async () => {
    await renderWordTab();
    await typeText('낱말로 찾기', '바나나');
    await pressControl('바나나');
    await pressControl('아이 화면에서 숨기기', 'switch');
    await pressControl('저장');
    expect(
      await screen.findByRole('button', { name: '바나나, 숨김' }),
    ).toBeOnTheScreen();
  });

  it('deletes an added word', async () => {
    const { pullRecords } = await renderWordTab({
      listChanges: studentId => [
        createTileChange(studentId, {
          word: '뽀삐',
          categoryId: 'nature',
          wordClass: 'thing',
        }),
      ],
    });
    await pressControl('뽀삐');
    await pressControl('낱말 지우기');
    await pressControl('지우기');
    expect(await pullRecords('boardTiles')).toEqual([]);
  });

  it('deletes a saved sentence', async () => {
    const { pullRecords } = await renderGuardianTool('낱말 카드', {
      listChanges: studentId => [createSentenceChange(studentId)],
    });
    await pressControl('문장', 'radio');
    await pressControl('물 주세요. 지우기');
    await pressControl('지우기');
    expect(await pullRecords('sentences')).toEqual([]);
  });
});

describe('personal media', () => {
  it('locks the album, the camera and the recorder without consent', async () => {
    await renderTileEditor('물', { settings: { mediaConsent: false } });
    for (const label of ['앨범에서 고르기', '사진 찍기', '녹음하기']) {
      expect(getButton(label)).toBeDisabled();
    }
  });

  it('keeps only the last of two picked photos', async () => {
    const { device } = await renderTileEditor('물');
    await pickPhoto(device);
    await pickPhoto(device);
    expect(await listMediaFiles(device)).toHaveLength(2);
    await pressControl('저장');
    await waitFor(async () =>
      expect(await listMediaFiles(device)).toHaveLength(1),
    );
    expect(device.photoPicker.hasTemporaryFiles).toBe(false);
  });

  it('plays a recorded clip', async () => {
    const { device } = await renderTileEditor('물');
    await pressControl('녹음하기');
    await pressControl('녹음 끝내기');
    await pressControl('들어 보기');
    await waitFor(() =>
      expect(device.sound.playedSources).toEqual([{ uri: expect.any(String) }]),
    );
  });

  it('deletes the file of a deleted clip', async () => {
    const { device } = await renderTileEditor('물');
    await pressControl('녹음하기');
    await pressControl('녹음 끝내기');
    await pressControl('녹음 지우기');
    await pressControl('저장');
    await waitFor(async () => expect(await listMediaFiles(device)).toEqual([]));
  });

  it('ends a recording at the time limit', async () => {
    const { device } = await renderTileEditor('물');
    startFakeClock();
    await pressControl('녹음하기');
    await act(() =>
      jest.advanceTimersByTimeAsync(MAX_RECORDING_SECONDS * 1000),
    );
    jest.useRealTimers();
    expect(device.recorder.isRecording).toBe(false);
    expect(
      await screen.findByRole('button', { name: '들어 보기' }),
    ).toBeOnTheScreen();
  });

  it('stops the microphone when the editor closes', async () => {
    const { device } = await renderTileEditor('물');
    await pressControl('녹음하기');
    await pressControl('뒤로');
    expect(device.recorder).toMatchObject({
      isRecording: false,
      hasTemporaryFiles: false,
    });
  });

  it.each(['사진 찍기', '녹음하기'])(
    'links to the device settings when %s is denied',
    async label => {
      const { device } = await renderTileEditor('물');
      device.photoPicker.result = { status: 'denied' };
      device.recorder.startResult = 'denied';
      await pressControl(label);
      await pressControl('기기 설정 열기');
      expect(device.systemSettings.openCount).toBe(1);
    },
  );
});
