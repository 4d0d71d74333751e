import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/domains/session/session.provider';
import type { Presence } from '@/infrastructure/api/api.generated';

import { useDirectory } from './directory.provider';
import { hasMemberRole } from './user.utils';

/** Returns undefined while the presence is unknown, as it is whenever this device is disconnected. */
export function usePresence(userId: string | null): Presence | undefined {
  const { presence } = useDirectory();
  // Only members use presence, and the server refuses every event of an auditor-only account.
  const isMember = hasMemberRole(useSession().user);

  useEffect(
    () => (userId !== null && isMember ? presence.watchPresence(userId) : undefined),
    [presence, userId, isMember],
  );

  return useStore(presence.state, (state) => (userId === null ? undefined : state.presences[userId]));
}
