import { selectMediaStatus } from '../../src/state/media';
import {
  deleteRecords,
  saveRecords,
  selectRecords,
} from '../../src/state/records';
import { selectSettings, setConsent } from '../../src/state/settings';
import { selectSyncStatus } from '../../src/state/sync';
import { createFakeServer } from '../fakes/server';
import {
  importBytes,
  importPhoto,
  listAppFiles,
  saveScene,
  VOICE_CLIP,
} from '../support/mediaFixtures';
import { createTileChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

let server;
let student;
let app;

beforeEach(async () => {
  server = createFakeServer();
  student = server.addStudent({ mediaConsent: true });
  app = await launchSignedInApp(server, student);
});

const getDisplayUri = (ref, source = app) =>
  source.services.media.getDisplayUri(student.id, ref);

function answerUploadsWith(status) {
  server.interceptRequest = (request, respond) =>
    request.method === 'PUT' ? { status } : respond();
}

describe('transfers', () => {
  it('keeps a failed upload local, as waiting', async () => {
    answerUploadsWith(503);
    const { photoRef } = await saveScene(app, student.id);

    await app.sync();

    expect(app.select(selectMediaStatus, photoRef)).toBe('waiting');
    expect(app.select(selectSyncStatus).unsentCount).toBe(1);
    expect(listAppFiles(app)).toHaveLength(1);
  });

  it('counts a file that the server refuses', async () => {
    answerUploadsWith(415);
    await saveScene(app, student.id);

    await app.sync();

    expect(app.select(selectSyncStatus).refusedCount).toBe(1);
  });

  it('reports a scene on another device as ready only once its photo is there', async () => {
    const { interceptRequest } = server;
    answerUploadsWith(503);
    const { photoRef } = await saveScene(app, student.id);
    await app.sync();
    const otherApp = await launchSignedInApp(server, student);
    const statusBeforeUpload = otherApp.select(selectMediaStatus, photoRef);

    server.interceptRequest = interceptRequest;
    await app.sync();
    await otherApp.sync();

    expect(statusBeforeUpload).toBe('missing');
    expect(otherApp.select(selectMediaStatus, photoRef)).toBe('ready');
    expect(await getDisplayUri(photoRef, otherApp)).toBe(
      await getDisplayUri(photoRef),
    );
  });

  it('never uploads the photo of an edit that was not saved, and deletes it at launch', async () => {
    await importPhoto(app, student.id);
    await app.sync();

    await (await app.relaunch()).sync();

    expect(server.mediaFiles.size).toBe(0);
    expect(listAppFiles(app)).toEqual([]);
  });

  it('deletes a removed file here and on the server', async () => {
    const { photoRef, scene } = await saveScene(app, student.id);
    await app.sync();
    app.dispatch(
      deleteRecords([{ type: 'scenes', studentId: student.id, id: scene.id }]),
    );

    await app.services.media.remove(student.id, photoRef);
    await app.sync();

    expect(server.mediaFiles.size).toBe(0);
    expect(listAppFiles(app)).toEqual([]);
  });

  it('does not remove a file that a record still refers to', async () => {
    const { photoRef } = await saveScene(app, student.id);

    await app.services.media.remove(student.id, photoRef);

    expect(await getDisplayUri(photoRef)).toMatch(/^data:/);
  });

  it('deletes a file on the server only after the deletion of its record', async () => {
    const { photoRef, scene } = await saveScene(app, student.id);
    await app.sync();
    server.interceptRequest = (request, respond) =>
      request.path === '/sync' ? { status: 503 } : respond();
    app.dispatch(
      deleteRecords([{ type: 'scenes', studentId: student.id, id: scene.id }]),
    );

    await app.services.media.remove(student.id, photoRef);
    await app.sync();

    expect(
      server.exchanges.filter(({ request }) => request.method === 'DELETE'),
    ).toEqual([]);
  });

  it('downloads a removed file again when another device has used it', async () => {
    const { photoRef, scene } = await saveScene(app, student.id);
    await app.sync();
    const tile = createTileChange(student.id, { imageRef: photoRef });
    server.addRecord(tile.type, tile.record);
    app.dispatch(
      deleteRecords([{ type: 'scenes', studentId: student.id, id: scene.id }]),
    );

    await app.services.media.remove(student.id, photoRef);
    await app.sync();
    await app.sync();

    expect(app.select(selectMediaStatus, photoRef)).toBe('ready');
  });

  it('downloads a corrupt file again', async () => {
    const { photoRef } = await saveScene(app, student.id);
    await app.sync();
    app.device.files.contents.set(listAppFiles(app)[0], 'AAAA');
    const uriWhileCorrupt = await getDisplayUri(photoRef);

    await app.sync();

    expect(uriWhileCorrupt).toBeNull();
    expect(await getDisplayUri(photoRef)).toMatch(/^data:/);
  });
});

describe('withdrawal', () => {
  it('deletes scenes, hotspots and files offline, and keeps the word of a personal tile', async () => {
    app.device.network.setConnected(false);
    const { photoRef } = await saveScene(app, student.id);
    const voiceRef = await importBytes(app, student.id, VOICE_CLIP);
    await app.dispatch(
      saveRecords([
        createTileChange(student.id, {
          imageRef: photoRef,
          voiceRef,
          order: 7,
        }),
      ]),
    );
    await getDisplayUri(voiceRef);
    await getDisplayUri(photoRef);

    await app.dispatch(setConsent(student.id, false));

    expect(app.select(selectRecords, 'scenes')).toEqual([]);
    expect(app.select(selectRecords, 'boardTiles')).toMatchObject([
      { word: '할머니', order: 7, imageRef: null, voiceRef: null },
    ]);
    expect(listAppFiles(app)).toEqual([]);
    expect(await getDisplayUri(photoRef)).toBeNull();
  });

  it('deletes print files when it is pulled from another device', async () => {
    const teacherApp = await launchSignedInApp(
      server,
      server.addTeacher([student]),
    );
    const deletePrintFiles = jest.spyOn(
      teacherApp.device.printer,
      'deleteDocuments',
    );

    await app.dispatch(setConsent(student.id, false));
    await app.sync();
    await teacherApp.sync();

    expect(deletePrintFiles).toHaveBeenCalled();
  });

  it('is not undone by a page that was already on its way', async () => {
    server.addRecord('settings', server.store.getSettings(student.id));
    server.interceptRequest = async (request, respond) => {
      const response = respond();
      server.interceptRequest = () => ({ status: 503 });
      await app.dispatch(setConsent(student.id, false));
      return response;
    };

    await app.sync();

    expect(app.select(selectSettings)).toMatchObject({
      mediaConsent: false,
      consentEpoch: 1,
    });
  });

  it('cannot be made by a teacher', async () => {
    const teacherApp = await launchSignedInApp(
      server,
      server.addTeacher([student]),
    );

    await expect(
      teacherApp.dispatch(setConsent(student.id, false)),
    ).rejects.toThrow('can change its consent');
  });
});
