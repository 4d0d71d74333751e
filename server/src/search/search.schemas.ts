import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema, textRangeSchema } from '../messages/messages.schemas.js';

const MAX_QUERY_LENGTH = 254;

export const messageSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema({ maxLength: MAX_QUERY_LENGTH, trim: true }),
  conversationId: uuidSchema.optional(),
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

const messageMatchSchema = messageSchema
  .extend({ highlights: z.array(textRangeSchema) })
  .meta({ id: 'MessageMatch' });

export const messageSearchPageSchema = createListSchema(messageMatchSchema).meta({ id: 'MessageSearchPage' });
export type MessageSearchPage = z.infer<typeof messageSearchPageSchema>;
