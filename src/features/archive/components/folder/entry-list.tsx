import { format } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SectionLabel } from '@/components/ui/section-label';
import { VirtualList } from '@/components/ui/virtual-list';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { PageError } from '@/infrastructure/feedback/page-error';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { useFolderEntries } from '../../hooks/use-folder-entries.hook';
import type { EntryFilter } from '../../rules/entry-filter.rules';
import type { EntryListRow } from '../../rules/entry-rows.rules';
import { describeGap } from '../../rules/gap-text.rules';
import { type EntryActions, EntryRow } from './entry-row';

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

export function EntryList({
  folderId,
  filter,
  markedEntryNumber,
  onClearFilter,
  ...entryActions
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const dateFormat = useDateFormat();
  const entries = useFolderEntries(folderId, filter, markedEntryNumber);
  const { rows } = entries;
  const dayRowIndices = useMemo(
    () => rows?.flatMap((row, index) => (row.type === 'day' ? index : [])),
    [rows],
  );

  function isMarked(row: EntryListRow): boolean {
    return row.type === 'entry' && row.entry.entryNumber === markedEntryNumber;
  }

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
          <InlineAlert
            tone="warning"
            shape="banner"
            icon="pause-circle"
            message={describeGap(t, dateFormat, row.gap)}
          />
        );
      case 'entry':
        return <EntryRow entry={row.entry} isMarked={isMarked(row)} {...entryActions} />;
    }
  }

  if (rows === undefined) {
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
  const markedIndex = rows.findIndex(isMarked);
  return (
    <>
      <PageError list={entries} />
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        recycleItems={false}
        stickyHeaderIndices={dayRowIndices}
        initialScrollAtEnd={entries.opensAtEnd}
        initialScrollIndex={markedIndex === -1 ? undefined : { index: markedIndex, viewPosition: 0.5 }}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        onStartReached={entries.loadEarlier}
        onEndReached={entries.loadLater}
      />
    </>
  );
}
