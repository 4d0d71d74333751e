import '@formatjs/intl-pluralrules/locale-data/pl.js';

import { pl } from 'date-fns/locale/pl';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(pl, {
  short: 'd.MM.y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE, d MMMM y',
  monthYear: 'LLLL y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE, d MMMM',
  weekday: 'EEE',
});
