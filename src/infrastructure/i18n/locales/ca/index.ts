import '@formatjs/intl-pluralrules/locale-data/ca.js';

import { ca } from 'date-fns/locale/ca';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ca, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE, d MMMM y',
  monthYear: "MMMM 'del' y",
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE, d MMMM',
  weekday: 'EEE',
});
