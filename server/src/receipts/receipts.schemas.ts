import { z } from 'zod';
import { acknowledgementSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema } from '../common/pagination.js';
import { deliveryStateSchema } from '../messages/messages.schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const watermarksSchema = z.object({
  deliveredSequence: z
    .int()
    .describe('Every other active member has received the messages up to this sequence'),
  readSequence: z.int().describe('Every other active member has read the messages up to this sequence'),
});
export type Watermarks = z.infer<typeof watermarksSchema>;

export const receiptPayloadSchema = z
  .object({ conversationId: uuidSchema, messageId: uuidSchema })
  .meta({ id: 'ReceiptPayload' });
export type ReceiptPayload = z.infer<typeof receiptPayloadSchema>;

const receiptSchema = z.object({ user: userSchema, state: deliveryStateSchema }).meta({ id: 'Receipt' });

export const receiptListSchema = createListSchema(receiptSchema).meta({ id: 'ReceiptList' });
export type ReceiptList = z.infer<typeof receiptListSchema>;

export const receiptClientEvents = {
  'message:delivered': z.object({ payload: receiptPayloadSchema, result: acknowledgementSchema }),
  'message:read': z.object({ payload: receiptPayloadSchema, result: acknowledgementSchema }),
};

export const receiptServerEvents = {
  'message:state': watermarksSchema.extend({ conversationId: uuidSchema }),
  'conversation:read': z.object({
    conversationId: uuidSchema,
    lastReadSequence: z.int(),
    lastReadMessageId: uuidSchema,
  }),
};
