import * as Keychain from 'react-native-keychain';
import { createKeychainDevice } from '../../src/device/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aesGcmNoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createKeychainDevice();

describe('the keychain adapter', () => {
  it('stores each secret under its own service, on this device only', async () => {
    Keychain.setGenericPassword.mockResolvedValue({
      service: 'harukong.token',
    });

    await keychain.setSecret('token', 'secret');

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'token',
      'secret',
      {
        service: 'harukong.token',
        accessible: 'thisDeviceOnly',
        storage: 'aesGcmNoAuth',
      },
    );
  });

  it('rejects when a secret was not stored', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(keychain.setSecret('dataKey', 'secret')).rejects.toThrow(
      'did not store dataKey',
    );
  });

  it.each([
    ['a stored entry', { password: 'secret' }, 'secret'],
    ['an absent entry', false, null],
  ])('reads %s', async (_, entry, expected) => {
    Keychain.getGenericPassword.mockResolvedValue(entry);

    expect(await keychain.getSecret('dataKey')).toBe(expected);
  });

  it('does not report a failure as an absent entry', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

    await expect(keychain.getSecret('dataKey')).rejects.toThrow('locked');
  });
});
