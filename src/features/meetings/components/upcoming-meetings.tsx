import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SectionLabel } from '@/components/ui/section-label';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useUpcomingMeetings } from '../hooks/use-meetings.hook';
import { NextMeetingCard } from './next-meeting-card';

/** The section of the Calls tab: the next meeting, and a link to the later ones. */
export function UpcomingMeetings(): ReactElement | null {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const { data: meetings = [], isLoadingError, refetch } = useUpcomingMeetings();
  const [nextMeeting] = meetings;

  if (isLoadingError) {
    return (
      <View className="px-4 pt-4">
        <InlineAlert
          tone="warning"
          message={t('meetings.loadFailed')}
          action={<Button size="compact" label={t('common.retry')} onPress={() => void refetch()} />}
        />
      </View>
    );
  }
  if (nextMeeting === undefined) return null;
  return (
    <View>
      <View className="flex-row items-end justify-between">
        <SectionLabel label={t('meetings.upcoming')} />
        {meetings.length > 1 && (
          <Pressable
            role="link"
            onPress={() => openDetail('Calls', 'MeetingList')}
            className="min-h-11 justify-end px-4 pb-1.5 hover:opacity-80 active:opacity-60"
          >
            <AppText variant="secondary" weight="semibold" color="accent">
              {t('meetings.showAll')}
            </AppText>
          </Pressable>
        )}
      </View>
      <NextMeetingCard meeting={nextMeeting} />
    </View>
  );
}
