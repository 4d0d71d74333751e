import { Directory, File, Paths } from 'expo-file-system';

import type { Tile, TileSource } from './maps.types';
import { getTileKey, getTileUrl } from './tile.rules';

/** Holds `{z}/{x}/{y}` without an extension, the layout that react-native-maps reads in offline mode. */
export function getTileDirectory({ version }: TileSource): Directory {
  return new Directory(Paths.cache, 'map-tiles', version);
}

export function getTileFile(tileSource: TileSource, tile: Tile): File {
  return new File(getTileDirectory(tileSource), getTileKey(tile));
}

/** Downloads those of `tiles` that are missing, and deletes the tiles of other versions. */
export async function downloadTiles(
  tileSource: TileSource,
  tiles: Tile[],
  signal: AbortSignal,
): Promise<void> {
  const directory = getTileDirectory(tileSource);
  directory.create({ intermediates: true, idempotent: true });
  for (const entry of directory.parentDirectory.list()) {
    if (entry.name !== tileSource.version) entry.delete();
  }

  for (const tile of tiles) {
    const file = getTileFile(tileSource, tile);
    if (signal.aborted) return;
    if (file.exists) continue;
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // Android leaves a partial file behind when a download fails.
    const partialFile = new File(`${file.uri}.partial`);
    await File.downloadFileAsync(getTileUrl(tileSource, tile), partialFile, { idempotent: true });
    await partialFile.move(file, { overwrite: true });
  }
}
