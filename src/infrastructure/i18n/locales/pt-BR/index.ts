import '@formatjs/intl-pluralrules/locale-data/pt.js';

import { ptBR } from 'date-fns/locale/pt-BR';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import type { Translation } from '../en';

export const translation: Translation = require('./translation.json');

export const dateLocale = createDateLocale(ptBR, {
  short: 'dd/MM/y',
  medium: "d 'de' MMM 'de' y",
  long: "d 'de' MMMM 'de' y",
  full: "EEEE, d 'de' MMMM 'de' y",
  monthYear: "MMMM 'de' y",
  dayMonth: "d 'de' MMM",
  weekdayDayMonth: "EEE, d 'de' MMMM",
  weekday: 'EEE',
});
