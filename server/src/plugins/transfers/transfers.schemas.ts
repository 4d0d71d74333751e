import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../../common/common.schemas.js';
import { errorCodeSchema } from '../../errors/errors.schemas.js';
import { emailSchema } from '../../users/users.schemas.js';
import { driveProviderIdSchema } from '../plugins.schemas.js';
import { drivePathSchema, remoteSourceSchema } from '../remote-file.schemas.js';

const MAX_RECIPIENT_COUNT = 50;
const MAX_SUBJECT_LENGTH = 255;
const MAX_NOTE_LENGTH = 4000;

const attachRequestSchema = z.object({
  type: z.literal('attach'),
  conversationId: uuidSchema,
  remoteSource: remoteSourceSchema,
});
export type AttachRequest = z.infer<typeof attachRequestSchema>;

const saveToDriveRequestSchema = z.object({
  type: z.literal('save_to_drive'),
  messageId: uuidSchema,
  provider: driveProviderIdSchema,
  directoryPath: drivePathSchema,
});
export type SaveToDriveRequest = z.infer<typeof saveToDriveRequestSchema>;

const sendMailRequestSchema = z.object({
  type: z.literal('send_mail'),
  messageId: uuidSchema,
  recipients: z.array(emailSchema).min(1).max(MAX_RECIPIENT_COUNT),
  subject: createTextSchema({ maxLength: MAX_SUBJECT_LENGTH, trim: true }),
  note: createTextSchema({ minLength: 0, maxLength: MAX_NOTE_LENGTH, trim: true }).optional(),
});
export type SendMailRequest = z.infer<typeof sendMailRequestSchema>;

export const transferRequestSchema = z
  .discriminatedUnion('type', [attachRequestSchema, saveToDriveRequestSchema, sendMailRequestSchema])
  .meta({ id: 'TransferRequest' });
export type TransferRequest = z.infer<typeof transferRequestSchema>;

const transferResultSchema = z
  .object({
    attachmentId: uuidSchema.describe('After `attach`: ready for `message:send`'),
    fileName: z.string().describe('After `save_to_drive`: the name on the drive'),
    rejectedRecipients: z.array(z.string()).describe('After `send_mail`: the mail went to the others'),
  })
  .partial()
  .meta({ id: 'TransferResult' });
export type TransferResult = z.infer<typeof transferResultSchema>;

export const transferStatusSchema = z
  .object({
    state: z.enum(['running', 'cancelling', 'completed', 'cancelled', 'failed']),
    progress: z.number().describe('From 0 to 1'),
    result: transferResultSchema.nullable(),
    errorCode: errorCodeSchema.nullable(),
  })
  .meta({ id: 'TransferStatus' });
export type TransferStatus = z.infer<typeof transferStatusSchema>;
