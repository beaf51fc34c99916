import {
  ab2str,
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  install,
  randomBytes,
} from 'react-native-quick-crypto';

/** The part of Node's crypto API that the app uses, and two native decoders. */
export function createCryptoDevice() {
  // Defines the globals `crypto` and `Buffer`, which Hermes lacks.
  install();
  return {
    Buffer,
    createCipheriv,
    createDecipheriv,
    createHmac,
    randomBytes,
    decodeBase64: text => Buffer.from(text, 'base64'),
    // This Buffer's own toString('utf8') loops over the bytes in JavaScript.
    decodeUtf8: ({ buffer, byteOffset, length }) =>
      ab2str(buffer, 'utf8', byteOffset, byteOffset + length),
  };
}
