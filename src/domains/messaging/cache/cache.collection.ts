import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import { getChangedKeys } from '../record.utils';

/** Values of one type, each under its own cache key, so that two browser tabs never overwrite each other's. */
export class CacheCollection<Value> {
  constructor(
    private readonly cache: DeviceCache,
    private readonly keyPrefix: string,
  ) {}

  get(id: string): Promise<Value | null> {
    return this.cache.get<Value>(this.keyPrefix + id);
  }

  set(id: string, value: Value): Promise<void> {
    return this.cache.set(this.keyPrefix + id, value);
  }

  remove(id: string): Promise<void> {
    return this.cache.remove(this.keyPrefix + id);
  }

  async getIds(): Promise<string[]> {
    const keys = await this.cache.getKeys(this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  async getAll(): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    for (const id of await this.getIds()) {
      const value = await this.get(id);
      if (value !== null) values[id] = value;
    }
    return values;
  }

  /** Writes the values that differ between the two records and removes those that `current` lacks. */
  async saveChanges(current: Record<string, Value>, previous: Record<string, Value>): Promise<void> {
    await Promise.all(
      getChangedKeys(current, previous).map((id) => {
        const value = current[id];
        return value === undefined ? this.remove(id) : this.set(id, value);
      }),
    );
  }
}
