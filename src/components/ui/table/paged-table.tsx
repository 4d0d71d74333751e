import type { ReactElement } from 'react';

import { useIsPageWide } from '../use-is-page-wide.hook';
import { ColumnTable } from './column-table';
import { RowList } from './row-list';
import type { PagedTableProps } from './table.types';

/** A table with pages on a wide page, otherwise an infinite list. A new `key` returns it to its start. */
export function PagedTable<Item>(props: PagedTableProps<Item>): ReactElement {
  const isWide = useIsPageWide();
  if (!isWide && props.items.length > 0) return <RowList {...props} />;
  return (
    <>
      {props.header}
      {isWide ? <ColumnTable {...props} /> : props.fallback}
    </>
  );
}
