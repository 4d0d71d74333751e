import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { ProfileHeader } from '@/components/ui/profile-header';
import { SectionLabel } from '@/components/ui/section-label';
import { StatusBadge } from '@/components/ui/status-badge';
import { VirtualList } from '@/components/ui/virtual-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { useUsers } from '@/domains/directory/use-user.hook';
import { useSession } from '@/domains/session/session.provider';
import type { Meeting } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { meetingQueryKeys } from '../hooks/use-meetings.hook';
import { isMeetingOpen, type MeetingStatus } from '../rules/meeting-schedule.rules';
import { DateTile } from './date-tile';
import { MeetingCodeCard } from './meeting-code-card';

const ESTIMATED_ROW_HEIGHT_PX = 60;
const STATUS_TONES = {
  scheduled: 'accent',
  running: 'success',
  ended: 'warning',
  cancelled: 'danger',
} as const;

interface MeetingDetailsProps {
  meeting: Meeting;
  status: MeetingStatus;
}

function MeetingHeader({ meeting, status }: MeetingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSchedule } = useMeetingFormat();
  const navigation = useNavigation();
  return (
    <>
      <View className="gap-4 px-4 pt-4">
        <ProfileHeader
          avatar={<DateTile date={meeting.startAt} isLarge />}
          title={meeting.title}
          subtitle={formatSchedule(meeting)}
        >
          <StatusBadge tone={STATUS_TONES[status]} label={t(`meetings.status.${status}`)} />
        </ProfileHeader>
        {isMeetingOpen(status) && (
          <>
            <Button
              icon="videocam"
              label={t('meetings.joinMeeting')}
              onPress={() => navigation.navigate('MeetingLobby', { code: meeting.code })}
            />
            <MeetingCodeCard meeting={meeting} />
          </>
        )}
      </View>
      <SectionLabel label={t('meetings.participantCount', { count: meeting.inviteeIds.length + 1 })} />
    </>
  );
}

function CancelMeetingRow({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const requestConfirmation = useConfirmation();
  const cancellation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.cancel.question'),
      message: t('meetings.cancel.consequence'),
      confirmLabel: t('meetings.cancel.confirm'),
      cancelLabel: t('meetings.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete('/meetings/{id}', { path: { id: meetingId } });
    await queryClient.invalidateQueries({ queryKey: meetingQueryKeys.all });
  });
  return (
    <ActionRow
      icon="close-circle"
      tone="danger"
      label={t('meetings.cancel.label')}
      onPress={() => cancellation.run()}
    />
  );
}

export function MeetingDetails({
  meeting,
  status,
  canManage,
}: MeetingDetailsProps & { canManage: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const participants = useUsers([meeting.hostId, ...meeting.inviteeIds]).filter((user) => user !== undefined);
  return (
    <View className="w-full max-w-content flex-1 self-center">
      <VirtualList
        data={participants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            accessory={user.id === meeting.hostId && <StatusBadge label={t('meetings.host')} />}
            onPress={() => navigation.navigate('ContactProfile', { userId: user.id })}
          />
        )}
        ListHeaderComponent={<MeetingHeader meeting={meeting} status={status} />}
        ListFooterComponent={canManage ? <CancelMeetingRow meetingId={meeting.id} /> : null}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      />
    </View>
  );
}
