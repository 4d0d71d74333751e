import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NetworkError } from '@/infrastructure/api/api.errors';
import type { User } from '@/infrastructure/api/api.generated';
import { type PagedSearchState, usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { getCollator } from '@/infrastructure/text/collation.utils';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { useDirectory } from './directory.provider';
import { hasMemberRole } from './user.utils';

const STALE_TIME_MS = 30_000;

function isActiveMember(user: User): boolean {
  return user.active && hasMemberRole(user);
}

function searchKnownUsers(users: User[], query: string, language: string): User[] {
  const { compare } = getCollator(language);
  return users
    .filter(isActiveMember)
    .filter(({ displayName, title, department, email, extension }) =>
      matchesQuery([displayName, title, department, email, extension].join(' '), query),
    )
    .sort((first, second) => compare(first.displayName, second.displayName));
}

/** Searches the active members; an empty query lists them all. Offline, it searches the users already known. */
export function useDirectorySearch(typedQuery: string): PagedSearchState & { users: User[] } {
  const { users } = useDirectory();
  const { language } = useLanguage();
  const query = normaliseDigits(typedQuery);
  const { items, ...search } = usePagedSearch({
    queryKey: ['directory', 'search', language],
    query,
    staleTimeMs: STALE_TIME_MS,
    fetchPage: (debouncedQuery, cursor) => users.fetchUsers({ query: debouncedQuery, cursor, language }),
  });

  const currentItems = useStore(
    users.state,
    useShallow((state) => items.map((user) => state.users.get(user.id) ?? user).filter(isActiveMember)),
  );

  const isUnreachable = items.length === 0 && search.error instanceof NetworkError;
  const knownUsers = useStore(users.state, (state) => (isUnreachable ? state.users : null));
  const knownMatches = useMemo(
    () => (knownUsers ? searchKnownUsers([...knownUsers.values()], query, language) : []),
    [knownUsers, query, language],
  );

  // Without a known match the error stays, because "nobody found" could be untrue.
  if (knownMatches.length === 0) return { ...search, users: currentItems };
  return { ...search, users: knownMatches, isLoading: false, error: null };
}
