import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

interface PagedSearchOptions<Item> {
  queryKey: QueryKey;
  query: string;
  staleTimeMs: number;
  fetchPage: (
    query: string,
    cursor: string | undefined,
  ) => Promise<{ items: Item[]; nextCursor: string | null }>;
}

export interface PagedSearchState {
  /** True while there is nothing to show yet. The previous query's items stay until the next ones arrive. */
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Runs a cursor-paged search once `query` has stopped changing. */
export function usePagedSearch<Item>({
  queryKey,
  query,
  staleTimeMs,
  fetchPage,
}: PagedSearchOptions<Item>): PagedSearchState & { items: Item[] } {
  const trimmedQuery = query.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(trimmedQuery);

  useEffect(() => {
    if (trimmedQuery === debouncedQuery) return undefined;
    const timer = setTimeout(() => setDebouncedQuery(trimmedQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedQuery, debouncedQuery]);

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...queryKey, debouncedQuery],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) => fetchPage(debouncedQuery, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: staleTimeMs,
    // Someone is waiting for the result, so a failure is shown at once.
    retry: false,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  const isLoading = items.length === 0 && (isFetching || debouncedQuery !== trimmedQuery);
  return { items, isLoading, error, loadMore, refetch };
}
