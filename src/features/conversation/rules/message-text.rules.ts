import { find as findLinks } from 'linkifyjs';

import type { Mention } from '@/infrastructure/api/api.generated';
import { hasRightToLeftText } from '@/infrastructure/text/bidi.utils';
import { splitByRanges, type TextRange, type TextSegment } from '@/infrastructure/text/text-range.utils';

const ALLOWED_LINK_PATTERN = /^(?:https?|mailto):/i;
/** linkifyjs ends a link at the "+" of an international number. */
const PHONE_LINK_PATTERN = /\btel:\+?[\d().-]+\d/gi;
/** An emoji is a flag, or pictographs that U+200D joins, each with an optional selector or skin tone. */
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*){1,3}$/u;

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
  return hasRightToLeftText(firstLetter) ? 'rtl' : 'ltr';
}

/** Returns whether `body` is one to three emoji and nothing else. */
export function isEmojiOnly(body: string): boolean {
  return EMOJI_ONLY_PATTERN.test(body);
}
