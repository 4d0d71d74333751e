import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { CacheEncryption } from './storage.types';

/** AES-256-GCM with a random nonce per value. A stored value is base64 of nonce, ciphertext and tag. */
export const aesGcmEncryption: CacheEncryption = {
  generateKey: async () => {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },
  createCipher: async (encodedKey) => {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      encrypt: async (plaintext) => {
        const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
        return sealedData.combined('base64');
      },
      decrypt: async (ciphertext) => {
        // Android's fromCombined takes only bytes, although its type also allows base64.
        const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
        const bytes = await aesDecryptAsync(sealedData, key);
        // Android returns its cipher's whole output buffer, which can be longer than the plaintext.
        const plaintextSizeBytes = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
        return new TextDecoder().decode(bytes.slice(0, plaintextSizeBytes));
      },
    };
  },
};
