import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { MapPlatform } from '@/infrastructure/maps/maps.types';
import { findOfflineTiles } from '@/infrastructure/maps/tile.rules';

import { useTileSource } from '../use-tile-source.hook';

/** On a phone, keeps the tiles of the organisation's default area on the device. Renders nothing. */
export function OfflineTiles(): ReactNode {
  const { downloadTiles } = useDependencies().maps;
  const isConnected = useStore(useSession().realtime.status) === 'connected';
  return downloadTiles && isConnected && <TileDownload downloadTiles={downloadTiles} />;
}

function TileDownload({ downloadTiles }: Required<Pick<MapPlatform, 'downloadTiles'>>): null {
  const { lat, lng } = useSession().organisation.defaultMapArea;
  const tileSource = useTileSource();

  useEffect(() => {
    if (!tileSource) return undefined;
    const controller = new AbortController();
    downloadTiles(tileSource, findOfflineTiles(tileSource, { lat, lng }), controller.signal).catch(
      logBackgroundError,
    );
    return () => controller.abort();
  }, [downloadTiles, tileSource, lat, lng]);

  return null;
}
