import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';

const TAG_LENGTH = 16;

function createCipheriv(algorithm, key, iv) {
  let associatedData;
  let tag;
  return {
    setAAD(bytes) {
      associatedData = bytes;
    },
    update(plaintext) {
      const output = gcm(key, iv, associatedData).encrypt(plaintext);
      tag = Buffer.from(output.subarray(-TAG_LENGTH));
      return Buffer.from(output.subarray(0, -TAG_LENGTH));
    },
    final: () => Buffer.alloc(0),
    getAuthTag: () => tag,
  };
}

function createDecipheriv(algorithm, key, iv) {
  let associatedData;
  let tag;
  return {
    setAAD(bytes) {
      associatedData = bytes;
    },
    setAuthTag(bytes) {
      tag = bytes;
    },
    update(ciphertext) {
      const input = Buffer.concat([ciphertext, tag]);
      return Buffer.from(gcm(key, iv, associatedData).decrypt(input));
    },
    final: () => Buffer.alloc(0),
  };
}

function createHmac(algorithm, key) {
  return {
    update: text => ({
      digest: () => Buffer.from(hmac(sha256, key, Buffer.from(text))),
    }),
  };
}

/** Node's API for AES-256-GCM and HMAC-SHA-256, with one `update` per message. */
export function createCryptoStandIn() {
  return {
    Buffer,
    createCipheriv,
    createDecipheriv,
    createHmac,
    randomBytes: length =>
      Buffer.from(crypto.getRandomValues(new Uint8Array(length))),
  };
}
