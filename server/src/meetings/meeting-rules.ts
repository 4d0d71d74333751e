import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/clock.js';
import { ApiError } from '../errors/api-error.js';
import type { Meeting } from './meetings.schemas.js';

export const REMINDER_LEAD_MS = 10 * MINUTE_MS;
/** Allows for a form that was open for a while and for a device whose clock is slow. */
const MAX_START_AGE_MS = 30 * MINUTE_MS;
const MAX_START_LEAD_MS = 731 * DAY_MS;
/** A meeting that starts late or is interrupted can still be joined. */
const CODE_GRACE_PERIOD_MS = HOUR_MS;

export function getEndTime({ startAt, durationMin }: Pick<Meeting, 'startAt' | 'durationMin'>): Date {
  return new Date(Date.parse(startAt) + durationMin * MINUTE_MS);
}

export function getParticipantIds({ hostId, inviteeIds }: Meeting): string[] {
  return [hostId, ...inviteeIds];
}

export function assertValidStart(startAt: string, now: Date): void {
  const leadMs = Date.parse(startAt) - now.getTime();
  if (leadMs < -MAX_START_AGE_MS || leadMs > MAX_START_LEAD_MS) {
    throw new ApiError('validation_failed', `startAt ${startAt} is not within the next two years`, {
      field: 'startAt',
    });
  }
}

export function assertMeetingOpen(meeting: Meeting, now: Date): void {
  if (meeting.cancelledAt !== null) {
    throw new ApiError('meeting_cancelled', `meeting was cancelled at ${meeting.cancelledAt}`);
  }
  const endAt = getEndTime(meeting);
  if (!meeting.hasRunningCall && now.getTime() > endAt.getTime() + CODE_GRACE_PERIOD_MS) {
    throw new ApiError('meeting_ended', `meeting ended at ${endAt.toISOString()}`);
  }
}
