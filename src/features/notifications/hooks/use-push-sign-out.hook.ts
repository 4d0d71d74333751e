import { useEffect, useRef } from 'react';

import { useSessionState } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

/** When the session ends, clears the notifications and the endpoint. That stops push after an offline sign-out too. */
export function usePushSignOut(): void {
  const { pushGateway } = useDependencies();
  const { status } = useSessionState();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const hasSignedOut = previousStatusRef.current === 'signedIn' && status === 'signedOut';
    previousStatusRef.current = status;
    if (hasSignedOut) pushGateway.unregister().catch(logBackgroundError);
  }, [pushGateway, status]);
}
