import { normaliseDigits } from '@/infrastructure/text/digits.utils';

const MAX_DIALLED_LENGTH = 20;

/**
 * Keeps what a dial pad can produce, so that "ext. 21-40" and full-width digits dial 2140. With a phone exchange
 * it also keeps a leading plus sign, and drops the trunk prefix in "+44 (0)20 …".
 */
export function normaliseDialledNumber(text: string, hasPhoneExchange: boolean): string {
  return normaliseDigits(text.normalize('NFKC'))
    .replace(/(\+\d+)\W*\(0\)/, '$1')
    .replace(/[^\d*#+]/g, '')
    .replace(hasPhoneExchange ? /(?!^)\+/g : /\+/g, '')
    .slice(0, MAX_DIALLED_LENGTH);
}

/** Returns what the dial pad shows for `text`. An unfinished "(0" stays, so that typing its ")" can drop it. */
export function normaliseTypedNumber(text: string, hasPhoneExchange: boolean): string {
  const unfinishedPrefix = /^\+\d+(\(0?)$/.exec(normaliseDigits(text.normalize('NFKC')))?.[1] ?? '';
  const finishedText = text.slice(0, text.length - unfinishedPrefix.length);
  return normaliseDialledNumber(finishedText, hasPhoneExchange) + unfinishedPrefix;
}

export function isExtension(dialledNumber: string): boolean {
  return /^\d{3,6}$/.test(dialledNumber);
}

/** Returns the number in a search `query`, or null when the query is a name. */
export function parseNumberQuery(query: string): string | null {
  const dialledNumber = normaliseDialledNumber(query, true);
  return /\d/.test(dialledNumber) && !/\p{L}/u.test(query) ? dialledNumber : null;
}
