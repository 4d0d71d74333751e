import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useConversation } from '@/domains/messaging/hooks/use-conversation.hook';
import { useSession } from '@/domains/session/session.provider';
import type { FileCategory } from '@/infrastructure/api/api.generated';

import { type FileMessage, hasAttachment } from '../file-message.rules';

interface FileMessagesState {
  /** The newest first; undefined until the first page has arrived. */
  messages: FileMessage[] | undefined;
  error: Error | null;
  loadMore: () => void;
  refetch: () => unknown;
}

export function useFileMessages(conversationId: string, category: FileCategory): FileMessagesState {
  const { api } = useSession();
  const revision = useConversation(conversationId)?.revision;
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['file-messages', conversationId, category],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      api.get('/conversations/{id}/files', { path: { id: conversationId }, query: { category, cursor } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A cached list could show a file that has been deleted since.
    gcTime: 0,
  });

  useEffect(() => {
    void refetch();
  }, [refetch, revision]);

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  const messages = useMemo(() => data?.pages.flatMap((page) => page.items).filter(hasAttachment), [data]);
  return { messages, error, loadMore, refetch };
}
