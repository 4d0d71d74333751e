import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type { User } from '@/infrastructure/api/api.generated';

import { useDirectory } from './directory.provider';

export interface UserLookup {
  user: User | undefined;
  /** True when the server has no user with this id. */
  isUnknown: boolean;
  error: Error | null;
  refetch: () => unknown;
}

/**
 * Loads the user that a screen is about and, unlike `useUser`, reports why there is none. `userId` may come
 * from a URL, so it is requested alone: a malformed id would fail a whole batch.
 */
export function useUserLookup(userId: string): UserLookup {
  const { users } = useDirectory();
  const user = useStore(users.state, (state) => state.users.get(userId));
  const { data, error, refetch } = useQuery({
    queryKey: ['directory', 'user', userId],
    queryFn: () => users.fetchUsers({ ids: userId }),
    retry: false,
  });
  const isUnknown = data?.items.length === 0 || hasErrorCode(error, 'validation_failed');
  return { user, isUnknown, error, refetch };
}
