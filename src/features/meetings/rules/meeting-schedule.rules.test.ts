import { buildMeeting } from '@test/meeting.builders';
import { setTimeZone } from '@test/messaging/time-zone';
import { enGB } from 'date-fns/locale/en-GB';

import {
  combineDayAndTime,
  findStartValidationError,
  getDefaultStart,
  getMeetingStatus,
  parseTime,
} from './meeting-schedule.rules';

it.each([
  ['2027-01-08T09:41:10', '2027-01-08T10:00'],
  ['2027-01-08T10:00:00', '2027-01-08T10:30'],
  ['2027-01-08T23:45:00', '2027-01-09T00:00'],
])('at %s proposes the start %s', (now, expected) => {
  expect(getDefaultStart(new Date(now))).toEqual(new Date(expected));
});

it('keeps the local time when the day moves across a clock change', () => {
  setTimeZone('America/New_York');

  const start = combineDayAndTime(new Date('2026-03-09T00:00-04:00'), new Date('2026-03-06T10:00-05:00'));

  expect(start).toEqual(new Date('2026-03-09T10:00-04:00'));
});

it.each([
  ['2027-01-08T09:30', 'inPast'],
  ['2027-01-08T10:00', null],
  ['2029-02-01T10:00', 'tooLate'],
])('at 10:10 finds for the start %s the error %s', (start, expected) => {
  expect(findStartValidationError(new Date(start), new Date('2027-01-08T10:10'))).toBe(expected);
});

it.each([
  ['11:45', false, 'scheduled'],
  ['11:46', false, 'ended'],
  ['11:46', true, 'running'],
])('at %s, with hasRunningCall %s, a meeting until 10:45 is %s', (time, hasRunningCall, expected) => {
  const meeting = buildMeeting({ startAt: '2027-01-08T10:00Z', hasRunningCall });

  expect(getMeetingStatus(meeting, Date.parse(`2027-01-08T${time}Z`))).toBe(expected);
});

it.each([
  [' 9:05 ', '09:05'],
  ['14.30', '14:30'],
  ['130', '01:30'],
  ['14', '14:00'],
  ['2:30 pm', '14:30'],
  ['25:00', undefined],
  ['', undefined],
])('reads the time %j as %s', (text, expected) => {
  expect(parseTime(text, enGB)?.toTimeString().slice(0, 5)).toBe(expected);
});
