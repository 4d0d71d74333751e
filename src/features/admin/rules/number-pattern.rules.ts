import { normaliseDigits } from '@/infrastructure/text/digits.utils';

const NUMBER_PATTERN_SYNTAX = /^(\+?[\dX*#]+!?|\+?!)$/;
const MAX_PATTERN_LENGTH = 32;

export function normaliseNumberPattern(text: string): string {
  return normaliseDigits(text)
    .replace(/[\s()\-–]/g, '')
    .toUpperCase();
}

export function isNumberPattern(text: string): boolean {
  const pattern = normaliseNumberPattern(text);
  return pattern.length <= MAX_PATTERN_LENGTH && NUMBER_PATTERN_SYNTAX.test(pattern);
}
