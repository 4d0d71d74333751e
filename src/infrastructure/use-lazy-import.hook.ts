import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { NetworkError } from '@/infrastructure/api/api.errors';

/** Runs a dynamic import once for each `name`. Unlike with `React.lazy`, a failed download can be retried. */
export function useLazyImport<Value>(name: string, importValue: () => Promise<Value>): UseQueryResult<Value> {
  return useQuery({
    queryKey: ['lazy-import', name],
    queryFn: () =>
      importValue().catch((cause: unknown) => {
        throw new NetworkError(`code of ${name} failed to load`, { cause });
      }),
    staleTime: 'static',
    gcTime: Infinity,
  });
}
