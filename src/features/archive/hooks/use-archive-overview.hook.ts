import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import type { ArchiveOverview } from '@/infrastructure/api/api.generated';

import { ARCHIVE_QUERY_KEY } from '../archive.constants';

export function useArchiveOverview(): UseQueryResult<ArchiveOverview> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'overview'],
    queryFn: () => api.get('/archive/overview'),
    staleTime: 0,
  });
}
