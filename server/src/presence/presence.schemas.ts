import { z } from 'zod';
import { acknowledgementSchema, uuidSchema } from '../common/common.schemas.js';

const MAX_SUBSCRIPTION_COUNT = 300;

export const presenceSchema = z.enum(['online', 'away', 'offline']).meta({ id: 'Presence' });
export type Presence = z.infer<typeof presenceSchema>;

const presenceEntrySchema = z
  .object({ userId: uuidSchema, presence: presenceSchema })
  .meta({ id: 'PresenceEntry' });
export type PresenceEntry = z.infer<typeof presenceEntrySchema>;

export const setPresencePayloadSchema = z
  .object({ presence: z.enum(['online', 'away']) })
  .meta({ id: 'SetPresencePayload' });
export type SetPresencePayload = z.infer<typeof setPresencePayloadSchema>;

export const subscribePresencePayloadSchema = z
  .object({ userIds: z.array(uuidSchema).max(MAX_SUBSCRIPTION_COUNT) })
  .meta({ id: 'SubscribePresencePayload' });
export type SubscribePresencePayload = z.infer<typeof subscribePresencePayloadSchema>;

const subscribePresenceResultSchema = acknowledgementSchema.extend({ items: z.array(presenceEntrySchema) });
export type SubscribePresenceResult = z.infer<typeof subscribePresenceResultSchema>;

export const presenceClientEvents = {
  'presence:set': z.object({ payload: setPresencePayloadSchema, result: acknowledgementSchema }),
  'presence:subscribe': z.object({
    payload: subscribePresencePayloadSchema,
    result: subscribePresenceResultSchema,
  }),
};

export const presenceServerEvents = {
  'presence:changed': z.object({ items: z.array(presenceEntrySchema) }),
};
