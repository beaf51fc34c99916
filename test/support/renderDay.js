import { createFakeServer } from '../fakes/server';
import { renderApp, selectTarget } from './renderApp';

/** Renders a student's app on a tab of the day section. */
export async function renderDayTab(
  tabLabel,
  { settings, deviceOverrides } = {},
) {
  const server = createFakeServer();
  const account = server.addStudent(settings);
  const app = await renderApp({ server, account, deviceOverrides });
  await selectTarget('일과');
  await selectTarget(tabLabel);
  return app;
}
