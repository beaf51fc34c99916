import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { findText, renderApp, selectTarget } from '../support/renderApp';

jest.mock('../../src/screens/child/AreasScreen', () => ({
  __esModule: true,
  default: function BrokenScreen() {
    throw new Error('Injected render error');
  },
}));

async function openBrokenScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer();
  await renderApp({ server, account: server.addStudent() });
  await selectTarget('놀이');
}

it('shows a child no error text', async () => {
  await openBrokenScreen();
  expect(await findText('잠깐 쉬었다 가요')).toBeOnTheScreen();
  expect(screen.queryByText(/error/i)).toBeNull();
});

it('returns to Today after a render error', async () => {
  await openBrokenScreen();
  await selectTarget('오늘 할 일 보기');
  expect(await findText('자유 놀이 날')).toBeOnTheScreen();
});
