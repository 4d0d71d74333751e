import { clamp, range } from 'es-toolkit';

import {
  getVisibleBounds,
  intersectBounds,
  isInsideBounds,
  projectCoordinates,
  TILE_SIZE_PX,
} from './map-geometry';
import type { Bounds, Coordinates, MapArea, Size, Tile, TileSource } from './maps.types';

const STREET_ZOOM = 16;
const COUNTRY_ZOOM = 4;
/** Bounds that end on a tile edge must not reach the next tile through a rounding error. */
const EDGE_TOLERANCE_PX = 0.01;
/** Reaches across the bundled area at its highest zoom, and limits any tile set to 169 tiles a zoom level. */
const OFFLINE_AREA_SIZE: Size = { width: 12 * TILE_SIZE_PX, height: 12 * TILE_SIZE_PX };

export function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getTileUrl({ urlTemplate }: TileSource, tile: Tile): string {
  return urlTemplate.replace('{z}/{x}/{y}', getTileKey(tile));
}

function getTileIndices(startPx: number, endPx: number, zoom: number): number[] {
  return range(
    Math.max(0, Math.floor((startPx + EDGE_TOLERANCE_PX) / TILE_SIZE_PX)),
    Math.min(2 ** zoom, Math.ceil((endPx - EDGE_TOLERANCE_PX) / TILE_SIZE_PX)),
  );
}

export function findTilesInBounds({ west, south, east, north }: Bounds, zoom: number): Tile[] {
  const start = projectCoordinates({ lat: north, lng: west }, zoom);
  const end = projectCoordinates({ lat: south, lng: east }, zoom);
  return getTileIndices(start.x, end.x, zoom).flatMap((x) =>
    getTileIndices(start.y, end.y, zoom).map((y) => ({ z: zoom, x, y })),
  );
}

/** Returns the tiles of `tileSource` in a view of `size`. `area.zoom` is an integer. */
export function findAvailableTiles(tileSource: TileSource | null, area: MapArea, size: Size): Tile[] {
  if (tileSource === null || area.zoom < tileSource.minZoom) return [];
  const bounds = intersectBounds(tileSource.bounds, getVisibleBounds(area, size));
  return bounds === null ? [] : findTilesInBounds(bounds, area.zoom);
}

/** Returns the tiles that a phone keeps: those around `center` at every zoom level. */
export function findOfflineTiles(tileSource: TileSource, center: Coordinates): Tile[] {
  return range(tileSource.minZoom, tileSource.maxZoom + 1).flatMap((zoom) =>
    findAvailableTiles(tileSource, { ...center, zoom }, OFFLINE_AREA_SIZE),
  );
}

export function hasStreetMap(tileSource: TileSource | null, coordinates: Coordinates): boolean {
  return tileSource !== null && isInsideBounds(coordinates, tileSource.bounds);
}

/** Returns the view of a position: its streets where there are tiles, and its country elsewhere. */
export function getAreaAround(tileSource: TileSource | null, { lat, lng }: Coordinates): MapArea {
  if (tileSource === null || !hasStreetMap(tileSource, { lat, lng })) return { lat, lng, zoom: COUNTRY_ZOOM };
  return { lat, lng, zoom: clamp(STREET_ZOOM, tileSource.minZoom, tileSource.maxZoom) };
}
