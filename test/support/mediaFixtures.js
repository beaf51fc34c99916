import sharp from 'sharp';
import { getMediaId } from '../../src/domain/mediaRefs';
import { saveRecords } from '../../src/state/records';
import { createSceneChange, createTileChange } from './recordFactories';

const PICKED_FILE_URI = 'file:///picker/photo';

export const VOICE_CLIP = Buffer.from('\0\0\0\x18ftypM4A moov mp4a mdat');

/** Returns a sharp pipeline for a plain 8 x 4 image. */
export function createImage(size = { width: 8, height: 4 }) {
  return sharp({ create: { ...size, channels: 3, background: 'teal' } });
}

export async function importBytes(app, studentId, bytes) {
  await app.device.files.writeFile(PICKED_FILE_URI, bytes.toString('base64'));
  return app.services.media.importFile({ studentId, uri: PICKED_FILE_URI });
}

export async function importPhoto(app, studentId) {
  return importBytes(app, studentId, await createImage().jpeg().toBuffer());
}

/** Saves a scene with one hotspot. Resolves `{photoRef, mediaId, scene}`. */
export async function saveScene(app, studentId) {
  const photoRef = await importPhoto(app, studentId);
  const scene = createSceneChange(studentId, { photoRef });
  const hotspot = createTileChange(studentId, {
    boardKind: 'scene',
    word: '냉장고',
    sceneId: scene.record.id,
    x: 0.5,
    y: 0.5,
  });
  await app.dispatch(saveRecords([scene, hotspot]));
  return { photoRef, mediaId: getMediaId(photoRef), scene: scene.record };
}

/** Lists the files that the app itself has written. */
export function listAppFiles({ device }) {
  return [...device.files.contents.keys()].filter(
    path => !path.startsWith('/picker/'),
  );
}
