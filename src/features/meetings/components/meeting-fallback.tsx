import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { isRetryableError } from '@/infrastructure/api/api.errors';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

/** Such an error, as after a removal or a cancellation, also invalidates the query's cached data. */
export function hasPermanentError({ error }: UseQueryResult): boolean {
  return error !== null && !isRetryableError(error);
}

function MeetingSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="w-full max-w-content items-center gap-4 self-center p-4 pt-6">
        <View className="h-20 w-20 rounded-xl bg-divider" />
        <View className="h-4 w-1/2 rounded-full bg-divider" />
        <View className="h-3 w-2/5 rounded-full bg-divider/60" />
        <View className="mt-6 h-12 w-full rounded-md bg-divider" />
        <View className="h-40 w-full rounded-lg bg-divider/60" />
      </View>
    </Skeleton>
  );
}

/** Replaces a meeting that is loading, failed to load or was refused. */
export function MeetingFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  if (query.error === null) return <MeetingSkeleton />;
  if (!hasPermanentError(query)) return <QueryFallback query={query} />;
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
