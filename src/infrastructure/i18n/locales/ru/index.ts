import '@formatjs/intl-pluralrules/locale-data/ru.js';

import { ru } from 'date-fns/locale/ru';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ru, {
  short: 'dd.MM.y',
  medium: 'd MMM y г.',
  long: 'd MMMM y г.',
  full: 'EEEE, d MMMM y г.',
  monthYear: 'LLLL y г.',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEEEE, d MMMM',
  weekday: 'EEEEEE',
});
