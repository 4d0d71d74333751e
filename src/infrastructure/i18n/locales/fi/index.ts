import '@formatjs/intl-pluralrules/locale-data/fi.js';

import { fi } from 'date-fns/locale/fi';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(fi, {
  short: 'd.M.y',
  medium: 'd.M.y',
  long: 'd. MMMM y',
  full: 'cccc d. MMMM y',
  monthYear: 'LLLL y',
  dayMonth: 'd.M.',
  weekdayDayMonth: 'EEEEEE d. MMMM',
  weekday: 'EEEEEE',
});
