import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

interface EmptySearchResultProps {
  query: string;
  isLoading: boolean;
  error: unknown;
  onRetry: () => unknown;
}

/** What a search shows while it has no result: progress, the failure, or that nothing matches. */
export function EmptySearchResult({
  query,
  isLoading,
  error,
  onRetry,
}: EmptySearchResultProps): ReactElement {
  const { t } = useTranslation();
  if (isLoading) return <ListSkeleton rowCount={4} />;
  if (error !== null) return <ErrorState message={getErrorMessage(t, error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="search"
      title={t('chats.search.noResults', { query: query.trim() })}
      description={t('chats.search.noResultsHint')}
    />
  );
}
