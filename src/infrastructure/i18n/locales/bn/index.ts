import '@formatjs/intl-pluralrules/locale-data/bn.js';

import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { bn } from 'date-fns/locale/bn';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(bn, {
  short: 'd/M/y',
  medium: 'd MMM, y',
  long: 'd MMMM, y',
  full: 'EEEE, d MMMM, y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansBengali',
  regular: NotoSansBengali_400Regular,
  semibold: NotoSansBengali_600SemiBold,
  lineHeightEm: 1.6,
};
