import '@formatjs/intl-pluralrules/locale-data/tr.js';

import { tr } from 'date-fns/locale/tr';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(tr, {
  short: 'd.MM.y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'd MMMM y EEEE',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'd MMMM EEE',
  weekday: 'EEE',
});
