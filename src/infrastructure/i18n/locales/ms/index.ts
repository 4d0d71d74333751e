import '@formatjs/intl-pluralrules/locale-data/ms.js';

import { ms } from 'date-fns/locale/ms';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ms, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE, d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE, d MMMM',
  weekday: 'EEE',
});
