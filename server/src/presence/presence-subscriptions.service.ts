import { Injectable } from '@nestjs/common';
import { createBatchLoader } from '../common/batch-loader.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { PresenceRepository } from './presence.repository.js';
import type { Presence, PresenceEntry } from './presence.schemas.js';

/** The sockets that subscribe to one user, each with the presence that it was last sent. */
type Subscribers = Map<RealtimeSocket, Presence | null>;

/**
 * Sends presence changes to this node's subscribers. Node events carry only the ids of stale users;
 * the value always comes from the database, so the order of their events does not matter.
 */
@Injectable()
export class PresenceSubscriptionsService {
  private readonly subscribersByUserId = new Map<string, Subscribers>();
  private readonly userIdsBySocket = new Map<RealtimeSocket, string[]>();
  private readonly staleUserIds = new Set<string>();
  private readonly entryLoader = createBatchLoader(async (userIds: readonly string[]) => {
    const entries = await this.repository.findPresences([...new Set(userIds)]);
    const entriesByUserId = new Map(entries.map((entry) => [entry.userId, entry]));
    return userIds.map((userId) => entriesByUserId.get(userId));
  });

  constructor(
    private readonly publisher: RealtimePublisher,
    private readonly repository: PresenceRepository,
  ) {}

  /** Replaces the socket's subscriptions and returns the current presence of those users that exist. */
  async subscribeSocket(socket: RealtimeSocket, requestedUserIds: string[]): Promise<PresenceEntry[]> {
    // A socket can close while its event is being validated; nothing would remove its subscriptions.
    if (socket.disconnected) {
      return [];
    }
    const userIds = [...new Set(requestedUserIds)];
    this.unsubscribeSocket(socket);
    this.userIdsBySocket.set(socket, userIds);
    for (const userId of userIds) {
      const subscribers = this.subscribersByUserId.get(userId) ?? new Map<RealtimeSocket, Presence | null>();
      this.subscribersByUserId.set(userId, subscribers.set(socket, null));
    }
    const loadedEntries = await Promise.all(userIds.map((userId) => this.entryLoader.load(userId)));
    return loadedEntries
      .filter((entry) => entry !== undefined)
      .map((entry) => this.recordInitialEntry(socket, entry));
  }

  unsubscribeSocket(socket: RealtimeSocket): void {
    for (const userId of this.userIdsBySocket.get(socket) ?? []) {
      const subscribers = this.subscribersByUserId.get(userId);
      subscribers?.delete(socket);
      if (subscribers?.size === 0) {
        this.subscribersByUserId.delete(userId);
      }
    }
    this.userIdsBySocket.delete(socket);
  }

  invalidateUsers(userIds: Iterable<string>): void {
    for (const userId of userIds) {
      if (this.subscribersByUserId.has(userId)) {
        this.staleUserIds.add(userId);
      }
    }
  }

  invalidateAllUsers(): void {
    this.invalidateUsers(this.subscribersByUserId.keys());
  }

  /** Sends each socket one event with the invalidated values that are new to it. Returns the event count. */
  async publishChanges(): Promise<number> {
    if (this.staleUserIds.size === 0) {
      return 0;
    }
    const userIds = [...this.staleUserIds];
    this.staleUserIds.clear();
    const entries = await this.repository.findPresences(userIds).catch((error: unknown) => {
      this.invalidateUsers(userIds);
      throw error;
    });
    const itemsBySocket = new Map<RealtimeSocket, PresenceEntry[]>();
    for (const entry of entries) {
      this.subscribersByUserId.get(entry.userId)?.forEach((sentPresence, socket, subscribers) => {
        if (sentPresence !== entry.presence) {
          subscribers.set(socket, entry.presence);
          const items = itemsBySocket.get(socket) ?? [];
          items.push(entry);
          itemsBySocket.set(socket, items);
        }
      });
    }
    itemsBySocket.forEach((items, socket) =>
      this.publisher.publishToSocket(socket, 'presence:changed', { items }),
    );
    return itemsBySocket.size;
  }

  /** A change that was published while `entry` was loading takes precedence over it. */
  private recordInitialEntry(socket: RealtimeSocket, entry: PresenceEntry): PresenceEntry {
    const subscribers = this.subscribersByUserId.get(entry.userId);
    const presence = subscribers?.get(socket) ?? entry.presence;
    if (subscribers?.has(socket)) {
      subscribers.set(socket, presence);
    }
    return { userId: entry.userId, presence };
  }
}
