import '@formatjs/intl-pluralrules/locale-data/hr.js';

import { hr } from 'date-fns/locale/hr';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(hr, {
  short: 'dd. MM. y.',
  medium: 'd. MMM y.',
  long: 'd. MMMM y.',
  full: 'EEEE, d. MMMM y.',
  monthYear: 'LLLL y.',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE, d. MMMM',
  weekday: 'EEE',
});
