import { normaliseDigits } from '@/infrastructure/text/digits.utils';

export const ONE_TIME_CODE_LENGTH = 6;

/** Returns the digits of typed or pasted `text`. */
export function extractOneTimeCode(text: string): string {
  return normaliseDigits(text).replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}
