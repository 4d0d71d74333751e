import { z } from 'zod';
import { createTextSchema, MAX_QUERY_LENGTH, uuidSchema } from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema, textRangeSchema } from '../messages/messages.schemas.js';

export const messageSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema({ maxLength: MAX_QUERY_LENGTH, trim: true }),
  conversationId: uuidSchema.optional(),
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

const messageMatchSchema = messageSchema
  .extend({
    searchText: z
      .string()
      .describe('The text that `highlights` refers to: a file name or label, then the body'),
    highlights: z.array(textRangeSchema),
  })
  .meta({ id: 'MessageMatch' });

export const messageSearchPageSchema = createListSchema(messageMatchSchema).meta({ id: 'MessageSearchPage' });
export type MessageSearchPage = z.infer<typeof messageSearchPageSchema>;
