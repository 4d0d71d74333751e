import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { DateFormat } from './date-format';
import { useToday } from './use-today.hook';

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  return new DateFormat(dateLocale, useToday(), { today: t('ui.today'), yesterday: t('ui.yesterday') });
}
