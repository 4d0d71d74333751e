import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useSession } from '@/domains/session/session.provider';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { MeetingDetails } from '../components/meeting-details';
import { hasPermanentError, MeetingFallback } from '../components/meeting-fallback';
import { useMeeting } from '../hooks/use-meetings.hook';
import { getMeetingStatus, isMeetingOpen } from '../rules/meeting-schedule.rules';

export function MeetingScreen({ route }: StaticScreenProps<{ meetingId: string }>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const goBack = useBackAction();
  const navigation = useNavigation();
  const query = useMeeting(route.params.meetingId);
  const meeting = query.data;

  if (meeting === undefined || hasPermanentError(query)) {
    return (
      <Screen>
        <DetailHeader title={t('meetings.details')} onBack={goBack} />
        <MeetingFallback query={query} />
      </Screen>
    );
  }
  const status = getMeetingStatus(meeting, query.dataUpdatedAt);
  const canManage = meeting.hostId === user.id && isMeetingOpen(status);
  return (
    <Screen>
      <DetailHeader
        title={t('meetings.details')}
        onBack={goBack}
        actions={
          canManage && (
            <IconButton
              icon="create-outline"
              label={t('meetings.edit')}
              onPress={() => navigation.navigate('EditMeeting', route.params)}
            />
          )
        }
      />
      <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
      <MeetingDetails meeting={meeting} status={status} canManage={canManage} />
    </Screen>
  );
}
