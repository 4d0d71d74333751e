import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSessionState } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

/**
 * While signed out, clears the notifications and the endpoint. After an offline sign-out the server still has
 * the endpoint, and invalidating it needs the network, so this repeats when the network returns.
 */
export function usePushSignOut(): void {
  const { connectivity, pushGateway } = useDependencies();
  const { status } = useSessionState();
  const isOnline = useStore(connectivity.isOnline);

  useEffect(() => {
    if (status === 'signedOut') pushGateway.unregister().catch(logBackgroundError);
  }, [pushGateway, status, isOnline]);
}
