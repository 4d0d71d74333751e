import '@formatjs/intl-pluralrules/locale-data/ta.js';

import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { ta } from 'date-fns/locale/ta';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ta, {
  short: 'd/M/y',
  medium: 'd MMM, y',
  long: 'd MMMM, y',
  full: 'EEEE, d MMMM, y',
  monthYear: 'MMMM y',
  dayMonth: 'MMM d',
  weekdayDayMonth: 'MMMM d, EEE',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansTamil',
  regular: NotoSansTamil_400Regular,
  semibold: NotoSansTamil_600SemiBold,
  lineHeightEm: 1.6,
};
