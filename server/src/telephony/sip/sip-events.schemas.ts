import { z } from 'zod';

const incomingCallEventSchema = z.object({
  event: z.literal('incomingcall'),
  /** The URI in the From header. */
  username: z.string(),
  /** The URI in the To header. */
  callee: z.string(),
  srtp: z.string().optional(),
});
export type IncomingCallEvent = z.infer<typeof incomingCallEventSchema>;

const sipEventSchema = z.discriminatedUnion('event', [
  incomingCallEventSchema,
  // A helper handle's `registered` event has `register_sent: false`.
  z.object({ event: z.literal('registered'), register_sent: z.literal(true), master_id: z.int() }),
  z.object({ event: z.literal('registration_failed'), code: z.int() }),
  z.object({ event: z.enum(['ringing', 'progress', 'accepted']) }),
  z.object({ event: z.literal('hangup'), code: z.int() }),
]);
export type SipEvent = z.infer<typeof sipEventSchema>;

/** Matches only the events of Janus's SIP plug-in that Sotto acts on. */
export const sipPluginDataSchema = z.object({ result: sipEventSchema });
