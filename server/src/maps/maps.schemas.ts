import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../common/common.schemas.js';

const MAX_TILE_ZOOM = 22;

const zoomSchema = z.int().min(0).max(MAX_TILE_ZOOM);

/** The content of tile-set.json in the tiles directory. */
export const tileSetMetadataSchema = z.object({
  version: z
    .string()
    .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, hyphens or underscores')
    .describe('Changes whenever the tiles change, so that phones replace their offline copy.'),
  attribution: z.string().max(200).describe('Plain text that every map shows.'),
  bounds: z
    .object({ west: longitudeSchema, south: latitudeSchema, east: longitudeSchema, north: latitudeSchema })
    .refine(
      ({ west, south, east, north }) => west < east && south < north,
      'must have west < east and south < north',
    ),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
});
export type TileSetMetadata = z.infer<typeof tileSetMetadataSchema>;

export const tileSetSchema = tileSetMetadataSchema
  .extend({ token: z.string().describe('Authorises tile requests for at least one hour.') })
  .meta({ id: 'TileSet' });
export type TileSet = z.infer<typeof tileSetSchema>;

export const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_ZOOM);
