import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import type { ConversationMember } from '@/infrastructure/api/api.generated';

import { messagingQueryKeys } from '../messaging.query-keys';

export function useConversationMembers(id: string, isEnabled = true): UseQueryResult<ConversationMember[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...messagingQueryKeys.members, id],
    queryFn: async () => (await api.get('/conversations/{id}/members', { path: { id } })).items,
    enabled: isEnabled,
  });
}
