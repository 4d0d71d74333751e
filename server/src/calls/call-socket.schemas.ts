import { z } from 'zod';
import { acknowledgementSchema, uuidSchema } from '../common/common.schemas.js';
import { callSchema, mediaStateSchema } from './calls.schemas.js';

const MAX_SDP_LENGTH = 64 * 1024;
const MAX_CANDIDATE_LENGTH = 1024;

export const sdpSchema = z.string().max(MAX_SDP_LENGTH);

export const iceCandidateSchema = z.object({
  candidate: z.string().max(MAX_CANDIDATE_LENGTH),
  sdpMLineIndex: z.int().min(0),
});

export const callReferenceSchema = z.object({ callId: uuidSchema });
export type CallReference = z.infer<typeof callReferenceSchema>;

export const invitePayloadSchema = callReferenceSchema.extend({ userId: uuidSchema });
export type InvitePayload = z.infer<typeof invitePayloadSchema>;

export const mediaPayloadSchema = callReferenceSchema.extend({
  media: mediaStateSchema,
  appliedRevision: z
    .int32()
    .optional()
    .describe("The call's revision on the device. Unmuting needs at least its `hostMuteRevision`."),
});
export type MediaPayload = z.infer<typeof mediaPayloadSchema>;

const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })
  .meta({ id: 'IceServer' });
export type IceServer = z.infer<typeof iceServerSchema>;

const mediaResultSchema = acknowledgementSchema.extend({
  isVideoRefused: z.boolean().describe('The call has `maxVideoCount` videos, so this participant has none'),
});
export type MediaResult = z.infer<typeof mediaResultSchema>;

const connectResultSchema = mediaResultSchema.extend({
  call: callSchema,
  generation: z.int(),
  iceServers: z.array(iceServerSchema),
});
export type ConnectResult = z.infer<typeof connectResultSchema>;

const heartbeatResultSchema = acknowledgementSchema.extend({
  revision: z.int().describe("The call's revision, which reveals a lost event"),
});
export type HeartbeatResult = z.infer<typeof heartbeatResultSchema>;

const signalMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['offer', 'answer']), sdp: sdpSchema }),
    z.object({ type: z.literal('candidate'), ...iceCandidateSchema.shape }),
  ])
  .meta({ id: 'SignalMessage' });

export const signalSchema = callReferenceSchema
  .extend({
    senderGeneration: z.int32(),
    recipientGeneration: z.int32(),
    attemptNumber: z.int32().describe('Counts the offers between the two generations'),
    message: signalMessageSchema,
  })
  .meta({ id: 'CallSignal', description: 'A generation names one connection of one participant' });
export type Signal = z.infer<typeof signalSchema>;

const ringOutcomeSchema = z.enum(['answered', 'declined', 'missed']);
export type RingOutcome = z.infer<typeof ringOutcomeSchema>;

export const callClientEvents = {
  'call:invite': z.object({ payload: invitePayloadSchema, result: acknowledgementSchema }),
  'call:connect': z.object({ payload: mediaPayloadSchema, result: connectResultSchema }),
  'call:media': z.object({ payload: mediaPayloadSchema, result: mediaResultSchema }),
  'call:heartbeat': z.object({ payload: callReferenceSchema, result: heartbeatResultSchema }),
  'call:signal': z.object({ payload: signalSchema, result: acknowledgementSchema }),
};

export const callServerEvents = {
  'call:ring': callSchema,
  'call:ring-ended': z.object({
    outcome: ringOutcomeSchema,
    callerId: uuidSchema.nullable(),
    call: callSchema,
  }),
  'call:updated': callSchema,
  'call:ended': callSchema,
  'call:signal': signalSchema,
  'call:history-changed': z.object({}),
};
