import '@formatjs/intl-pluralrules/locale-data/lt.js';

import { lt } from 'date-fns/locale/lt';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(lt, {
  short: 'y-MM-dd',
  medium: 'y-MM-dd',
  long: "y 'm'. MMMM d 'd'.",
  full: "y 'm'. MMMM d 'd'., cccc",
  monthYear: "y 'm'. LLLL",
  dayMonth: "MMM d 'd'.",
  weekdayDayMonth: "MMMM d 'd'., EEE",
  weekday: 'EEE',
});
