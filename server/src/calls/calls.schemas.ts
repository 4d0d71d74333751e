import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema } from '../common/pagination.js';

const MAX_DIALLED_LENGTH = 40;

const callKindSchema = z.enum(['voice', 'video', 'extension']).meta({ id: 'CallKind' });

const callStateSchema = z
  .enum(['ringing', 'connected', 'ended', 'missed', 'declined'])
  .meta({ id: 'CallState' });
export type CallState = z.infer<typeof callStateSchema>;

const callEndReasonSchema = z
  .enum([
    'completed',
    'cancelled',
    'no_answer',
    'declined',
    'busy',
    'connection_lost',
    'ended_by_host',
    'number_unavailable',
    'exchange_unreachable',
  ])
  .meta({ id: 'CallEndReason' });
export type CallEndReason = z.infer<typeof callEndReasonSchema>;

const participantStateSchema = z
  .enum(['ringing', 'joined', 'left', 'disconnected', 'removed', 'declined', 'missed', 'busy', 'unreachable'])
  .meta({ id: 'CallParticipantState' });
export type ParticipantState = z.infer<typeof participantStateSchema>;

const callTransportSchema = z.enum(['mesh', 'conference']).meta({
  id: 'CallTransport',
  description: 'Media flows between the devices, or through Janus. A mesh call can become a conference.',
});

export const mediaStateSchema = z
  .object({ isMicrophoneOn: z.boolean(), videoSource: z.enum(['none', 'camera', 'screen']) })
  .meta({ id: 'CallMediaState' });
export type MediaState = z.infer<typeof mediaStateSchema>;

const participantSchema = z
  .object({
    id: uuidSchema,
    callId: uuidSchema,
    userId: uuidSchema.nullable().describe('Null for a phone'),
    phoneNumber: z.string().nullable().describe('Null for a member, and for a phone that withholds it'),
    inviterId: uuidSchema.nullable().describe('The user who rang this participant'),
    state: participantStateSchema,
    joinedAt: timestampSchema.nullable(),
    leftAt: timestampSchema.nullable(),
    ringTimeoutMs: z.int().nullable().describe('The time left until a ringing participant misses the call'),
    generation: z
      .int()
      .nullable()
      .describe("The call's revision at the participant's latest `call:connect`; null before the first"),
    media: mediaStateSchema,
    hostMuteRevision: z.int().describe("The call's revision at the host's latest mute; 0 before the first"),
  })
  .meta({ id: 'CallParticipant' });
export type Participant = z.infer<typeof participantSchema>;

export const callSchema = z
  .object({
    id: uuidSchema,
    conversationId: uuidSchema.nullable(),
    meetingId: uuidSchema.nullable(),
    kind: callKindSchema,
    title: z.string().nullable().describe("The group's or meeting's title; null for a direct call"),
    initiatorId: uuidSchema.nullable().describe('Null when a phone started the call'),
    hostId: uuidSchema.nullable().describe("The meeting's host"),
    roomId: z.string(),
    transport: callTransportSchema,
    state: callStateSchema,
    endReason: callEndReasonSchema.nullable(),
    revision: z.int().describe('Rises with every change, so a client can discard an older state'),
    startedAt: timestampSchema,
    connectedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    maxParticipantCount: z.int(),
    maxVideoCount: z.int().describe('How many participants may send video at once'),
    participants: z.array(participantSchema),
  })
  .meta({ id: 'Call' });
export type Call = z.infer<typeof callSchema>;

export const callListSchema = createListSchema(callSchema).meta({ id: 'CallList' });
export type CallList = z.infer<typeof callListSchema>;

/** Removes what people type and paste between digits, and the trunk prefix in "+44 (0)20 …". */
function normaliseDialledNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s./\p{Dash}\p{Format}]/gu, '')
    .replace(/^(\+\d+)\(0\)/, '$1')
    .replace(/[()]/g, '');
}

export const dialledNumberSchema = z
  .string()
  .max(MAX_DIALLED_LENGTH)
  .overwrite(normaliseDialledNumber)
  .regex(/^[\d*#+]+$/, 'must contain only digits, *, # and +');

export const startCallRequestSchema = z
  .object({
    kind: callKindSchema,
    conversationId: uuidSchema.optional(),
    userId: uuidSchema.optional(),
    extension: dialledNumberSchema.optional(),
  })
  .meta({ id: 'StartCallRequest', description: 'Takes one of `conversationId`, `userId` and `extension`' });
export type StartCallRequest = z.infer<typeof startCallRequestSchema>;

const historyEntrySchema = callSchema
  .pick({ id: true, meetingId: true, kind: true, title: true, initiatorId: true, state: true, endedAt: true })
  .extend({
    conversationId: uuidSchema.nullable().describe('Null unless the user is a member of the conversation'),
    peerId: uuidSchema.nullable().describe('Who rang the user, or whom the user rang in a direct call'),
    phoneNumbers: z
      .array(z.string().nullable())
      .describe('The phones in the call; null for a withheld number'),
    direction: z.enum(['incoming', 'outgoing']),
    outcome: z.enum(['answered', 'missed', 'declined', 'busy', 'cancelled', 'unreachable']),
    startedAt: timestampSchema.describe('When the user started, joined or was rung for the call'),
    durationSeconds: z.int().describe('How long the user took part'),
  })
  .meta({ id: 'CallHistoryEntry' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyListSchema = createListSchema(historyEntrySchema).meta({ id: 'CallHistoryList' });
export type HistoryList = z.infer<typeof historyListSchema>;

export const missedCallsSchema = z.object({ unseenCount: z.int() }).meta({ id: 'MissedCalls' });
export type MissedCalls = z.infer<typeof missedCallsSchema>;
