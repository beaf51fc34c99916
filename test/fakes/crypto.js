import { Buffer } from 'node:buffer';
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

export function createFakeCrypto() {
  return { Buffer, createCipheriv, createDecipheriv, createHmac, randomBytes };
}
