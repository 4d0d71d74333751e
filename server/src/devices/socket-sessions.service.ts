import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/errors.schemas.js';
import { toApiError } from '../errors/to-api-error.js';
import { NodeBus } from '../realtime/node-bus.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { getUserRoom, RealtimeServer, type RealtimeSocket } from '../realtime/realtime.server.js';
import { SessionsService } from './sessions.service.js';

const REVALIDATION_INTERVAL_MS = 30 * SECOND_MS;
const OUTAGE_REVALIDATION_INTERVAL_MS = SECOND_MS;

/** Authenticates each socket once and keeps `socket.data.caller` current, so that events need no query. */
@Injectable()
export class SocketSessionsService implements OnModuleInit, OnModuleDestroy {
  private readonly revalidationTask = new PeriodicTask('SocketRevalidation', REVALIDATION_INTERVAL_MS, () =>
    this.applyCurrentSessions(),
  );
  /** While Redis is down, only the database shows another node's revocations. */
  private readonly outageTask = new PeriodicTask(
    'OutageRevalidation',
    OUTAGE_REVALIDATION_INTERVAL_MS,
    async () => {
      if (this.nodeBus.isDisconnected()) {
        await this.revalidationTask.run();
      }
    },
  );
  /** Counts the revocations and role changes that this node has learnt of. */
  private accessChangeCount = 0;

  constructor(
    private readonly nodeBus: NodeBus,
    private readonly publisher: RealtimePublisher,
    private readonly server: RealtimeServer,
    private readonly sessionsService: SessionsService,
  ) {}

  onModuleInit(): void {
    this.server.use((socket, next) => {
      this.authenticateHandshake(socket).then(
        (caller) => {
          socket.data.caller = caller;
          next();
        },
        (error: unknown) => {
          const data = toApiError(error).toBody();
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
    this.server.on('connection', (socket) => void socket.join(getUserRoom(socket.data.caller.userId)));
    this.server.on('devices:revoked', (userId, deviceIds, code) =>
      this.closeLocalSockets(userId, deviceIds, code),
    );
    this.server.on('roles:changed', () => void this.revalidateSockets());
    this.nodeBus.onConnected(() => void this.revalidateSockets());
    this.revalidationTask.start();
    this.outageTask.start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.outageTask.stop();
    await this.revalidationTask.stop();
  }

  /** Closes the devices' sockets on every node; this node's do not depend on Redis. Call it after the commit. */
  closeSockets(userId: string, deviceIds: string[], code: ErrorCode): void {
    this.closeLocalSockets(userId, deviceIds, code);
    this.nodeBus.emitToOtherNodes('devices:revoked', userId, deviceIds, code);
  }

  /** Applies a committed role change to the open sockets of every node. */
  async refreshRoles(): Promise<void> {
    this.nodeBus.emitToOtherNodes('roles:changed');
    await this.revalidateSockets();
  }

  /** Checks this node's sockets against the database, which covers node events that were lost. */
  revalidateSockets(): Promise<void> {
    this.accessChangeCount += 1;
    return this.revalidationTask.run();
  }

  private async authenticateHandshake(socket: RealtimeSocket): Promise<Caller> {
    const initialChangeCount = this.accessChangeCount;
    const caller = await this.sessionsService.authenticateToken(socket.handshake.auth.token);
    // A change during the query could not reach this socket, because it is not connected yet.
    return initialChangeCount === this.accessChangeCount ? caller : this.authenticateHandshake(socket);
  }

  private async applyCurrentSessions(): Promise<void> {
    const sockets = this.server.getLocalSockets();
    if (sockets.length === 0) {
      return;
    }
    const results = await this.sessionsService.validateDevices(
      sockets.map(({ data }) => data.caller.deviceId),
    );
    for (const [index, socket] of sockets.entries()) {
      const result = results[index];
      if (result instanceof ApiError) {
        this.endSession(socket, result.code);
      } else if (result) {
        socket.data.caller.roles = result.roles;
      }
    }
  }

  private closeLocalSockets(userId: string, deviceIds: string[], code: ErrorCode): void {
    this.accessChangeCount += 1;
    for (const socket of this.server.getLocalUserSockets(userId)) {
      if (deviceIds.includes(socket.data.caller.deviceId)) {
        this.endSession(socket, code);
      }
    }
  }

  private endSession(socket: RealtimeSocket, code: ErrorCode): void {
    this.publisher.publishToSocket(socket, 'session:ended', { code });
    socket.disconnect(true);
  }
}
