import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callingQueryKeys } from '@/domains/calling/calling.query-keys';
import { useSession } from '@/domains/session/session.provider';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

/** Returns how many missed calls the user has not yet seen in the history, on any device. */
export function useUnseenMissedCallCount(): number {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: callingQueryKeys.missedCalls,
    queryFn: () => api.get('/calls/missed'),
  });
  return data?.unseenCount ?? 0;
}

export function useMarkMissedCallsSeen(isHistoryVisible: boolean): void {
  const { api } = useSession();
  const unseenCount = useUnseenMissedCallCount();

  useEffect(() => {
    if (isHistoryVisible && unseenCount > 0) api.post('/calls/missed/seen').catch(logBackgroundError);
  }, [api, isHistoryVisible, unseenCount]);
}
