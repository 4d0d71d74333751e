import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminConversation } from '@/infrastructure/api/api.generated';

import { NameCell } from './name-cell';

export function ConversationNameCell({ conversation }: { conversation: AdminConversation }): ReactElement {
  const { t } = useTranslation();
  const { id, name, type, memberCount } = conversation;
  if (type === 'direct')
    return <NameCell id={id} name={name} description={t('admin.archiving.directChat')} />;
  return (
    <NameCell
      id={id}
      name={name}
      shape="square"
      description={t('groups.memberCount', { count: memberCount })}
    />
  );
}
