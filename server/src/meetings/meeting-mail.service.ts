import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { WEB_APP_PATH } from '../http/web-app.router.js';
import { MailService } from '../mail/mail.service.js';
import type { MailTemplate, MeetingDetails } from '../mail/mail-template.js';
import { UsersRepository } from '../users/users.repository.js';
import { isActiveMember, type User } from '../users/users.schemas.js';
import { createCalendarEvent } from './meeting-calendar.js';
import { formatMeetingCode } from './meeting-code.js';
import { getEndTime, getParticipantIds } from './meeting-rules.js';
import type { Meeting } from './meetings.schemas.js';

function getMeetingDetails(meeting: Meeting, host: User): MeetingDetails {
  return {
    title: meeting.title,
    hostName: host.displayName,
    startAt: new Date(meeting.startAt),
    endAt: getEndTime(meeting),
    timeZone: meeting.timeZone,
  };
}

/** Queues a meeting's mails in the transaction that changes it. */
@Injectable()
export class MeetingMailService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly mailService: MailService,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** Adds the meeting to the calendars of `recipientIds`, or updates it there. */
  async queueInvitations(
    transaction: Queryable,
    type: 'meetingInvitation' | 'meetingUpdate',
    meeting: Meeting,
    recipientIds: string[],
  ): Promise<void> {
    const host = await this.usersRepository.getById(meeting.hostId, transaction);
    const attendees = await this.usersRepository.findByIds(getParticipantIds(meeting), transaction);
    const joinUrl = this.getJoinUrl(meeting);
    await this.queueMails(transaction, await this.usersRepository.findByIds(recipientIds, transaction), {
      type,
      meeting: getMeetingDetails(meeting, host),
      code: formatMeetingCode(meeting.code),
      url: joinUrl,
      calendarEvent: createCalendarEvent(meeting, {
        method: 'REQUEST',
        host,
        attendees,
        joinUrl,
        now: this.clock.now(),
      }),
    });
  }

  /** Removes the meeting from the calendars of `recipientIds`. */
  async queueCancellations(
    transaction: Queryable,
    type: 'meetingCancellation' | 'meetingRemoval',
    meeting: Meeting,
    recipientIds: string[],
  ): Promise<void> {
    const host = await this.usersRepository.getById(meeting.hostId, transaction);
    const attendees = await this.usersRepository.findByIds(recipientIds, transaction);
    const joinUrl = this.getJoinUrl(meeting);
    await this.queueMails(transaction, attendees, {
      type,
      meeting: getMeetingDetails(meeting, host),
      calendarEvent: createCalendarEvent(meeting, {
        method: 'CANCEL',
        host,
        attendees,
        joinUrl,
        now: this.clock.now(),
      }),
    });
  }

  /** Mails only the participants without a connected device, since the app reminds the others. */
  async queueReminders(transaction: Queryable, meeting: Meeting): Promise<void> {
    const participants = await this.usersRepository.findByIds(getParticipantIds(meeting), transaction);
    await this.queueMails(
      transaction,
      participants.filter(({ presence }) => presence === 'offline'),
      {
        type: 'meetingReminder',
        meeting: getMeetingDetails(meeting, await this.usersRepository.getById(meeting.hostId, transaction)),
        code: formatMeetingCode(meeting.code),
        url: this.getJoinUrl(meeting),
        validityMs: -this.clock.getElapsedMs(getEndTime(meeting)),
      },
    );
  }

  private async queueMails(
    transaction: Queryable,
    recipients: User[],
    template: MailTemplate,
  ): Promise<void> {
    for (const recipient of recipients.filter(isActiveMember)) {
      await this.mailService.queueMail(transaction, recipient, template);
    }
  }

  private getJoinUrl({ code }: Meeting): string {
    return `${this.config.publicUrl}${WEB_APP_PATH}/meetings/join/${code}`;
  }
}
