import { z } from 'zod';
import { userSchema } from '../../users/users.schemas.js';
import { createUserRequestSchema } from '../admin-users.schemas.js';

export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_LISTED_ROW_COUNT = 500;

export const importColumnSchema = createUserRequestSchema.keyof().meta({ id: 'ImportColumn' });
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importFileErrorSchema = z
  .discriminatedUnion('code', [
    z.object({ code: z.enum(['not_utf8', 'no_rows', 'too_many_rows']) }),
    z.object({ code: z.enum(['missing_columns', 'repeated_columns']), columns: z.array(importColumnSchema) }),
    z.object({ code: z.literal('unclosed_quote'), rowNumber: z.int() }),
  ])
  .meta({ id: 'ImportFileError' });
export type ImportFileError = z.infer<typeof importFileErrorSchema>;

const cellSchema = z.object({
  rowNumber: z.int().describe('As a spreadsheet numbers it'),
  column: importColumnSchema,
  value: z.string(),
});

const importRowErrorSchema = z
  .discriminatedUnion('code', [
    cellSchema.extend({ code: z.enum(['missing', 'invalid', 'taken']) }),
    cellSchema.extend({ code: z.literal('duplicate'), firstRowNumber: z.int() }),
    cellSchema.omit({ column: true }).extend({ code: z.literal('extra_cell') }),
  ])
  .meta({ id: 'ImportRowError' });
export type ImportRowError = z.infer<typeof importRowErrorSchema>;

export const importPreviewSchema = z
  .object({
    fileError: importFileErrorSchema.nullable(),
    ignoredColumns: z.array(z.string()),
    newCount: z.int(),
    existingCount: z.int().describe('Rows whose e-mail address has an account. The import skips them.'),
    invalidCount: z.int().describe('Rows with an error'),
    rowErrors: z.array(importRowErrorSchema).describe(`The first ${MAX_LISTED_ROW_COUNT}`),
    newMembers: z
      .array(userSchema.pick({ displayName: true, email: true, extension: true, roles: true }))
      .describe(`The first ${MAX_LISTED_ROW_COUNT}`),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importResultSchema = z.object({ createdCount: z.int() }).meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;
