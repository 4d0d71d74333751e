import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileHeader } from '@/components/ui/profile-header';
import { StatusBadge } from '@/components/ui/status-badge';
import type { Tone } from '@/components/ui/tone.styles';
import type { Presence, User } from '@/infrastructure/api/api.generated';

import { usePresence } from '../use-presence.hook';
import { useUserName } from '../use-user-name.hook';
import { formatJobDescription } from '../user.utils';
import { UserAvatar } from './user-avatar';

const PRESENCE_TONES: Record<Presence, Tone> = {
  online: 'success',
  away: 'warning',
  offline: 'foreground-muted',
};

export function ContactSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const presence = usePresence(user.active ? user.id : null);
  return (
    <ProfileHeader
      avatar={<UserAvatar user={user} size={88} />}
      title={getUserName(user)}
      subtitle={formatJobDescription(user)}
    >
      {presence !== undefined && (
        <StatusBadge label={t(`ui.presence.${presence}`)} tone={PRESENCE_TONES[presence]} />
      )}
    </ProfileHeader>
  );
}
