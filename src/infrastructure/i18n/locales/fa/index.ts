import '@formatjs/intl-pluralrules/locale-data/fa.js';

import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { faIR } from 'date-fns/locale/fa-IR';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(faIR, {
  short: 'y/M/d',
  medium: 'd MMMM y',
  long: 'd MMMM y',
  full: 'EEEE d MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd MMMM',
  weekdayDayMonth: 'EEE d MMMM',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansArabic',
  regular: NotoSansArabic_400Regular,
  semibold: NotoSansArabic_600SemiBold,
  lineHeightEm: 1.8,
};
