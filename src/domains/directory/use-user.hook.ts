import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { User } from '@/infrastructure/api/api.generated';

import { useDirectory } from './directory.provider';

/** Returns the users in the order of `userIds`; one that has not loaded yet is undefined. */
export function useUsers(userIds: readonly string[]): (User | undefined)[] {
  const { users } = useDirectory();
  // A string keeps the effect from rerunning when the caller passes a new array of the same ids.
  const joinedIds = userIds.join(',');

  useEffect(
    () => (joinedIds === '' ? undefined : users.watchUsers(joinedIds.split(','))),
    [users, joinedIds],
  );

  return useStore(
    users.state,
    useShallow((state) => userIds.map((userId) => state.users.get(userId))),
  );
}

export function useUser(userId: string | null): User | undefined {
  return useUsers(userId === null ? [] : [userId])[0];
}
