import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import type { User } from '@/infrastructure/api/api.generated';

import { usePresence } from '../use-presence.hook';

interface UserAvatarProps {
  /** Undefined while the user is loading. */
  user: User | undefined;
  size?: number;
  hasPresence?: boolean;
}

export function UserAvatar({ user, size, hasPresence = false }: UserAvatarProps): ReactElement {
  const presence = usePresence(hasPresence && user !== undefined ? user.id : null);
  // Unknown and offline both show no dot, so the change between them need not render the memoised Avatar.
  const visiblePresence = presence === 'offline' ? undefined : presence;
  return <Avatar id={user?.id ?? ''} name={user?.displayName ?? ''} size={size} presence={visiblePresence} />;
}
