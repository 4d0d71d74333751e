import { z } from 'zod';
import { uuidSchema } from '../common/common.schemas.js';

const MAX_ENDPOINT_LENGTH = 2048;

const callerIdSchema = uuidSchema.nullable().describe('Null when a phone calls');

/** What happened, as ids only. */
export const pushNotificationSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.enum(['message', 'mention']), conversationId: uuidSchema, sequence: z.int() }),
    z.object({ kind: z.enum(['incomingCall', 'missedCall']), callId: uuidSchema, callerId: callerIdSchema }),
    z
      .object({ kind: z.literal('ringEnded'), callId: uuidSchema, callerId: callerIdSchema })
      .describe('The call was answered or declined on another device'),
    z.object({ kind: z.literal('meetingReminder'), meetingId: uuidSchema }),
  ])
  .meta({ id: 'PushNotification' });
export type PushNotification = z.infer<typeof pushNotificationSchema>;

const pushButtonSchema = z
  .object({ action: z.enum(['answer', 'decline', 'callBack', 'videoCall']), title: z.string() })
  .meta({ id: 'PushButton' });
export type PushButton = z.infer<typeof pushButtonSchema>;

/** A notification as a device displays it. This is also the payload of a Web Push request. */
export const pushMessageSchema = z
  .object({
    notification: pushNotificationSchema,
    tag: uuidSchema.describe(
      'The id of the conversation, call or meeting. A message replaces one with its tag.',
    ),
    title: z.string(),
    body: z.string(),
    channel: z.enum(['messages', 'calls', 'meetings', 'silent']).meta({ id: 'PushChannel' }),
    buttons: z.array(pushButtonSchema),
  })
  .meta({ id: 'PushMessage' });
export type PushMessage = z.infer<typeof pushMessageSchema>;

const pushTopicSchema = z
  .enum(['directMessages', 'groupMessages', 'mentions', 'calls', 'meetings'])
  .meta({ id: 'PushTopic' });
export type PushTopic = z.infer<typeof pushTopicSchema>;

export const pushConfigSchema = z
  .object({
    hasRelay: z.boolean(),
    webPushPublicKey: z.string().nullable().describe('The VAPID key; null while Web Push is off'),
  })
  .meta({ id: 'PushConfig' });
export type PushConfig = z.infer<typeof pushConfigSchema>;

export const pushRegistrationSchema = z
  .object({
    pushEndpoint: z
      .string()
      .max(MAX_ENDPOINT_LENGTH)
      .regex(/^[ -~]+$/, 'must be printable ASCII')
      .describe("A phone's APNs or FCM token, or a browser's push subscription as JSON"),
    topics: z.array(pushTopicSchema).max(pushTopicSchema.options.length).default(pushTopicSchema.options),
    hasSound: z.boolean().default(true),
  })
  .meta({ id: 'PushRegistration' });
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
