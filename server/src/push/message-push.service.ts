import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Clock, SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { ConversationWriter } from '../conversation-store/conversation-writer.js';
import { Database } from '../database/database.js';
import { PushDeliveryService } from './push-delivery.service.js';
import { PushRepository } from './push.repository.js';

const FLUSH_INTERVAL_MS = 500;
/** A member who reads a message within this time, on any device, gets no push for it. */
export const READ_GRACE_PERIOD_MS = SECOND_MS;

/** Collects the ids of this node's new messages and queues their notifications with one query per flush. */
@Injectable()
export class MessagePushService implements OnModuleInit, BeforeApplicationShutdown {
  readonly task = new PeriodicTask(MessagePushService.name, FLUSH_INTERVAL_MS, () => this.flushCommits());
  private readonly pendingCommits: { messageIds: string[]; committedAt: Date }[] = [];
  private gracePeriodMs = READ_GRACE_PERIOD_MS;

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly deliveryService: PushDeliveryService,
    private readonly repository: PushRepository,
    private readonly writer: ConversationWriter,
  ) {}

  onModuleInit(): void {
    if (!this.deliveryService.isEnabled) {
      return;
    }
    this.writer.onMessagesCommitted((messages) => {
      this.pendingCommits.push({ messageIds: messages.map(({ id }) => id), committedAt: this.clock.now() });
    });
    this.task.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.task.stop();
    this.gracePeriodMs = 0;
    await this.task.run();
  }

  private async flushCommits(): Promise<void> {
    const dueCount =
      this.pendingCommits.findLastIndex(
        ({ committedAt }) => this.clock.getElapsedMs(committedAt) >= this.gracePeriodMs,
      ) + 1;
    if (dueCount === 0) {
      return;
    }
    const messageIds = this.pendingCommits.slice(0, dueCount).flatMap((commit) => commit.messageIds);
    const deliveries = await this.repository.findMessageDeliveries(messageIds);
    await this.deliveryService.queueDeliveries(this.database, deliveries);
    // Removed last, so that the next flush repeats one that failed.
    this.pendingCommits.splice(0, dueCount);
  }
}
