import { install } from 'react-native-quick-crypto';
import { createCryptoDevice } from '../../src/device/crypto';
import { createCipher, generateDataKey } from '../../src/storage/cipher';

jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('../fakes/crypto').createFakeCrypto(),
  ab2str: (arrayBuffer, encoding, start, end) =>
    Buffer.from(arrayBuffer).toString(encoding, start, end),
  install: jest.fn(),
}));

describe('the crypto adapter', () => {
  it("installs the library's globals", () => {
    createCryptoDevice();

    expect(install).toHaveBeenCalled();
  });

  it('has everything that the cipher needs', () => {
    const crypto = createCryptoDevice();
    const cipher = createCipher(crypto, generateDataKey(crypto));
    const label = cipher.createIndexKey('row');

    expect(cipher.decryptJson(cipher.encryptJson('사과', label), label)).toBe(
      '사과',
    );
  });
});
