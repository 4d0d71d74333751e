import '@formatjs/intl-pluralrules/locale-data/sk.js';

import { sk } from 'date-fns/locale/sk';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(sk, {
  short: 'd. M. y',
  medium: 'd. M. y',
  long: 'd. MMMM y',
  full: 'EEEE d. MMMM y',
  monthYear: 'LLLL y',
  dayMonth: 'd. M.',
  weekdayDayMonth: 'EEE d. MMMM',
  weekday: 'EEE',
});
