import sharp from 'sharp';
import { MAX_MEDIA_BYTES } from '../../src/config/limits';
import { setConsent } from '../../src/state/settings';
import { createFakeServer } from '../fakes/server';
import {
  createImage,
  importBytes,
  importPhoto,
  listAppFiles,
  VOICE_CLIP,
} from '../support/mediaFixtures';
import { launchSignedInApp } from '../support/testApp';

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

const getDisplayUri = ref => app.services.media.getDisplayUri(student.id, ref);

async function importAndReadBack(bytes) {
  const uri = await getDisplayUri(await importBytes(app, student.id, bytes));
  return Buffer.from(uri.split(',')[1], 'base64');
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
