import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TitleHeader } from '@/components/ui/title-header';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { NotificationsBanner } from '@/features/notifications/components/notifications-banner';
import { useSelectedRouteParam } from '@/infrastructure/navigation/use-selected-route.hook';

import { CHAT_FILTERS, type ChatFilter } from '../chat-filter.rules';
import { ChatList } from '../components/chat-list';
import { NewConversationButton } from '../components/new-conversation-button';
import { SearchResultList } from '../components/search-result-list';
import { UnsentMessageAlert } from '../components/unsent-message-alert';

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ChatFilter>('all');
  const isConversationSelected = useSelectedRouteParam('conversationId') !== undefined;
  // Keeps typing responsive while the results render.
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== '';

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader title={t('chats.title')} action={<NewConversationButton />} />
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('chats.search.placeholder')}
        className="mx-4 mb-1.5"
      />
      {!isSearching && (
        <ChipGroup
          options={CHAT_FILTERS.map((value) => ({ value, label: t(`chats.filters.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      )}
      {!isConversationSelected && <ConnectionBanner />}
      {!isSearching && <NotificationsBanner />}
      <UnsentMessageAlert />
      {isSearching ? (
        <SearchResultList query={deferredQuery} />
      ) : (
        <ChatList filter={filter} onShowAll={() => setFilter('all')} />
      )}
    </Screen>
  );
}
