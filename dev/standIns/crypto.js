import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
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
      return gcm(key, iv, associatedData).decrypt(concatBytes(ciphertext, tag));
    },
    final() {},
  };
}

function createHmac(algorithm, key) {
  return {
    update: text => ({
      digest: () => Buffer.from(hmac(sha256, key, Buffer.from(text))),
    }),
  };
}

function decodeBase64(text) {
  const binaryText = atob(text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

/** Node's API for AES-256-GCM and HMAC-SHA-256, with one `update` per message. */
export function createCryptoStandIn() {
  const textDecoder = new TextDecoder();
  return {
    Buffer,
    createCipheriv,
    createDecipheriv,
    createHmac,
    decodeBase64,
    decodeUtf8: bytes => textDecoder.decode(bytes),
    randomBytes: length =>
      Buffer.from(crypto.getRandomValues(new Uint8Array(length))),
  };
}
