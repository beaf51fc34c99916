import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import {
  findText,
  openAdultArea,
  pressControl,
  renderApp,
} from '../support/renderApp';

const getWebView = () => screen.getByTestId('web-sign-in');
const queryProgress = () =>
  screen.queryByRole('progressbar', { name: '불러오는 중' });
const emitWebViewEvent = (...event) =>
  act(async () => fireEvent(getWebView(), ...event));

async function openCenterSignIn() {
  const server = createFakeServer();
  const token = server.issueToken(server.addTeacher([server.addStudent()]));
  const { device } = await renderApp({ server });
  await pressControl('센터 계정으로 로그인');
  return { device, token };
}

it('shows progress until the sign-in page has loaded', async () => {
  await openCenterSignIn();
  expect(queryProgress()).toBeOnTheScreen();
  await emitWebViewEvent('load');
  expect(queryProgress()).toBeNull();
});

it('loads the page again on retry after a load error', async () => {
  await openCenterSignIn();
  await emitWebViewEvent('error');
  expect(await findText('센터 화면을 열지 못했어요')).toBeOnTheScreen();
  await pressControl('다시 시도');
  expect(getWebView()).toBeOnTheScreen();
});

it('opens Teacher Home with the token of the redirect', async () => {
  const { token } = await openCenterSignIn();
  await emitWebViewEvent('token', token);
  expect(await findText('선생님 홈')).toBeOnTheScreen();
});

it('retries with the same token after the connection drops', async () => {
  const { device, token } = await openCenterSignIn();
  device.network.setConnected(false);
  await emitWebViewEvent('token', token);
  await findText('로그인을 마치지 못했어요');
  device.network.setConnected(true);
  await pressControl('다시 시도');
  expect(await findText('선생님 홈')).toBeOnTheScreen();
});

it('returns to the sign-in page after the server refuses the token', async () => {
  await openCenterSignIn();
  await emitWebViewEvent('token', 'revoked-token');
  await pressControl('다시 시도');
  expect(getWebView()).toBeOnTheScreen();
});

it("renders the center's pages from Teacher Home", async () => {
  const server = createFakeServer();
  await renderApp({
    server,
    account: server.addTeacher([server.addStudent()]),
  });
  await openAdultArea();
  await pressControl('학생 관리');
  expect(getWebView()).toBeOnTheScreen();
});
