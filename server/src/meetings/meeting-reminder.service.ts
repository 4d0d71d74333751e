import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { Database, type Queryable } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PushDeliveryService } from '../push/push-delivery.service.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { MeetingMailService } from './meeting-mail.service.js';
import { getParticipantIds, REMINDER_LEAD_MS } from './meeting-rules.js';
import { MeetingsRepository } from './meetings.repository.js';
import type { Meeting } from './meetings.schemas.js';

export const SEND_REMINDER_TASK = 'send_meeting_reminder';
const REMINDER_PRIORITY = 0;

const reminderJobSchema = z.object({ meetingId: uuidSchema, startAt: timestampSchema });

@Injectable()
export class MeetingReminderService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly mailService: MeetingMailService,
    private readonly publisher: RealtimePublisher,
    private readonly pushService: PushDeliveryService,
    private readonly repository: MeetingsRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerTask(SEND_REMINDER_TASK, (payload) => this.sendReminder(payload));
  }

  /** The job runs at once when `startAt` is within REMINDER_LEAD_MS. A job for a previous `startAt` does nothing. */
  async scheduleReminder(transaction: Queryable, { id, startAt }: Meeting): Promise<void> {
    const runAt = new Date(Date.parse(startAt) - REMINDER_LEAD_MS);
    await this.jobQueue.addJob(
      transaction,
      SEND_REMINDER_TASK,
      { meetingId: id, startAt },
      REMINDER_PRIORITY,
      runAt,
    );
  }

  private sendReminder(payload: unknown): Promise<void> {
    const { meetingId, startAt } = reminderJobSchema.parse(payload);
    return this.database.runTransaction(async (transaction) => {
      const meeting = await this.repository.markReminded(transaction, meetingId, startAt, this.clock.now());
      if (!meeting) {
        return;
      }
      const userIds = getParticipantIds(meeting);
      await this.mailService.queueReminders(transaction, meeting);
      await this.pushService.queueNotification(transaction, userIds, 'meetings', {
        kind: 'meetingReminder',
        meetingId,
      });
      transaction.afterCommit(() =>
        this.publisher.publishToUsers(userIds, 'meeting:reminder', { meetingId }),
      );
    });
  }
}
