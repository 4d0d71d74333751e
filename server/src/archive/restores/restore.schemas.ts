import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../../common/common.schemas.js';

const lostPeriodSchema = z.object({
  from: timestampSchema.describe('The last activity in the backup'),
  until: timestampSchema.describe('The time of the restore'),
});

export const discontinuitySchema = lostPeriodSchema
  .extend({
    lastKeptEntryNumber: z.int().nullable().describe('Null when all counts are 0'),
    lostEntryCount: z.int().describe('Signed entries after the last kept one. Their numbers are used again.'),
    unconfirmedEntryCount: z.int().describe('Entries up to the last kept one that no checkpoint confirmed'),
    lostFileCount: z.int(),
  })
  .meta({ id: 'ArchiveDiscontinuity', description: 'What the restore of a backup did to one folder' });
export type Discontinuity = z.infer<typeof discontinuitySchema>;

export const restoreSchema = lostPeriodSchema
  .extend({
    lostEntryCount: z.int(),
    lostFileCount: z.int(),
    lostFolders: z.array(z.object({ id: uuidSchema, name: z.string() })),
  })
  .meta({ id: 'ArchiveRestore', description: 'What the restore of a backup did to the whole archive' });
export type Restore = z.infer<typeof restoreSchema>;

const folderLossSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  /** 0 for a folder that the backup does not have. */
  lastKeptEntryNumber: z.int(),
  lastKeptHash: z.string(),
  /** Identifies the first checkpoint after the last kept entry. Null when `lostEntryCount` is 0. */
  firstLostSignature: z.string().nullable(),
  lostEntryCount: z.int(),
  unconfirmedEntryCount: z.int(),
  lostStorageKeys: z.array(z.string()),
});
export type FolderLoss = z.infer<typeof folderLossSchema>;

export const restoreRecordSchema = lostPeriodSchema.extend({
  id: uuidSchema,
  /** Only the folders with a lost or unconfirmed entry. */
  folders: z.array(folderLossSchema),
  /** Missing files without an entry. A later send or forward can still give them one. */
  lostUnarchivedKeys: z.array(z.string()),
  signature: z.string(),
});
export type RestoreRecord = z.infer<typeof restoreRecordSchema>;
