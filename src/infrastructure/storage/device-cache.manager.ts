import { DeviceCache } from './device.cache';
import type { CacheEncryption, Cipher, KeyValueStorage, SecretStore } from './storage.types';

/** Values of another version are deleted unread. Migrate `outbox:` and `session:` keys when raising it. */
const FORMAT_VERSION = 1;
const ROOT_PREFIX = 'sotto:cache:';
const ENCRYPTION_KEY_NAME = 'sotto.cache-key';

export interface CacheDependencies {
  keyValueStorage: KeyValueStorage;
  secretStore: SecretStore;
  /** Absent in browsers, which have no safer place for the key than for the data. */
  cacheEncryption?: CacheEncryption;
}

/** Opens and deletes device caches. The device holds the data of at most one account. */
export class DeviceCacheManager {
  constructor(private readonly dependencies: CacheDependencies) {}

  async openCache(accountId: string): Promise<DeviceCache> {
    const namespace = getNamespace(accountId);
    await this.removeValues((storageKey) => !storageKey.startsWith(namespace));
    return new DeviceCache(this.dependencies.keyValueStorage, namespace, await this.loadCipher());
  }

  async deleteAll(): Promise<void> {
    await this.dependencies.secretStore.remove(ENCRYPTION_KEY_NAME);
    await this.removeValues(() => true);
  }

  /** Deletes every value except those of `accountId` whose key starts with `keyPrefix`. */
  deleteAllExcept(accountId: string, keyPrefix: string): Promise<void> {
    return this.removeValues((storageKey) => !storageKey.startsWith(getNamespace(accountId) + keyPrefix));
  }

  private async removeValues(shouldRemove: (storageKey: string) => boolean): Promise<void> {
    const { keyValueStorage } = this.dependencies;
    const storageKeys = await keyValueStorage.getAllKeys();
    const removedKeys = storageKeys.filter((key) => key.startsWith(ROOT_PREFIX) && shouldRemove(key));
    if (removedKeys.length > 0) await keyValueStorage.multiRemove(removedKeys);
  }

  private async loadCipher(): Promise<Cipher | undefined> {
    const { cacheEncryption, secretStore } = this.dependencies;
    if (!cacheEncryption) return undefined;

    let encodedKey = await secretStore.get(ENCRYPTION_KEY_NAME);
    if (encodedKey === null) {
      encodedKey = await cacheEncryption.generateKey();
      await secretStore.set(ENCRYPTION_KEY_NAME, encodedKey);
    }
    return cacheEncryption.createCipher(encodedKey);
  }
}

function getNamespace(accountId: string): string {
  return `${ROOT_PREFIX}v${FORMAT_VERSION}:${accountId}:`;
}
