import { z } from 'zod';
import { attachmentSchema } from '../attachments/attachments.schemas.js';
import {
  acknowledgementSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  uuidSchema,
} from '../common/common.schemas.js';

const MAX_BODY_LENGTH = 4000;
const MAX_PLACE_LABEL_LENGTH = 200;
const MAX_MENTION_COUNT = 500;
const EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');
const EMOJI_PRESENTATION_SELECTOR = '\uFE0F';

const messageKindSchema = z
  .enum(['text', 'voice', 'image', 'video', 'document', 'location', 'system'])
  .meta({ id: 'MessageKind' });
export type MessageKind = z.infer<typeof messageKindSchema>;

export const deliveryStateSchema = z.enum(['sent', 'delivered', 'read']).meta({ id: 'DeliveryState' });
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

export const textRangeSchema = z
  .object({ start: z.int().min(0), length: z.int().min(1) })
  .meta({ id: 'TextRange', description: 'A range of `body`, in UTF-16 code units' });
export type TextRange = z.infer<typeof textRangeSchema>;

const mentionSchema = textRangeSchema
  .extend({ userId: uuidSchema })
  .meta({ id: 'Mention', description: 'The range of "@Name" in `body`, in UTF-16 code units' });
export type Mention = z.infer<typeof mentionSchema>;

const reactionSchema = z.object({ emoji: z.string(), userIds: z.array(uuidSchema) }).meta({ id: 'Reaction' });
export type Reaction = z.infer<typeof reactionSchema>;

const quoteSchema = z
  .object({
    id: uuidSchema,
    senderId: uuidSchema,
    kind: messageKindSchema,
    body: z.string().nullable(),
    attachment: attachmentSchema.nullable(),
    placeLabel: z.string().nullable(),
    sequence: z.int(),
    revision: z.int(),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

const systemEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('group_created'), title: z.string() }),
    z.object({ type: z.literal('group_renamed'), title: z.string() }),
    z.object({ type: z.literal('members_added'), userIds: z.array(uuidSchema) }),
    z.object({ type: z.literal('member_removed'), userId: uuidSchema }),
    z.object({ type: z.literal('member_left') }),
    z.object({ type: z.literal('owner_changed'), userId: uuidSchema }),
    z.object({ type: z.literal('archiving_enabled'), automatic: z.boolean() }),
    z.object({ type: z.literal('archiving_disabled') }),
    z.object({ type: z.literal('call_started'), callId: uuidSchema, hasVideo: z.boolean() }),
    z.object({
      type: z.literal('call_ended'),
      callId: uuidSchema,
      hasVideo: z.boolean(),
      outcome: z.enum(['ended', 'missed', 'declined']),
      durationSeconds: z.int(),
      userIds: z.array(uuidSchema).describe('Everyone who joined the call'),
      phoneNumbers: z
        .array(z.string())
        .optional()
        .describe('The phones that joined; "anonymous" for a withheld number'),
    }),
  ])
  .meta({ id: 'SystemEvent', description: "The message's sender is the actor" });
export type SystemEvent = z.infer<typeof systemEventSchema>;

export const messageSchema = z
  .object({
    id: uuidSchema,
    conversationId: uuidSchema,
    senderId: uuidSchema,
    clientId: uuidSchema,
    kind: messageKindSchema,
    body: z.string().nullable(),
    attachmentId: uuidSchema.nullable(),
    attachment: attachmentSchema.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    placeLabel: z.string().nullable(),
    replyToId: uuidSchema.nullable(),
    state: deliveryStateSchema,
    editedAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    sequence: z.int().describe("The conversation's revision at creation: the message's order"),
    revision: z.int().describe("The conversation's revision at the message's latest change"),
    quote: quoteSchema.nullable(),
    mentions: z.array(mentionSchema),
    reactions: z.array(reactionSchema),
    forwarded: z.boolean(),
    systemEvent: systemEventSchema.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

const mentionListSchema = z.array(mentionSchema).max(MAX_MENTION_COUNT).optional();

const REQUIRED_FIELDS_BY_KIND = {
  text: ['body'],
  location: ['lat', 'lng'],
  image: ['attachmentId'],
  video: ['attachmentId'],
  document: ['attachmentId'],
  voice: ['attachmentId'],
} as const;

function checkMentionRanges(
  { body, mentions = [] }: { body?: string | null; mentions?: Mention[] },
  context: z.RefinementCtx,
): void {
  let previousEnd = 0;
  for (const { start, length } of mentions.toSorted((left, right) => left.start - right.start)) {
    const text = body?.slice(start, start + length) ?? '';
    if (start < previousEnd || text.length !== length || !text.startsWith('@') || !text.isWellFormed()) {
      const message = `start ${start} and length ${length} must cover an "@Name" in body and no other mention`;
      context.addIssue({ code: 'custom', path: ['mentions'], message });
    }
    previousEnd = start + length;
  }
}

export const sendMessagePayloadSchema = z
  .object({
    conversationId: uuidSchema,
    clientId: uuidSchema,
    kind: messageKindSchema.exclude(['system']),
    body: createTextSchema({ minLength: 0, maxLength: MAX_BODY_LENGTH })
      .nullish()
      .describe("The text, or a file's caption"),
    mentions: mentionListSchema,
    attachmentId: uuidSchema.nullish(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    placeLabel: createTextSchema({ minLength: 0, maxLength: MAX_PLACE_LABEL_LENGTH, trim: true }).nullish(),
    replyToId: uuidSchema.nullish(),
    forwardedFromId: uuidSchema
      .nullish()
      .describe("The server copies this message's kind and content, so the payload needs no content"),
  })
  .superRefine((payload, context) => {
    for (const field of payload.forwardedFromId ? [] : REQUIRED_FIELDS_BY_KIND[payload.kind]) {
      if (!/\S/.test(String(payload[field] ?? ''))) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: `must not be blank for kind ${payload.kind}`,
        });
      }
    }
  })
  .superRefine(checkMentionRanges)
  .meta({ id: 'SendMessagePayload' });
export type SendMessagePayload = z.infer<typeof sendMessagePayloadSchema>;

const sendMessageResultSchema = acknowledgementSchema.extend({ message: messageSchema });
export type SendMessageResult = z.infer<typeof sendMessageResultSchema>;

export const editMessageRequestSchema = z
  .object({
    body: createTextSchema({ maxLength: MAX_BODY_LENGTH }).regex(/\S/, 'must not be only white space'),
    mentions: mentionListSchema,
  })
  .superRefine(checkMentionRanges)
  .meta({ id: 'EditMessageRequest' });
export type EditMessageRequest = z.infer<typeof editMessageRequestSchema>;

/** Keyboards disagree on the presentation selector, and each emoji must have one spelling to be counted once. */
function normalizeEmoji(text: string): string {
  const spellings = [text, text + EMOJI_PRESENTATION_SELECTOR, text.replace(EMOJI_PRESENTATION_SELECTOR, '')];
  return spellings.find((spelling) => EMOJI_PATTERN.test(spelling)) ?? text;
}

export const emojiSchema = z
  .string()
  .overwrite(normalizeEmoji)
  .refine((text) => EMOJI_PATTERN.test(text), 'emoji must be exactly one emoji');

export const messageClientEvents = {
  'message:send': z.object({ payload: sendMessagePayloadSchema, result: sendMessageResultSchema }),
};

export const messageServerEvents = {
  'message:new': messageSchema,
  'message:edited': messageSchema,
  'message:deleted': messageSchema,
};
export type MessageEventName = keyof typeof messageServerEvents;
