import sharp from 'sharp';
import { MAX_MEDIA_BYTES } from '../../src/config/limits';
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
  createImage,
  importBytes,
  importPhoto,
  listAppFiles,
  saveScene,
} from '../support/mediaFixtures';
import { createTileChange } from '../support/recordFactories';
import { launchSignedInApp } from '../support/testApp';

const VOICE_CLIP = Buffer.from('\0\0\0\x18ftypM4A moov mp4a mdat');
const EXIF = {
  IFD0: { Make: 'PrivatePhone' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' },
};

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

async function importAndReadBack(bytes) {
  const uri = await getDisplayUri(await importBytes(app, student.id, bytes));
  return Buffer.from(uri.split(',')[1], 'base64');
}

function answerUploadsWith(status) {
  server.interceptRequest = (request, respond) =>
    request.method === 'PUT' ? { status } : respond();
}

describe('import', () => {
  it.each([
    ['JPEG', image => image.jpeg()],
    ['progressive JPEG', image => image.jpeg({ progressive: true })],
    ['PNG', image => image.png()],
    ['WebP', image => image.webp()],
    ['lossless WebP', image => image.webp({ lossless: true })],
  ])('removes the metadata of a %s and keeps its pixels', async (_, encode) => {
    const original = await encode(createImage().withExif(EXIF)).toBuffer();

    const stored = await importAndReadBack(original);

    expect(original.includes('PrivatePhone')).toBe(true);
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
    expect(await sharp(stored).raw().toBuffer()).toEqual(
      await sharp(original).raw().toBuffer(),
    );
  });

  it('keeps only the orientation of a sideways photo', async () => {
    const original = await createImage()
      .withExif(EXIF)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const metadata = await sharp(await importAndReadBack(original)).metadata();

    expect(metadata.orientation).toBe(6);
    expect(metadata.exif).toHaveLength(32);
  });

  it('drops data that a phone appends after the image', async () => {
    const original = Buffer.concat([
      await createImage().jpeg().toBuffer(),
      Buffer.from('MotionPhoto'),
    ]);

    expect((await importAndReadBack(original)).includes('MotionPhoto')).toBe(
      false,
    );
  });

  it('stores the file encrypted', async () => {
    await importBytes(app, student.id, VOICE_CLIP);

    const [path] = listAppFiles(app);

    expect(
      Buffer.from(app.device.files.contents.get(path), 'base64').includes(
        'ftyp',
      ),
    ).toBe(false);
  });

  it('gives a voice clip a playable file', async () => {
    const uri = await getDisplayUri(
      await importBytes(app, student.id, VOICE_CLIP),
    );

    expect(uri).toMatch(/^file:.*\.m4a$/);
    expect(await app.device.files.readFile(uri)).toBe(
      VOICE_CLIP.toString('base64'),
    );
  });

  it.each([
    ['text', 'unsupported', () => Buffer.from('not a photo')],
    ['an empty file', 'unsupported', () => Buffer.alloc(0)],
    [
      'a HEIC image',
      'unsupported',
      () => Buffer.from('\0\0\0\x18ftypheic meta'),
    ],
    [
      'a truncated JPEG',
      'unsupported',
      async () => (await createImage().jpeg().toBuffer()).subarray(0, -4),
    ],
    [
      'a truncated PNG',
      'unsupported',
      async () => (await createImage().png().toBuffer()).subarray(0, -20),
    ],
    ['a file over 10 MB', 'tooLarge', () => Buffer.alloc(MAX_MEDIA_BYTES + 1)],
    [
      'an image over 25 megapixels',
      'tooLarge',
      () => createImage({ width: 5001, height: 5000 }).jpeg().toBuffer(),
    ],
  ])('refuses %s as %s', async (_, kind, createBytes) => {
    await expect(
      importBytes(app, student.id, await createBytes()),
    ).rejects.toMatchObject({ kind });

    expect(listAppFiles(app)).toEqual([]);
  });

  it('refuses a file without consent', async () => {
    app.dispatch(setConsent(student.id, false));

    await expect(importPhoto(app, student.id)).rejects.toMatchObject({
      kind: 'noConsent',
    });
  });

  it('reports full storage', async () => {
    app.device.database.isFull = true;

    await expect(importPhoto(app, student.id)).rejects.toMatchObject({
      kind: 'storage',
    });
  });
});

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
      teacherApp.services.print,
      'deleteFiles',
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
