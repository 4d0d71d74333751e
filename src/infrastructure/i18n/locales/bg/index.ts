import '@formatjs/intl-pluralrules/locale-data/bg.js';

import { bg } from 'date-fns/locale/bg';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(bg, {
  short: 'd.MM.y г.',
  medium: 'd.MM.y г.',
  long: 'd MMMM y г.',
  full: 'EEEE, d MMMM y г.',
  monthYear: 'MMMM y г.',
  dayMonth: 'd.MM',
  weekdayDayMonth: 'EEEEEE, d MMMM',
  weekday: 'EEEEEE',
});
