import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SectionLabel } from '@/components/ui/section-label';
import { VirtualList } from '@/components/ui/virtual-list';
import { EmptySearchResult } from '@/domains/messaging/components/empty-search-result';
import { useSession } from '@/domains/session/session.provider';
import type { ArchiveEntry, ArchiveFolder } from '@/infrastructure/api/api.generated';
import { usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';
import { getTimeZoneLabel } from '@/infrastructure/dates/time-zone';
import { PageError } from '@/infrastructure/feedback/page-error';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';
import { FolderRow } from './folder-row';
import { MatchRow } from './match-row';
import type { SelectionProps } from './tree.types';

const ESTIMATED_ROW_HEIGHT_PX = 96;

/** A string is a heading. */
type ResultRow = string | ArchiveFolder | ArchiveEntry;

/** The folders whose names match `query`, then the matching entries of all folders, newest first. */
export function SearchResults({
  query,
  selection,
  onSelect,
}: SelectionProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const folders = usePagedSearch({
    queryKey: [...ARCHIVE_QUERY_KEY, 'folder-search'],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery, cursor) =>
      api.get('/archive/folders', { query: { query: debouncedQuery, cursor } }),
  });
  const entries = usePagedSearch({
    queryKey: [...ARCHIVE_QUERY_KEY, 'entry-search'],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery, cursor) =>
      api.get('/archive/entries', { query: { query: debouncedQuery, cursor } }),
  });
  const search = {
    error: entries.error ?? folders.error,
    refetch: () => Promise.all([folders.refetch(), entries.refetch()]),
  };

  if (folders.items.length + entries.items.length === 0) {
    return (
      <EmptySearchResult
        query={query}
        isLoading={folders.isLoading || entries.isLoading}
        error={search.error}
        onRetry={search.refetch}
      />
    );
  }

  const rows: ResultRow[] = [
    ...(folders.items.length > 0 ? [t('archive.folders'), ...folders.items] : []),
    ...(entries.items.length > 0 && !folders.hasMore ? [t('archive.entries'), ...entries.items] : []),
  ];

  function renderRow(row: ResultRow): ReactElement {
    if (typeof row === 'string') return <SectionLabel label={row} />;
    const isEntry = 'entryNumber' in row;
    const target = isEntry ? { folderId: row.folderId, entryNumber: row.entryNumber } : { folderId: row.id };
    const rowProps = {
      isSelected: target.folderId === selection?.folderId && target.entryNumber === selection.entryNumber,
      onPress: (): void => onSelect(target),
    };
    return isEntry ? <MatchRow entry={row} {...rowProps} /> : <FolderRow folder={row} {...rowProps} />;
  }

  return (
    <VirtualList
      key={query}
      data={rows}
      extraData={selection}
      keyExtractor={(row) => (typeof row === 'string' ? row : String(row.id))}
      renderItem={({ item }) => renderRow(item)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListHeaderComponent={
        <View className="px-4">
          <AppText variant="caption" color="foreground-muted">
            {t('archive.searchScope', { timeZone: getTimeZoneLabel() })}
          </AppText>
        </View>
      }
      ListFooterComponent={<PageError list={search} />}
      onEndReached={() => (folders.hasMore ? folders : entries).loadMore()}
    />
  );
}
