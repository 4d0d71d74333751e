import { z } from 'zod';
import { dialledNumberSchema } from '../calls/calls.schemas.js';
import { NUMBER_PATTERN_SYNTAX } from './number-patterns.js';

const MAX_PATTERN_COUNT = 100;
const MAX_PATTERN_LENGTH = 32;

const registrationStateSchema = z
  .enum(['not_configured', 'connecting', 'registered', 'rejected', 'unreachable', 'janus_unavailable'])
  .meta({ id: 'SipRegistrationState' });
export type RegistrationState = z.infer<typeof registrationStateSchema>;

export const telephonySettingsSchema = z
  .object({
    state: registrationStateSchema,
    exchange: z
      .object({ url: z.string(), username: z.string(), isSecure: z.boolean(), maxCallCount: z.int() })
      .nullable()
      .describe('Null without the SIP settings'),
    activeCallCount: z.int(),
    numberPatterns: z.array(z.string()),
  })
  .meta({ id: 'TelephonySettings' });
export type TelephonySettings = z.infer<typeof telephonySettingsSchema>;

const numberPatternSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s()\p{Dash}]/gu, '').toUpperCase())
  .max(MAX_PATTERN_LENGTH)
  .regex(NUMBER_PATTERN_SYNTAX, 'must consist of digits, X, * and #, with an optional leading + and final !');

export const updateTelephonyRequestSchema = z
  .object({ numberPatterns: z.array(numberPatternSchema).max(MAX_PATTERN_COUNT) })
  .meta({ id: 'UpdateTelephonyRequest' });
export type UpdateTelephonyRequest = z.infer<typeof updateTelephonyRequestSchema>;

export const inviteNumberRequestSchema = z
  .object({ number: dialledNumberSchema })
  .meta({ id: 'InviteNumberRequest' });
export type InviteNumberRequest = z.infer<typeof inviteNumberRequestSchema>;

export const dtmfRequestSchema = z
  .object({ digit: z.string().regex(/^[\d*#]$/, 'must be one digit, * or #') })
  .meta({ id: 'DtmfRequest' });
export type DtmfRequest = z.infer<typeof dtmfRequestSchema>;
