import { Buffer } from 'node:buffer';
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

export function createFakeCrypto() {
  return {
    Buffer,
    createCipheriv,
    createDecipheriv,
    createHmac,
    randomBytes,
    decodeBase64: text => Buffer.from(text, 'base64'),
    decodeUtf8: bytes => bytes.toString('utf8'),
  };
}
