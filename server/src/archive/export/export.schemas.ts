import { z } from 'zod';
import { timestampSchema, timeZoneSchema, uuidSchema } from '../../common/common.schemas.js';
import { entryFilterSchema, personSchema } from '../entry.schemas.js';
import { folderSchema } from '../folder.schemas.js';
import { integrityResultSchema } from '../integrity/integrity.schemas.js';

export const MANIFEST_PATH = 'manifest.json';
export const SIGNATURE_PATH = 'manifest.sig';
export const ENTRIES_FILE_NAME = 'entries.jsonl';
export const ATTACHMENTS_DIRECTORY = 'attachments';

const exportScopeSchema = z.enum(['folder', 'participant']).meta({ id: 'ExportScope' });

export const exportSelectionSchema = entryFilterSchema.extend({
  scope: exportScopeSchema,
  id: uuidSchema.describe('The folder, or the user whose folders are exported'),
});
export type ExportSelection = z.infer<typeof exportSelectionSchema>;

export const exportFormatSchema = z.enum(['zip', 'csv', 'rsmf']).meta({ id: 'ExportFormat' });
export type ExportFormatName = z.infer<typeof exportFormatSchema>;

export const exportQuerySchema = entryFilterSchema.extend({
  format: exportFormatSchema,
  timeZone: timeZoneSchema.default('UTC'),
  exportId: uuidSchema.optional().describe('Identifies this export in the `archive:export-…` events'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const exportRequestSchema = exportSelectionSchema.extend(exportQuerySchema.shape);
export type ExportRequest = z.infer<typeof exportRequestSchema>;

const exportFileSchema = z
  .object({ format: exportFormatSchema, fileName: z.string(), mime: z.string() })
  .meta({ id: 'ExportFile' });
export type ExportFile = z.infer<typeof exportFileSchema>;

export const exportSummarySchema = z
  .object({
    folderCount: z.int(),
    hasFailedCheck: z.boolean(),
    entryCount: z.int(),
    attachmentBytes: z.int(),
    files: z.array(exportFileSchema),
  })
  .meta({ id: 'ExportSummary', description: 'What an export with these filters would contain' });
export type ExportSummary = z.infer<typeof exportSummarySchema>;

export const manifestSchema = z.object({
  format: z.literal('sotto-archive-export'),
  version: z.literal(1),
  organisation: z.string(),
  exportedAt: timestampSchema,
  exportedBy: personSchema,
  timeZone: z.string(),
  scope: z.object({ type: exportScopeSchema, id: uuidSchema, name: z.string() }),
  filter: entryFilterSchema.extend({ senderName: z.string().optional() }),
  /** Dropped folders, whose participants are no longer known. Always 0 for the export of one folder. */
  missingFolderCount: z.int(),
  /** Likewise, the folders that a restore lost. */
  lostFolderCount: z.int().default(0),
  folders: z.array(
    folderSchema.pick({ id: true, conversationId: true, type: true, name: true, gaps: true }).extend({
      discontinuities: folderSchema.shape.discontinuities.default([]),
      /** The exported entries whose file a restore lost. */
      lostFileEntryNumbers: z.array(z.int()).default([]),
      directory: z.string(),
      exportedEntryCount: z.int(),
      integrity: integrityResultSchema,
      headHash: z.string(),
    }),
  ),
  files: z.array(z.object({ path: z.string(), sha256: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const archiveServerEvents = {
  'archive:export-progress': z.object({ exportId: uuidSchema, percent: z.int() }),
  'archive:export-ended': z.object({ exportId: uuidSchema, isComplete: z.boolean() }),
};
