import { round } from 'es-toolkit';

import type { Coordinates } from '@/infrastructure/maps/maps.types';

/** About one metre. */
const DECIMAL_COUNT = 5;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: round(lat, DECIMAL_COUNT), lng: round(lng, DECIMAL_COUNT) };
}

/** Returns "37.76640, -122.44810" in every language: the form that other map apps accept. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
