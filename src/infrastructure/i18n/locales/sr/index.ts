import '@formatjs/intl-pluralrules/locale-data/sr.js';

import { sr } from 'date-fns/locale/sr';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(sr, {
  short: 'd. M. y.',
  medium: 'd. MMM y.',
  long: 'd. MMMM y.',
  full: 'EEEE, d. MMMM y.',
  monthYear: 'MMMM y.',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE, d. MMMM',
  weekday: 'EEE',
});
