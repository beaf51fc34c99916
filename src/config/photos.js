/** A picked photo is scaled to this size on its longer side, in pixels. */
export const PHOTO_MAX_DIMENSION = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
