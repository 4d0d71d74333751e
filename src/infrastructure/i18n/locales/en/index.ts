import '@formatjs/intl-pluralrules/locale-data/en.js';

import { enGB } from 'date-fns/locale/en-GB';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import translation from './translation.json';

export { translation };

export const dateLocale = createDateLocale(enGB, {
  short: 'dd/MM/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE, d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});

/** Other languages `require` their strings, which keeps those files out of the type check. */
export type Translation = typeof translation;
