import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SectionLabel } from '@/components/ui/section-label';
import { VirtualList } from '@/components/ui/virtual-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { EmptySearchResult } from '@/domains/messaging/components/empty-search-result';
import { MessageMatchRow } from '@/domains/messaging/components/message-match-row';
import { useOpenDirectChat } from '@/domains/messaging/hooks/use-open-direct-chat.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { type SearchRow, useSearchResults } from '../hooks/use-search-results.hook';
import { CHAT_ROW_HEIGHT_PX, ChatRow } from './chat-row';

export const SearchResultList = memo(function SearchResultList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const openDirectChat = useOpenDirectChat();
  const { rows, isLoading, messageSearch } = useSearchResults(query);

  function renderRow(row: SearchRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <SectionLabel label={t(`chats.search.sections.${row.section}`)} />;
      case 'chat':
        return <ChatRow conversation={row.conversation} />;
      case 'person':
        return <UserRow user={row.user} onPress={() => openDirectChat.run(row.user.id)} />;
      case 'message': {
        const { conversationId, sequence } = row.match;
        return (
          <MessageMatchRow
            match={row.match}
            hasConversationTitle
            onPress={() => openDetail('Chats', 'Conversation', { conversationId, sequence })}
          />
        );
      }
    }
  }

  if (rows.length === 0) {
    return (
      <EmptySearchResult
        query={query}
        isLoading={isLoading}
        error={messageSearch.error}
        onRetry={messageSearch.refetch}
      />
    );
  }
  return (
    <>
      {messageSearch.error !== null && (
        <InlineAlert
          shape="banner"
          tone="warning"
          message={t('chats.search.messagesUnavailable')}
          action={
            <Button
              size="compact"
              variant="plain"
              label={t('common.retry')}
              onPress={() => messageSearch.refetch()}
            />
          }
        />
      )}
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        estimatedItemSize={CHAT_ROW_HEIGHT_PX}
        onEndReached={() => messageSearch.loadMore()}
      />
    </>
  );
});
