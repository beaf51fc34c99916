import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
  selectTarget,
} from '../support/renderApp';

function renderStudentApp() {
  const server = createFakeServer();
  return renderApp({ server, account: server.addStudent() });
}

it('renders Sign-in on a fresh install', async () => {
  await renderApp({ server: createFakeServer() });
  expect(await findText('학습 코드 8자리를 눌러 주세요')).toBeOnTheScreen();
});

it('renders Today as free play when there is no plan', async () => {
  await renderStudentApp();
  expect(await findText('자유 놀이 날')).toBeOnTheScreen();
});

it("renders an area's activities from the Area Browser", async () => {
  await renderStudentApp();
  await selectTarget('놀이');
  await selectTarget('수 놀이');
  expect(
    screen.getByRole('button', { name: '모두 몇 개일까요' }),
  ).toBeOnTheScreen();
});

it('speaks the name of a destination', async () => {
  const { device } = await renderStudentApp();
  await selectTarget('보고 찾기');
  expect(device.speech.spokenTexts).toEqual(['보고 찾기']);
});

it.each([
  ['직접 해 보기', '그림을 골라 보세요. 기록은 남지 않아요.'],
  ['저장과 전송', '아직 보내지 않은 기록'],
  ['한국어 음성', '아이폰, 아이패드'],
  ['앱 안에 머물게 하기', '아이폰, 아이패드: 사용법 유도'],
  ['그림·소리 출처', 'OpenMoji'],
  ['개인정보와 안내', '이름을 묻지 않아요'],
])('renders %s from Guardian Settings', async (label, expectedText) => {
  await renderStudentApp();
  await openAdultArea();
  await pressControl(label);
  expect(await findText(expectedText)).toBeOnTheScreen();
});
