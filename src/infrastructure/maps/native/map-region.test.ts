import { toArea, toRegion } from './map-region';

const SIZE = { width: 390, height: 500 };

it('converts an area to a region and back', () => {
  const region = toRegion({ lat: 60.17, lng: 24.95, zoom: 16 }, SIZE);

  expect(toArea(region, SIZE)).toEqual({ lat: 60.17, lng: 24.95, zoom: expect.closeTo(16) });
});

it('reads a region that crosses ±180° on Android', () => {
  const region = { latitude: -17, longitude: 179, latitudeDelta: 10, longitudeDelta: 10 };

  expect(toArea({ ...region, longitudeDelta: -350 }, SIZE)).toEqual(toArea(region, SIZE));
});
