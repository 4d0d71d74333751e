import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

/** Returns nonce, ciphertext and tag. `context` is authenticated, so decryption needs the same value. */
export function encryptBytes(key: Buffer, plaintext: Buffer, context: string): Buffer {
  const nonce = randomBytes(NONCE_SIZE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(context));
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Throws when `key` or `context` is wrong, or when `encrypted` was changed. */
export function decryptBytes(key: Buffer, encrypted: Buffer, context: string): Buffer {
  const nonce = encrypted.subarray(0, NONCE_SIZE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_SIZE_BYTES })
    .setAAD(Buffer.from(context))
    .setAuthTag(encrypted.subarray(-TAG_SIZE_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(NONCE_SIZE_BYTES, -TAG_SIZE_BYTES)),
    decipher.final(),
  ]);
}
