import { z } from 'zod';
import { timestampSchema, timeZoneSchema } from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema } from './messages.schemas.js';

const counterSchema = z.coerce.number().int().min(0);

export const pagePositionSchema = z
  .object({
    after: counterSchema.describe('A revision: returns the messages created or changed since'),
    beforeSequence: counterSchema,
    afterSequence: counterSchema,
    aroundSequence: counterSchema,
    fromTimestamp: timestampSchema.describe('Starts at the first message at or after this time'),
  })
  .partial();
export type PagePosition = z.infer<typeof pagePositionSchema>;

const POSITION_NAMES = [...pagePositionSchema.keyof().options, 'cursor'] as const;

export const messagePageQuerySchema = pageQuerySchema
  .extend(pagePositionSchema.shape)
  .refine(
    (query) => POSITION_NAMES.filter((name) => query[name] !== undefined).length <= 1,
    `at most one of ${POSITION_NAMES.join(', ')} is allowed`,
  );
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

export const messagePageSchema = createListSchema(messageSchema)
  .extend({
    hasOlder: z.boolean(),
    hasNewer: z.boolean().describe('With `after`: more changes follow `throughRevision`'),
    throughRevision: z.int().describe('The items reflect every change up to this revision'),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageDaysQuerySchema = z.object({
  month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'must be a year and month, such as 2026-12'),
  timeZone: timeZoneSchema,
});
export type MessageDaysQuery = z.infer<typeof messageDaysQuerySchema>;

export const messageDaysSchema = z.object({ days: z.array(z.iso.date()) }).meta({ id: 'MessageDays' });
export type MessageDays = z.infer<typeof messageDaysSchema>;

export const fileMessageQuerySchema = pageQuerySchema.extend({
  category: z.enum(['media', 'documents']).meta({ id: 'FileCategory' }),
});
export type FileMessageQuery = z.infer<typeof fileMessageQuerySchema>;

export const fileMessagePageSchema = createListSchema(messageSchema).meta({ id: 'FileMessagePage' });
export type FileMessagePage = z.infer<typeof fileMessagePageSchema>;
