import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_MEDIA_BYTES } from '../config/limits';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_DIMENSION } from '../config/photos';
import { deleteCacheEntries, deleteMatchingEntries } from './cacheFiles';

// The library's defaults keep the original bytes, with their GPS data and HEIC format.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: PHOTO_JPEG_QUALITY,
  maxWidth: PHOTO_MAX_DIMENSION,
  maxHeight: PHOTO_MAX_DIMENSION,
  assetRepresentationMode: 'compatible',
};
const STATUSES_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
};
const ANDROID_TEMPORARY_FILE = /^rn_image_picker_lib_temp_/;
const IOS_TEMPORARY_FILE = /^[0-9A-F-]{36}\.(gif|jpg|png)$/i;

function toResult({ didCancel, errorCode, assets }) {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) {
    return { status: STATUSES_BY_ERROR_CODE[errorCode] ?? 'invalid' };
  }
  const { uri, type, width, height, fileSize } = assets?.[0] ?? {};
  if (!(width > 0 && height > 0)) return { status: 'invalid' };
  if (fileSize > MAX_MEDIA_BYTES) return { status: 'tooLarge' };
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return { status: 'picked', uri, mimeType, width, height };
}

async function takePhoto() {
  // On iOS the library shows a black camera and no error when permission is denied.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return toResult(await launchCamera(PICKER_OPTIONS));
}

export function createPhotoPickerDevice() {
  return {
    /**
     * Resolves `{status: 'picked', uri, mimeType, width, height}`, or only a status:
     * 'cancelled', 'denied', 'unavailable', 'invalid' or 'tooLarge'.
     */
    async pickPhoto({ source }) {
      if (source === 'camera') return takePhoto();
      return toResult(await launchImageLibrary(PICKER_OPTIONS));
    },

    deleteTemporaryFiles: () =>
      Platform.OS === 'ios'
        ? deleteMatchingEntries(TemporaryDirectoryPath, IOS_TEMPORARY_FILE)
        : deleteCacheEntries(ANDROID_TEMPORARY_FILE),
  };
}
