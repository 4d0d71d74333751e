import { useQuery } from '@tanstack/react-query';

import type { WorldOutline } from './world-outline';

/** Loads the outline's 740 KB on first use. Returns undefined until then. */
export function useWorldOutline(isNeeded: boolean): WorldOutline | undefined {
  return useQuery({
    queryKey: ['world-outline'],
    queryFn: async () => new (await import('./world-outline')).WorldOutline(),
    enabled: isNeeded,
    staleTime: Infinity,
  }).data;
}
