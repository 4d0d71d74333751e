import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  /** The placeholder of content that is not a list of rows. */
  skeleton?: ReactElement;
}

/** Replaces a list whose query has no data: a skeleton, or the failure with a retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.error === null) return skeleton ?? <ListSkeleton />;
  return <ErrorState message={getErrorMessage(t, query.error)} onRetry={() => query.refetch()} />;
}
