import { Injectable, type OnModuleInit } from '@nestjs/common';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { OperatorError } from '../errors/operator-error.js';
import { tileSetMetadataSchema, type TileSetMetadata } from './maps.schemas.js';

const metadataFileSchema = tileSetMetadataSchema.refine(
  ({ minZoom, maxZoom }) => minZoom <= maxZoom,
  'must have minZoom <= maxZoom',
);

export async function readTileSetMetadata(tilesDirectory: string): Promise<TileSetMetadata> {
  const metadataFile = join(tilesDirectory, 'tile-set.json');
  try {
    return metadataFileSchema.parse(JSON.parse(await readFile(metadataFile, 'utf8')));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new OperatorError(
      `MAP_TILES_DIRECTORY has no valid ${metadataFile}; see docs/maps.md.\n${reason}`,
      { cause },
    );
  }
}

/** Reads the raster tiles in MAP_TILES_DIRECTORY. */
@Injectable()
export class TileStore implements OnModuleInit {
  constructor(private readonly config: Config) {}

  /** Stops the start when the directory is not a tile set. */
  async onModuleInit(): Promise<void> {
    await this.readMetadata();
  }

  readMetadata(): Promise<TileSetMetadata> {
    return readTileSetMetadata(this.config.mapTilesDirectory);
  }

  async readTile(zoom: number, x: number, y: number): Promise<Buffer> {
    try {
      return await readFile(join(this.config.mapTilesDirectory, `${zoom}/${x}/${y}.png`));
    } catch (error) {
      // An unexpected error would be logged, and its path would show which location was viewed.
      const { code } = error as NodeJS.ErrnoException;
      throw new ApiError(
        code === 'ENOENT' ? 'not_found' : 'internal_error',
        `reading the tile failed with ${code}`,
      );
    }
  }
}
