import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_DIMENSION,
} from '../../src/config/photos';
import { createTemporaryFiles } from './temporaryFiles';

function chooseFile(source) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') input.capture = 'environment';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function encodePhoto(bitmap) {
  const longerSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, PHOTO_MAX_DIMENSION / longerSide);
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  return { blob, width, height };
}

/** A file input that, like the native picker, downsizes the photo and applies its orientation. */
export function createPhotoPickerStandIn({ isPermissionDenied }) {
  const temporaryFiles = createTemporaryFiles();

  return {
    async pickPhoto({ source }) {
      if (isPermissionDenied) return { status: 'denied' };
      const file = await chooseFile(source);
      if (!file) return { status: 'cancelled' };
      const bitmap = await createImageBitmap(file, {
        imageOrientation: 'from-image',
      }).catch(() => null);
      if (!bitmap) return { status: 'invalid' };
      const { blob, width, height } = await encodePhoto(bitmap);
      const uri = temporaryFiles.addFile(blob);
      return { status: 'picked', uri, mimeType: blob.type, width, height };
    },
    deleteTemporaryFiles: temporaryFiles.deleteFiles,
  };
}
