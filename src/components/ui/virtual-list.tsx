import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';

import { KEYBOARD_SCROLL_PROPS } from './virtual-list.constants';

/** A virtualised list that fills its parent and recycles its rows. */
export function VirtualList<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactElement {
  return <LegendList recycleItems style={{ flex: 1 }} {...KEYBOARD_SCROLL_PROPS} {...props} />;
}
