import type { ReactElement } from 'react';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { ColumnTable } from './column-table';
import { RowList } from './row-list';
import type { PagedTableProps } from './table.types';

/** A table with pages in a large window, otherwise an endless list. A new `key` returns it to its start. */
export function PagedTable<Item>(props: PagedTableProps<Item>): ReactElement {
  const isLarge = useBreakpoint('large');
  if (!isLarge && props.items.length > 0) return <RowList {...props} />;
  return (
    <>
      {props.header}
      {isLarge ? <ColumnTable {...props} /> : props.fallback}
    </>
  );
}
