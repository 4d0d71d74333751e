import { TILE_SOURCE } from '@test/fake-maps';

import { findAvailableTiles, findOfflineTiles, getAreaAround, getTileUrl } from './tile.rules';

const CENTER = { lat: 37.7664, lng: -122.4481 };
const HELSINKI = { lat: 60.1676, lng: 24.9476 };

it('finds the tile that contains a position', () => {
  const tiles = findAvailableTiles(TILE_SOURCE, { ...CENTER, zoom: 15 }, { width: 10, height: 10 });

  expect(tiles).toEqual([{ z: 15, x: 5238, y: 12666 }]);
});

it('finds no tile beyond the bounds of the tile set', () => {
  const tiles = findAvailableTiles(TILE_SOURCE, { ...CENTER, zoom: 15 }, { width: 4000, height: 4000 });

  expect(tiles).toHaveLength(9);
});

it('puts the token in a tile URL', () => {
  expect(getTileUrl(TILE_SOURCE, { z: 15, x: 5238, y: 12666 })).toBe(
    'https://chat.halden.example/maps/tiles/15/5238/12666?token=tile-token',
  );
});

it('keeps the whole bundled area offline at its highest zoom', () => {
  expect(findOfflineTiles(TILE_SOURCE, CENTER).filter(({ z }) => z === 17)).toHaveLength(144);
});

it('limits the offline tiles of a set that covers the world', () => {
  const bounds = { west: -180, south: -85, east: 180, north: 85 };

  expect(findOfflineTiles({ ...TILE_SOURCE, bounds, minZoom: 16 }, HELSINKI)).toHaveLength(2 * 169);
});

it.each([
  ['its streets inside the tiles', TILE_SOURCE, CENTER, 16],
  ['the closest zoom that the tiles have', { ...TILE_SOURCE, maxZoom: 14 }, CENTER, 14],
  ['its country beyond the tiles', TILE_SOURCE, HELSINKI, 4],
  ['its country when the tile set is unknown', null, CENTER, 4],
])('shows a position with %s', (_description, tileSource, coordinates, expectedZoom) => {
  expect(getAreaAround(tileSource, coordinates)).toEqual({ ...coordinates, zoom: expectedZoom });
});
