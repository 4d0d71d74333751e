import { useSession } from '@/domains/session/session.provider';
import type { MessageMatch } from '@/infrastructure/api/api.generated';
import { type PagedSearchState, usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';

import { messagingQueryKeys } from '../messaging.query-keys';

/** Searches one conversation, or all of them without `conversationId`. A blank `query` has no matches. */
export function useMessageSearch(
  query: string,
  conversationId?: string,
): PagedSearchState & { matches: MessageMatch[] } {
  const { api } = useSession();
  const { items, ...search } = usePagedSearch<MessageMatch>({
    queryKey: [...messagingQueryKeys.search, conversationId],
    query,
    staleTimeMs: 0,
    // A repeated query would otherwise show messages that were deleted in between.
    gcTimeMs: 0,
    fetchPage: async (debouncedQuery, cursor) =>
      debouncedQuery === ''
        ? { items: [], nextCursor: null }
        : api.get('/search/messages', { query: { query: debouncedQuery, conversationId, cursor } }),
  });
  return { ...search, matches: items };
}
