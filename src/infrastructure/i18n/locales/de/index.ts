import '@formatjs/intl-pluralrules/locale-data/de.js';

import { de } from 'date-fns/locale/de';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(de, {
  short: 'dd.MM.y',
  medium: 'd. MMM y',
  long: 'd. MMMM y',
  full: 'EEEE, d. MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE, d. MMMM',
  weekday: 'EEE',
});
