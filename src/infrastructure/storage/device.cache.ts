import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { SerialQueue } from './serial.queue';
import type { Cipher, KeyValueStorage } from './storage.types';

/** One account's JSON values on this device. Operations take effect in call order. */
export class DeviceCache {
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly namespace: string,
    private readonly cipher?: Cipher,
  ) {}

  /** Resolves with null when `key` is absent or its value is corrupt. */
  get<Value>(key: string): Promise<Value | null> {
    return this.queue.enqueue(async () => {
      const storedValue = await this.storage.getItem(this.namespace + key);
      if (storedValue === null) return null;
      try {
        return JSON.parse(this.cipher ? await this.cipher.decrypt(storedValue) : storedValue) as Value;
      } catch {
        // The parser's own error quotes the value, which can be message text.
        logBackgroundError(new Error(`Cache value of key ${key} cannot be decrypted or parsed`));
        return null;
      }
    });
  }

  async set(key: string, value: unknown): Promise<void> {
    if (this.isClosed) return;
    const json = JSON.stringify(value);
    await this.queue.enqueue(async () =>
      this.storage.setItem(this.namespace + key, this.cipher ? await this.cipher.encrypt(json) : json),
    );
  }

  async remove(key: string): Promise<void> {
    if (this.isClosed) return;
    await this.queue.enqueue(() => this.storage.removeItem(this.namespace + key));
  }

  async getKeys(prefix: string): Promise<string[]> {
    const storageKeys = await this.queue.enqueue(() => this.storage.getAllKeys());
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.namespace + prefix))
      .map((storageKey) => storageKey.slice(this.namespace.length));
  }

  /** Waits for the queued writes and discards later ones, so that a late response cannot outlive a sign-out. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.queue.enqueue(() => Promise.resolve());
  }
}
