import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import type { IconName } from '@/components/ui/icon';
import { ListSkeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import { useConversationList } from '@/domains/messaging/hooks/use-conversation-list.hook';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteParam } from '@/infrastructure/navigation/use-selected-route.hook';

import { type ChatFilter, matchesChatFilter } from '../chat-filter.rules';
import { ChatActionSheet, type ChatActionTarget } from './chat-action-sheet';
import { CHAT_ROW_HEIGHT_PX, ChatRow } from './chat-row';

const EMPTY_STATE_ICONS: Record<ChatFilter, IconName> = {
  all: 'chatbubbles-outline',
  unread: 'checkmark-done',
  groups: 'people-outline',
  mentions: 'at',
};

interface ChatListProps {
  filter: ChatFilter;
  onShowAll: () => void;
}

export function ChatList({ filter, onShowAll }: ChatListProps): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const selectedId = useSelectedRouteParam('conversationId');
  const { conversations, status, error, refresh } = useConversationList();
  const refreshList = useAction(refresh);
  const [actionTarget, setActionTarget] = useState<ChatActionTarget | null>(null);
  const targetConversation =
    actionTarget && conversations.find(({ id }) => id === actionTarget.conversationId);
  if (actionTarget !== null && targetConversation === undefined) setActionTarget(null);
  // The open conversation stays listed, although reading it takes it out of Unread and Mentions.
  const listedConversations = useMemo(
    () =>
      conversations.filter(
        (conversation) =>
          matchesChatFilter(conversation, filter) || (filter !== 'groups' && conversation.id === selectedId),
      ),
    [conversations, filter, selectedId],
  );

  function renderList(): ReactElement {
    if (status === 'loading') return <ListSkeleton />;
    if (status === 'error')
      return <ErrorState message={getErrorMessage(t, error)} onRetry={() => refreshList.run()} />;
    if (listedConversations.length === 0) {
      const action =
        filter === 'all' ? (
          <Button
            size="compact"
            label={t('chats.startChat')}
            onPress={() => openDetail('Chats', 'NewChat')}
          />
        ) : (
          <Button size="compact" variant="tonal" label={t('chats.showAll')} onPress={onShowAll} />
        );
      return (
        <EmptyState icon={EMPTY_STATE_ICONS[filter]} title={t(`chats.empty.${filter}`)} action={action} />
      );
    }
    return (
      <VirtualList
        data={listedConversations}
        dataKey={filter}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ChatRow conversation={item} onOpenActions={setActionTarget} />}
        estimatedItemSize={CHAT_ROW_HEIGHT_PX}
        refreshing={refreshList.isRunning}
        onRefresh={() => refreshList.run()}
      />
    );
  }

  return (
    <>
      {renderList()}
      {targetConversation && (
        <ChatActionSheet
          conversation={targetConversation}
          anchor={actionTarget?.anchor}
          onClosed={() => setActionTarget(null)}
        />
      )}
    </>
  );
}
