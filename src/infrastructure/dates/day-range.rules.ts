import { addDays, isSameYear, parseISO } from 'date-fns';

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

/** "8 Jan 2027", "1 Jan – 8 Jan 2027" or "28 Dec 2026 – 8 Jan 2027". Hermes has no `formatRange`. */
export function formatDayRange({ firstDay, lastDay }: DayRange, localeCode: string): string {
  const formatDay = (day: string, year?: 'numeric'): string =>
    parseISO(day).toLocaleDateString(localeCode, { day: 'numeric', month: 'short', year });
  if (firstDay === lastDay) return formatDay(lastDay, 'numeric');
  const firstYear = isSameYear(parseISO(firstDay), parseISO(lastDay)) ? undefined : 'numeric';
  return `${formatDay(firstDay, firstYear)} – ${formatDay(lastDay, 'numeric')}`;
}
