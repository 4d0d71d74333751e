import '@formatjs/intl-pluralrules/locale-data/lv.js';

import { lv } from 'date-fns/locale/lv';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(lv, {
  short: 'dd.MM.y',
  medium: "y. 'g'. d. MMM",
  long: "y. 'gada' d. LLLL",
  full: "cccc, y. 'gada' d. LLLL",
  monthYear: "y. 'g'. LLLL",
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE, d. LLLL',
  weekday: 'EEE',
});
