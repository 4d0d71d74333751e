import { View } from 'react-native';

import type { TileSet } from '@/infrastructure/api/api.generated';
import type {
  DevicePosition,
  MapCanvasProps,
  MapPlatform,
  TileSource,
} from '@/infrastructure/maps/maps.types';
import { getTileUrl } from '@/infrastructure/maps/tile.rules';

export const DEVICE_COORDINATES = { lat: 37.7701, lng: -122.4469 };

/** The extent of the bundled tiles. */
export const TILE_SET: TileSet = {
  version: 'v1',
  token: 'tile-token',
  attribution: '© OpenStreetMap contributors',
  bounds: {
    west: -122.464599609375,
    south: 37.75334401310657,
    east: -122.431640625,
    north: 37.779398571318765,
  },
  minZoom: 11,
  maxZoom: 17,
};

export const TILE_SOURCE: TileSource = {
  ...TILE_SET,
  urlTemplate: 'https://chat.halden.example/maps/tiles/{z}/{x}/{y}?token=tile-token',
};

/** Exposes its props: read `area` and `pin`, and fire `pinChange` or `areaChange` as a gesture would. */
function FakeMapCanvas(props: MapCanvasProps) {
  return <View testID="map-canvas" {...props} />;
}

export function createFakeMaps() {
  return {
    MapCanvas: FakeMapCanvas,
    getTileUri: jest.fn(getTileUrl),
    getDevicePosition: jest.fn(async (): Promise<DevicePosition> => ({
      coordinates: DEVICE_COORDINATES,
      accuracyMeters: 12,
    })),
  } satisfies MapPlatform;
}
