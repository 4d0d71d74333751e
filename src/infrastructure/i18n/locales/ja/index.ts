import '@formatjs/intl-pluralrules/locale-data/ja.js';

import { ja } from 'date-fns/locale/ja';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ja, {
  short: 'y/MM/dd',
  medium: 'y年M月d日',
  long: 'y年M月d日',
  full: 'y年M月d日EEEE',
  monthYear: 'y年M月',
  dayMonth: 'M月d日',
  weekdayDayMonth: 'M月d日(EEE)',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansJP',
  regular: require('../../../../../assets/fonts/NotoSansJP_400Regular.ttf'),
  semibold: require('../../../../../assets/fonts/NotoSansJP_600SemiBold.ttf'),
};
