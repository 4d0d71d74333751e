import type { TFunction } from 'i18next';

import type { ArchiveGap } from '@/infrastructure/api/api.generated';
import type { DateFormat } from '@/infrastructure/dates/date-format';

/** Returns the sentence for a period when archiving was off. */
export function describeGap(t: TFunction, dateFormat: DateFormat, gap: ArchiveGap): string {
  const from = dateFormat.formatDateTime(gap.from);
  if (gap.until === null) return t('archive.gaps.current', { from });
  return t('archive.gaps.ended', { from, until: dateFormat.formatDateTime(gap.until) });
}
