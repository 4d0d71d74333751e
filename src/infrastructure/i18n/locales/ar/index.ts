import '@formatjs/intl-pluralrules/locale-data/ar.js';

import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { ar } from 'date-fns/locale/ar';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ar, {
  short: 'd/M/y',
  medium: 'd MMM y',
  long: 'd MMMM y',
  full: 'EEEE، d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE، d MMMM',
  weekday: 'EEEE',
});

export const font: ScriptFont = {
  name: 'NotoSansArabic',
  regular: NotoSansArabic_400Regular,
  semibold: NotoSansArabic_600SemiBold,
  lineHeightEm: 1.8,
};
