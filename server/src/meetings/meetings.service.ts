import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Clock } from '../common/clock.js';
import { createPage, decodeCursor, timeSortKeySchema } from '../common/pagination.js';
import { Database, type Queryable, type Transaction } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { UsersRepository } from '../users/users.repository.js';
import { generateMeetingCode } from './meeting-code.js';
import { MeetingMailService } from './meeting-mail.service.js';
import { MeetingReminderService } from './meeting-reminder.service.js';
import { assertMeetingOpen, assertValidStart, getParticipantIds } from './meeting-rules.js';
import { MeetingsRepository } from './meetings.repository.js';
import type {
  Meeting,
  MeetingFields,
  MeetingList,
  MeetingListQuery,
  UpdateMeetingRequest,
} from './meetings.schemas.js';

/** Returns the distinct `ids` that are not in `excludedIds`. */
function excludeIds(ids: string[], excludedIds: string[]): string[] {
  return [...new Set(ids)].filter((id) => !excludedIds.includes(id));
}

/** A meeting to which the user is not invited gives the same error as one that does not exist. */
function assertParticipant(meeting: Meeting | null, meetingId: string, userId: string): asserts meeting {
  if (!meeting || !getParticipantIds(meeting).includes(userId)) {
    throw new ApiError('not_found', `meeting ${meetingId} was not found`);
  }
}

@Injectable()
export class MeetingsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly mailService: MeetingMailService,
    private readonly publisher: RealtimePublisher,
    private readonly reminderService: MeetingReminderService,
    private readonly repository: MeetingsRepository,
    private readonly usersRepository: UsersRepository,
  ) {}

  async listUpcomingMeetings(userId: string, { cursor, limit }: MeetingListQuery): Promise<MeetingList> {
    const after = decodeCursor(cursor, timeSortKeySchema);
    const meetings = await this.repository.findUpcoming(userId, this.clock.now(), after, limit + 1);
    return createPage(meetings, limit, ({ startAt, id }) => [startAt, id]);
  }

  async getMeeting(userId: string, meetingId: string): Promise<Meeting> {
    const meeting = await this.repository.findById(meetingId);
    assertParticipant(meeting, meetingId, userId);
    return meeting;
  }

  createMeeting(host: Pick<Caller, 'userId' | 'orgId'>, request: MeetingFields): Promise<Meeting> {
    const fields = { ...request, inviteeIds: excludeIds(request.inviteeIds, [host.userId]) };
    return this.database.runTransaction(async (transaction) => {
      assertValidStart(fields.startAt, this.clock.now());
      await this.assertActiveMembers(transaction, fields.inviteeIds);
      let meeting: Meeting | null = null;
      while (meeting === null) {
        meeting = await this.repository.insertMeeting(transaction, host, fields, generateMeetingCode());
      }
      const participantIds = getParticipantIds(meeting);
      await this.mailService.queueInvitations(transaction, 'meetingInvitation', meeting, participantIds);
      await this.reminderService.scheduleReminder(transaction, meeting);
      this.publishChange(transaction, meeting.id, participantIds);
      return meeting;
    });
  }

  updateMeeting(userId: string, meetingId: string, changes: UpdateMeetingRequest): Promise<Meeting> {
    return this.database.runTransaction(async (transaction) => {
      const previous = await this.lockHostedMeeting(transaction, userId, meetingId);
      assertMeetingOpen(previous, this.clock.now());
      const inviteeIds = excludeIds(changes.inviteeIds ?? previous.inviteeIds, [userId]);
      const fields = { ...previous, ...changes, inviteeIds };
      const isMoved = Date.parse(fields.startAt) !== Date.parse(previous.startAt);
      if (isMoved) {
        assertValidStart(fields.startAt, this.clock.now());
      }
      await this.assertActiveMembers(transaction, excludeIds(inviteeIds, previous.inviteeIds));

      const meeting = await this.repository.updateMeeting(transaction, meetingId, fields);
      await this.mailChanges(transaction, previous, meeting);
      if (isMoved) {
        await this.reminderService.scheduleReminder(transaction, meeting);
      }
      this.publishChange(transaction, meetingId, [...getParticipantIds(previous), ...inviteeIds]);
      return meeting;
    });
  }

  /** Repeating a cancellation changes nothing. A running call continues, but nobody else can join it. */
  cancelMeeting(userId: string, meetingId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const previous = await this.lockHostedMeeting(transaction, userId, meetingId);
      if (previous.cancelledAt !== null) {
        return;
      }
      assertMeetingOpen(previous, this.clock.now());
      const meeting = await this.repository.markCancelled(transaction, meetingId, this.clock.now());
      const participantIds = getParticipantIds(meeting);
      await this.mailService.queueCancellations(transaction, 'meetingCancellation', meeting, participantIds);
      this.publishChange(transaction, meetingId, participantIds);
    });
  }

  /** Mails only those whose calendar entry changes. */
  private async mailChanges(transaction: Queryable, previous: Meeting, meeting: Meeting): Promise<void> {
    const addedIds = excludeIds(meeting.inviteeIds, previous.inviteeIds);
    await this.mailService.queueInvitations(transaction, 'meetingInvitation', meeting, addedIds);

    // Someone who is removed does not learn the new title or time.
    const withdrawnMeeting = { ...previous, revision: meeting.revision };
    const removedIds = excludeIds(previous.inviteeIds, meeting.inviteeIds);
    await this.mailService.queueCancellations(transaction, 'meetingRemoval', withdrawnMeeting, removedIds);

    if ((['title', 'startAt', 'durationMin'] as const).some((field) => meeting[field] !== previous[field])) {
      const remainingIds = excludeIds(getParticipantIds(meeting), addedIds);
      await this.mailService.queueInvitations(transaction, 'meetingUpdate', meeting, remainingIds);
    }
  }

  private async lockHostedMeeting(
    transaction: Queryable,
    userId: string,
    meetingId: string,
  ): Promise<Meeting> {
    const meeting = await this.repository.lockMeeting(transaction, meetingId);
    assertParticipant(meeting, meetingId, userId);
    if (meeting.hostId !== userId) {
      throw new ApiError('forbidden', `user ${userId} is not the host of meeting ${meetingId}`);
    }
    return meeting;
  }

  private async assertActiveMembers(transaction: Queryable, userIds: string[]): Promise<void> {
    const unavailableIds = await this.usersRepository.findUnavailableIds(transaction, userIds);
    if (unavailableIds.length > 0) {
      throw new ApiError(
        'member_unavailable',
        `inviteeIds ${unavailableIds.join(', ')} are not active members`,
        {
          field: 'inviteeIds',
        },
      );
    }
  }

  private publishChange(transaction: Transaction, meetingId: string, userIds: string[]): void {
    transaction.afterCommit(() => this.publisher.publishToUsers(userIds, 'meeting:changed', { meetingId }));
  }
}
