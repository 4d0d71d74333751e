import type { ReactElement, ReactNode } from 'react';

export interface TableColumn<Item> {
  title: string;
  /** Sets the column's width, such as `flex-[2]` or `w-24`. */
  className: string;
  /** Leaves the column out below the "large" breakpoint. */
  isSecondary?: boolean;
  renderCell: (item: Item) => ReactNode;
}

export interface PagedTableProps<Item> {
  /** The accessible name. */
  label: string;
  columns: TableColumn<Item>[];
  /** The content of an item's row where the columns do not fit. */
  renderListRow: (item: Item) => ReactNode;
  /** Every item that has been loaded so far. */
  items: Item[];
  getKey: (item: Item) => string;
  totalCount?: number;
  hasMore: boolean;
  onLoadMore: () => void;
  onRefresh: () => Promise<unknown>;
  onPressItem?: (item: Item) => void;
  /** Precedes the rows. In a list it scrolls away with them. */
  header?: ReactElement;
  /** Shown in place of rows that are absent: the loading, error or empty state. */
  fallback: ReactElement;
}
