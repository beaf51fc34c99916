import { createCryptoStandIn } from '../../dev/standIns/crypto';
import {
  createCipher,
  generateDataKey,
  getIvText,
} from '../../src/storage/cipher';
import { createFakeCrypto } from '../fakes/crypto';

const crypto = createFakeCrypto();
const dataKey = generateDataKey(crypto);
const cipher = createCipher(crypto, dataKey);
const VALUE = { text: '물 주세요' };

describe('cipher', () => {
  it('uses a new IV for every write', () => {
    const readIv = () => getIvText(cipher.encryptJson(VALUE, 'row'));

    expect(readIv()).not.toEqual(readIv());
  });

  it('refuses a payload with any byte changed', () => {
    const payload = Buffer.from(cipher.encryptJson(VALUE, 'row'), 'base64');

    const results = [...payload.keys()].map(changedIndex =>
      cipher.decryptJson(
        payload
          .map((byte, index) => (index === changedIndex ? byte ^ 1 : byte))
          .toString('base64'),
        'row',
      ),
    );

    expect(new Set(results)).toEqual(new Set([undefined]));
  });

  it('refuses a payload that was written for another row', () => {
    expect(
      cipher.decryptJson(cipher.encryptJson(VALUE, 'row'), 'other row'),
    ).toBeUndefined();
  });

  it("gives the same results with the preview's stand-in", () => {
    const previewCipher = createCipher(createCryptoStandIn(), dataKey);

    expect(
      previewCipher.decryptJson(cipher.encryptJson(VALUE, 'row'), 'row'),
    ).toEqual(VALUE);
    expect(
      cipher.decryptJson(previewCipher.encryptJson(VALUE, 'row'), 'row'),
    ).toEqual(VALUE);
    expect(previewCipher.createIndexKey('사과')).toBe(
      cipher.createIndexKey('사과'),
    );
  });
});
