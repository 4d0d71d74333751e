import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { callingQueryKeys } from '@/domains/calling/calling.query-keys';
import { useSession } from '@/domains/session/session.provider';
import type { CallHistoryEntry } from '@/infrastructure/api/api.generated';

export function useCallHistory(): UseInfiniteQueryResult<CallHistoryEntry[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: callingQueryKeys.entries,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      api.get('/calls', { query: { cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Someone is waiting for the list, and reconnecting fetches it again anyway.
    retry: false,
  });
}
