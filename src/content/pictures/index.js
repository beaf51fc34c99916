import {
  DRAWING_LOADERS,
  ORIGINAL_LOADERS,
  PHOTO_LOADERS,
  REALISTIC_LOADERS,
} from '../../assets/pictures';

/** For each image style, the loader tables in order of preference. */
const LOADER_TABLES = {
  photo: [PHOTO_LOADERS, REALISTIC_LOADERS, ORIGINAL_LOADERS],
  realistic: [REALISTIC_LOADERS, ORIGINAL_LOADERS],
  drawing: [DRAWING_LOADERS, ORIGINAL_LOADERS],
};

/**
 * Returns the asset module of `pictureId` in `imageStyle`, or null for an unknown id
 * (a synced record can name a picture from a newer version of the app).
 */
export function getPictureSource(pictureId, imageStyle = 'realistic') {
  const loaders = LOADER_TABLES[imageStyle].find(table =>
    Object.hasOwn(table, pictureId),
  );
  return loaders ? loaders[pictureId]() : null;
}

export function hasPicture(pictureId) {
  return (
    Object.hasOwn(REALISTIC_LOADERS, pictureId) || isOriginalDrawing(pictureId)
  );
}

export function hasPhoto(pictureId) {
  return Object.hasOwn(PHOTO_LOADERS, pictureId);
}

/** An original drawing serves both the `realistic` and the `drawing` style. */
export function isOriginalDrawing(pictureId) {
  return Object.hasOwn(ORIGINAL_LOADERS, pictureId);
}
