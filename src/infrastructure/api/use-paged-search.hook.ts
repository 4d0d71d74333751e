import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';

const DEBOUNCE_DELAY_MS = 200;

interface PagedSearchOptions<Item, Extra> {
  queryKey: QueryKey;
  query: string;
  staleTimeMs: number;
  /** How long the results of an earlier query stay in memory. */
  gcTimeMs?: number;
  fetchPage: (
    query: string,
    cursor: string | undefined,
  ) => Promise<{ items: Item[]; nextCursor: string | null } & Extra>;
}

export interface PagedSearchState {
  /** True while there is nothing to show yet. The previous query's items stay until the next ones arrive. */
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Runs a cursor-paged search once `query` has stopped changing. */
export function usePagedSearch<Item, Extra = unknown>({
  queryKey,
  query,
  staleTimeMs,
  gcTimeMs,
  fetchPage,
}: PagedSearchOptions<Item, Extra>): PagedSearchState & {
  items: Item[];
  firstPage: Extra | undefined;
  hasMore: boolean;
} {
  const trimmedQuery = query.trim();
  const debouncedQuery = useDebouncedValue(trimmedQuery, DEBOUNCE_DELAY_MS);

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...queryKey, debouncedQuery],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => fetchPage(debouncedQuery, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: staleTimeMs,
    gcTime: gcTimeMs,
    // Someone is waiting for the result, so a failure is shown at once.
    retry: false,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  const isLoading = items.length === 0 && (isFetching || debouncedQuery !== trimmedQuery);
  return { items, firstPage: data?.pages[0], hasMore: hasNextPage, isLoading, error, loadMore, refetch };
}
