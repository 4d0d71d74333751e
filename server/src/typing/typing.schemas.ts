import { z } from 'zod';
import { acknowledgementSchema, uuidSchema } from '../common/common.schemas.js';

export const typingPayloadSchema = z.object({ conversationId: uuidSchema }).meta({ id: 'TypingPayload' });
export type TypingPayload = z.infer<typeof typingPayloadSchema>;

export const typingClientEvents = {
  'typing:set': z.object({ payload: typingPayloadSchema, result: acknowledgementSchema }),
};

export const typingServerEvents = {
  'typing:changed': z.object({ conversationId: uuidSchema, userId: uuidSchema }),
};
