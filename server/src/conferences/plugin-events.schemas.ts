import { z } from 'zod';

/** A participant's id in both plug-ins is their connection generation. `leaving` can also be "ok". */
const generationSchema = z.string().transform(Number);

export const roomListSchema = z.object({ list: z.array(z.object({ room: z.string() })) });

export const roomExistsSchema = z.object({ exists: z.boolean() });

export const audioBridgeEventSchema = z.object({
  audiobridge: z.string(),
  id: generationSchema.optional(),
  leaving: generationSchema.optional(),
  participants: z.array(z.object({ id: generationSchema, setup: z.boolean() })).default([]),
});
export type AudioBridgeEvent = z.infer<typeof audioBridgeEventSchema>;

const publisherSchema = z.object({
  id: generationSchema,
  streams: z.array(z.object({ type: z.string(), mid: z.string(), disabled: z.boolean().default(false) })),
});

export const videoRoomEventSchema = z.object({
  publishers: z.array(publisherSchema).default([]),
  unpublished: generationSchema.optional(),
  leaving: generationSchema.optional(),
});
export type VideoRoomEvent = z.infer<typeof videoRoomEventSchema>;

/** Has both fields when Janus starts to forward another layer. */
export const subscriberEventSchema = z.object({ mid: z.string().optional(), substream: z.int().optional() });
export type SubscriberEvent = z.infer<typeof subscriberEventSchema>;

/** A stream without `feed_id` is an inactive media section, which Janus reuses for the next video. */
export const subscriptionSchema = z.object({
  streams: z.array(z.object({ mid: z.string(), feed_id: generationSchema.optional() })),
});

export const participantListSchema = z.object({
  participants: z.array(z.object({ id: z.string(), display: z.string().optional() })),
});
