import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakePhotoPicker } from '../fakes/photoPicker';
import { createFakeServer } from '../fakes/server';
import { startFakeClock } from '../support/fakeClock';
import { typeText } from '../support/mediaScreens';
import {
  answerGate,
  findText,
  openAdultArea,
  pressControl,
  renderApp,
  selectTarget,
} from '../support/renderApp';

const queryGate = () => screen.queryByText('어른 확인');

function renderStudentApp(deviceOverrides) {
  const server = createFakeServer();
  return renderApp({ server, account: server.addStudent(), deviceOverrides });
}

async function moveToBackground() {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  await act(async () =>
    listeners.forEach(([, listener]) => listener('background')),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

it('does not speak its problem', async () => {
  const { device } = await renderStudentApp();
  await selectTarget('어른');
  expect(device.speech.spokenTexts).toEqual([]);
});

it('keeps its cooldown when it is opened again', async () => {
  await renderStudentApp();
  await selectTarget('어른');
  await answerGate(1);
  await answerGate(1);
  await answerGate(1);
  await pressControl('아이 화면으로');
  await selectTarget('어른');
  expect(await findText(/초 뒤에 다시 해 주세요/)).toBeOnTheScreen();
});

it('returns to the child screen after a minute with no input', async () => {
  await renderStudentApp();
  startFakeClock();
  await selectTarget('어른');
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(queryGate()).toBeNull();
});

it('locks again on return to a child screen', async () => {
  await renderStudentApp();
  await openAdultArea();
  await pressControl('뒤로');
  await selectTarget('어른');
  expect(queryGate()).toBeOnTheScreen();
});

it('locks again on backgrounding', async () => {
  await renderStudentApp();
  await openAdultArea();
  await moveToBackground();
  expect(queryGate()).toBeOnTheScreen();
});

it('returns to the covered screen after a correct answer', async () => {
  await renderStudentApp();
  await openAdultArea();
  await pressControl('개인정보와 안내');
  await moveToBackground();
  await answerGate();
  expect(await findText('이름을 묻지 않아요')).toBeOnTheScreen();
});

it.each([
  ['returns to a list', '일과표', '일과 추가'],
  ['opens another editor', '순서', '순서 추가'],
])(
  'stays locked when a save that %s ends behind it',
  async (_, tab, addLabel) => {
    const { services } = await renderStudentApp();
    await openAdultArea();
    for (const label of ['일과 꾸미기', tab, addLabel, '그림 고르기']) {
      await pressControl(label);
    }
    await typeText('낱말로 찾기', '바나나');
    await pressControl('바나나');
    let finishSave;
    jest.spyOn(services.records, 'save').mockReturnValueOnce(
      new Promise(resolve => {
        finishSave = resolve;
      }),
    );
    await pressControl('저장');
    await moveToBackground();
    await act(async () => finishSave({ isStored: true }));
    expect(queryGate()).toBeOnTheScreen();
  },
);

it('leaves for Today, not for the covered screen, without an answer', async () => {
  await renderStudentApp();
  await openAdultArea();
  await moveToBackground();
  await pressControl('뒤로');
  expect(await findText('자유 놀이 날')).toBeOnTheScreen();
});

it('stays open while the photo picker is in front', async () => {
  const { services } = await renderStudentApp({
    photoPicker: {
      ...createFakePhotoPicker(),
      pickPhoto: () => new Promise(() => {}),
    },
  });
  await openAdultArea();
  services.photoPicker.pickPhoto({ source: 'library' });
  await moveToBackground();
  expect(queryGate()).toBeNull();
});

it('locks on backgrounding while Sign-in covers an adult screen', async () => {
  const server = createFakeServer();
  const student = server.addStudent();
  const { services } = await renderApp({ server, account: student });
  server.reissueCode(student);
  await act(() => services.sync.syncNow());
  await openAdultArea();
  await pressControl('다시 로그인');
  await moveToBackground();
  expect(queryGate()).toBeOnTheScreen();
});
