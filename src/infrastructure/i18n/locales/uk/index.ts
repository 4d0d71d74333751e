import '@formatjs/intl-pluralrules/locale-data/uk.js';

import { uk } from 'date-fns/locale/uk';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(uk, {
  short: 'dd.MM.y',
  medium: 'd MMM y р.',
  long: 'd MMMM y р.',
  full: 'EEEE, d MMMM y р.',
  monthYear: 'LLLL y р.',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEEEE, d MMMM',
  weekday: 'EEEEEE',
});
