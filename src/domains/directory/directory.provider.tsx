import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import { PresenceService } from './presence.service';
import { UserService } from './user.service';
import { hasMemberRole } from './user.utils';

interface Directory {
  users: UserService;
  presence: PresenceService;
}

const DirectoryContext = createContext<Directory | null>(null);

/** Mounted inside a signed-in session. */
export function DirectoryProvider({ children }: PropsWithChildren): ReactNode {
  const { user, api, realtime, cache } = useSession();
  const { appActivity } = useDependencies();
  const isMember = hasMemberRole(user);
  const directory = useMemo(() => {
    const dependencies = { api, realtime, cache, appActivity };
    return { users: new UserService(dependencies), presence: new PresenceService(dependencies) };
  }, [api, realtime, cache, appActivity]);

  useEffect(() => {
    const { users, presence } = directory;
    const subscriptions = [
      ...users.start(),
      ...presence.start(),
      ...(isMember ? presence.startReporting() : []),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [directory, isMember]);

  return <DirectoryContext value={directory}>{children}</DirectoryContext>;
}

export function useDirectory(): Directory {
  return useRequiredContext(DirectoryContext, 'DirectoryProvider');
}
