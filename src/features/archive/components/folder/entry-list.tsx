import { LegendList } from '@legendapp/list/react-native';
import { format } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SectionLabel } from '@/components/ui/section-label';
import { usePagedSearch } from '@/domains/directory/use-paged-search.hook';
import { useSession } from '@/domains/session/session.provider';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { View } from 'react-native';

import { useGapText } from '../../hooks/use-gap-text.hook';
import { type EntryFilter, toFilterParameters } from '../../rules/entry-filter.rules';
import { buildEntryRows, type EntryListRow } from '../../rules/entry-rows.rules';
import { PageError } from '../page-error';
import { type EntryActions, EntryRow } from './entry-row';

const PAGE_SIZE = 100;
const ESTIMATED_ROW_HEIGHT_PX = 72;

/** A day's heading moves up when earlier entries of that day load, so it cannot anchor the viewport. */
const POSITION_MAINTENANCE = {
  data: true,
  shouldRestorePosition: (row: EntryListRow): boolean => row.type === 'entry',
};

interface EntryListProps extends EntryActions {
  folderId: string;
  filter: EntryFilter;
  markedEntryNumber?: number;
  onClearFilter: () => void;
}

/** Opens at the newest entry, or at the start of what the filter's date or entry number selects. */
export function EntryList({
  folderId,
  filter,
  markedEntryNumber,
  onClearFilter,
  ...entryActions
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { dateLocale } = useLanguage();
  const getGapText = useGapText();
  const { query = '', ...parameters } = toFilterParameters(filter);
  const opensAtEnd = parameters.from === undefined && parameters.fromEntryNumber === undefined;
  const order = opensAtEnd ? 'descending' : 'ascending';
  const entries = usePagedSearch({
    queryKey: ['archive', 'entries', folderId, parameters],
    query,
    staleTimeMs: 0,
    fetchPage: (debouncedQuery, cursor) =>
      api.get('/archive/folders/{id}/entries', {
        path: { id: folderId },
        query: { ...parameters, query: debouncedQuery, order, cursor, limit: PAGE_SIZE },
      }),
  });
  const rows = useMemo(() => buildEntryRows(entries.items), [entries.items]);
  const dayRowIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'day' ? index : [])),
    [rows],
  );

  function renderRow(row: EntryListRow): ReactElement {
    switch (row.type) {
      case 'day':
        return (
          <View className="border-b border-divider bg-background">
            <SectionLabel label={format(row.timestamp, 'PPPP', { locale: dateLocale })} />
          </View>
        );
      case 'gap':
        return (
          <InlineAlert tone="warning" shape="banner" icon="pause-circle" message={getGapText(row.gap)} />
        );
      case 'entry':
        return (
          <EntryRow
            entry={row.entry}
            isMarked={row.entry.entryNumber === markedEntryNumber}
            {...entryActions}
          />
        );
    }
  }

  if (entries.isLoading || (rows.length === 0 && entries.error !== null)) {
    return (
      <View className="flex-1 overflow-hidden">
        <QueryFallback query={entries} />
      </View>
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('archive.noMatches')}
        action={
          <Button size="compact" variant="tonal" label={t('archive.filters.clear')} onPress={onClearFilter} />
        }
      />
    );
  }
  return (
    <>
      <PageError list={entries} />
      <LegendList
        // Another search is another list, which starts at its own initial position.
        key={`${query}:${entries.items[0]?.id}`}
        data={rows}
        extraData={markedEntryNumber}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        recycleItems={false}
        stickyHeaderIndices={dayRowIndices}
        initialScrollAtEnd={opensAtEnd}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        onStartReached={opensAtEnd ? () => entries.loadMore() : undefined}
        onEndReached={opensAtEnd ? undefined : () => entries.loadMore()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      />
    </>
  );
}
