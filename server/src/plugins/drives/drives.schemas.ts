import { z } from 'zod';
import { createTextSchema, MAX_QUERY_LENGTH, timestampSchema } from '../../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../../common/pagination.js';
import { drivePathSchema, remoteFileSchema } from '../remote-file.schemas.js';

const driveEntrySchema = z
  .object({
    name: z.string(),
    path: z.string(),
    modifiedAt: timestampSchema.nullable(),
    file: remoteFileSchema.nullable().describe('Null for a directory'),
  })
  .meta({ id: 'DriveEntry' });
export type DriveEntry = z.infer<typeof driveEntrySchema>;

export const driveEntryListSchema = createListSchema(driveEntrySchema).meta({ id: 'DriveEntryList' });
export type DriveEntryList = z.infer<typeof driveEntryListSchema>;

export const driveEntryQuerySchema = pageQuerySchema.extend({
  path: drivePathSchema.default(''),
  query: createTextSchema({ minLength: 0, maxLength: MAX_QUERY_LENGTH })
    .default('')
    .describe('Words that a name must contain'),
});
export type DriveEntryQuery = z.infer<typeof driveEntryQuerySchema>;
