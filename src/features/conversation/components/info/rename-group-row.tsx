import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/action-row';
import { GroupTitleSheet } from '@/domains/messaging/components/group-title-sheet';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation } from '@/infrastructure/api/api.generated';

export function RenameGroupRow({ group }: { group: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { conversations } = useMessaging();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ActionRow icon="create-outline" label={t('groups.renameTitle')} onPress={() => setIsRenaming(true)} />
      {isRenaming && (
        <GroupTitleSheet
          initialTitle={group.title ?? ''}
          onSave={(title) => conversations.renameGroup(group.id, title)}
          onClosed={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
