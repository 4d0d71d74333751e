import '@formatjs/intl-pluralrules/locale-data/pt-PT.js';

import { pt } from 'date-fns/locale/pt';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(pt, {
  short: 'dd/MM/y',
  medium: 'd MMM y',
  long: "d 'de' MMMM 'de' y",
  full: "EEEE, d 'de' MMMM 'de' y",
  monthYear: "MMMM 'de' y",
  dayMonth: 'd MMM',
  weekdayDayMonth: "EEE, d 'de' MMMM",
  weekday: 'EEE',
});
