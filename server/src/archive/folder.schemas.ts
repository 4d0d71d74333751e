import { z } from 'zod';
import { searchQuerySchema, timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { conversationSchema } from '../conversations/conversations.schemas.js';
import { personSchema } from './entry.schemas.js';
import { integrityResultSchema } from './integrity/integrity.schemas.js';
import { discontinuitySchema, restoreSchema } from './restores/restore.schemas.js';

const gapSchema = z
  .object({ from: timestampSchema, until: timestampSchema.nullable() })
  .meta({ id: 'ArchiveGap', description: 'A period when archiving was off. `until` is null while it is.' });
export type Gap = z.infer<typeof gapSchema>;

export const folderSchema = z
  .object({
    id: uuidSchema,
    conversationId: uuidSchema,
    type: conversationSchema.shape.type,
    name: z.string(),
    createdAt: timestampSchema,
    isRecording: z.boolean(),
    entryCount: z.int(),
    lastEntryAt: timestampSchema,
    gaps: z.array(gapSchema),
    discontinuities: z.array(discontinuitySchema),
    lastCheck: integrityResultSchema.nullable(),
  })
  .meta({ id: 'ArchiveFolder' });
export type Folder = z.infer<typeof folderSchema>;
/** What the database alone knows of a folder. */
export type StoredFolder = Omit<Folder, 'discontinuities'>;

export const folderListSchema = createListSchema(folderSchema).meta({ id: 'ArchiveFolderList' });
export type FolderList = z.infer<typeof folderListSchema>;

export const folderListQuerySchema = pageQuerySchema.extend({
  type: conversationSchema.shape.type.optional(),
  query: searchQuerySchema.optional().describe('Matches the name'),
});
export type FolderListQuery = z.infer<typeof folderListQuerySchema>;

const failedFolderSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    failedEntryNumber: z.int(),
    isMissing: z.boolean().describe('The folder has checkpoints but is not in the database'),
  })
  .meta({ id: 'FailedArchiveFolder' });
export type FailedFolder = z.infer<typeof failedFolderSchema>;

export const overviewSchema = z
  .object({
    groupCount: z.int(),
    directCount: z.int(),
    entryCount: z.int(),
    failedFolders: z.array(failedFolderSchema),
    restores: z.array(restoreSchema),
    publicKeyFingerprint: z.string(),
  })
  .meta({ id: 'ArchiveOverview' });
export type Overview = z.infer<typeof overviewSchema>;

export const participantListSchema = createListSchema(personSchema).meta({ id: 'ArchiveParticipantList' });
export type ParticipantList = z.infer<typeof participantListSchema>;

export const participantListQuerySchema = pageQuerySchema.extend({
  folderId: uuidSchema.optional(),
  query: searchQuerySchema.optional(),
});
export type ParticipantListQuery = z.infer<typeof participantListQuerySchema>;

export const setArchivingRequestSchema = z
  .object({ enabled: z.boolean() })
  .meta({ id: 'SetArchivingRequest' });
export type SetArchivingRequest = z.infer<typeof setArchivingRequestSchema>;

export const archivingStateSchema = conversationSchema
  .pick({ archived: true, archivedSince: true, archiveFolderId: true })
  .meta({ id: 'ArchivingState' });
export type ArchivingState = z.infer<typeof archivingStateSchema>;
