import '@formatjs/intl-pluralrules/locale-data/el.js';

import { el } from 'date-fns/locale/el';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(el, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE d MMMM y',
  monthYear: 'LLLL y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});
