import { setTimeZone } from '@test/messaging/time-zone';

import { dateLocale } from '@/infrastructure/i18n/locales/en';

import { formatDayRange, selectRangeDay, toTimeBounds } from './day-range.rules';

it('bounds a day of 23 hours by its local midnights', () => {
  setTimeZone('America/New_York');

  expect(toTimeBounds({ firstDay: '2026-03-08', lastDay: '2026-03-08' })).toEqual({
    from: '2026-03-08T05:00:00.000Z',
    until: '2026-03-09T04:00:00.000Z',
  });
});

it('extends a selected day backwards', () => {
  const range = selectRangeDay(selectRangeDay(undefined, '2027-01-08'), '2027-01-01');

  expect(range).toEqual({ firstDay: '2027-01-01', lastDay: '2027-01-08' });
});

it('starts again after a complete range', () => {
  const range = selectRangeDay({ firstDay: '2027-01-01', lastDay: '2027-01-08' }, '2027-01-04');

  expect(range).toEqual({ firstDay: '2027-01-04', lastDay: '2027-01-04' });
});

it.each([
  ['2027-01-08', '8 Jan 2027'],
  ['2027-01-01', '1 Jan – 8 Jan 2027'],
  ['2026-12-28', '28 Dec 2026 – 8 Jan 2027'],
])('formats the range from %s as %s', (firstDay, expected) => {
  expect(formatDayRange({ firstDay, lastDay: '2027-01-08' }, dateLocale)).toBe(expected);
});
