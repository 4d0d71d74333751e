import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
}

/** Replaces a list whose query has no data: a skeleton, or the failure with a retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.error === null) return <ListSkeleton />;
  return <ErrorState message={getErrorMessage(t, query.error)} onRetry={() => query.refetch()} />;
}
