import '@formatjs/intl-pluralrules/locale-data/nl.js';

import { nl } from 'date-fns/locale/nl';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(nl, {
  short: 'dd-MM-y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEEEE d MMMM',
  weekday: 'EEEEEE',
});
