import { useMemo } from 'react';

import { useDirectorySearch } from '@/domains/directory/use-directory-search.hook';
import { useUsers } from '@/domains/directory/use-user.hook';
import { useSession } from '@/domains/session/session.provider';
import type { Conversation, User } from '@/infrastructure/api/api.generated';
import type { PagedSearchState } from '@/infrastructure/api/use-paged-search.hook';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { useConversationList } from './use-conversation-list.hook';

interface RecipientMatches extends PagedSearchState {
  conversations: Conversation[];
  /** The other matching members, without those whose direct chat is in `conversations`. */
  people: User[];
}

/** Finds conversations by their title and people in the directory. */
export function useRecipientSearch(query: string): RecipientMatches {
  const ownUserId = useSession().user.id;
  const allConversations = useConversationList().conversations;
  const peerIds = useMemo(() => allConversations.flatMap(({ peerId }) => peerId ?? []), [allConversations]);
  const peers = useUsers(peerIds);
  const { users, ...directorySearch } = useDirectorySearch(query);

  const matches = useMemo(() => {
    const peerNames = new Map(peers.map((peer) => [peer?.id ?? null, peer?.displayName]));
    const conversations = allConversations.filter(({ title, peerId }) =>
      matchesQuery(title ?? peerNames.get(peerId) ?? '', query),
    );
    const listedUserIds = new Set([ownUserId, ...conversations.map(({ peerId }) => peerId)]);
    return { conversations, people: users.filter((user) => !listedUserIds.has(user.id)) };
  }, [allConversations, ownUserId, peers, query, users]);

  return { ...matches, ...directorySearch };
}
