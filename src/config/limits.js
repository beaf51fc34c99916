/** The server enforces the same limits. Text fields use them as `maxLength`. */
export const LEARNING_CODE_LENGTH = 8;
export const MAX_LABEL_LENGTH = 100;
export const MAX_SPOKEN_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 25_000_000;
