import { selectMediaStatus } from '../../src/state/media';
import { selectRecords } from '../../src/state/records';
import {
  selectSettings,
  setConsent,
  updateSettings,
} from '../../src/state/settings';
import { selectSyncStatus } from '../../src/state/sync';
import { listAppFiles, saveScene } from '../support/mediaFixtures';
import { launchSignedInApp } from '../support/testApp';
import { setUpRealServer } from './support/realServer';

const server = setUpRealServer();

let student;
let app;
let otherApp;

async function changeConsent(targetApp, isGranted) {
  await targetApp.dispatch(setConsent(student.id, isGranted));
  await targetApp.sync();
}

async function reconnect(targetApp) {
  targetApp.device.network.setConnected(true);
  await targetApp.sync();
  await targetApp.sync();
}

async function getDownloadStatus(mediaId) {
  const { status } = await server.download({
    url: `${server.serverUrl}/media/${mediaId}?studentId=${student.id}`,
    headers: { Authorization: `Bearer ${student.token}` },
  });
  return status;
}

beforeEach(async () => {
  ({ student } = await server.createCenter());
  app = await launchSignedInApp(server, student);
  await changeConsent(app, true);
  otherApp = await launchSignedInApp(server, student);
});

describe('personal media', () => {
  it("reaches the student's other device", async () => {
    const { photoRef } = await saveScene(app, student.id);

    await app.sync();
    await otherApp.sync();

    expect(otherApp.select(selectMediaStatus, photoRef)).toBe('ready');
    expect(
      await otherApp.services.media.getDisplayUri(student.id, photoRef),
    ).toMatch(/^data:image\/jpeg;base64,/);
  });

  it('is deleted everywhere by a withdrawal', async () => {
    const { mediaId } = await saveScene(app, student.id);
    await app.sync();
    await otherApp.sync();

    await changeConsent(app, false);
    await otherApp.sync();

    expect(await getDownloadStatus(mediaId)).toBe(404);
    expect([...listAppFiles(app), ...listAppFiles(otherApp)]).toEqual([]);
    expect(otherApp.select(selectRecords, 'scenes')).toEqual([]);
  });

  it('is kept when it follows a withdrawal and a new grant made offline', async () => {
    app.device.network.setConnected(false);
    await changeConsent(app, false);
    await changeConsent(app, true);
    const { mediaId, scene } = await saveScene(app, student.id);

    await reconnect(app);

    expect(await getDownloadStatus(mediaId)).toBe(200);
    expect(await server.listIds('scenes', student.id)).toEqual([scene.id]);
  });
});

describe('a device that was offline during a withdrawal', () => {
  beforeEach(() => otherApp.device.network.setConnected(false));

  it.each([
    ['a settings edit', () => updateSettings(student.id, { choiceCount: 4 })],
    ['a grant', () => setConsent(student.id, true)],
  ])('cannot restore consent with %s', async (_, createAction) => {
    await changeConsent(app, false);
    await otherApp.dispatch(createAction());

    await reconnect(otherApp);
    await app.sync();

    expect(otherApp.select(selectSettings).mediaConsent).toBe(false);
    expect(app.select(selectSettings).mediaConsent).toBe(false);
  });

  it.each([
    ['while consent stays off', [false]],
    ['after a new grant', [false, true]],
  ])('cannot add its scene or photo %s', async (_, decisions) => {
    for (const isGranted of decisions) await changeConsent(app, isGranted);
    const { mediaId } = await saveScene(otherApp, student.id);

    await reconnect(otherApp);

    expect(await getDownloadStatus(mediaId)).toBe(404);
    expect(await server.listIds('scenes', student.id)).toEqual([]);
    expect(await server.listIds('board_tiles', student.id)).toEqual([]);
    expect(listAppFiles(otherApp)).toEqual([]);
    expect(otherApp.select(selectSyncStatus).unsentCount).toBe(0);
  });
});
