import { chunk } from 'es-toolkit/array';
import { throttle } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';

import { MAX_IDS_PER_REQUEST } from '@/infrastructure/api/api.constants';
import { isRetryableError } from '@/infrastructure/api/api.errors';
import type { User, UserList } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';

import type { DirectoryDependencies } from './directory.types';
import { ReferenceCounter } from './reference.counter';

const CACHE_KEY = 'users';
const MAX_CACHED_USER_COUNT = 800;
const BATCH_INTERVAL_MS = 10;
const RETRY_INTERVAL_MS = 5000;
const SAVE_INTERVAL_MS = 2000;

interface UserState {
  users: ReadonlyMap<string, User>;
}

/** The users that the app has seen, by id. Those on screen are loaded on demand and kept current. */
export class UserService {
  private readonly store = createStore<UserState>(() => ({ users: new Map() }));
  readonly state: Observable<UserState> = this.store;

  private readonly scheduleLoad = throttle(() => this.loadWatchedUsers(), BATCH_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private readonly scheduleRetry = throttle(this.scheduleLoad, RETRY_INTERVAL_MS, { edges: ['trailing'] });
  private readonly scheduleSave = throttle(() => this.saveUsers(), SAVE_INTERVAL_MS, { edges: ['trailing'] });
  private readonly watchers = new ReferenceCounter(this.scheduleLoad);
  private readonly displayedIds = new Set<string>();
  /** The ids requested since the last revalidation; `user:changed` keeps these users current. */
  private readonly requestedIds = new Set<string>();

  constructor(private readonly dependencies: DirectoryDependencies) {}

  start(): Unsubscribe[] {
    const { realtime, appActivity } = this.dependencies;
    this.restoreUsers().catch(logBackgroundError);
    return [
      realtime.subscribe('user:changed', (user) => this.storeUsers([user])),
      realtime.status.subscribe((status) => {
        if (status === 'connected') this.scheduleLoad();
      }),
      realtime.revalidation.subscribe(() => {
        this.requestedIds.clear();
        this.scheduleLoad();
      }),
      appActivity.state.subscribe((state) => {
        if (state === 'background') this.scheduleSave.flush();
      }),
      this.store.subscribe(() => this.scheduleSave()),
      this.scheduleRetry.cancel,
      this.scheduleSave.cancel,
    ];
  }

  /** Keeps the users loaded until the returned function is called. */
  watchUsers(userIds: string[]): Unsubscribe {
    for (const userId of userIds) this.displayedIds.add(userId);
    return this.watchers.retainIds(userIds);
  }

  async fetchUsers(
    query: { ids: string } | { query: string; cursor?: string; language: string },
  ): Promise<UserList> {
    const { api, realtime } = this.dependencies;
    // A change that arrives while the response is in flight may be newer than the response.
    const changedIds = new Set<string>();
    const unsubscribe = realtime.subscribe('user:changed', ({ id }) => changedIds.add(id));
    const page = await api.get('/users', { query }).finally(unsubscribe);
    this.storeUsers(page.items.filter(({ id }) => !changedIds.has(id)));
    return page;
  }

  private loadWatchedUsers(): void {
    const missingIds = this.watchers.getIds().filter((id) => !this.requestedIds.has(id));
    for (const ids of chunk(missingIds, MAX_IDS_PER_REQUEST)) void this.loadBatch(ids);
  }

  private async loadBatch(ids: string[]): Promise<void> {
    for (const id of ids) this.requestedIds.add(id);
    try {
      await this.fetchUsers({ ids: ids.join(',') });
    } catch (error) {
      logBackgroundError(error);
      if (!isRetryableError(error)) return;
      for (const id of ids) this.requestedIds.delete(id);
      if (this.dependencies.realtime.status.getState() === 'connected') this.scheduleRetry();
    }
  }

  /** An unchanged user keeps its identity, so that a revalidation renders nothing. */
  private storeUsers(received: User[]): void {
    for (const { id } of received) this.requestedIds.add(id);
    const { users } = this.store.getState();
    const changed = received.filter((user) => !isEqual(user, users.get(user.id)));
    if (changed.length > 0) this.store.setState({ users: new Map([...users, ...createEntries(changed)]) });
  }

  private async restoreUsers(): Promise<void> {
    const cached = await this.dependencies.cache.get<User[]>(CACHE_KEY);
    if (cached)
      this.store.setState(({ users }) => ({ users: new Map([...createEntries(cached), ...users]) }));
  }

  /** The users that were displayed by id take precedence over those that a search merely listed. */
  private saveUsers(): void {
    const { users } = this.store.getState();
    const retainedIds = [...new Set([...this.displayedIds, ...users.keys()])].slice(0, MAX_CACHED_USER_COUNT);
    const retained = retainedIds.flatMap((id) => users.get(id) ?? []);
    this.dependencies.cache.set(CACHE_KEY, retained).catch(logBackgroundError);
  }
}

function createEntries(users: User[]): [string, User][] {
  return users.map((user) => [user.id, user]);
}
