import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DetailHeader } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useSession } from '@/domains/session/session.provider';
import type { ArchiveEntry } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';
import type { FolderSelection } from '../../archive.types';
import type { EntryFilter } from '../../rules/entry-filter.rules';
import { ExportSheet } from '../export/export-sheet';
import { FilterBar } from '../filters/filter-bar';
import { CoverageBar } from './coverage-bar';
import { EntryList } from './entry-list';
import { EntrySheet } from './entry-sheet';
import { IntegrityCard } from './integrity-card';

/** Longer than elsewhere, because each search is written to the audit log. */
const SEARCH_DELAY_MS = 400;

interface FolderViewProps {
  selection: FolderSelection;
  onBack?: () => void;
}

export function FolderView({ selection: { folderId, entryNumber }, onBack }: FolderViewProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  // A parameter from a URL is a string.
  const [markedEntryNumber, setMarkedEntryNumber] = useState(Number(entryNumber) || undefined);
  // Part of the list's key, so that it also scrolls to an entry that is already marked.
  const [jumpCount, setJumpCount] = useState(0);
  const [filter, setFilter] = useState<EntryFilter>({});
  const debouncedQuery = useDebouncedValue(filter.query?.trim() ?? '', SEARCH_DELAY_MS);
  const appliedFilter = { ...filter, query: filter.query ? debouncedQuery : '' };
  const [inspectedEntry, setInspectedEntry] = useState<ArchiveEntry | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const folderQuery = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'folder', folderId],
    queryFn: () => api.get('/archive/folders/{id}', { path: { id: folderId } }),
    staleTime: 0,
  });
  const folder = folderQuery.data;

  function showEntry(shownEntryNumber: number): void {
    setMarkedEntryNumber(shownEntryNumber);
    setJumpCount((count) => count + 1);
    setFilter({});
  }

  function changeFilter(nextFilter: EntryFilter): void {
    setMarkedEntryNumber(undefined);
    setFilter(nextFilter);
  }

  if (folder === undefined) {
    return (
      <>
        <DetailHeader title={t('archive.title')} onBack={onBack} />
        <QueryFallback query={folderQuery} />
      </>
    );
  }
  return (
    <>
      <DetailHeader
        title={
          <>
            <AppText role="heading" weight="semibold" numberOfLines={1}>
              {folder.name}
            </AppText>
            <AppText variant="caption" color="foreground-muted" numberOfLines={1}>
              {t('archive.readOnlyFolder')}
            </AppText>
          </>
        }
        onBack={onBack}
        actions={
          <IconButton
            icon="download-outline"
            label={t('archive.export.folder')}
            onPress={() => setIsExportOpen(true)}
          />
        }
      />
      <View className="gap-3 px-4 pb-0.5 pt-3">
        <IntegrityCard folder={folder} />
        <View className="gap-x-2 gap-y-1 large:flex-row large:items-start large:pb-2">
          <SearchField
            value={filter.query ?? ''}
            onChangeText={(query) => changeFilter({ ...filter, query })}
            placeholder={t('archive.searchFolder')}
            className="large:min-w-48 large:flex-1"
          />
          <FilterBar folderId={folderId} filter={filter} onChange={changeFilter} />
        </View>
      </View>
      <EntryList
        key={JSON.stringify([appliedFilter, markedEntryNumber, jumpCount])}
        folderId={folderId}
        filter={appliedFilter}
        markedEntryNumber={markedEntryNumber}
        onInspectEntry={setInspectedEntry}
        onShowEntry={showEntry}
        onClearFilter={() => changeFilter({})}
      />
      <CoverageBar folder={folder} />
      {inspectedEntry !== null && (
        <EntrySheet entry={inspectedEntry} onShowEntry={showEntry} onClosed={() => setInspectedEntry(null)} />
      )}
      {isExportOpen && (
        <ExportSheet
          scope="folder"
          subject={folder}
          initialFilter={filter}
          onClosed={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
