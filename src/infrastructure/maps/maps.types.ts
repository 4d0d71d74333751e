import type { ComponentType } from 'react';

import type { Organisation, TileSet } from '@/infrastructure/api/api.generated';

export type MapArea = Organisation['defaultMapArea'];

export type Coordinates = Pick<MapArea, 'lat' | 'lng'>;

export type Bounds = TileSet['bounds'];

export interface Size {
  width: number;
  height: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileSource extends TileSet {
  /** An absolute URL with `{z}`, `{x}` and `{y}`, and the token. */
  urlTemplate: string;
}

export interface MapCanvasProps {
  area: MapArea;
  onAreaChange: (area: MapArea) => void;
  pin: Coordinates;
  /** Makes the pin draggable, and lets a tap on the map move it. */
  onPinChange?: (pin: Coordinates) => void;
  /** Null until this device has fetched the tile set once. */
  tileSource: TileSource | null;
  /** For screen readers. */
  labels: { map: string; pin: string };
}

export interface DevicePosition {
  coordinates: Coordinates;
  accuracyMeters: number | null;
}

export interface MapPlatform {
  /** The interactive map, which fills its parent. */
  MapCanvas: ComponentType<MapCanvasProps>;
  /** Returns the device's copy of `tile` if it has one, and the server's URL otherwise. */
  getTileUri: (tileSource: TileSource, tile: Tile) => string;
  /** Keeps `tiles` for offline use. Absent in browsers. */
  downloadTiles?: (tileSource: TileSource, tiles: Tile[], signal: AbortSignal) => Promise<void>;
  getDevicePosition: () => Promise<DevicePosition>;
}
