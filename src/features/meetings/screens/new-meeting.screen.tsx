import { type ReactElement, useState } from 'react';

import { useSession } from '@/domains/session/session.provider';

import { MeetingForm } from '../components/meeting-form';
import { DEFAULT_DURATION_MINUTES, getDefaultStart } from '../rules/meeting-schedule.rules';

export function NewMeetingScreen(): ReactElement {
  const { api } = useSession();
  const [startAt] = useState(() => getDefaultStart(new Date()).toISOString());
  return (
    <MeetingForm
      mode="create"
      initialValues={{ title: '', startAt, durationMin: DEFAULT_DURATION_MINUTES, inviteeIds: [] }}
      onSubmit={(body) => api.post('/meetings', { body })}
    />
  );
}
