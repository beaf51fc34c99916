const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const INDEX_KEY_LENGTH = 15;

/** Returns a base64 secret: an AES-256 key followed by an HMAC key. */
export function generateDataKey(crypto) {
  return crypto.randomBytes(2 * KEY_LENGTH).toString('base64');
}

/** The IV is new for every write, so it identifies one version of a row. */
export function getIvText(payload) {
  return payload.slice(0, (IV_LENGTH * 4) / 3);
}

/**
 * A payload is the IV, the ciphertext and the tag, in base64. `label` is the
 * associated data, so a payload decrypts only in the row that it was written for.
 */
export function createCipher(crypto, dataKey) {
  const { Buffer } = crypto;
  const keyBytes = Buffer.from(dataKey, 'base64');
  const encryptionKey = Buffer.from(keyBytes.subarray(0, KEY_LENGTH));
  const hmacKey = Buffer.from(keyBytes.subarray(KEY_LENGTH));

  function encryptBytes(plaintext, label) {
    const iv = crypto.randomBytes(IV_LENGTH);
    const cipher = crypto.createCipheriv(ALGORITHM, encryptionKey, iv);
    cipher.setAAD(Buffer.from(label));
    const ciphertext = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([iv, ...ciphertext, cipher.getAuthTag()]).toString(
      'base64',
    );
  }

  /** Returns undefined if the payload is corrupt. */
  function decryptBytes(payload, label) {
    try {
      const bytes = crypto.decodeBase64(payload);
      const iv = bytes.subarray(0, IV_LENGTH);
      const decipher = crypto.createDecipheriv(ALGORITHM, encryptionKey, iv);
      decipher.setAAD(Buffer.from(label));
      decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
      const plaintext = decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH));
      // In GCM this outputs nothing, and throws if the tag is wrong.
      decipher.final();
      return plaintext;
    } catch {
      return undefined;
    }
  }

  return {
    encryptBytes,
    decryptBytes,

    encryptJson: (value, label) =>
      encryptBytes(Buffer.from(JSON.stringify(value)), label),

    decryptJson(payload, label) {
      const plaintext = decryptBytes(payload, label);
      return plaintext && JSON.parse(crypto.decodeUtf8(plaintext));
    },

    /** A keyed hash, so that SQL can match `text` without storing it. */
    createIndexKey: text =>
      crypto
        .createHmac('sha256', hmacKey)
        .update(text)
        .digest()
        .toString('base64', 0, INDEX_KEY_LENGTH),
  };
}
