import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { findText, renderApp, selectTargets } from '../support/renderApp';

/** Opens Talk, selects `labels`, and resolves to the last spoken text. */
async function getLastSpokenAfter(labels, { settings, tiles = [] } = {}) {
  const server = createFakeServer();
  const account = server.addStudent(settings);
  tiles.forEach(tile =>
    server.addRecord('boardTiles', {
      studentId: account.id,
      order: 0,
      isHidden: false,
      ...tile,
    }),
  );
  const { device } = await renderApp({ server, account });
  await selectTargets(['말하기', ...labels]);
  return device.speech.spokenTexts.at(-1);
}

describe('quick talk', () => {
  it('speaks a tile politely by default', async () => {
    expect(await getLastSpokenAfter(['도와주세요'])).toBe('도와주세요');
  });

  it('speaks a tile casually under that setting', async () => {
    expect(
      await getLastSpokenAfter(['도와줘'], {
        settings: { register: 'casual' },
      }),
    ).toBe('도와줘');
  });

  it('shows an urgent tile although a record hides it', async () => {
    await getLastSpokenAfter([], {
      tiles: [
        { id: 'quick:1', boardKind: 'quick', word: '그만', isHidden: true },
      ],
    });
    expect(screen.getByRole('button', { name: '그만' })).toBeOnTheScreen();
  });

  it("speaks an adult's rewording of a tile", async () => {
    const tiles = [{ id: 'quick:16', boardKind: 'quick', word: '보리차' }];
    expect(await getLastSpokenAfter(['보리차'], { tiles })).toBe('보리차');
  });

  it('speaks the word of a tile whose voice clip is not on the device', async () => {
    const voiceRef = 'media:7b0c3f0e-8a51-4d0e-9d58-0a4a4b7f6c11';
    const tiles = [
      { id: 'quick:16', boardKind: 'quick', word: '물', voiceRef },
    ];
    expect(await getLastSpokenAfter(['물'], { tiles })).toBe('물');
  });
});

describe('sentence builder', () => {
  const EAT_APPLE = ['문장', '음식', '사과', '움직임', '먹어요'];

  it.each([
    ['지난 일', '사과를 먹었어요.'],
    ['물어봐요', '사과를 먹어요?'],
    ['반말', '사과를 먹어.'],
    ['낱말 그대로', '사과 먹어요'],
  ])('applies the toggle %s', async (toggle, expectedText) => {
    expect(
      await getLastSpokenAfter([...EAT_APPLE, '말끝', toggle, '문장 말하기']),
    ).toBe(expectedText);
  });

  it('removes the last tile on undo', async () => {
    expect(
      await getLastSpokenAfter([...EAT_APPLE, '하나 지우기', '문장 말하기']),
    ).toBe('사과.');
  });

  it('empties the strip on clear', async () => {
    await getLastSpokenAfter([...EAT_APPLE, '모두 지우기']);
    expect(await findText('그림을 골라 문장을 만들어요')).toBeOnTheScreen();
  });

  it('holds eight tiles at most', async () => {
    const text = await getLastSpokenAfter([
      '문장',
      ...Array(9).fill('더'),
      '문장 말하기',
    ]);
    expect(text).toBe('더 더 더 더 더 더 더 더.');
  });

  it('speaks a ninth tile, and says that the strip is full', async () => {
    expect(await getLastSpokenAfter(['문장', ...Array(9).fill('더')])).toBe(
      '더. 문장 칸이 다 찼어요.',
    );
  });

  it('keeps the strip during a visit to quick talk', async () => {
    expect(
      await getLastSpokenAfter([
        ...EAT_APPLE,
        '빠른 말',
        '문장',
        '문장 말하기',
      ]),
    ).toBe('사과를 먹어요.');
  });

  it('adds the particle to a word that an adult added', async () => {
    const tiles = [
      {
        id: 'custom-1',
        boardKind: 'word',
        word: '호떡',
        categoryId: 'food',
        wordClass: 'thing',
      },
    ];
    const labels = [
      '문장',
      '음식',
      /^종류 고르기/,
      '내 낱말',
      '호떡',
      '움직임',
      '먹어요',
      '문장 말하기',
    ];
    expect(await getLastSpokenAfter(labels, { tiles })).toBe('호떡을 먹어요.');
  });

  it('lists a sentence once although it is saved twice', async () => {
    await getLastSpokenAfter([
      ...EAT_APPLE,
      '문장 저장하기',
      '저장했어요',
      '내 문장',
    ]);
    expect(
      screen.getAllByRole('button', { name: '사과를 먹어요.' }),
    ).toHaveLength(1);
  });
});

describe('safety cards', () => {
  it('speaks a card when it opens', async () => {
    expect(await getLastSpokenAfter(['안전', /잃었어요/])).toMatch(
      /^길을 잃었어요/,
    );
  });

  it('speaks the body part that hurts', async () => {
    expect(await getLastSpokenAfter(['안전', '다쳤어요', '배'])).toBe(
      '배가 아파요.',
    );
  });
});
