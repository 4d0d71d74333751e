import { addDays, format, isSameYear, parseISO } from 'date-fns';

import type { DateLocale } from './date-locale';

/** Both days are included, and are YYYY-MM-DD in the device's time zone. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** Returns the start of the first day, and the exclusive end of the last. */
export function toTimeBounds({ firstDay, lastDay }: DayRange): { from: string; until: string } {
  return { from: parseISO(firstDay).toISOString(), until: addDays(parseISO(lastDay), 1).toISOString() };
}

/** The first tap selects one day, the second extends it in either direction, and the third starts again. */
export function selectRangeDay(range: DayRange | undefined, day: string): DayRange {
  if (range === undefined || range.firstDay !== range.lastDay) return { firstDay: day, lastDay: day };
  return day < range.firstDay ? { ...range, firstDay: day } : { ...range, lastDay: day };
}

/** "8 Jan 2027", "1 Jan – 8 Jan 2027" or "28 Dec 2026 – 8 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange, locale: DateLocale): string {
  const { medium, dayMonth } = locale.patterns;
  const formatDay = (day: string, pattern: string): string => format(parseISO(day), pattern, { locale });
  if (firstDay === lastDay) return formatDay(lastDay, medium);
  const isYearLast = !medium.startsWith('y');
  const firstPattern = isYearLast && isSameYear(parseISO(firstDay), parseISO(lastDay)) ? dayMonth : medium;
  return `${formatDay(firstDay, firstPattern)} – ${formatDay(lastDay, medium)}`;
}
