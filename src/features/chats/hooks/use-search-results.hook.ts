import { useMemo } from 'react';

import { useMessageSearch } from '@/domains/messaging/hooks/use-message-search.hook';
import { useRecipientSearch } from '@/domains/messaging/hooks/use-recipient-search.hook';
import type { Conversation, MessageMatch, User } from '@/infrastructure/api/api.generated';

/** Keeps the message results within reach; Contacts lists every match. */
const MAX_PERSON_COUNT = 5;

type SearchSection = 'chats' | 'people' | 'messages';

export type SearchRow = { key: string } & (
  | { type: 'heading'; section: SearchSection }
  | { type: 'chat'; conversation: Conversation }
  | { type: 'person'; user: User }
  | { type: 'message'; match: MessageMatch }
);

interface SearchResults {
  rows: SearchRow[];
  isLoading: boolean;
  messageSearch: ReturnType<typeof useMessageSearch>;
}

function createSection(section: SearchSection, rows: SearchRow[]): SearchRow[] {
  return rows.length === 0 ? [] : [{ key: section, type: 'heading', section }, ...rows];
}

export function useSearchResults(query: string): SearchResults {
  const { conversations, people, isLoading } = useRecipientSearch(query);
  const messageSearch = useMessageSearch(query);
  const { matches } = messageSearch;

  const rows = useMemo(
    () => [
      ...createSection(
        'chats',
        conversations.map((conversation) => ({ key: conversation.id, type: 'chat', conversation })),
      ),
      ...createSection(
        'people',
        people.slice(0, MAX_PERSON_COUNT).map((user) => ({ key: user.id, type: 'person', user })),
      ),
      ...createSection(
        'messages',
        matches.map((match) => ({ key: match.id, type: 'message', match })),
      ),
    ],
    [conversations, matches, people],
  );

  return { rows, isLoading: isLoading || messageSearch.isLoading, messageSearch };
}
