import type { ErrorCode } from '@/infrastructure/api/api.generated';
import type { FileStore } from '@/infrastructure/files/files.types';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';
import { type CacheDependencies, DeviceCacheManager } from '@/infrastructure/storage/device-cache.manager';
import type { SecretStore } from '@/infrastructure/storage/storage.types';

import type { Credentials, Profile } from './session.types';

const RECORD_KEY = 'sotto.session';
/** Each unsent message has one cache key with this prefix. */
export const OUTBOX_KEY_PREFIX = 'outbox:';
const SESSION_KEY_PREFIX = 'session:';
export const PROFILE_CACHE_KEY = `${SESSION_KEY_PREFIX}profile`;

type Account = Pick<Credentials, 'serverUrl' | 'userId'>;

/** The server's reason for ending an account's session. */
export interface SessionEnd extends Account {
  reason: ErrorCode;
}

/** At most one field is set, and none after the user signed out. */
interface SessionRecord {
  credentials?: Credentials;
  sessionEnd?: SessionEnd;
}

/** A copy of a server's database has the same user ids, so the id includes the server. */
function getAccountId({ serverUrl, userId }: Account): string {
  return `${serverUrl}/${userId}`;
}

/** Stores the credentials in the secret store and the profile in the account's cache. */
export class SessionRepository {
  private readonly secretStore: SecretStore;
  private readonly cacheManager: DeviceCacheManager;
  private readonly fileStore: Pick<FileStore, 'deleteFiles'>;

  constructor(dependencies: CacheDependencies & { fileStore: Pick<FileStore, 'deleteFiles'> }) {
    this.fileStore = dependencies.fileStore;
    this.secretStore = dependencies.secretStore;
    this.cacheManager = new DeviceCacheManager(dependencies);
  }

  async loadRecord(): Promise<SessionRecord> {
    const json = await this.secretStore.get(RECORD_KEY);
    return json === null ? {} : (JSON.parse(json) as SessionRecord);
  }

  /** Resolves with null after a reinstallation on iOS, which keeps the keychain but not the cache. */
  async loadAccount(account: Account): Promise<{ profile: Profile; cache: DeviceCache } | null> {
    const cache = await this.cacheManager.openCache(getAccountId(account));
    const profile = await cache.get<Profile>(PROFILE_CACHE_KEY);
    return profile && { profile, cache };
  }

  async saveSession(credentials: Credentials, profile: Profile): Promise<DeviceCache> {
    const cache = await this.cacheManager.openCache(getAccountId(credentials));
    await cache.set(PROFILE_CACHE_KEY, profile);
    await this.saveRecord({ credentials });
    return cache;
  }

  async deleteSession(sessionEnd?: SessionEnd): Promise<void> {
    await (sessionEnd ? this.saveRecord({ sessionEnd }) : this.secretStore.remove(RECORD_KEY));
    await this.deleteAccountData(sessionEnd);
  }

  /** Deletes the cache. Only an expired token keeps the unsent messages, for the same user's next sign-in. */
  async deleteAccountData(sessionEnd?: SessionEnd): Promise<void> {
    const keepsOutbox = sessionEnd?.reason === 'token_expired';
    if (keepsOutbox) await this.cacheManager.deleteAllExcept(getAccountId(sessionEnd), OUTBOX_KEY_PREFIX);
    else await this.cacheManager.deleteAll();
    await this.fileStore.deleteFiles({ keepsPendingFiles: keepsOutbox });
  }

  /** Deletes chats, drafts, unsent messages and files, and keeps the session. */
  async deleteMemberData(account: Account): Promise<void> {
    await this.cacheManager.deleteAllExcept(getAccountId(account), SESSION_KEY_PREFIX);
    await this.fileStore.deleteFiles({ keepsPendingFiles: false });
  }

  /** Calls `listener` when another browser tab signs in or out. */
  subscribeToExternalChanges(listener: () => void): Unsubscribe | undefined {
    return this.secretStore.subscribe?.(RECORD_KEY, listener);
  }

  private saveRecord(record: SessionRecord): Promise<void> {
    return this.secretStore.set(RECORD_KEY, JSON.stringify(record));
  }
}
