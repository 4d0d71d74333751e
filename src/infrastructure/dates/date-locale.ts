import type { FormatLongWidth, Locale } from 'date-fns';

import { normaliseDigits } from '@/infrastructure/text/digits.utils';

/** date-fns patterns. The first four replace the locale's `P`, `PP`, `PPP` and `PPPP`. */
export interface DatePatterns extends Record<Exclude<FormatLongWidth, 'any'>, string> {
  monthYear: string;
  dayMonth: string;
  weekdayDayMonth: string;
  /** The usual abbreviation. */
  weekday: string;
}

export interface DateLocale extends Locale {
  patterns: DatePatterns;
}

/**
 * Returns `locale` with `patterns` and the digits 0 to 9. date-fns has no pattern without the year or the day,
 * and some of its others have the American order. Intl is no substitute: Chromium has no Icelandic data, and
 * Hermes can ignore the `calendar` option, which Persian and Thai need.
 */
export function createDateLocale(locale: Locale, patterns: DatePatterns): DateLocale {
  return {
    ...locale,
    patterns,
    formatLong: {
      ...locale.formatLong,
      date: ({ width = 'full' }) => patterns[width === 'any' ? 'full' : width],
    },
    formatDistance: (...parameters) => normaliseDigits(locale.formatDistance(...parameters)),
  };
}
