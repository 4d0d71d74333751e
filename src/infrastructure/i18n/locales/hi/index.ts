import '@formatjs/intl-pluralrules/locale-data/hi.js';

import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { hi } from 'date-fns/locale/hi';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(hi, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE, d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE, d MMMM',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansDevanagari',
  regular: NotoSansDevanagari_400Regular,
  semibold: NotoSansDevanagari_600SemiBold,
  lineHeightEm: 1.6,
};
