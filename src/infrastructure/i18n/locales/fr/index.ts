import '@formatjs/intl-pluralrules/locale-data/fr.js';

import { fr } from 'date-fns/locale/fr';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(fr, {
  short: 'dd/MM/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});
