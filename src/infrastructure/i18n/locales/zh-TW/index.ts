import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { zhTW } from 'date-fns/locale/zh-TW';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(zhTW, {
  short: 'y/M/d',
  medium: 'y年M月d日',
  long: 'y年M月d日',
  full: 'y年M月d日 EEEE',
  monthYear: 'y年M月',
  dayMonth: 'M月d日',
  weekdayDayMonth: 'M月d日EEE',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansTC',
  regular: require('../../../../../assets/fonts/NotoSansTC_400Regular.ttf'),
  semibold: require('../../../../../assets/fonts/NotoSansTC_600SemiBold.ttf'),
};
