import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import { getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { ConversationAvatar } from '@/domains/messaging/components/conversation-avatar';
import { useConversationTitle } from '@/domains/messaging/hooks/use-conversation-title.hook';
import { useOutboxEntries } from '@/domains/messaging/hooks/use-outbox-entries.hook';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { playGestureHaptic } from '@/infrastructure/feedback/haptics';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteParam } from '@/infrastructure/navigation/use-selected-route.hook';

import type { ChatActionTarget } from './chat-action-sheet';
import { ChatPreview } from './chat-preview';

export const CHAT_ROW_HEIGHT_PX = 72;

interface ChatRowProps {
  conversation: Conversation;
  onOpenActions?: (target: ChatActionTarget) => void;
}

export const ChatRow = memo(function ChatRow({ conversation, onOpenActions }: ChatRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const openDetail = useOpenDetail();
  const isSelected = useSelectedRouteParam('conversationId') === conversation.id;
  const title = useConversationTitle(conversation);
  const unsentEntry = useOutboxEntries(conversation.id).at(-1);
  const lastActivityAt = unsentEntry?.createdAt ?? conversation.lastMessageAt;
  const { unreadCount, membership } = conversation;
  const hasOpenedActionsRef = useRef(false);
  const isEmphasised = unreadCount > 0 && !membership.muted;

  function openActions(event: GestureResponderEvent): void {
    event.preventDefault();
    hasOpenedActionsRef.current = true;
    playGestureHaptic();
    onOpenActions?.({ conversationId: conversation.id, anchor: getAnchorPoint(event) });
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    // In a browser, lifting the finger would click the sheet that has opened below it.
    if (hasOpenedActionsRef.current) event.preventDefault();
  }

  // Only browsers have a context menu, so React Native's types lack the prop.
  const actionProps = onOpenActions && { onLongPress: openActions, onContextMenu: openActions };

  return (
    <PressableRow
      {...actionProps}
      onTouchStart={() => (hasOpenedActionsRef.current = false)}
      onTouchEnd={handleTouchEnd}
      isSelected={isSelected}
      onPress={() => openDetail('Chats', 'Conversation', { conversationId: conversation.id })}
      className="py-3"
    >
      <ConversationAvatar conversation={conversation} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <AppText weight="semibold" numberOfLines={1} className="shrink">
            {title}
          </AppText>
          {conversation.archived && (
            <Icon name="lock-closed" size={13} label={t('conversation.archive.on')} />
          )}
          {membership.muted && <Icon name="notifications-off" size={13} label={t('chats.muted')} />}
          <AppText
            variant="caption"
            weight={isEmphasised ? 'semibold' : 'regular'}
            color={isEmphasised ? 'accent' : 'foreground-muted'}
            className="ms-auto shrink-0 ps-1"
          >
            {dateFormat.formatRecency(lastActivityAt)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-1.5">
          <ChatPreview conversation={conversation} unsentEntry={unsentEntry} isOpen={isSelected} />
          {conversation.unreadMentionCount > 0 && (
            <Icon name="at" size={18} color="accent" label={t('chats.mentioned')} />
          )}
          {unreadCount > 0 && (
            <CountBadge
              count={unreadCount}
              label={t('conversation.unreadMessages', { count: unreadCount })}
              isMuted={membership.muted}
            />
          )}
        </View>
      </View>
    </PressableRow>
  );
});
