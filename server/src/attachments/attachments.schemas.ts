import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../common/clock.js';
import { createTextSchema, timestampSchema, uuidSchema } from '../common/common.schemas.js';

const MEGABYTE_BYTES = 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;
const MAX_WAVEFORM_LENGTH = 128;
/** A recorder that is stopped at ten minutes delivers slightly more. */
const MAX_VOICE_DURATION_MS = 10 * MINUTE_MS + 2 * SECOND_MS;
const MIME_PATTERN = /^[\w!#$&^.+-]{1,127}\/[\w!#$&^.+-]{1,127}$/;
/** Path separators, and the characters with which a name could disguise its extension. */
const UNSAFE_NAME_CHARACTER_PATTERN = /[/\\\p{Cc}\p{Bidi_Control}]/gu;

const attachmentKindSchema = z.enum(['image', 'video', 'document', 'voice']).meta({ id: 'AttachmentKind' });
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const MAX_SIZE_BYTES: Record<AttachmentKind, number> = {
  image: 20 * MEGABYTE_BYTES,
  video: 200 * MEGABYTE_BYTES,
  document: 100 * MEGABYTE_BYTES,
  voice: 20 * MEGABYTE_BYTES,
};

export const attachmentSchema = z
  .object({
    id: uuidSchema,
    kind: attachmentKindSchema,
    source: z.enum(['device', 'drive']),
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    durationMs: z.int().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    waveform: z.array(z.int()).nullable(),
    thumbhash: z.string().nullable().describe('A base64 ThumbHash; null when there is no thumbnail'),
    storageKey: z.string(),
    sha256: z.string().describe('Of the plaintext, in hexadecimal'),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

export const createAttachmentRequestSchema = z
  .object({
    conversationId: uuidSchema,
    kind: attachmentKindSchema,
    fileName: createTextSchema({ maxLength: MAX_FILE_NAME_LENGTH, trim: true }).overwrite((name) =>
      name.replace(UNSAFE_NAME_CHARACTER_PATTERN, '_'),
    ),
    mime: z.string().trim().toLowerCase().regex(MIME_PATTERN, 'must be type/subtype, without parameters'),
    sizeBytes: z.int().min(1),
    durationMs: z.int32().min(0).nullish(),
    width: z.int32().min(1).nullish(),
    height: z.int32().min(1).nullish(),
    waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH).nullish(),
  })
  .refine(({ kind, durationMs }) => kind !== 'voice' || (durationMs ?? 0) <= MAX_VOICE_DURATION_MS, {
    path: ['durationMs'],
    error: `exceeds limit ${MAX_VOICE_DURATION_MS} for kind voice`,
  })
  .meta({ id: 'CreateAttachmentRequest' });
export type CreateAttachmentRequest = z.infer<typeof createAttachmentRequestSchema>;

export const attachmentUploadSchema = z
  .object({
    id: uuidSchema,
    uploadUrl: z.string(),
    thumbnailUploadUrl: z.string().nullable().describe("Takes a video's poster image, before its content"),
  })
  .meta({ id: 'AttachmentUpload' });
export type AttachmentUpload = z.infer<typeof attachmentUploadSchema>;

export const fileVariantSchema = z.enum(['content', 'thumbnail']).meta({ id: 'FileVariant' });
export type FileVariant = z.infer<typeof fileVariantSchema>;

export const linkQuerySchema = z.object({ variant: fileVariantSchema.optional() });
export type LinkQuery = z.infer<typeof linkQuerySchema>;

export const attachmentLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'AttachmentLink' });
export type AttachmentLink = z.infer<typeof attachmentLinkSchema>;

export const signedQuerySchema = z.object({ token: z.string().default('') });
export type SignedQuery = z.infer<typeof signedQuerySchema>;
