import { saveRecords } from '../../src/state/records';
import { createFakeServer } from '../fakes/server';
import { createTrialChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

const MAX_ANSWERED_PUSH_COUNT = 10;

it('does not repeat a push on its own live updates while storage is full', async () => {
  const server = createFakeServer();
  const student = server.addStudent();
  const app = await launchSignedInApp(server, student);
  await app.dispatch(saveRecords([createTrialChange(student.id)]));
  let pushCount = 0;
  server.interceptRequest = (request, respond) => {
    app.device.database.isFull = true;
    pushCount += request.method === 'POST' ? 1 : 0;
    return pushCount > MAX_ANSWERED_PUSH_COUNT ? { status: 503 } : respond();
  };

  await app.sync();

  expect(pushCount).toBeLessThanOrEqual(2);
});
