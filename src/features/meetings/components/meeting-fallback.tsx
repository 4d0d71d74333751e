import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { isRetryableError } from '@/infrastructure/api/api.errors';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

/** A refusal, as after the user was removed or the meeting cancelled, also invalidates the data that is loaded. */
export function isRefused({ error }: UseQueryResult): boolean {
  return error !== null && !isRetryableError(error);
}

/** Takes the position of a meeting that is loading, failed to load or was refused. */
export function MeetingFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  if (!isRefused(query)) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('meetings.unavailable')}
      description={getErrorMessage(t, query.error)}
      action={
        <Button
          variant="tonal"
          size="compact"
          label={t('meetings.enterCode')}
          onPress={() => openDetail('Calls', 'JoinMeeting')}
        />
      }
    />
  );
}
