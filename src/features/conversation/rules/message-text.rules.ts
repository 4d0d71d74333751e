import { find as findLinks } from 'linkifyjs';

import type { Mention } from '@/infrastructure/api/api.generated';
import { splitByRanges, type TextRange, type TextSegment } from '@/infrastructure/text/text-range.utils';

const ALLOWED_LINK_PATTERN = /^(?:https?|mailto):/i;
/** linkifyjs ends a link at the "+" of an international number. */
const PHONE_LINK_PATTERN = /\btel:\+?[\d().-]+\d/gi;
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

type LinkRange = TextRange & { url: string };

export type MessageSegment = TextSegment<Mention | LinkRange>;

export function splitMessageText(body: string, mentions: Mention[]): MessageSegment[] {
  const links = findLinks(body, { defaultProtocol: 'https' })
    .filter((link) => ALLOWED_LINK_PATTERN.test(link.href))
    .map((link) => ({ start: link.start, length: link.end - link.start, url: link.href }));
  const phoneLinks = Array.from(body.matchAll(PHONE_LINK_PATTERN), (match) => ({
    start: match.index,
    length: match[0].length,
    url: match[0].toLowerCase(),
  }));
  return splitByRanges(body, [...mentions, ...links, ...phoneLinks]);
}

/** Returns the direction of the first letter outside mentions and links, which keep their own script. */
export function getTextDirection(segments: MessageSegment[]): 'ltr' | 'rtl' {
  const plainText = segments.map((segment) => (segment.range === undefined ? segment.text : '')).join('');
  const firstLetter = /\p{L}/u.exec(plainText)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
