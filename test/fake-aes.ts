import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

/** The AES functions of expo-crypto, with its Android module's argument types and oversized output buffer. */
export const fakeAes = {
  AESEncryptionKey: {
    generate: async () => ({ encoded: async (encoding: 'base64') => randomBytes(32).toString(encoding) }),
    import: async (encodedKey: string, encoding: 'base64') => Buffer.from(encodedKey, encoding),
  },
  AESSealedData: {
    fromCombined(combined: Uint8Array | string) {
      if (typeof combined === 'string') throw new TypeError('combined must be a byte array');
      return { combined, combinedSize: combined.length, ivSize: NONCE_SIZE_BYTES, tagSize: TAG_SIZE_BYTES };
    },
  },
  async aesEncryptAsync(plaintext: Uint8Array, key: Buffer) {
    const nonce = randomBytes(NONCE_SIZE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const combined = Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return { combined: async (encoding: 'base64') => combined.toString(encoding) };
  },
  async aesDecryptAsync({ combined }: { combined: Uint8Array }, key: Buffer) {
    const decipher = createDecipheriv('aes-256-gcm', key, combined.subarray(0, NONCE_SIZE_BYTES));
    decipher.setAuthTag(combined.subarray(-TAG_SIZE_BYTES));
    const ciphertext = combined.subarray(NONCE_SIZE_BYTES, -TAG_SIZE_BYTES);
    return Uint8Array.from(
      Buffer.concat([decipher.update(ciphertext), decipher.final(), Buffer.alloc(TAG_SIZE_BYTES)]),
    );
  },
};
