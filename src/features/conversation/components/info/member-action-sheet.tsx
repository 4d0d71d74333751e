import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { useOpenDirectChat } from '@/domains/messaging/hooks/use-open-direct-chat.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation, User } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

interface MemberActionSheetProps {
  group: Conversation;
  user: User;
  anchor: AnchorPoint | undefined;
  onClosed: () => void;
}

export function MemberActionSheet({ group, user, anchor, onClosed }: MemberActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const openDirectChat = useOpenDirectChat();
  const { conversations } = useMessaging();
  const name = useUserName()(user);
  const isOtherMember = user.id !== group.membership.userId;
  const canManage = isOtherMember && group.membership.role === 'owner';

  const transferOwnership = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('groups.transfer.title', { name }),
      message: t('groups.transfer.message'),
      confirmLabel: t('groups.makeOwner'),
    });
    if (isConfirmed) await conversations.transferOwnership(group.id, user.id);
  });

  const removeMember = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('groups.removal.title', { name }),
      message: t('groups.removal.message'),
      confirmLabel: t('groups.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await conversations.removeMember(group.id, user.id);
  });

  return (
    <Sheet title={name} anchor={anchor} onClosed={onClosed}>
      <SheetAction
        icon="person-outline"
        label={t('groups.viewProfile')}
        onSelect={() => navigation.navigate('ContactProfile', { userId: user.id })}
      />
      {isOtherMember && user.active && (
        <SheetAction
          icon="chatbubble-outline"
          label={t('contacts.chat')}
          onSelect={() => openDirectChat.run(user.id)}
        />
      )}
      {canManage && user.active && (
        <SheetAction
          icon="key-outline"
          label={t('groups.makeOwner')}
          onSelect={() => transferOwnership.run()}
        />
      )}
      {canManage && (
        <SheetAction
          icon="person-remove-outline"
          label={t('groups.remove')}
          isDestructive
          onSelect={() => removeMember.run()}
        />
      )}
    </Sheet>
  );
}
