import { updateProgress } from '../../src/state/levels';
import { createFakeServer } from '../fakes/server';
import { launchSignedInApp } from '../support/testApp';

const ACTIVITY = { id: 'visual-color', level: 2, isScored: true };

async function pushProgress(changes) {
  const server = createFakeServer();
  const student = server.addStudent();
  const app = await launchSignedInApp(server, server.addTeacher([student]));
  await app.dispatch(updateProgress(student.id, ACTIVITY, changes));
  await app.sync();
  return server.listRecords('activityProgress')[0];
}

describe('updateProgress', () => {
  it('keeps the evaluation window when only the pin changes', async () => {
    expect(await pushProgress({ isPinned: true })).toMatchObject({
      level: 2,
      isPinned: true,
      levelChangedAt: null,
    });
  });

  it("marks the change as a teacher's edit", async () => {
    expect(await pushProgress({ level: 3 })).toMatchObject({
      teacherEditedAt: expect.any(String),
    });
  });
});
