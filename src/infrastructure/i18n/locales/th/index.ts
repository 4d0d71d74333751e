import '@formatjs/intl-pluralrules/locale-data/th.js';

import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { th } from 'date-fns/locale/th';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(th, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'วันEEEEที่ d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansThai',
  regular: NotoSansThai_400Regular,
  semibold: NotoSansThai_600SemiBold,
  lineHeightEm: 1.6,
};
