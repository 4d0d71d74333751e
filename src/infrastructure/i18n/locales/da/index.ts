import '@formatjs/intl-pluralrules/locale-data/da.js';

import { da } from 'date-fns/locale/da';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(da, {
  short: 'dd.MM.y',
  medium: 'd. MMM y',
  long: 'd. MMMM y',
  full: "EEEE 'den' d. MMMM y",
  monthYear: 'MMMM y',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE d. MMMM',
  weekday: 'EEE',
});
