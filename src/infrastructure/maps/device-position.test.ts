import { getCurrentPositionAsync, type LocationObject } from 'expo-location';

import { getDevicePosition } from './device-position';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, getCurrentPositionAsync: jest.fn() }));

it('returns the coordinates and their accuracy', async () => {
  const coords = { latitude: 60.17, longitude: 24.95, accuracy: 12 };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords } as LocationObject);

  expect(await getDevicePosition()).toEqual({ coordinates: { lat: 60.17, lng: 24.95 }, accuracyMeters: 12 });
});

it('rejects when the phone finds no position in 15 s', async () => {
  jest.useFakeTimers();
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
  const position = getDevicePosition();

  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toMatchObject({ message: expect.stringContaining('timed out') });
});
