import { randomInt } from 'node:crypto';

const MIN_CODE = 100_000_000;
const CODE_LIMIT = 1_000_000_000;

/** The first digit is never 0, which a spreadsheet would drop. */
export function generateMeetingCode(): string {
  return String(randomInt(MIN_CODE, CODE_LIMIT));
}

export function isMeetingCode(text: string): boolean {
  return /^\d{9}$/.test(text);
}

/** "482 913 067" */
export function formatMeetingCode(code: string): string {
  return code.replace(/\d{3}(?=\d)/g, '$& ');
}
