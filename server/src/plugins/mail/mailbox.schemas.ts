import { z } from 'zod';
import { searchQuerySchema, timestampSchema } from '../../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../../common/pagination.js';
import { mailboxPathSchema, mailReferenceSchema, remoteFileSchema } from '../remote-file.schemas.js';

export const mailboxRoleSchema = z.enum(['inbox', 'sent', 'drafts', 'archive', 'junk', 'trash']);

const mailboxSchema = z
  .object({ path: z.string(), name: z.string(), role: mailboxRoleSchema.nullable() })
  .meta({ id: 'Mailbox' });
export type Mailbox = z.infer<typeof mailboxSchema>;

export const mailboxListSchema = createListSchema(mailboxSchema).meta({ id: 'MailboxList' });
export type MailboxList = z.infer<typeof mailboxListSchema>;

const mailAddressSchema = z
  .object({ name: z.string(), address: z.string() })
  .meta({ id: 'MailAddress', description: 'Either field can be empty' });
export type MailAddress = z.infer<typeof mailAddressSchema>;

const mailSummarySchema = mailReferenceSchema
  .extend({
    subject: z.string(),
    from: z.array(mailAddressSchema),
    to: z.array(mailAddressSchema),
    receivedAt: timestampSchema.nullable(),
    isUnread: z.boolean(),
    attachments: z.array(remoteFileSchema),
  })
  .meta({ id: 'MailSummary' });
export type MailSummary = z.infer<typeof mailSummarySchema>;

export const mailListSchema = createListSchema(mailSummarySchema).meta({ id: 'MailList' });
export type MailList = z.infer<typeof mailListSchema>;

export const mailDetailsSchema = mailSummarySchema
  .extend({
    cc: z.array(mailAddressSchema),
    text: z.string().describe('Plain text, also for an HTML mail'),
    isTextTruncated: z.boolean(),
    original: remoteFileSchema,
  })
  .meta({ id: 'MailDetails' });
export type MailDetails = z.infer<typeof mailDetailsSchema>;

export const mailListQuerySchema = pageQuerySchema.extend({
  mailbox: mailboxPathSchema.default('INBOX'),
  query: searchQuerySchema
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .default('')
    .describe('A phrase in the headers or the text'),
});
export type MailListQuery = z.infer<typeof mailListQuerySchema>;

export const mailQuerySchema = mailReferenceSchema.omit({ uid: true });
export type MailQuery = z.infer<typeof mailQuerySchema>;
