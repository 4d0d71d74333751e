import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

export function ArchiveStatus({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  return conversation.archivedSince ? (
    <ListRow
      icon="lock-closed"
      label={t('conversation.archive.since', { date: dateFormat.formatDate(conversation.archivedSince) })}
      description={t('conversation.archive.notice')}
    />
  ) : (
    <ListRow
      icon="lock-open"
      label={t('conversation.archive.off')}
      description={t('conversation.archive.offNotice')}
    />
  );
}
