import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  install,
  randomBytes,
} from 'react-native-quick-crypto';

/** The part of Node's crypto API that the app uses. */
export function createCryptoDevice() {
  // Defines the globals `crypto` and `Buffer`, which Hermes lacks.
  install();
  return { Buffer, createCipheriv, createDecipheriv, createHmac, randomBytes };
}
