import { getActivity } from '../../../../src/content/activities';
import { setActiveStudent } from '../../../../src/state/account';
import { setPreference } from '../../../../src/state/preferences';
import { createFakeServer } from '../../../fakes/server';
import {
  findText,
  pressControl,
  renderApp,
  selectTarget,
} from '../../../support/renderApp';
import { launchSignedInApp } from '../../../support/testApp';

const { title, guide } = getActivity('visual-color');

async function openGuidedActivity() {
  const server = createFakeServer();
  const student = server.addStudent();
  const app = await launchSignedInApp(server, server.addTeacher([student]));
  await app.dispatch(setActiveStudent(student.id));
  await app.dispatch(setPreference('isGuideMode', true));
  app.stop();
  await renderApp({ server, deviceOverrides: app.device });
  await selectTarget('보고 찾기');
  await selectTarget(title);
}

it("shows the activity's teaching script", async () => {
  await openGuidedActivity();

  expect(await findText(guide.script[0])).toBeOnTheScreen();
});

it('follows the prompt level through the script', async () => {
  await openGuidedActivity();

  await pressControl('도와줬어요');

  expect(await findText(guide.script[1])).toBeOnTheScreen();
});
