import { type ReactElement, useTransition } from 'react';

import { PressableRow } from '../pressable-row';
import { VirtualList } from '../virtual-list';
import type { PagedTableProps } from './table.types';

const ESTIMATED_ROW_HEIGHT_PX = 64;

export function RowList<Item>({
  items,
  getKey,
  renderListRow,
  onLoadMore,
  onRefresh,
  onPressItem,
  header,
}: PagedTableProps<Item>): ReactElement {
  const [isRefreshing, startRefresh] = useTransition();

  return (
    <VirtualList
      tabIndex={onPressItem === undefined ? 0 : undefined}
      data={items}
      extraData={renderListRow}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <PressableRow onPress={onPressItem && (() => onPressItem(item))} className="min-h-16 py-2.5">
          {renderListRow(item)}
        </PressableRow>
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListHeaderComponent={header}
      onEndReached={() => onLoadMore()}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={() =>
        startRefresh(async () => {
          await onRefresh();
        })
      }
    />
  );
}
