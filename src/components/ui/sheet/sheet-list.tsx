import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VirtualList } from '../virtual-list';

const ROW_HEIGHT_PX = 60;
/** Half a row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 6.5;

interface SheetListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown while `items` is empty. */
  fallback?: ReactElement;
  /** Keeps the height constant while a search changes the number of items. */
  hasFixedHeight?: boolean;
}

/** A virtualised list that gives itself a height, since a sheet takes its height from its content. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  fallback,
  hasFixedHeight = false,
}: SheetListProps<Item>): ReactElement {
  const isFullHeight = hasFixedHeight || items.length === 0;
  const rowCount = isFullHeight ? MAX_VISIBLE_ROW_COUNT : Math.min(items.length, MAX_VISIBLE_ROW_COUNT);
  return (
    <View className="shrink" style={{ height: rowCount * ROW_HEIGHT_PX }}>
      {items.length === 0 ? (
        fallback
      ) : (
        <VirtualList
          data={items}
          extraData={renderItem}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          estimatedItemSize={ROW_HEIGHT_PX}
        />
      )}
    </View>
  );
}
