/** A range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  length: number;
}

export interface TextSegment<Range extends TextRange> {
  start: number;
  text: string;
  /** Undefined for the text between ranges. */
  range?: Range;
}

const EXCERPT_CONTEXT_LENGTH = 24;

/** Splits `text` from `fromIndex` on at the edges of `ranges`. Of two overlapping ranges the earlier one wins. */
export function splitByRanges<Range extends TextRange>(
  text: string,
  ranges: Range[],
  fromIndex = 0,
): TextSegment<Range>[] {
  const segments: TextSegment<Range>[] = [];
  let index = fromIndex;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    if (range.start < index) continue;
    segments.push({ start: index, text: text.slice(index, range.start) });
    index = range.start + range.length;
    segments.push({ start: range.start, text: text.slice(range.start, index), range });
  }
  segments.push({ start: index, text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the index from which a two-line excerpt shows the match: a word start shortly before `matchIndex`. */
export function findExcerptStart(text: string, matchIndex: number): number {
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) return 0;
  const spaceIndex = text.indexOf(' ', matchIndex - EXCERPT_CONTEXT_LENGTH);
  return spaceIndex === -1 ? matchIndex : Math.min(spaceIndex + 1, matchIndex);
}
