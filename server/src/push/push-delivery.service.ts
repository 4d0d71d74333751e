import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { RING_TIMEOUT_MS } from '../calls/call-state-machine.js';
import { Clock, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/clock.js';
import { uuidSchema } from '../common/common.schemas.js';
import { Database, type Queryable } from '../database/database.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../devices/sessions.service.js';
import { JobQueue } from '../jobs/job-queue.js';
import type { PushRequest, PushSender } from './push-sender.js';
import { PushRepository, type AddressedDelivery, type PushDelivery } from './push.repository.js';
import { pushNotificationSchema, type PushNotification, type PushTopic } from './push.schemas.js';
import { RelaySender } from './relay.sender.js';
import { renderPushMessage } from './render-push-message.js';
import { WebPushSender } from './web-push.sender.js';

export const SEND_PUSH_TASK = 'send_push';
/** gorush's default `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
/** The delay doubles from 2 s, so the last attempt follows the first by 17 minutes. */
const MAX_ATTEMPT_COUNT = 10;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const CALL_PRIORITY = -1;
/** Below mail and timers, which must not wait for a slow push service. */
const DEFAULT_PRIORITY = 1;

const TIME_TO_LIVE_MS: Record<PushNotification['kind'], number> = {
  message: DAY_MS,
  mention: DAY_MS,
  incomingCall: RING_TIMEOUT_MS,
  missedCall: DAY_MS,
  ringEnded: MINUTE_MS,
  meetingReminder: 30 * MINUTE_MS,
};

const pushJobSchema = z.object({
  deliveries: z.array(z.object({ deviceId: uuidSchema, notification: pushNotificationSchema })),
  attemptNumber: z.int(),
});

interface FailedDelivery {
  delivery: PushDelivery;
  retryAfterMs: number;
}

/** Queues notifications in batches, sends them, retries those that failed and removes expired endpoints. */
@Injectable()
export class PushDeliveryService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly relay: RelaySender,
    private readonly repository: PushRepository,
    private readonly webPush: WebPushSender,
  ) {}

  get isEnabled(): boolean {
    return this.relay.isEnabled || this.webPush.isEnabled;
  }

  onModuleInit(): void {
    this.jobQueue.registerTask(SEND_PUSH_TASK, (payload) => this.runJob(payload));
  }

  /** Notifies the devices of `userIds` that subscribe to `topic`, once `transaction` commits. */
  async queueNotification(
    transaction: Queryable,
    userIds: string[],
    topic: PushTopic,
    notification: PushNotification,
  ): Promise<void> {
    const deviceIds = await this.repository.findSubscribedDeviceIds(transaction, userIds, topic);
    await this.queueDeliveries(
      transaction,
      deviceIds.map((deviceId) => ({ deviceId, notification })),
    );
  }

  async queueDeliveries(transaction: Queryable, deliveries: PushDelivery[]): Promise<void> {
    for (let offset = 0; offset < deliveries.length; offset += MAX_BATCH_SIZE) {
      const job = { deliveries: deliveries.slice(offset, offset + MAX_BATCH_SIZE), attemptNumber: 1 };
      await this.jobQueue.addJob(transaction, SEND_PUSH_TASK, job, getPriority(job.deliveries));
    }
  }

  /** Failed deliveries get a new job, because repeating this one would notify the other devices twice. */
  private async runJob(payload: unknown): Promise<void> {
    const { deliveries, attemptNumber } = pushJobSchema.parse(payload);
    const sessionCutoff = this.clock.getOffsetTime(-SESSION_IDLE_TIMEOUT_MS);
    const dueDeliveries = await this.repository.findDueDeliveries(deliveries, sessionCutoff);
    const browserDeliveries = dueDeliveries.filter(({ platform }) => platform === 'web');
    const phoneDeliveries = dueDeliveries.filter(({ platform }) => platform !== 'web');
    const failures = await Promise.all([
      this.sendDeliveries(this.webPush, browserDeliveries),
      this.sendDeliveries(this.relay, phoneDeliveries),
    ]);
    if (attemptNumber < MAX_ATTEMPT_COUNT) {
      await this.queueRetries(failures.flat(), attemptNumber);
    }
  }

  /** Queues one job for each `retryAfterMs`, so that a throttled service does not delay the others. */
  private async queueRetries(failures: FailedDelivery[], attemptNumber: number): Promise<void> {
    const backoffMs = 2 ** attemptNumber * SECOND_MS;
    for (const retryAfterMs of new Set(failures.map((failure) => failure.retryAfterMs))) {
      const deliveries = failures
        .filter((failure) => failure.retryAfterMs === retryAfterMs)
        .map(({ delivery }) => delivery);
      const runAt = this.clock.getOffsetTime(Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS));
      const job = { deliveries, attemptNumber: attemptNumber + 1 };
      await this.jobQueue.addJob(this.database, SEND_PUSH_TASK, job, getPriority(deliveries), runAt);
    }
  }

  private async sendDeliveries(
    sender: PushSender,
    deliveries: AddressedDelivery[],
  ): Promise<FailedDelivery[]> {
    if (!sender.isEnabled || deliveries.length === 0) {
      return [];
    }
    const outcomes = await sender.sendBatch(deliveries.map(createPushRequest));
    const goneEndpoints = deliveries
      .filter((_delivery, index) => outcomes[index]?.status === 'endpointGone')
      .map(({ pushEndpoint }) => pushEndpoint);
    if (goneEndpoints.length > 0) {
      await this.repository.clearEndpoints(this.database, goneEndpoints);
    }
    return deliveries.flatMap(({ deviceId, notification }, index) => {
      const { status, retryAfterMs = 0 } = outcomes[index] ?? {};
      return status === 'failed' ? { delivery: { deviceId, notification }, retryAfterMs } : [];
    });
  }
}

function getPriority(deliveries: PushDelivery[]): number {
  return deliveries.some(({ notification }) => 'callId' in notification) ? CALL_PRIORITY : DEFAULT_PRIORITY;
}

function createPushRequest(delivery: AddressedDelivery): PushRequest {
  return {
    platform: delivery.platform,
    pushEndpoint: delivery.pushEndpoint,
    message: renderPushMessage(delivery.notification, delivery),
    timeToLiveSeconds: TIME_TO_LIVE_MS[delivery.notification.kind] / SECOND_MS,
  };
}
