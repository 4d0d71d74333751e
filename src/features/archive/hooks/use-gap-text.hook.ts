import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { ArchiveGap } from '@/infrastructure/api/api.generated';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

/** Returns a function that states a period when archiving was off. */
export function useGapText(): (gap: ArchiveGap) => string {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const formatTime = (timestamp: string): string => format(timestamp, 'PPp', { locale: dateLocale });
  return ({ from, until }) =>
    until === null
      ? t('archive.gaps.current', { from: formatTime(from) })
      : t('archive.gaps.ended', { from: formatTime(from), until: formatTime(until) });
}
