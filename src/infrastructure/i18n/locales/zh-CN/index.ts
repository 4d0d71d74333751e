import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { zhCN } from 'date-fns/locale/zh-CN';

import { createDateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(zhCN, {
  short: 'y/M/d',
  medium: 'y年M月d日',
  long: 'y年M月d日',
  full: 'y年M月d日EEEE',
  monthYear: 'y年M月',
  dayMonth: 'M月d日',
  weekdayDayMonth: 'M月d日EEE',
  weekday: 'EEE',
});

export const font: ScriptFont = {
  name: 'NotoSansSC',
  regular: require('../../../../../assets/fonts/NotoSansSC_400Regular.ttf'),
  semibold: require('../../../../../assets/fonts/NotoSansSC_600SemiBold.ttf'),
};
