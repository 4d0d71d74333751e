import { TZDate } from '@date-fns/tz';

export interface CalendarDay {
  /** YYYY-MM-DD */
  date: string;
  startsAt: Date;
  /** Exclusive: the start of the next day. */
  endsAt: Date;
}

/** Returns the days of `month` (YYYY-MM) in `timeZone`, where a day can last 23 or 25 hours. */
export function getCalendarDays(month: string, timeZone: string): CalendarDay[] {
  const year = Number(month.slice(0, 4));
  const monthIndex = Number(month.slice(5)) - 1;
  const dayCount = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const getDayStart = (day: number): Date => new Date(new TZDate(year, monthIndex, day, timeZone).getTime());
  return Array.from({ length: dayCount }, (_, index) => ({
    date: `${month}-${String(index + 1).padStart(2, '0')}`,
    startsAt: getDayStart(index + 1),
    endsAt: getDayStart(index + 2),
  }));
}
