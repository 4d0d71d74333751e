import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { PagedTable } from '@/components/ui/table/paged-table';
import type { PagedTableProps } from '@/components/ui/table/table.types';
import { PageError } from '@/infrastructure/feedback/page-error';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import type { AdminList } from '../hooks/use-admin-lists.hook';

interface AdminTableProps<Item> extends Pick<
  PagedTableProps<Item>,
  'label' | 'header' | 'columns' | 'renderListRow' | 'totalCount' | 'onPressItem'
> {
  list: AdminList<Item>;
  /** Replaces "Nothing matches" for a list that is empty without any filter. */
  emptyState?: ReactElement | false;
}

export function AdminTable<Item extends { id: string | number }>({
  list,
  emptyState,
  ...tableProps
}: AdminTableProps<Item>): ReactElement {
  const { t } = useTranslation();

  function renderFallback(): ReactElement {
    if (list.isLoading || list.error !== null) return <QueryFallback query={list} />;
    if (emptyState) return emptyState;
    return <EmptyState icon="search" title={t('admin.noMatches')} description={t('admin.noMatchesHint')} />;
  }

  return (
    <>
      {list.items.length > 0 && <PageError list={list} />}
      <PagedTable
        key={list.filterKey}
        items={list.items}
        getKey={({ id }) => String(id)}
        hasMore={list.hasMore}
        onLoadMore={list.loadMore}
        onRefresh={list.refetch}
        fallback={renderFallback()}
        {...tableProps}
      />
    </>
  );
}
