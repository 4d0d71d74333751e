import '@formatjs/intl-pluralrules/locale-data/vi.js';

import { vi } from 'date-fns/locale/vi';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(vi, {
  short: 'd/M/y',
  medium: 'd MMM, y',
  long: "d 'tháng' M, y",
  full: "EEEE, d 'tháng' M, y",
  monthYear: "'Tháng' M 'năm' y",
  dayMonth: 'd MMM',
  weekdayDayMonth: "EEE, d 'tháng' M",
  weekday: 'EEE',
});
