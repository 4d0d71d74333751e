import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import type { UserLookup } from '../use-user-lookup.hook';

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="w-full max-w-content items-center gap-4 self-center px-4 py-6">
        <View className="h-[88px] w-[88px] rounded-full bg-divider" />
        <View className="h-5 w-44 rounded-full bg-divider" />
        <View className="h-3 w-32 rounded-full bg-divider" />
        <View className="mt-4 h-[72px] w-full rounded-md bg-divider" />
        <View className="h-32 w-full rounded-lg bg-divider" />
      </View>
    </Skeleton>
  );
}

/** Replaces the profile of a user who is loading, failed to load or does not exist. */
export function MissingUser({ lookup }: { lookup: UserLookup }): ReactElement {
  const { t } = useTranslation();
  if (!lookup.isUnknown)
    return lookup.error === null ? <ProfileSkeleton /> : <QueryFallback query={lookup} />;
  return (
    <EmptyState
      icon="person-outline"
      title={t('contacts.missing.title')}
      description={t('contacts.missing.description')}
    />
  );
}
