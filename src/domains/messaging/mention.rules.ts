import type { Mention } from '@/infrastructure/api/api.generated';

/** A body and the ranges in it that mention users, as UTF-16 offsets. */
export interface MentionText {
  body: string;
  mentions: Mention[];
}

/** The partly typed mention at the cursor: `start` is the index of its "@", `end` the cursor index. */
export interface MentionQuery {
  query: string;
  start: number;
  end: number;
}

// The "@" must not follow the local part of an e-mail address. It may follow any other character, since
// Chinese, Japanese and Thai put no space before it. The query is at most two words: a given name and a surname.
const MENTION_QUERY_PATTERN = /(?:^|[^\w.+@-])@((?:[^\s@]{1,40}(?: [^\s@]{0,40})?)?)$/;

/** Returns null inside one of `mentions`, so that the picker does not reopen on a completed mention. */
export function findMentionQuery(
  text: string,
  cursorIndex: number,
  mentions: Mention[] = [],
): MentionQuery | null {
  const query = MENTION_QUERY_PATTERN.exec(text.slice(0, cursorIndex))?.[1];
  if (query === undefined) return null;
  const start = cursorIndex - query.length - 1;
  return mentions.some((mention) => mention.start === start) ? null : { query, start, end: cursorIndex };
}

/** Drops the mentions that overlap the replaced range [start, end) and moves the later ones by `offset`. */
function shiftMentions(mentions: Mention[], start: number, end: number, offset: number): Mention[] {
  return mentions.flatMap((mention) => {
    if (mention.start + mention.length <= start) return [mention];
    return mention.start >= end ? [{ ...mention, start: mention.start + offset }] : [];
  });
}

/** Replaces the query with "@Name " and returns the cursor index after it. */
export function insertMention(
  { body, mentions }: MentionText,
  { start, end }: MentionQuery,
  user: { id: string; displayName: string },
): MentionText & { cursorIndex: number } {
  const label = `@${user.displayName}`;
  const nextBody = `${body.slice(0, start)}${label} ${body.slice(end).replace(/^ /, '')}`;
  const nextMentions = [
    ...shiftMentions(mentions, start, end, nextBody.length - body.length),
    { userId: user.id, start, length: label.length },
  ].sort((first, second) => first.start - second.start);
  return { body: nextBody, mentions: nextMentions, cursorIndex: start + label.length + 1 };
}

function countCommonPrefix(first: string, second: string): number {
  const maxLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maxLength && first[length] === second[length]) length += 1;
  return length;
}

function countCommonSuffix(first: string, second: string): number {
  const maxLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maxLength && first.at(-1 - length) === second.at(-1 - length)) length += 1;
  return length;
}

/** Carries `mentions` across one edit of the text. A mention that the edit touches becomes plain text. */
export function adjustMentions(previousText: string, nextText: string, mentions: Mention[]): Mention[] {
  const prefixLength = countCommonPrefix(previousText, nextText);
  // Typing "@" directly before "@Name" extends the common prefix into the mention although it is intact.
  const splitMention = mentions.find(
    ({ start, length }) => start < prefixLength && prefixLength < start + length,
  );
  const start = splitMention?.start ?? prefixLength;
  const end = previousText.length - countCommonSuffix(previousText.slice(start), nextText.slice(start));
  return shiftMentions(mentions, start, end, nextText.length - previousText.length);
}

export function trimBody({ body, mentions }: MentionText): MentionText {
  const leadingLength = body.length - body.trimStart().length;
  return { body: body.trim(), mentions: shiftMentions(mentions, 0, leadingLength, -leadingLength) };
}
