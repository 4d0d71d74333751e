import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import type { User } from '@/infrastructure/api/api.generated';
import { PageError } from '@/infrastructure/feedback/page-error';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { useDirectorySearch } from '../use-directory-search.hook';

const ESTIMATED_ROW_HEIGHT_PX = 60;

interface DirectoryListProps {
  query: string;
  renderUser: (user: User, previousUser: User | undefined) => ReactElement | null;
}

/** The organisation's members that match `query`, loaded page by page. */
export function DirectoryList({ query, renderUser }: DirectoryListProps): ReactElement {
  const { t } = useTranslation();
  const { users, isLoading, error, loadMore, refetch } = useDirectorySearch(query);
  const refresh = useAction(async () => refetch());

  if (isLoading) return <ListSkeleton />;
  if (users.length === 0 && error !== null) {
    return <ErrorState message={getErrorMessage(t, error)} onRetry={() => refresh.run()} />;
  }
  if (users.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('contacts.noMatches', { query: query.trim() })}
        description={t('contacts.noMatchesHint')}
      />
    );
  }
  return (
    <VirtualList
      data={users}
      extraData={renderUser}
      keyExtractor={(user) => user.id}
      renderItem={({ item, index, data }) => renderUser(item, data[index - 1])}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListFooterComponent={<PageError list={{ error, refetch }} />}
      onEndReached={() => loadMore()}
      onEndReachedThreshold={1}
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.run()}
    />
  );
}
