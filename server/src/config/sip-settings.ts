import { z } from 'zod';
import { isLoopbackHost } from '../common/network.js';
import { OperatorError } from '../errors/operator-error.js';

const SIP_URL_PATTERN = /^sips?:(\[[\da-f:]+\]|[a-z\d.-]+)(:\d{1,5})?$/;
/** Janus truncates a longer name or password. */
const MAX_CREDENTIAL_LENGTH = 96;

function getHost(sipUrl: string): string {
  return sipUrl.replace(SIP_URL_PATTERN, '$1');
}

export const sipEnvironmentSchema = z.object({
  SIP_URL: z
    .string()
    .toLowerCase()
    .regex(SIP_URL_PATTERN, { error: 'must be a SIP URI, such as sips:pbx.example.com:5061', abort: true })
    .refine(
      (url) => url.startsWith('sips:') || isLoopbackHost(getHost(url)),
      'must use sips: unless the PBX is on the same host as Janus',
    )
    .optional(),
  SIP_USERNAME: z
    .string()
    .max(MAX_CREDENTIAL_LENGTH)
    .regex(/^[\w.+-]+$/, 'must contain only letters, digits and _ . + -')
    .optional(),
  SIP_PASSWORD: z.string().max(MAX_CREDENTIAL_LENGTH).optional(),
  SIP_DOMAIN: z.hostname().optional(),
  SIP_CODEC: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['pcma', 'pcmu']))
    .default('pcma'),
  SIP_MAX_CALLS: z.coerce.number().int().min(1).max(500).default(30),
});
type SipEnvironment = z.infer<typeof sipEnvironmentSchema>;

export interface SipSettings {
  url: string;
  /** Whether signalling uses TLS and media requires SRTP. */
  isSecure: boolean;
  domain: string;
  username: string;
  password: string;
  codec: SipEnvironment['SIP_CODEC'];
  maxCallCount: number;
}

export function getSipSettings(environment: SipEnvironment & { JANUS_URL?: string }): SipSettings | null {
  const { SIP_URL: url, SIP_USERNAME: username, SIP_PASSWORD: password } = environment;
  if (!url && !username && !password) {
    return null;
  }
  if (!url || !username || !password) {
    throw new OperatorError('SIP_URL, SIP_USERNAME and SIP_PASSWORD must be set together.');
  }
  if (!environment.JANUS_URL) {
    throw new OperatorError('SIP_URL requires JANUS_URL: Janus carries the phone calls.');
  }
  return {
    url,
    isSecure: url.startsWith('sips:'),
    domain: environment.SIP_DOMAIN ?? getHost(url),
    username,
    password,
    codec: environment.SIP_CODEC,
    maxCallCount: environment.SIP_MAX_CALLS,
  };
}
