import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/section-label';
import { usePagedSearch } from '@/domains/directory/use-paged-search.hook';
import { EmptySearchResult } from '@/domains/messaging/components/empty-search-result';
import { useSession } from '@/domains/session/session.provider';

import { PageError } from '../page-error';
import { FolderRow } from './folder-row';
import { MatchRow } from './match-row';
import type { SelectionProps } from './tree.types';

const ESTIMATED_ROW_HEIGHT_PX = 96;

/** The folders whose names match `query`, then the matching entries of all folders, newest first. */
export function SearchResults({
  query,
  selection,
  onSelect,
}: SelectionProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const folders = usePagedSearch({
    queryKey: ['archive', 'folder-search'],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery) => api.get('/archive/folders', { query: { query: debouncedQuery } }),
  });
  const entries = usePagedSearch({
    queryKey: ['archive', 'entry-search'],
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
  return (
    <LegendList
      data={entries.items}
      extraData={selection}
      keyExtractor={(entry) => String(entry.id)}
      renderItem={({ item }) => (
        <MatchRow
          entry={item}
          isSelected={item.folderId === selection?.folderId && item.entryNumber === selection.entryNumber}
          onPress={() => onSelect({ folderId: item.folderId, entryNumber: item.entryNumber })}
        />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      recycleItems
      ListHeaderComponent={
        <>
          {folders.items.length > 0 && <SectionLabel label={t('archive.folders')} />}
          {folders.items.map((folder) => (
            <FolderRow
              key={folder.id}
              folder={folder}
              isSelected={folder.id === selection?.folderId && selection.entryNumber === undefined}
              onPress={() => onSelect({ folderId: folder.id })}
            />
          ))}
          {entries.items.length > 0 && <SectionLabel label={t('archive.entries')} />}
        </>
      }
      ListFooterComponent={<PageError list={search} />}
      onEndReached={() => entries.loadMore()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
    />
  );
}
