import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/domains/session/session.provider';

import { ARCHIVE_QUERY_KEY } from '../archive.constants';
import { type EntryFilter, toFilterParameters } from '../rules/entry-filter.rules';
import { buildEntryRows, type EntryListRow } from '../rules/entry-rows.rules';

const PAGE_SIZE = 100;

interface PagePosition {
  cursor?: string;
  fromEntryNumber?: number;
}

interface FolderEntries {
  /** Undefined until the first page arrives. */
  rows?: EntryListRow[];
  opensAtEnd: boolean;
  error: unknown;
  loadEarlier: () => void;
  loadLater: () => void;
  refetch: () => unknown;
}

function getPositionBefore(entryNumber: number, entryCount: number): PagePosition {
  return { fromEntryNumber: Math.max(1, entryNumber - entryCount) };
}

/** Starts around `anchorEntryNumber`, or else at the first day of the filter, or else at the newest entry. */
export function useFolderEntries(
  folderId: string,
  filter: EntryFilter,
  anchorEntryNumber?: number,
): FolderEntries {
  const { api } = useSession();
  const parameters = toFilterParameters(filter);
  const opensAtEnd = filter.dayRange === undefined && anchorEntryNumber === undefined;
  const order = opensAtEnd ? 'descending' : 'ascending';
  const { data, error, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage, refetch } =
    useInfiniteQuery({
      queryKey: [...ARCHIVE_QUERY_KEY, 'entries', folderId, parameters, anchorEntryNumber],
      queryFn: ({ pageParam }: { pageParam: PagePosition }) =>
        api.get('/archive/folders/{id}/entries', {
          path: { id: folderId },
          query: { ...parameters, ...pageParam, order, limit: PAGE_SIZE },
        }),
      initialPageParam:
        anchorEntryNumber === undefined ? {} : getPositionBefore(anchorEntryNumber, PAGE_SIZE / 2),
      getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
      getPreviousPageParam: (_page, _pages, { fromEntryNumber = 1 }) =>
        fromEntryNumber > 1 ? getPositionBefore(fromEntryNumber, PAGE_SIZE) : null,
      // Each request is in the audit log, so every opening makes one and returning to the window makes none.
      gcTime: 0,
      staleTime: Infinity,
      retry: false,
    });
  const rows = useMemo(() => data && buildEntryRows(data.pages.flatMap((page) => page.items)), [data]);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  function loadPreviousPage(): void {
    if (hasPreviousPage) void fetchPreviousPage({ cancelRefetch: false });
  }

  const [loadEarlier, loadLater] = opensAtEnd
    ? [loadNextPage, loadPreviousPage]
    : [loadPreviousPage, loadNextPage];
  return { rows, opensAtEnd, error, loadEarlier, loadLater, refetch };
}
