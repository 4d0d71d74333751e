import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/domains/session/session.provider';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { MeetingFallback } from '../components/meeting-fallback';
import { MeetingForm } from '../components/meeting-form';
import { useMeeting } from '../hooks/use-meetings.hook';

export function EditMeetingScreen({ route }: StaticScreenProps<{ meetingId: string }>): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const goBack = useBackAction();
  const query = useMeeting(route.params.meetingId);

  if (query.data === undefined) {
    return (
      <Screen>
        <DetailHeader title={t('meetings.edit')} onBack={goBack} />
        <MeetingFallback query={query} />
      </Screen>
    );
  }
  const { id, title, startAt, durationMin, inviteeIds } = query.data;
  return (
    <MeetingForm
      mode="edit"
      initialValues={{ title, startAt, durationMin, inviteeIds }}
      onSubmit={(body) => api.patch('/meetings/{id}', { path: { id }, body })}
    />
  );
}
