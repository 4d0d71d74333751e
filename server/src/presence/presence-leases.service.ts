import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Clock, SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { NodeBus } from '../realtime/node-bus.js';
import { RealtimeServer, type RealtimeSocket } from '../realtime/realtime.server.js';
import { EventBudget } from './event-budget.js';
import { PresenceSubscriptionsService } from './presence-subscriptions.service.js';
import { PresenceRepository, type Lease } from './presence.repository.js';

const FLUSH_INTERVAL_MS = 250;
/** When thousands connect at once, their changes accumulate into fewer events, which leaves time for handshakes. */
const EVENTS_PER_FLUSH = 250;
const RENEWAL_INTERVAL_MS = 30 * SECOND_MS;
/** Outlasts one missed renewal. */
export const LEASE_DURATION_MS = 75 * SECOND_MS;

/** Holds one lease per socket of this node. The leases of a node that stops renewing them expire. */
@Injectable()
export class PresenceLeasesService implements OnModuleInit, OnApplicationShutdown {
  private readonly leases = new Map<string, Lease>();
  /** Leases that were changed or released since the last write, by socket id. */
  private readonly dirtyLeases = new Map<string, Lease>();
  private readonly eventBudget = new EventBudget(EVENTS_PER_FLUSH);
  private readonly flushTask = new PeriodicTask('PresenceFlush', FLUSH_INTERVAL_MS, async () => {
    await this.writeDirtyLeases();
    await this.eventBudget.runInterval(() => this.subscriptionsService.publishChanges());
  });
  private readonly renewalTask = new PeriodicTask('PresenceRenewal', RENEWAL_INTERVAL_MS, () =>
    this.renewLeases(),
  );

  constructor(
    private readonly clock: Clock,
    private readonly nodeBus: NodeBus,
    private readonly repository: PresenceRepository,
    private readonly server: RealtimeServer,
    private readonly subscriptionsService: PresenceSubscriptionsService,
  ) {}

  async onModuleInit(): Promise<void> {
    // The leases of a crashed node would otherwise count as online until the first renewal.
    await this.repository.deleteExpiredLeases(this.clock.now());
    this.server.on('presence:invalidated', (userIds) => this.subscriptionsService.invalidateUsers(userIds));
    this.nodeBus.onConnected(() => this.subscriptionsService.invalidateAllUsers());
    this.flushTask.start();
    this.renewalTask.start();
  }

  /** The sockets are closed by now, so the last flush releases their leases. */
  async onApplicationShutdown(): Promise<void> {
    await this.renewalTask.stop();
    await this.flushTask.stop();
    await this.flushTask.run();
  }

  holdLease(socket: RealtimeSocket, presence: Lease['presence']): void {
    // A socket can close while its event is being validated; nothing would release its lease.
    if (socket.connected && this.leases.get(socket.id)?.presence !== presence) {
      const { userId, deviceId } = socket.data.caller;
      const lease = { socketId: socket.id, userId, deviceId, presence };
      this.leases.set(socket.id, lease);
      this.dirtyLeases.set(socket.id, lease);
    }
  }

  releaseLease(socket: RealtimeSocket): void {
    const lease = this.leases.get(socket.id);
    if (lease) {
      this.leases.delete(socket.id);
      this.dirtyLeases.set(socket.id, lease);
    }
  }

  /** Also rereads every subscribed user, which covers expired leases and node events that were lost. */
  async renewLeases(): Promise<void> {
    this.markDirty(this.leases.values());
    await this.flushTask.run();
    await this.repository.deleteExpiredLeases(this.clock.now());
    this.subscriptionsService.invalidateAllUsers();
    await this.flushTask.run();
  }

  private markDirty(leases: Iterable<Lease>): void {
    for (const lease of leases) {
      this.dirtyLeases.set(lease.socketId, lease);
    }
  }

  private async writeDirtyLeases(): Promise<void> {
    if (this.dirtyLeases.size === 0) {
      return;
    }
    const dirtyLeases = [...this.dirtyLeases.values()];
    const socketIds = [...this.dirtyLeases.keys()];
    this.dirtyLeases.clear();
    try {
      await this.repository.writeLeases(
        socketIds.flatMap((socketId) => this.leases.get(socketId) ?? []),
        socketIds.filter((socketId) => !this.leases.has(socketId)),
        this.clock.getOffsetTime(LEASE_DURATION_MS),
      );
    } catch (error) {
      this.markDirty(dirtyLeases);
      throw error;
    }
    const userIds = dirtyLeases.map((lease) => lease.userId);
    this.subscriptionsService.invalidateUsers(userIds);
    this.nodeBus.emitToOtherNodes('presence:invalidated', userIds);
  }
}
