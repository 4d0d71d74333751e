import { normaliseDigits } from '@/infrastructure/text/digits.utils';

export const MEETING_CODE_LENGTH = 9;

/** Three groups of three digits, as in an invitation's text or link. */
const EMBEDDED_CODE_PATTERN = /\b\d{3}[\s\-–]?\d{3}[\s\-–]?\d{3}\b/g;

/** Returns the digits that were typed, or the code inside a pasted invitation or link. */
export function parseMeetingCode(text: string): string {
  const normalisedText = normaliseDigits(text.normalize('NFKC'));
  const code = normalisedText.match(EMBEDDED_CODE_PATTERN)?.at(-1);
  const isInvitation = /[a-z]/i.test(normalisedText) && code !== undefined;
  return (isInvitation ? code : normalisedText).replace(/\D/g, '');
}

/** "482 913 067", with spaces that neither wrap nor reorder the groups in right-to-left text. */
export function formatMeetingCode(code: string): string {
  return code.replace(/\d{3}(?=\d)/g, '$&\u00A0');
}
