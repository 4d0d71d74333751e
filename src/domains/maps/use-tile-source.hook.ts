import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/domains/session/session.provider';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { TileSource } from '@/infrastructure/maps/maps.types';

const CACHE_KEY = 'maps:tile-source';
/** Half of the time for which the server accepts a tile token. */
const TOKEN_REFRESH_INTERVAL_MS = 30 * 60 * 1000;

/** Returns the server's tile source, or the last known one. It is undefined while loading and null if unknown. */
export function useTileSource(): TileSource | null | undefined {
  const { api, cache } = useSession();

  async function fetchTileSource(): Promise<TileSource> {
    const tileSet = await api.get('/maps/tile-set');
    const urlTemplate = `${api.resolveUrl('/maps/tiles')}/{z}/{x}/{y}?token=${tileSet.token}`;
    const tileSource = { ...tileSet, urlTemplate };
    cache.set(CACHE_KEY, tileSource).catch(logBackgroundError);
    return tileSource;
  }

  const serverQuery = useQuery({
    queryKey: ['tile-source', 'server'],
    queryFn: fetchTileSource,
    staleTime: TOKEN_REFRESH_INTERVAL_MS,
    refetchInterval: TOKEN_REFRESH_INTERVAL_MS,
  });
  const storedQuery = useQuery({
    queryKey: ['tile-source', 'stored'],
    queryFn: () => cache.get<TileSource>(CACHE_KEY),
    staleTime: Infinity,
  });

  const hasServerFailed = serverQuery.failureCount > 0 || serverQuery.errorUpdateCount > 0;
  return (
    serverQuery.data ?? storedQuery.data ?? (hasServerFailed && storedQuery.isFetched ? null : undefined)
  );
}
