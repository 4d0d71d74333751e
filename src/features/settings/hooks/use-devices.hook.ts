import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import type { Device } from '@/infrastructure/api/api.generated';

export const DEVICES_QUERY_KEY = ['devices'];

/** Returns the account's signed-in devices, the current one first. */
export function useDevices(): UseQueryResult<Device[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/auth/devices', { signal }),
    select: ({ items }) =>
      [...items].sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent)),
    staleTime: 0,
  });
}

export function useDeviceSignOut(): (deviceId: string) => Promise<void> {
  const { api, queryClient } = useSession();
  return (deviceId) =>
    api
      .delete('/auth/devices/{id}', { path: { id: deviceId } })
      .finally(() => void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }));
}
