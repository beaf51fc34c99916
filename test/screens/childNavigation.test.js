import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { createFakeSpeech } from '../fakes/speech';
import { renderApp, selectTargets } from '../support/renderApp';

const PLAYER_PATH = ['놀이', '보고 찾기', /같은 그림/];

/** Each screen, the selections that open it from Today, and a control that it shows. */
const SCREENS = [
  ['Areas', ['놀이'], '보고 찾기'],
  ["an area's activities", ['놀이', '보고 찾기'], /같은 그림/],
  ['the Sentence Builder', ['말하기', '문장'], '문장 말하기'],
  ['the saved sentences', ['말하기', '문장', '내 문장'], '돌아가기'],
  ['Scenes', ['말하기', '장면'], '빠른 말'],
  ['the safety cards', ['일과', '안전 카드'], '다쳤어요'],
  ['the timer', ['일과', '타이머', '놀기 10분'], '잠깐 멈추기'],
];

/** These have no navigation bar, so the board covers them. */
const COVERED_SCREENS = [
  ['the player', PLAYER_PATH, '다시 듣기'],
  ["the player's breaks", [...PLAYER_PATH, '쉴래요'], '놀이로 돌아가기'],
  ['a safety card', ['말하기', '안전', '다쳤어요'], '다시 말하기'],
  ['Now/Next', ['일과', '지금, 일어나기', '했어요'], '지금, 아침 먹기'],
  ['a task', ['일과', '순서', '손 씻기', '했어요'], '손 적시기'],
  ['a break', ['일과', '쉬기', '빗소리'], '빗소리'],
];

const findButton = name => screen.findByRole('button', { name });

describe("on a teacher's device with no active child", () => {
  async function renderPath(labels) {
    const server = createFakeServer();
    const account = server.addTeacher([server.addStudent()]);
    const app = await renderApp({ server, account });
    await selectTargets(labels);
    return app;
  }

  it.each(SCREENS)(
    'quick talk is one selection away from %s',
    async (_, path, controlName) => {
      await renderPath(path);
      await findButton(controlName);
      fireEvent(screen.getByLabelText('말하기'), 'accessibilityAction');
      expect(await findButton('화장실')).toBeOnTheScreen();
    },
  );

  it.each(COVERED_SCREENS)(
    'quick talk returns to %s',
    async (_, path, controlName) => {
      await renderPath([...path, '말하기', '화장실', '돌아가기']);
      expect(await findButton(controlName)).toBeOnTheScreen();
    },
  );
});

it("replaces a screen's speech when the child goes back", async () => {
  const server = createFakeServer();
  const { services } = await renderApp({
    server,
    account: server.addStudent(),
    deviceOverrides: { speech: createFakeSpeech({ isAutoFinishing: false }) },
  });
  await selectTargets(['말하기', '안전', /잃었어요/, '돌아가기']);
  expect(services.speech.getState().text).toBe('돌아가기');
});
