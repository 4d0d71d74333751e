import ical, {
  ICalAlarmType,
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventClass,
  ICalEventStatus,
} from 'ical-generator';
import { SECOND_MS } from '../common/clock.js';
import type { CalendarEvent } from '../mail/mailer.js';
import type { User } from '../users/users.schemas.js';
import { formatMeetingCode } from './meeting-code.js';
import { getEndTime, REMINDER_LEAD_MS } from './meeting-rules.js';
import type { Meeting } from './meetings.schemas.js';

interface CalendarOptions {
  method: CalendarEvent['method'];
  host: User;
  attendees: User[];
  joinUrl: string;
  now: Date;
}

/** Returns an iTIP message (RFC 5546). A calendar matches it by UID and keeps the highest SEQUENCE. */
export function createCalendarEvent(
  meeting: Meeting,
  { method, host, attendees, joinUrl, now }: CalendarOptions,
): CalendarEvent {
  const isCancellation = method === 'CANCEL';
  const calendar = ical({
    method: ICalCalendarMethod[method],
    prodId: { company: 'Sotto', product: 'Meetings' },
  });
  calendar.createEvent({
    id: meeting.id,
    sequence: meeting.revision,
    stamp: now,
    start: new Date(meeting.startAt),
    end: getEndTime(meeting),
    summary: meeting.title,
    location: `Sotto · ${formatMeetingCode(meeting.code)}`,
    description: joinUrl,
    url: joinUrl,
    class: ICalEventClass.PRIVATE,
    status: isCancellation ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    organizer: { name: host.displayName, email: host.email },
    attendees: attendees.map(({ id, displayName, email }) => ({
      name: displayName,
      email,
      status: id === host.id ? ICalAttendeeStatus.ACCEPTED : ICalAttendeeStatus.NEEDSACTION,
      rsvp: id !== host.id && !isCancellation,
    })),
    alarms: isCancellation ? [] : [{ type: ICalAlarmType.display, trigger: REMINDER_LEAD_MS / SECOND_MS }],
  });
  return { method, content: calendar.toString() };
}
