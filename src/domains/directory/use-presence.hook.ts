import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Presence } from '@/infrastructure/api/api.generated';

import { useDirectory } from './directory.provider';

/** Returns undefined while the presence is unknown, as it is whenever this device is disconnected. */
export function usePresence(userId: string | null): Presence | undefined {
  const { presence } = useDirectory();

  useEffect(() => (userId === null ? undefined : presence.watchPresence(userId)), [presence, userId]);

  return useStore(presence.state, (state) => (userId === null ? undefined : state.presences[userId]));
}
