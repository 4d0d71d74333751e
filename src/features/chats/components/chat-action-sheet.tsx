import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { useConversationTitle } from '@/domains/messaging/hooks/use-conversation-title.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

export interface ChatActionTarget {
  conversationId: string;
  anchor: AnchorPoint | undefined;
}

interface ChatActionSheetProps {
  conversation: Conversation;
  anchor: AnchorPoint | undefined;
  onClosed: () => void;
}

export function ChatActionSheet({ conversation, anchor, onClosed }: ChatActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const { conversations, receipts } = useMessaging();
  const title = useConversationTitle(conversation);
  const { id, lastMessage, unreadCount } = conversation;
  const { muted } = conversation.membership;
  const toggleMuted = useAction(() => conversations.setMuted(id, !muted));

  return (
    <Sheet title={title} anchor={anchor} onClosed={onClosed}>
      {unreadCount > 0 && lastMessage !== null && (
        <SheetAction
          icon="checkmark-done"
          label={t('chats.markRead')}
          onSelect={() => receipts.markRead(lastMessage)}
        />
      )}
      <SheetAction
        icon={muted ? 'notifications-outline' : 'notifications-off-outline'}
        label={muted ? t('conversation.info.unmute') : t('conversation.info.mute')}
        onSelect={() => toggleMuted.run()}
      />
      <SheetAction
        icon="information-circle-outline"
        label={t(`conversation.info.${conversation.type}`)}
        onSelect={() => openDetail('Chats', 'ConversationInfo', { conversationId: id })}
      />
    </Sheet>
  );
}
