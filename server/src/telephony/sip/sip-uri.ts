import { unescape } from 'node:querystring';
import { dialledNumberSchema } from '../../calls/calls.schemas.js';

/** `user` is a validated number or account name, in which only `#` needs escaping. */
export function formatSipUri(user: string, domain: string): string {
  return `sip:${user.replaceAll('#', '%23')}@${domain}`;
}

/** Returns null unless the URI's user is a number. The caller controls that text and could impersonate a member. */
export function parsePhoneNumber(uri: string): string | null {
  const user = /^(?:sips?|tel):([^@;]*)/i.exec(uri)?.[1] ?? '';
  return dialledNumberSchema.safeParse(unescape(user)).data ?? null;
}
