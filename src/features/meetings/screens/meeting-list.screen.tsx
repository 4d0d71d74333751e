import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { MeetingRow } from '../components/meeting-row';
import { useUpcomingMeetings } from '../hooks/use-meetings.hook';

const ESTIMATED_ROW_HEIGHT_PX = 64;

function MeetingList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUpcomingMeetings();
  const refresh = useAction(() => query.refetch({ throwOnError: true }));

  if (query.data === undefined) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('meetings.empty')}
        description={t('meetings.emptyHint')}
        action={
          <Button
            size="compact"
            label={t('meetings.new')}
            onPress={() => navigation.navigate('NewMeeting')}
          />
        }
      />
    );
  }
  return (
    <VirtualList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MeetingRow meeting={item} onPress={() => navigation.navigate('Meeting', { meetingId: item.id })} />
      )}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.run()}
    />
  );
}

export function MeetingListScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  return (
    <Screen>
      <DetailHeader title={t('meetings.list')} onBack={goBack} />
      <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
      <MeetingList />
    </Screen>
  );
}
