import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';

import { messagingQueryKeys } from '../messaging.query-keys';

/** Returns the days (YYYY-MM-DD) of `month` (YYYY-MM) that have a message, in the device's time zone. */
export function useMessageDays(id: string, month: string): UseQueryResult<string[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...messagingQueryKeys.messageDays, id, month],
    queryFn: async () => {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      return (await api.get('/conversations/{id}/message-days', { path: { id }, query: { month, timeZone } }))
        .days;
    },
    staleTime: 0,
  });
}
