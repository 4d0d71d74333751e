import '@formatjs/intl-pluralrules/locale-data/sv.js';

import { sv } from 'date-fns/locale/sv';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(sv, {
  short: 'y-MM-dd',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});
