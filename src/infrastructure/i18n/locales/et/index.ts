import '@formatjs/intl-pluralrules/locale-data/et.js';

import { et } from 'date-fns/locale/et';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(et, {
  short: 'dd.MM.y',
  medium: 'd. MMM y',
  long: 'd. MMMM y',
  full: 'EEEE, d. MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEEEEE, d. MMMM',
  weekday: 'EEEEEE',
});
