import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakes/server';
import { remountApp, renderApp } from '../support/renderApp';

function renderStudentApp() {
  const server = createFakeServer();
  return renderApp({ server, account: server.addStudent() });
}

it('opens no second database connection when the activity is recreated', async () => {
  const { device } = await renderStudentApp();
  const openConnection = jest.spyOn(device.database, 'openConnection');
  await remountApp(device);
  expect(openConnection).not.toHaveBeenCalled();
});

it("selects a child's control on a VoiceOver double tap", async () => {
  const { device } = await renderStudentApp();
  const target = await screen.findByRole('button', { name: '보고 찾기' });
  await act(async () => fireEvent(target, 'accessibilityTap'));
  expect(device.speech.spokenTexts).toEqual(['보고 찾기']);
});
