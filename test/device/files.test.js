import * as FileSystem from '@dr.pogodin/react-native-fs';
import { createFilesDevice } from '../../src/device/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  uploadFiles: jest.fn(),
  writeFile: jest.fn(),
}));

const files = createFilesDevice();
const REQUEST = {
  url: 'https://server.test/media/1',
  headers: { Authorization: 'Bearer token' },
  path: '/temporary/1',
  mimeType: 'image/jpeg',
};

describe('the files adapter', () => {
  it('writes into a directory that is excluded from backups', async () => {
    await files.writeFile('/media/profile/1', 'AAAA');

    expect(FileSystem.mkdir).toHaveBeenCalledWith('/media/profile', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      '/media/profile/1',
      'AAAA',
      'base64',
    );
  });

  it('does not unlink an absent file', async () => {
    FileSystem.exists.mockResolvedValue(false);

    await files.deleteFile('/media/absent');

    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });

  it('uploads the multipart field `file` with PUT', async () => {
    FileSystem.uploadFiles.mockReturnValue({
      promise: Promise.resolve({ statusCode: 204 }),
    });

    await files.upload(REQUEST);

    expect(FileSystem.uploadFiles.mock.lastCall[0]).toMatchObject({
      method: 'PUT',
      headers: { Authorization: 'Bearer token' },
      files: [
        { name: 'file', filepath: '/temporary/1', filetype: 'image/jpeg' },
      ],
    });
  });

  it('resolves the status of a refused upload', async () => {
    const error = Object.assign(new Error('Forbidden'), {
      result: { statusCode: 403 },
    });
    FileSystem.uploadFiles.mockReturnValue({ promise: Promise.reject(error) });

    expect(await files.upload(REQUEST)).toBe(403);
  });

  it('rejects an upload that has no response', async () => {
    FileSystem.uploadFiles.mockReturnValue({
      promise: Promise.reject(new Error('offline')),
    });

    await expect(files.upload(REQUEST)).rejects.toThrow('offline');
  });

  it('keeps a download out of the HTTP cache', async () => {
    FileSystem.downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode: 200 }),
    });

    await files.download(REQUEST);

    expect(FileSystem.downloadFile.mock.lastCall[0]).toMatchObject({
      toFile: '/temporary/1',
      cacheable: false,
    });
  });
});
