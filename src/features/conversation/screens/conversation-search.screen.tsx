import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { VirtualList } from '@/components/ui/virtual-list';
import { EmptySearchResult } from '@/domains/messaging/components/empty-search-result';
import { MessageMatchRow } from '@/domains/messaging/components/message-match-row';
import { useConversation } from '@/domains/messaging/hooks/use-conversation.hook';
import { useConversationTitle } from '@/domains/messaging/hooks/use-conversation-title.hook';
import { useMessageSearch } from '@/domains/messaging/hooks/use-message-search.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

export function ConversationSearchScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const goBack = useBackAction();
  const openDetail = useOpenDetail();
  const title = useConversationTitle(useConversation(conversationId));
  const [query, setQuery] = useState('');
  const { matches, isLoading, error, loadMore, refetch } = useMessageSearch(query, conversationId);

  function renderResults(): ReactElement {
    if (query.trim() === '')
      return <EmptyState icon="search" title={title} description={t('conversation.search.hint')} />;
    if (matches.length === 0)
      return <EmptySearchResult query={query} isLoading={isLoading} error={error} onRetry={refetch} />;
    return (
      <VirtualList
        data={matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item: match }) => (
          <MessageMatchRow
            match={match}
            hasConversationTitle={false}
            onPress={() => openDetail('Chats', 'Conversation', { conversationId, sequence: match.sequence })}
          />
        )}
        onEndReached={() => loadMore()}
      />
    );
  }

  return (
    <Screen>
      <DetailHeader
        onBack={goBack}
        title={
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('conversation.search.placeholder')}
            autoFocus
            className="my-1.5 me-2"
          />
        }
      />
      {renderResults()}
      <KeyboardSpacer />
    </Screen>
  );
}
