import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import type { UserLookup } from '../use-user-lookup.hook';

/** Replaces the profile of a user who is loading, failed to load or does not exist. */
export function MissingUser({ lookup }: { lookup: UserLookup }): ReactElement {
  const { t } = useTranslation();
  if (!lookup.isUnknown) return <QueryFallback query={lookup} />;
  return (
    <EmptyState
      icon="person-outline"
      title={t('contacts.missing.title')}
      description={t('contacts.missing.description')}
    />
  );
}
