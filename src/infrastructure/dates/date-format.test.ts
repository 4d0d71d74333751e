import { dateLocale as germanLocale } from '@/infrastructure/i18n/locales/de';
import { dateLocale as englishLocale } from '@/infrastructure/i18n/locales/en';

import { DateFormat } from './date-format';

const TODAY = '2027-01-20T00:00';
const english = new DateFormat(englishLocale, TODAY, { today: 'Today', yesterday: 'Yesterday' });

it.each([
  ['2027-01-20T23:59', 'Today'],
  ['2027-01-19T23:59', 'Yesterday'],
  ['2027-01-14T09:38', 'Thursday'],
  ['2027-01-13T09:38', 'Wed 13 January'],
  ['2027-01-21T00:01', 'Thu 21 January'],
  ['2026-12-15T09:38', '15 December 2026'],
])('formats the day of %s as %s', (date, expected) => {
  expect(english.formatDay(date)).toBe(expected);
});

it.each([
  ['2027-01-20T09:38', '09:38'],
  ['2027-01-19T09:38', 'Yesterday'],
  ['2027-01-14T09:38', 'Thu'],
  ['2027-01-13T09:38', '13 Jan'],
  ['2026-12-15T09:38', '15/12/2026'],
])('formats the recency of %s as %s', (date, expected) => {
  expect(english.formatRecency(date)).toBe(expected);
});

it('formats a date with its time', () => {
  expect(english.formatDateTime('2026-11-02T09:38')).toBe('2 Nov 2026, 09:38');
});

it('names a month in the given locale', () => {
  const german = new DateFormat(germanLocale, TODAY, { today: 'Heute', yesterday: 'Gestern' });

  expect(german.formatMonth('2026-12-15T09:38')).toBe('Dezember 2026');
});
