import { z } from 'zod';
import { timestampSchema } from '../../common/common.schemas.js';

const failureReasonSchema = z
  .enum(['entry_changed', 'entry_missing', 'checkpoint_mismatch', 'checkpoint_forged', 'attachment_changed'])
  .meta({ id: 'IntegrityFailureReason' });

export interface IntegrityFailure {
  entryNumber: number;
  reason: z.infer<typeof failureReasonSchema>;
}

export const integrityResultSchema = z
  .object({
    isValid: z.boolean(),
    entryCount: z.int(),
    failedEntryNumber: z.int().nullable().describe('The first entry that cannot be proved unchanged'),
    failureReason: failureReasonSchema.nullable(),
    checkedAt: timestampSchema,
  })
  .meta({ id: 'IntegrityResult' });
export type IntegrityResult = z.infer<typeof integrityResultSchema>;
