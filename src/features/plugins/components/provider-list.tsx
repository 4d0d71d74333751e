import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import type { ProviderId } from '@/infrastructure/api/api.generated';
import type { PagedSearchState } from '@/infrastructure/api/use-paged-search.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { findBlockingError } from '../rules/list-error.rules';
import { ProviderFailure } from './provider-failure';

const ESTIMATED_ROW_HEIGHT_PX = 64;

interface ProviderListProps<Item> {
  provider: ProviderId;
  list: PagedSearchState & { items: Item[]; hasMore: boolean };
  search: { value: string; onChangeText: (value: string) => void; placeholder: string };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown when there is no item even without a query. */
  emptyState: ReactElement;
}

/** A searchable, paged list of a provider's files or mails, with all of its states. */
export function ProviderList<Item>({
  provider,
  list,
  search,
  getKey,
  renderItem,
  emptyState,
}: ProviderListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isRefreshing, startRefresh] = useTransition();
  const blockingError = findBlockingError(list);
  const query = search.value.trim();

  function refreshList(): void {
    startRefresh(async () => {
      await list.refetch();
    });
  }

  function renderContent(): ReactElement {
    if (list.isLoading || (blockingError !== null && isRefreshing)) return <ListSkeleton />;
    if (blockingError !== null)
      return <ProviderFailure provider={provider} error={blockingError} onRetry={refreshList} />;
    if (list.items.length === 0 && query === '') return emptyState;
    if (list.items.length === 0)
      return (
        <EmptyState
          icon="search"
          title={t('plugins.noMatch.title', { query })}
          description={t('plugins.noMatch.description')}
        />
      );
    return (
      <VirtualList
        data={list.items}
        extraData={renderItem}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={refreshList}
      />
    );
  }

  return (
    <>
      {(blockingError === null || query !== '') && <SearchField {...search} className="mx-4 mb-2 mt-1" />}
      {renderContent()}
      {list.error !== null && blockingError === null && (
        <InlineAlert
          shape="banner"
          tone="warning"
          message={getErrorMessage(t, list.error)}
          action={
            <Button
              label={t('common.retry')}
              variant="plain"
              size="compact"
              onPress={list.hasMore ? list.loadMore : refreshList}
            />
          }
        />
      )}
    </>
  );
}
