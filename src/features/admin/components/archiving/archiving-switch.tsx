import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/switch';
import type { AdminConversation } from '@/infrastructure/api/api.generated';

import { useArchivingChange } from '../../hooks/use-archiving-change.hook';

export function ArchivingSwitch({ conversation }: { conversation: AdminConversation }): ReactElement {
  const { t } = useTranslation();
  const archivingChange = useArchivingChange(conversation);
  return (
    <Switch
      label={t('admin.archiving.switchLabel', { name: conversation.name })}
      value={conversation.archived}
      isDisabled={archivingChange.isRunning}
      onChange={archivingChange.run}
    />
  );
}
