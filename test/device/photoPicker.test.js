import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createPhotoPickerDevice } from '../../src/device/photoPicker';
import { setPlatform } from '../support/platform';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/fileSystemMock').createFileSystemMock(),
);

const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');

const ASSET = {
  uri: 'file:///tmp/photo.jpg',
  type: 'image/jpg',
  width: 1200,
  height: 1600,
  fileSize: 300_000,
};

beforeEach(() => jest.clearAllMocks());

function pickFromLibrary(response) {
  launchImageLibrary.mockResolvedValue(response);
  return createPhotoPickerDevice().pickPhoto({ source: 'library' });
}

it('returns the picked photo with a standard MIME type', async () => {
  expect(await pickFromLibrary({ assets: [ASSET] })).toEqual({
    status: 'picked',
    uri: 'file:///tmp/photo.jpg',
    mimeType: 'image/jpeg',
    width: 1200,
    height: 1600,
  });
});

it('asks the library to downsize and re-encode the photo', async () => {
  await pickFromLibrary({ assets: [ASSET] });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    quality: 0.8,
    maxWidth: 1600,
    maxHeight: 1600,
    assetRepresentationMode: 'compatible',
  });
});

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
  ['unavailable', { errorCode: 'camera_unavailable' }],
  ['invalid', { errorCode: 'others' }],
  ['invalid', { assets: [{ ...ASSET, width: -1, height: -1 }] }],
  ['tooLarge', { assets: [{ ...ASSET, fileSize: 10_485_761 }] }],
])('reports %s for the response %j', async (status, response) => {
  expect(await pickFromLibrary(response)).toEqual({ status });
});

it('does not open the iOS camera without permission', async () => {
  setPlatform('ios');
  request.mockResolvedValueOnce('blocked');
  const result = await createPhotoPickerDevice().pickPhoto({
    source: 'camera',
  });
  expect(result).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it("opens Android's camera app without asking for permission", async () => {
  setPlatform('android');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  const result = await createPhotoPickerDevice().pickPhoto({
    source: 'camera',
  });
  expect(result.status).toBe('picked');
  expect(request).not.toHaveBeenCalled();
});

it.each([
  ['android', '/cache/rn_image_picker_lib_temp_1.jpg'],
  ['ios', '/tmp/0A1B2C3D-0000-4000-8000-0123456789AB.jpg'],
])('deletes only its own temporary files on %s', async (platform, path) => {
  setPlatform(platform);
  fileSystem.paths = [path, '/cache/other.jpg', '/tmp/other.jpg'];
  await createPhotoPickerDevice().deleteTemporaryFiles();
  expect(fileSystem.paths).toEqual(['/cache/other.jpg', '/tmp/other.jpg']);
});
