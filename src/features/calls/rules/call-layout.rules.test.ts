import { getGridTileSize, selectGridTiles, type Tile, TILE_GAP_PX } from './call-layout.rules';

const PORTRAIT = { width: 374, height: 640 };
const LANDSCAPE = { width: 740, height: 230 };
const DESKTOP = { width: 1344, height: 690 };

function countFitting(areaLength: number, tileLength: number) {
  return Math.floor((areaLength + TILE_GAP_PX) / (tileLength + TILE_GAP_PX));
}

it.each([PORTRAIT, LANDSCAPE, DESKTOP])('fits 1 to 16 tiles of at least 64 px into %j', (area) => {
  for (let tileCount = 1; tileCount <= 16; tileCount += 1) {
    const { width, height } = getGridTileSize(tileCount, area);

    expect(countFitting(area.width, width) * countFitting(area.height, height)).toBeGreaterThanOrEqual(
      tileCount,
    );
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  }
});

it.each([
  [3, 1, PORTRAIT],
  [4, 2, PORTRAIT],
  [16, 3, PORTRAIT],
  [3, 3, LANDSCAPE],
  [4, 2, DESKTOP],
  [16, 4, DESKTOP],
])('arranges %i tiles in %i columns within %j', (tileCount, expectedColumnCount, area) => {
  expect(countFitting(area.width, getGridTileSize(tileCount, area).width)).toBe(expectedColumnCount);
});

it('keeps the cameras when there are more than 16 participants', () => {
  const tiles = Array.from(
    { length: 20 },
    (_, index) => ({ videoSource: index === 19 ? 'camera' : 'none' }) as Tile,
  );

  expect(selectGridTiles(tiles, 16)).toEqual([...tiles.slice(0, 15), tiles[19]]);
});
