import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Clock, DAY_MS } from '../common/clock.js';
import type { Queryable, Transaction } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { HOURLY_SCHEDULE, JobQueue } from '../jobs/job-queue.js';
import { hashToken } from '../keys/tokens.js';
import { generateAccessToken } from './access-token.js';
import { DevicesRepository, type NewDevice } from './devices.repository.js';
import type { DeviceList } from './devices.schemas.js';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions.service.js';
import { SocketSessionsService } from './socket-sessions.service.js';

/** An expired device keeps its row this long, so that it gets `token_expired` and keeps its outbox. */
const DEVICE_RETENTION_MS = 365 * DAY_MS;

export interface DeviceCredentials {
  deviceId: string;
  accessToken: string;
}

@Injectable()
export class DevicesService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly repository: DevicesRepository,
    private readonly socketSessions: SocketSessionsService,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('delete_expired_devices', HOURLY_SCHEDULE, () =>
      this.repository.deleteDevicesSeenBefore(this.clock.getOffsetTime(-DEVICE_RETENTION_MS)),
    );
  }

  async createDevice(transaction: Queryable, device: NewDevice): Promise<DeviceCredentials> {
    const accessToken = generateAccessToken(this.clock.now());
    const deviceId = await this.repository.insertDevice(
      transaction,
      device,
      hashToken(accessToken),
      this.clock.now(),
    );
    return { deviceId, accessToken };
  }

  async listDevices(caller: Caller): Promise<DeviceList> {
    const cutoff = this.clock.getOffsetTime(-SESSION_IDLE_TIMEOUT_MS);
    return { items: await this.repository.findDevicesSeenAfter(caller, cutoff), nextCursor: null };
  }

  async revokeDevice(userId: string, deviceId: string): Promise<void> {
    if (!(await this.repository.deleteDevice(userId, deviceId))) {
      throw new ApiError('not_found', `user ${userId} has no device ${deviceId}`);
    }
    this.socketSessions.closeSockets(userId, [deviceId], 'token_invalid');
  }

  /** Signs the user out everywhere but on `exceptDeviceId`, once `transaction` commits. */
  async revokeUserDevices(transaction: Transaction, userId: string, exceptDeviceId?: string): Promise<void> {
    const deviceIds = await this.repository.deleteUserDevices(transaction, userId, exceptDeviceId);
    transaction.afterCommit(() => this.socketSessions.closeSockets(userId, deviceIds, 'token_invalid'));
  }

  /** Closes a deactivated user's sockets. The rows stay, so that the tokens get `account_deactivated`. */
  async disconnectDeactivatedUser(transaction: Transaction, userId: string): Promise<void> {
    const deviceIds = await this.repository.findDeviceIds(transaction, userId);
    transaction.afterCommit(() => this.socketSessions.closeSockets(userId, deviceIds, 'account_deactivated'));
  }
}
