import type { CalendarEvent } from './mailer.js';

export interface MeetingDetails {
  title: string;
  hostName: string;
  startAt: Date;
  endAt: Date;
  timeZone: string;
}

/** `type` names the mail's texts in locales/. A mail that is still queued after `validityMs` is discarded. */
export type MailTemplate =
  | { type: 'oneTimeCode'; code: string; validityMs: number }
  | { type: 'invitation' | 'passwordReset'; url: string; validityMs: number }
  | { type: 'emailChanged'; newEmail: string }
  | { type: 'archiveCheckFailed'; failures: string }
  | {
      type: 'meetingInvitation' | 'meetingUpdate';
      meeting: MeetingDetails;
      code: string;
      url: string;
      calendarEvent: CalendarEvent;
    }
  | { type: 'meetingCancellation' | 'meetingRemoval'; meeting: MeetingDetails; calendarEvent: CalendarEvent }
  | { type: 'meetingReminder'; meeting: MeetingDetails; code: string; url: string; validityMs: number };
