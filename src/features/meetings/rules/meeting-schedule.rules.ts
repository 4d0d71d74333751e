import {
  addMinutes,
  addYears,
  isValid,
  type Locale,
  parse,
  roundToNearestMinutes,
  set,
  startOfMinute,
} from 'date-fns';

import type { Meeting } from '@/infrastructure/api/api.generated';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

export const MAX_TITLE_LENGTH = 100;
/** Including the host. */
export const MAX_PARTICIPANT_COUNT = 100;
export const DEFAULT_DURATION_MINUTES = 30;
const DURATION_OPTIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 480];
/** The quarter of an hour that has just begun is a valid start, for a meeting right now. */
const MAX_START_AGE_MINUTES = 15;
/** The server accepts a code for this long after the scheduled end. */
const CODE_GRACE_PERIOD_MINUTES = 60;
/** The locale's own pattern first. */
const TIME_PATTERNS = ['p', 'H:mm', 'H.mm', 'H', 'HHmm', 'h:mm a', 'h:mma', 'h a', 'ha'];
/** A day without a clock change in any time zone. */
export const REFERENCE_DAY = new Date(2024, 0, 15);

export type MeetingTime = Pick<Meeting, 'startAt' | 'durationMin'>;
export type MeetingStatus = 'scheduled' | 'running' | 'ended' | 'cancelled';

export function getEndTime({ startAt, durationMin }: MeetingTime): Date {
  return addMinutes(startAt, durationMin);
}

export function getDefaultStart(now: Date): Date {
  return roundToNearestMinutes(addMinutes(startOfMinute(now), 1), { nearestTo: 30, roundingMethod: 'ceil' });
}

/** Includes `durationMin`, which an API client may have chosen freely. */
export function getDurationOptions(durationMin: number): number[] {
  return [...new Set([...DURATION_OPTIONS_MINUTES, durationMin])].sort((first, second) => first - second);
}

/** Returns the local day of `day` at the local time of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 });
}

/** Returns the typed time on REFERENCE_DAY, or undefined when `text` is not a time. */
export function parseTime(text: string, locale: Locale): Date | undefined {
  const paddedText = normaliseDigits(text)
    .trim()
    .replace(/^\d{3}$/, '0$&');
  return TIME_PATTERNS.map((pattern) => parse(paddedText, pattern, REFERENCE_DAY, { locale })).find(isValid);
}

export function findStartValidationError(start: Date, now: Date): 'inPast' | 'tooLate' | null {
  if (start < addMinutes(now, -MAX_START_AGE_MINUTES)) return 'inPast';
  return start > addYears(now, 2) ? 'tooLate' : null;
}

export function getMeetingStatus(meeting: Meeting, nowMs: number): MeetingStatus {
  if (meeting.cancelledAt !== null) return 'cancelled';
  if (meeting.hasRunningCall) return 'running';
  return nowMs > addMinutes(getEndTime(meeting), CODE_GRACE_PERIOD_MINUTES).getTime() ? 'ended' : 'scheduled';
}

export function isMeetingOpen(status: MeetingStatus): boolean {
  return status === 'scheduled' || status === 'running';
}
