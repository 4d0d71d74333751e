import '@formatjs/intl-pluralrules/locale-data/hu.js';

import { hu } from 'date-fns/locale/hu';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(hu, {
  short: 'y. MM. dd.',
  medium: 'y. MMM d.',
  long: 'y. MMMM d.',
  full: 'y. MMMM d., EEEE',
  monthYear: 'y. MMMM',
  dayMonth: 'MMM d.',
  weekdayDayMonth: 'MMMM d., EEE',
  weekday: 'EEE',
});
