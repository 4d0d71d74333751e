import { z } from 'zod';
import { callReferenceSchema, iceCandidateSchema, sdpSchema } from '../calls/call-socket.schemas.js';
import { acknowledgementSchema } from '../common/common.schemas.js';
import { MAX_VIDEO_COUNT } from './conference-limits.js';

const generationSchema = z.int32();

/** A device's own connection to a conference. */
const sessionReferenceSchema = callReferenceSchema.extend({ generation: generationSchema });
export type SessionReference = z.infer<typeof sessionReferenceSchema>;

export const descriptionPayloadSchema = sessionReferenceSchema.extend({ sdp: sdpSchema });
export type DescriptionPayload = z.infer<typeof descriptionPayloadSchema>;

const answerResultSchema = acknowledgementSchema.extend({ sdp: z.string() });
export type AnswerResult = z.infer<typeof answerResultSchema>;

export const linkNameSchema = z
  .enum(['audio', 'publisher', 'subscriber'])
  .meta({ id: 'ConferenceLinkName', description: "One of a device's peer connections to Janus" });
export type LinkName = z.infer<typeof linkNameSchema>;

export const candidatePayloadSchema = sessionReferenceSchema.extend({
  linkName: linkNameSchema,
  ...iceCandidateSchema.shape,
});
export type CandidatePayload = z.infer<typeof candidatePayloadSchema>;

const videoLayerSchema = z.enum(['paused', 'low', 'medium', 'high']).meta({ id: 'VideoLayer' });
export type VideoLayer = z.infer<typeof videoLayerSchema>;

const selectedVideoSchema = z
  .object({ generation: generationSchema, layer: videoLayerSchema })
  .meta({ id: 'SelectedVideo' });
export type SelectedVideo = z.infer<typeof selectedVideoSchema>;

export const selectionPayloadSchema = sessionReferenceSchema.extend({
  videos: z.array(selectedVideoSchema).max(MAX_VIDEO_COUNT),
});
export type SelectionPayload = z.infer<typeof selectionPayloadSchema>;

const offeredVideoSchema = z
  .object({ generation: generationSchema, mid: z.string() })
  .meta({ id: 'OfferedVideo' });
export type OfferedVideo = z.infer<typeof offeredVideoSchema>;

const videoOfferSchema = z.object({ sdp: z.string(), videos: z.array(offeredVideoSchema) });
export type VideoOffer = z.infer<typeof videoOfferSchema>;

const audioStateSchema = z.object({
  connectedGenerations: z.array(generationSchema),
  speakingGenerations: z.array(generationSchema).describe('The one who began to speak last comes first'),
});
export type AudioState = z.infer<typeof audioStateSchema>;

export const conferenceClientEvents = {
  'conference:join': z.object({ payload: descriptionPayloadSchema, result: answerResultSchema }),
  'conference:publish': z.object({ payload: descriptionPayloadSchema, result: answerResultSchema }),
  'conference:select-videos': z.object({ payload: selectionPayloadSchema, result: acknowledgementSchema }),
  'conference:answer': z.object({ payload: descriptionPayloadSchema, result: acknowledgementSchema }),
  'conference:candidate': z.object({ payload: candidatePayloadSchema, result: acknowledgementSchema }),
};

export const conferenceServerEvents = {
  'conference:offer': sessionReferenceSchema.extend(videoOfferSchema.shape),
  'conference:audio-changed': sessionReferenceSchema.extend(audioStateSchema.shape),
  'conference:interrupted': sessionReferenceSchema.extend({
    linkName: linkNameSchema.optional().describe('The connection that Janus hung up, if that is the cause'),
  }),
};
