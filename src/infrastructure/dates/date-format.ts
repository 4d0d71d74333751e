import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import type { DateLocale, DatePatterns } from './date-locale';

const DAYS_PER_WEEK = 7;

export type DateValue = Date | string | number;

interface RelativeDayLabels {
  today: string;
  yesterday: string;
}

/** For a component that shows only a time, and so need not subscribe to the current day. */
export function formatTime(date: DateValue, locale: DateLocale): string {
  return format(date, 'p', { locale });
}

/** Formats dates in the device's time zone, for one locale and relative to one day. */
export class DateFormat {
  constructor(
    private readonly locale: DateLocale,
    private readonly today: DateValue,
    private readonly labels: RelativeDayLabels,
  ) {}

  /** "09:38" */
  formatTime(date: DateValue): string {
    return formatTime(date, this.locale);
  }

  /** "2 Nov 2026" */
  formatDate(date: DateValue): string {
    return format(date, 'PP', { locale: this.locale });
  }

  /** "2 Nov 2026, 09:38" */
  formatDateTime(date: DateValue): string {
    return format(date, 'PPp', { locale: this.locale });
  }

  /** "December 2026" */
  formatMonth(date: DateValue): string {
    return this.formatPattern(date, 'monthYear');
  }

  /** A heading for one day: "Today", "Yesterday", "Tuesday", "Mon 4 January" or "15 December 2026". */
  formatDay(date: DateValue): string {
    const ageInDays = differenceInCalendarDays(this.today, date);
    if (ageInDays === 0) return this.labels.today;
    if (ageInDays === 1) return this.labels.yesterday;
    if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return format(date, 'cccc', { locale: this.locale });
    if (!isSameYear(date, this.today)) return format(date, 'PPP', { locale: this.locale });
    return this.formatPattern(date, 'weekdayDayMonth');
  }

  /** The shortest label that places a list row in time: "09:38", "Yesterday", "Wed", "4 Jan" or "15/12/2026". */
  formatRecency(date: DateValue): string {
    const ageInDays = differenceInCalendarDays(this.today, date);
    if (ageInDays === 0) return this.formatTime(date);
    if (ageInDays === 1) return this.labels.yesterday;
    if (ageInDays > 0 && ageInDays < DAYS_PER_WEEK) return this.formatPattern(date, 'weekday');
    if (!isSameYear(date, this.today)) return format(date, 'P', { locale: this.locale });
    return this.formatPattern(date, 'dayMonth');
  }

  private formatPattern(date: DateValue, patternName: keyof DatePatterns): string {
    return format(date, this.locale.patterns[patternName], { locale: this.locale });
  }
}
