import { throttle } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';

import { isRetryableError } from '@/infrastructure/api/api.errors';
import type { Presence, PresenceEntry } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';

import type { DirectoryDependencies } from './directory.types';
import { ReferenceCounter } from './reference.counter';

const MAX_SUBSCRIPTION_COUNT = 300;
const SUBSCRIBE_INTERVAL_MS = 200;
const RETRY_INTERVAL_MS = 5000;

interface PresenceState {
  presences: Record<string, Presence>;
}

/** Follows the presence of the users on screen and reports this device's own. */
export class PresenceService {
  private readonly store = createStore<PresenceState>(() => ({ presences: {} }));
  readonly state: Observable<PresenceState> = this.store;

  private readonly scheduleSubscription = throttle(
    () => void this.updateSubscription().catch(logBackgroundError),
    SUBSCRIBE_INTERVAL_MS,
    { edges: ['trailing'] },
  );
  private readonly scheduleRetry = throttle(this.scheduleSubscription, RETRY_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private readonly watchers = new ReferenceCounter(this.scheduleSubscription);
  private subscribedIds: string[] = [];

  constructor(private readonly dependencies: DirectoryDependencies) {}

  start(): Unsubscribe[] {
    const { realtime } = this.dependencies;
    return [
      realtime.subscribe('presence:changed', ({ items }) =>
        this.store.setState(({ presences }) => ({ presences: { ...presences, ...indexByUserId(items) } })),
      ),
      realtime.status.subscribe(() => {
        // The server keeps the subscription per socket, so it ends with the connection.
        this.subscribedIds = [];
        this.store.setState({ presences: {} });
        this.scheduleSubscription();
      }),
      this.scheduleRetry.cancel,
    ];
  }

  startReporting(): Unsubscribe[] {
    const { realtime, appActivity } = this.dependencies;
    this.reportOwnPresence();
    return [
      appActivity.state.subscribe(() => this.reportOwnPresence()),
      realtime.status.subscribe(() => this.reportOwnPresence()),
    ];
  }

  /** Follows the user's presence until the returned function is called. */
  watchPresence(userId: string): Unsubscribe {
    return this.watchers.retainIds([userId]);
  }

  private reportOwnPresence(): void {
    const { realtime, appActivity } = this.dependencies;
    const presence = appActivity.state.getState() === 'active' ? 'online' : 'away';
    realtime.emit('presence:set', { presence }).catch(logBackgroundError);
  }

  private async updateSubscription(): Promise<void> {
    const userIds = this.watchers.getIds().slice(-MAX_SUBSCRIPTION_COUNT).sort();
    if (isEqual(userIds, this.subscribedIds)) return;
    this.subscribedIds = userIds;
    const { realtime } = this.dependencies;
    try {
      const { items } = await realtime.emit('presence:subscribe', { userIds });
      this.store.setState({ presences: indexByUserId(items) });
    } catch (error) {
      this.subscribedIds = [];
      if (isRetryableError(error) && realtime.status.getState() === 'connected') this.scheduleRetry();
      throw error;
    }
  }
}

function indexByUserId(entries: PresenceEntry[]): Record<string, Presence> {
  return Object.fromEntries(entries.map(({ userId, presence }) => [userId, presence]));
}
