import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import { MessagingClient } from './messaging.client';

const MessagingContext = createContext<MessagingClient | null>(null);

/** Mounted inside a signed-in session, and only for an account with the member role. */
export function MessagingProvider({ children }: PropsWithChildren): ReactNode {
  const { user, api, realtime, cache, queryClient } = useSession();
  const { appActivity, createUuid, fileStore } = useDependencies();
  const client = useMemo(
    () =>
      new MessagingClient({
        userId: user.id,
        api,
        realtime,
        cache,
        queryClient,
        appActivity,
        createUuid,
        fileStore,
      }),
    [user.id, api, realtime, cache, queryClient, appActivity, createUuid, fileStore],
  );

  useEffect(() => client.start(), [client]);

  return <MessagingContext value={client}>{children}</MessagingContext>;
}

export function useMessaging(): MessagingClient {
  return useRequiredContext(MessagingContext, 'MessagingProvider');
}
