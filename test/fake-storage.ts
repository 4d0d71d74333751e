import { randomUUID } from 'node:crypto';

import type { CacheEncryption, KeyValueStorage, SecretStore } from '@/infrastructure/storage/storage.types';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.values.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.values.delete(key);
  getAllKeys = async () => [...this.values.keys()];
  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.values.delete(key));
}

/** Notifies subscribers of every change, so two sessions that share it behave like two browser tabs. */
export class FakeSecretStore implements SecretStore {
  readonly values = new Map<string, string>();
  private readonly subscriptions = new Set<{ key: string; listener: () => void }>();

  async get(key: string) {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    this.values.set(key, value);
    this.notifySubscribers(key);
  }

  async remove(key: string) {
    if (this.values.delete(key)) this.notifySubscribers(key);
  }

  subscribe(key: string, listener: () => void) {
    const subscription = { key, listener };
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  }

  private notifySubscribers(changedKey: string) {
    for (const { key, listener } of this.subscriptions) if (key === changedKey) listener();
  }
}

/** Like the real cipher, it hides the plaintext and rejects a value that another key produced. */
export const fakeCacheEncryption: CacheEncryption = {
  generateKey: async () => randomUUID(),
  createCipher: async (key) => ({
    encrypt: async (plaintext) => key + Buffer.from(plaintext).toString('base64'),
    decrypt: async (ciphertext) => {
      if (!ciphertext.startsWith(key)) throw new Error('The ciphertext was produced with another key');
      return Buffer.from(ciphertext.slice(key.length), 'base64').toString();
    },
  }),
};
