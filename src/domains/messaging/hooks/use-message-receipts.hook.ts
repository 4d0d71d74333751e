import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import type { Receipt } from '@/infrastructure/api/api.generated';

import { messagingQueryKeys } from '../messaging.query-keys';

/** The server publishes only a group's lowest watermark, so each member's state is polled while it is shown. */
const POLL_INTERVAL_MS = 5000;

export function useMessageReceipts(id: string): UseQueryResult<Receipt[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...messagingQueryKeys.receipts, id],
    queryFn: async () => (await api.get('/messages/{id}/receipts', { path: { id } })).items,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
