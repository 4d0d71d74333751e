import type { ErrorCode } from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';
import { type CacheDependencies, DeviceCacheManager } from '@/infrastructure/storage/device-cache.manager';
import type { SecretStore } from '@/infrastructure/storage/storage.types';

import type { Credentials, Profile } from './session.types';

const RECORD_KEY = 'sotto.session';
/** Each unsent message has one cache key with this prefix. */
export const OUTBOX_KEY_PREFIX = 'outbox:';
export const PROFILE_CACHE_KEY = 'session:profile';

/** The server's reason for ending the session of `userId`. */
export interface SessionEnd {
  reason: ErrorCode;
  userId: string;
}

/** At most one field is set, and none after the user signed out. */
interface SessionRecord {
  credentials?: Credentials;
  end?: SessionEnd;
}

/** Stores the credentials in the secret store and the profile in the account's cache. */
export class SessionRepository {
  private readonly secretStore: SecretStore;
  private readonly cacheManager: DeviceCacheManager;

  constructor(dependencies: CacheDependencies) {
    this.secretStore = dependencies.secretStore;
    this.cacheManager = new DeviceCacheManager(dependencies);
  }

  async loadRecord(): Promise<SessionRecord> {
    const json = await this.secretStore.get(RECORD_KEY);
    return json === null ? {} : (JSON.parse(json) as SessionRecord);
  }

  /** Resolves with null after a reinstallation on iOS, which keeps the keychain but not the cache. */
  async loadAccount(userId: string): Promise<{ profile: Profile; cache: DeviceCache } | null> {
    const cache = await this.cacheManager.openCache(userId);
    const profile = await cache.get<Profile>(PROFILE_CACHE_KEY);
    return profile && { profile, cache };
  }

  async saveSession(credentials: Credentials, profile: Profile): Promise<DeviceCache> {
    const cache = await this.cacheManager.openCache(credentials.userId);
    await cache.set(PROFILE_CACHE_KEY, profile);
    await this.saveRecord({ credentials });
    return cache;
  }

  async deleteSession(end?: SessionEnd): Promise<void> {
    await (end ? this.saveRecord({ end }) : this.secretStore.remove(RECORD_KEY));
    await this.deleteAccountData(end);
  }

  /** Deletes the cache. Only an expired token keeps the unsent messages, for the same user's next sign-in. */
  deleteAccountData(end?: SessionEnd): Promise<void> {
    return end?.reason === 'token_expired'
      ? this.cacheManager.deleteAllExcept(end.userId, OUTBOX_KEY_PREFIX)
      : this.cacheManager.deleteAll();
  }

  /** Calls `listener` when another browser tab signs in or out. */
  subscribeToExternalChanges(listener: () => void): Unsubscribe | undefined {
    return this.secretStore.subscribe?.(RECORD_KEY, listener);
  }

  private saveRecord(record: SessionRecord): Promise<void> {
    return this.secretStore.set(RECORD_KEY, JSON.stringify(record));
  }
}
