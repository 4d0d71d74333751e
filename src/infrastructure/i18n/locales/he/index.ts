import '@formatjs/intl-pluralrules/locale-data/he.js';

import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { he } from 'date-fns/locale/he';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(he, {
  short: 'd.M.y',
  medium: 'd בMMM y',
  long: 'd בMMMM y',
  full: 'EEEE, d בMMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd בMMM',
  weekdayDayMonth: 'EEE, d בMMMM',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansHebrew',
  regular: NotoSansHebrew_400Regular,
  semibold: NotoSansHebrew_600SemiBold,
};
