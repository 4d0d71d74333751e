import { getDevicePosition } from './device-position';
import { MapCanvas } from './map-canvas';
import type { MapPlatform, Tile, TileSource } from './maps.types';
import { downloadTiles, getTileFile } from './tile.cache';
import { getTileUrl } from './tile.rules';

function getTileUri(tileSource: TileSource, tile: Tile): string {
  const file = getTileFile(tileSource, tile);
  return file.exists ? file.uri : getTileUrl(tileSource, tile);
}

export const mapPlatform: MapPlatform = { MapCanvas, getTileUri, downloadTiles, getDevicePosition };
