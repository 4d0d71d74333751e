import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui/status-badge';

export function ArchivingBadge({ isArchived }: { isArchived: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isArchived) return <StatusBadge icon="lock-closed" label={t('admin.archiving.on')} />;
  return <StatusBadge tone="foreground-muted" label={t('admin.archiving.off')} />;
}
