import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { Conversation } from '@/infrastructure/api/api.generated';

export function ArchiveStatus({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  return conversation.archived ? (
    <ListRow
      icon="lock-closed"
      label={t('conversation.archive.on')}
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
