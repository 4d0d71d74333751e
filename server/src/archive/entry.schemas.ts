import { z } from 'zod';
import {
  createTextSchema,
  MAX_QUERY_LENGTH,
  searchQuerySchema,
  timestampSchema,
  uuidSchema,
} from '../common/common.schemas.js';
import { createListSchema, pageQuerySchema } from '../common/pagination.js';
import { messageSchema, textRangeSchema } from '../messages/messages.schemas.js';

const MAX_ENTRY_NUMBER = 2 ** 31 - 1;

export const personSchema = z
  .object({ id: uuidSchema, name: z.string(), email: z.string() })
  .meta({ id: 'ArchivePerson' });
export type Person = z.infer<typeof personSchema>;

const actionSchema = z
  .enum([
    'sent',
    'edited',
    'reaction_added',
    'reaction_removed',
    'forwarded',
    'deletion_rejected',
    'sent_by_mail',
    'saved_to_drive',
  ])
  .meta({ id: 'ArchiveAction' });
export type ArchiveAction = z.infer<typeof actionSchema>;

const archivedAttachmentSchema = z
  .object({ id: uuidSchema, fileName: z.string(), mime: z.string(), sizeBytes: z.int(), sha256: z.string() })
  .meta({ id: 'ArchivedAttachment' });
export type ArchivedAttachment = z.infer<typeof archivedAttachmentSchema>;

const exportDestinationSchema = z
  .object({
    pluginName: z.string(),
    accountLabel: z.string(),
    targets: z.array(z.string()).describe("A mail's recipients, or the URL of the file on the drive"),
  })
  .meta({ id: 'ArchiveExportDestination' });
export type ExportDestination = z.infer<typeof exportDestinationSchema>;

const detailsSchema = z
  .object({
    attachment: archivedAttachmentSchema,
    location: z.object({ lat: z.number(), lng: z.number(), placeLabel: z.string().nullable() }),
    replyToId: uuidSchema,
    forwarded: z.literal(true).describe('The message is a copy of another'),
    previousBody: z.string(),
    emoji: z.string(),
    destinationId: uuidSchema.describe('The conversation that the message was forwarded to'),
    destination: exportDestinationSchema,
    systemEvent: messageSchema.shape.systemEvent.unwrap(),
    people: z
      .array(personSchema)
      .describe('Those whom `systemEvent` names; all members when archiving starts'),
    offSince: timestampSchema.describe('The start of the unarchived period that this entry ends'),
  })
  .partial()
  .meta({ id: 'ArchiveEntryDetails' });
export type EntryDetails = z.infer<typeof detailsSchema>;

const storedEntrySchema = z.object({
  version: z.int(),
  folderId: uuidSchema,
  entryNumber: z.int(),
  action: actionSchema,
  messageId: uuidSchema,
  senderId: uuidSchema.describe('Who performed `action`'),
  senderName: z.string(),
  senderEmail: z.string(),
  kind: messageSchema.shape.kind,
  body: z.string().nullable(),
  attachmentKey: z.string().nullable(),
  details: detailsSchema,
  createdAt: timestampSchema.describe('When the message was sent'),
  recordedAt: timestampSchema.describe('When `action` happened'),
  previousHash: z.string(),
  hash: z.string(),
});
/** The values that `hash` covers, and `hash`. */
export type StoredEntry = z.infer<typeof storedEntrySchema>;

const entrySchema = storedEntrySchema
  .extend({
    id: z.int(),
    folderName: z.string(),
    isSenderActive: z.boolean().describe('The current state of the account, which `hash` does not cover'),
    target: z
      .object({ entryNumber: z.int(), senderName: z.string(), text: z.string().nullable() })
      .nullable()
      .describe('The latest earlier send or edit of the message that this entry replies to or acts on'),
    highlights: z.array(textRangeSchema),
  })
  .meta({ id: 'ArchiveEntry' });
export type Entry = z.infer<typeof entrySchema>;

export const entryListSchema = createListSchema(entrySchema).meta({ id: 'ArchiveEntryList' });
export type EntryList = z.infer<typeof entryListSchema>;

export const entryNumberSchema = z.coerce.number().int().min(1).max(MAX_ENTRY_NUMBER);

export const entryFilterSchema = z
  .object({
    from: timestampSchema.describe('Inclusive'),
    until: timestampSchema.describe('Exclusive'),
    senderId: uuidSchema,
    query: searchQuerySchema,
  })
  .partial();
export type EntryFilter = z.infer<typeof entryFilterSchema>;

export const entryListQuerySchema = pageQuerySchema.extend({
  ...entryFilterSchema.shape,
  fromEntryNumber: entryNumberSchema.optional(),
  order: z.enum(['ascending', 'descending']).default('ascending'),
});
export type EntryListQuery = z.infer<typeof entryListQuerySchema>;

export const entrySearchQuerySchema = entryListQuerySchema
  .omit({ order: true, fromEntryNumber: true })
  .extend({ query: createTextSchema({ maxLength: MAX_QUERY_LENGTH, trim: true }) });
export type EntrySearchQuery = z.infer<typeof entrySearchQuerySchema>;
