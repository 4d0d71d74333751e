import '@formatjs/intl-pluralrules/locale-data/ko.js';

import { ko } from 'date-fns/locale/ko';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ko, {
  short: 'y. M. d.',
  medium: 'y년 MMM d일',
  long: 'y년 MMMM d일',
  full: 'y년 MMMM d일 EEEE',
  monthYear: 'y년 MMMM',
  dayMonth: 'MMM d일',
  weekdayDayMonth: 'MMMM d일 (EEE)',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansKR',
  regular: require('../../../../../assets/fonts/NotoSansKR_400Regular.ttf'),
  semibold: require('../../../../../assets/fonts/NotoSansKR_600SemiBold.ttf'),
};
