import '@formatjs/intl-pluralrules/locale-data/es.js';

import { es } from 'date-fns/locale/es';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(es, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: "d 'de' MMMM 'de' y",
  full: "EEEE, d 'de' MMMM 'de' y",
  monthYear: "MMMM 'de' y",
  dayMonth: 'd MMM',
  weekdayDayMonth: "EEE, d 'de' MMMM",
  weekday: 'EEE',
});
