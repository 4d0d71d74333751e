import '@formatjs/intl-pluralrules/locale-data/cs.js';

import { cs } from 'date-fns/locale/cs';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(cs, {
  short: 'dd.MM.y',
  medium: 'd. M. y',
  long: 'd. MMMM y',
  full: 'EEEE d. MMMM y',
  monthYear: 'LLLL y',
  dayMonth: 'd. M.',
  weekdayDayMonth: 'EEEEEE d. MMMM',
  weekday: 'EEEEEE',
});
