import { TILE_SOURCE } from '@test/fake-maps';
import { File, Paths } from 'expo-file-system';

import { downloadTiles, getTileFile } from './tile.cache';

const TILE = { z: 15, x: 5238, y: 12666 };

function downloadTile(tileSource = TILE_SOURCE, { signal } = new AbortController()) {
  return downloadTiles(tileSource, [TILE], signal);
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
});

it('stores a tile in the layout that react-native-maps reads', async () => {
  await downloadTile();

  expect(new File(Paths.cache, 'map-tiles/v1/15/5238/12666').exists).toBe(true);
});

it('downloads a tile once', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  await downloadTile();

  await downloadTile();

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('does not store the partial file of a failed download as the tile', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('connection was reset');
  });

  await expect(downloadTile()).rejects.toThrow('connection was reset');

  expect(getTileFile(TILE_SOURCE, TILE).exists).toBe(false);
});

it('deletes the tiles of an earlier version', async () => {
  await downloadTile();

  await downloadTile({ ...TILE_SOURCE, version: 'v2' });

  expect(getTileFile(TILE_SOURCE, TILE).exists).toBe(false);
});

it('downloads nothing once it is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await downloadTile(TILE_SOURCE, controller);

  expect(getTileFile(TILE_SOURCE, TILE).exists).toBe(false);
});
