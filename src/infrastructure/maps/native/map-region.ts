import type { LatLng, Region } from 'react-native-maps';

import { getVisibleBounds, TILE_SIZE_PX } from '../map-geometry';
import type { Coordinates, MapArea, Size } from '../maps.types';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toRegion(area: MapArea, size: Size): Region {
  const { west, south, east, north } = getVisibleBounds(area, size);
  // MapKit raises an exception for a region that is wider than the world.
  return { ...toLatLng(area), latitudeDelta: north - south, longitudeDelta: Math.min(east - west, 360) };
}

export function toArea(region: Region, { width }: Size): MapArea {
  // Android reports a negative span for a region that crosses ±180°.
  const spanDegrees = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { ...toCoordinates(region), zoom: Math.log2((360 * width) / (spanDegrees * TILE_SIZE_PX)) };
}
