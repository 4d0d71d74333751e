import { describe, expect, it } from 'vitest';
import { getCalendarDays } from './calendar-days.js';

describe('getCalendarDays', () => {
  it('includes 29 February in a leap year', () => {
    expect(getCalendarDays('2028-02', 'UTC').at(-1)?.date).toBe('2028-02-29');
  });

  it.each([
    ['America/New_York', '2026-03-08', '2026-03-08T05:00Z', '2026-03-09T04:00Z'],
    ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
    ['Europe/Helsinki', '2026-10-25', '2026-10-24T21:00Z', '2026-10-25T22:00Z'],
    ['Asia/Calcutta', '2026-12-31', '2026-12-30T18:30Z', '2026-12-31T18:30Z'],
  ])('in %s bounds %s by local midnights', (timeZone, date, startsAt, endsAt) => {
    expect(getCalendarDays(date.slice(0, 7), timeZone)).toContainEqual({
      date,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    });
  });
});
