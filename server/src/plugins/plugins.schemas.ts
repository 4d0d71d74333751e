import { z } from 'zod';
import { createTextSchema, timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createListSchema } from '../common/pagination.js';
import { MAX_EMAIL_LENGTH, nameSchema } from '../users/users.schemas.js';

const MAX_URL_LENGTH = 1000;
const MAX_PASSWORD_LENGTH = 1024;
const SINGLE_LINE_PATTERN = /^[^\r\n]*$/;

export const driveProviderIdSchema = z.enum(['drive_a', 'drive_b']).meta({ id: 'DriveProviderId' });
export type DriveProviderId = z.infer<typeof driveProviderIdSchema>;

export const providerIdSchema = z.enum([...driveProviderIdSchema.options, 'mail']).meta({ id: 'ProviderId' });
export type ProviderId = z.infer<typeof providerIdSchema>;

const urlSchema = createTextSchema({ maxLength: MAX_URL_LENGTH, trim: true });

const addressSchema = z
  .object({
    url: urlSchema.describe('The WebDAV root, the S3 endpoint with its bucket, or the IMAP server'),
    smtpUrl: urlSchema.optional().describe('Required for `mail`'),
    region: z
      .string()
      .trim()
      .regex(/^[\w-]{1,64}$/)
      .optional()
      .describe('For `drive_b`'),
  })
  .meta({ id: 'PluginAddress' });
export type PluginAddress = z.infer<typeof addressSchema>;

export const credentialsSchema = z
  .object({
    username: createTextSchema({ maxLength: MAX_EMAIL_LENGTH, trim: true })
      .regex(SINGLE_LINE_PATTERN)
      .describe('For S3, the access key id'),
    password: createTextSchema({ maxLength: MAX_PASSWORD_LENGTH })
      .regex(SINGLE_LINE_PATTERN)
      .describe('For S3, the secret access key'),
  })
  .meta({ id: 'PluginCredentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

export const pluginLinkSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    provider: providerIdSchema,
    accountLabel: z.string(),
    connectedAt: timestampSchema,
  })
  .meta({ id: 'PluginLink' });
export type PluginLink = z.infer<typeof pluginLinkSchema>;

const pluginSchema = z
  .object({
    provider: providerIdSchema,
    name: z.string(),
    enabled: z.boolean(),
    link: pluginLinkSchema.nullable(),
  })
  .meta({ id: 'Plugin' });

export const pluginListSchema = createListSchema(pluginSchema).meta({ id: 'PluginList' });
export type PluginList = z.infer<typeof pluginListSchema>;

const adminPluginSchema = z
  .object({
    provider: providerIdSchema,
    name: z.string().nullable().describe('Null, like `address`, until the plug-in is set up'),
    address: addressSchema.nullable(),
    enabled: z.boolean(),
    linkCount: z.int(),
  })
  .meta({ id: 'AdminPlugin' });

export const adminPluginListSchema = createListSchema(adminPluginSchema).meta({ id: 'AdminPluginList' });
export type AdminPluginList = z.infer<typeof adminPluginListSchema>;

export const updatePluginRequestSchema = z
  .object({ name: nameSchema, address: addressSchema, enabled: z.boolean() })
  .partial()
  .meta({ id: 'UpdatePluginRequest' });
export type UpdatePluginRequest = z.infer<typeof updatePluginRequestSchema>;

export const testConnectionRequestSchema = z
  .object({ address: addressSchema })
  .meta({ id: 'TestConnectionRequest' });
export type TestConnectionRequest = z.infer<typeof testConnectionRequestSchema>;

export const pluginServerEvents = { 'plugin:changed': z.object({ provider: providerIdSchema }) };
