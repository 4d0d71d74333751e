import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { Unsubscribe } from '@/infrastructure/observable.types';

/** Unencrypted storage. Account data goes through DeviceCache instead. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports changes that another browser tab makes to `key`. Phones run one instance and omit it. */
  subscribe?(key: string, listener: () => void): Unsubscribe;
}

export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  decrypt(ciphertext: string): Promise<string>;
}

export interface CacheEncryption {
  generateKey(): Promise<string>;
  createCipher(encodedKey: string): Promise<Cipher>;
}
