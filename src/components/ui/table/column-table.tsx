import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { AppText } from '../app-text';
import { IconButton } from '../icon-button';
import type { PagedTableProps } from './table.types';

const PAGE_SIZE = 25;
const ROW_CLASS_NAME = 'flex-row items-center gap-4 px-4';

export function ColumnTable<Item>({
  label,
  columns,
  items,
  getKey,
  totalCount,
  hasMore,
  onLoadMore,
  onPressItem,
  fallback,
}: PagedTableProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isLarge = useBreakpoint('large');
  const visibleColumns = columns.filter(({ isSecondary }) => isLarge || !isSecondary);
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const lastPageIndex = Math.max(0, Math.ceil(items.length / PAGE_SIZE) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * PAGE_SIZE;
  const pageItems = items.slice(startIndex, startIndex + PAGE_SIZE);
  const range = { first: startIndex + 1, last: startIndex + pageItems.length };

  function showNextPage(): void {
    setRequestedPageIndex(pageIndex + 1);
    if (hasMore && pageIndex + 1 >= lastPageIndex) onLoadMore();
  }

  function renderRow(item: Item, rowIndex: number): ReactElement {
    const className = clsx(ROW_CLASS_NAME, 'min-h-14 border-divider py-1.5', rowIndex > 0 && 'border-t');
    const cells = visibleColumns.map((column) => (
      <View key={column.title} role="cell" className={column.className}>
        {column.renderCell(item)}
      </View>
    ));
    if (onPressItem === undefined) {
      return (
        <View key={getKey(item)} role="row" className={className}>
          {cells}
        </View>
      );
    }
    return (
      <Pressable
        key={getKey(item)}
        role="row"
        onPress={() => onPressItem(item)}
        className={clsx(className, 'hover:bg-accent/5 active:bg-accent/10')}
      >
        {cells}
      </Pressable>
    );
  }

  return (
    <View className="mx-4 mb-4 mt-2 shrink overflow-hidden rounded-md border border-divider large:mx-8 large:mb-6">
      <View role="table" aria-label={label} className="shrink">
        <View role="row" className={clsx(ROW_CLASS_NAME, 'min-h-12 border-b border-divider bg-surface')}>
          {visibleColumns.map(({ title, className }) => (
            <View key={title} role="columnheader" className={className}>
              <AppText variant="secondary" weight="semibold" color="foreground-muted" numberOfLines={2}>
                {title}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView
          key={pageIndex}
          role="rowgroup"
          tabIndex={onPressItem === undefined ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
        >
          {pageItems.map(renderRow)}
        </ScrollView>
      </View>
      {items.length === 0 ? (
        <View className="h-[360px] shrink">{fallback}</View>
      ) : (
        <View className="flex-row items-center border-t border-divider bg-surface py-0.5 pe-1 ps-4">
          <AppText variant="secondary" color="foreground-muted" aria-live="polite" className="flex-1">
            {totalCount === undefined
              ? t('ui.rowRange', range)
              : t('ui.rowRangeOfTotal', { ...range, totalCount })}
          </AppText>
          <IconButton
            icon="chevron-back"
            iconSize={18}
            label={t('ui.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            iconSize={18}
            label={t('ui.nextPage')}
            isDisabled={pageIndex === lastPageIndex && !hasMore}
            onPress={showNextPage}
          />
        </View>
      )}
    </View>
  );
}
