import { z } from 'zod';
import { attachmentSchema } from '../attachments/attachments.schemas.js';
import { createTextSchema } from '../common/common.schemas.js';
import { isValidSegment, splitPath } from './drives/drive-path.js';
import { driveProviderIdSchema } from './plugins.schemas.js';

const MAX_PATH_LENGTH = 1024;
const MAX_UID = 2 ** 32 - 1;

export const drivePathSchema = createTextSchema({ minLength: 0, maxLength: MAX_PATH_LENGTH })
  .refine(
    (path) => splitPath(path).every(isValidSegment),
    'must not contain a dot segment, backslash or control character',
  )
  .describe("Names separated by `/`, from the member's root");

export const mailboxPathSchema = createTextSchema({ maxLength: MAX_PATH_LENGTH });
export const uidSchema = z.coerce.number().int().min(1).max(MAX_UID);

/** A `uid` names the same mail only while its mailbox keeps `uidValidity`. */
export const mailReferenceSchema = z.object({
  mailbox: mailboxPathSchema,
  uidValidity: z.string().regex(/^\d{1,20}$/),
  uid: uidSchema,
});
export type MailReference = z.infer<typeof mailReferenceSchema>;

const mailSourceSchema = mailReferenceSchema.extend({
  provider: z.literal('mail'),
  part: z
    .string()
    .regex(/^\d{1,4}(\.\d{1,4}){0,30}$/)
    .optional()
    .describe('An IMAP section number. Without it, the whole mail.'),
});
export type MailSource = z.infer<typeof mailSourceSchema>;

export const remoteSourceSchema = z
  .discriminatedUnion('provider', [
    z.object({ provider: driveProviderIdSchema, path: drivePathSchema }),
    mailSourceSchema,
  ])
  .meta({ id: 'RemoteSource' });
export type RemoteSource = z.infer<typeof remoteSourceSchema>;

export const remoteFileSchema = attachmentSchema
  .pick({ kind: true, fileName: true, mime: true, sizeBytes: true })
  .extend({ remoteSource: remoteSourceSchema })
  .meta({
    id: 'RemoteFile',
    description: "A file that can be attached. A mail attachment's size is an estimate.",
  });
export type RemoteFile = z.infer<typeof remoteFileSchema>;
