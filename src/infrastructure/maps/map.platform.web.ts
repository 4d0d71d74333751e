import { getDevicePosition } from './device-position';
import { MapCanvas } from './map-canvas';
import type { MapPlatform } from './maps.types';
import { getTileUrl } from './tile.rules';

export const mapPlatform: MapPlatform = { MapCanvas, getTileUri: getTileUrl, getDevicePosition };
