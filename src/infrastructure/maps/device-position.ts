import { withTimeout } from 'es-toolkit';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { DevicePosition } from './maps.types';

const POSITION_TIMEOUT_MS = 15_000;
/** Without `maximumAge`, expo-location lets a browser return a cached position of any age. */
const POSITION_OPTIONS = { accuracy: Accuracy.High, maximumAge: 10_000 };

export async function getDevicePosition(): Promise<DevicePosition> {
  const { coords } = await withTimeout(() => getCurrentPositionAsync(POSITION_OPTIONS), POSITION_TIMEOUT_MS);
  return { coordinates: { lat: coords.latitude, lng: coords.longitude }, accuracyMeters: coords.accuracy };
}
