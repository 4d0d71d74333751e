import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, searchablePageQuerySchema } from '../common/pagination.js';
import { auditCategorySchema, auditEventSchema } from './audit-event.schemas.js';

const auditEntrySchema = z
  .object({
    id: z.int(),
    createdAt: timestampSchema,
    actor: z
      .object({ id: uuidSchema, name: z.string(), email: z.string() })
      .nullable()
      .describe("Null for an operator's command and for a sign-in with an unknown username"),
    ipAddress: z.string().nullable(),
    category: auditCategorySchema,
    event: auditEventSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEntryListSchema = createListSchema(auditEntrySchema).meta({ id: 'AuditEntryList' });
export type AuditEntryList = z.infer<typeof auditEntryListSchema>;

export const auditLogQuerySchema = searchablePageQuerySchema.extend({
  category: auditCategorySchema.optional(),
  from: timestampSchema.optional().describe('Inclusive'),
  until: timestampSchema.optional().describe('Exclusive'),
});
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;
