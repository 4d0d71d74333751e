import { clamp } from 'es-toolkit';

import type { Bounds, Coordinates, MapArea, Size } from './maps.types';

export const TILE_SIZE_PX = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** Closer in, the outline's coasts are visibly wrong, so a plain grid replaces it. */
export const OUTLINE_MAX_ZOOM = 10;
/** The edge of the Web Mercator projection. */
export const MAX_LATITUDE = 85.0511;

export interface Point {
  x: number;
  y: number;
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns the Web Mercator position in pixels from the world's north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const latitudeRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (0.5 + lng / 360) * getWorldSizePx(zoom),
    y: (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) * getWorldSizePx(zoom),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const latitudeRadians = Math.atan(Math.sinh((0.5 - y / getWorldSizePx(zoom)) * 2 * Math.PI));
  return { lat: (latitudeRadians * 180) / Math.PI, lng: (x / getWorldSizePx(zoom) - 0.5) * 360 };
}

export function getVisibleBounds(area: MapArea, { width, height }: Size): Bounds {
  const { x, y } = projectCoordinates(area, area.zoom);
  const northWest = unprojectPoint({ x: x - width / 2, y: y - height / 2 }, area.zoom);
  const southEast = unprojectPoint({ x: x + width / 2, y: y + height / 2 }, area.zoom);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function isInsideBounds({ lat, lng }: Coordinates, { west, south, east, north }: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Returns null when the two do not overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const bounds = {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
  return bounds.west < bounds.east && bounds.south < bounds.north ? bounds : null;
}
